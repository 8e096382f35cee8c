/** Returns 'processing', 'processingFailed', 'notDownloaded' or 'ready'. */
export function getPhotoState({ isProcessing, syncState, localPath }) {
  if (isProcessing) return syncState === 'error' ? 'processingFailed' : 'processing';
  return localPath === null ? 'notDownloaded' : 'ready';
}
