import {
  listQueuedUploads,
  markUploaded,
  markUploadFailed,
  markUploading,
  markUploadInterrupted,
} from '../database/sync/photoUploads.js';
import { createProgressTracker } from './createProgressTracker.js';
import { FILE_MISSING_MESSAGE, getItemFailureMessage } from './failures.js';

async function uploadPhoto(context, photo, onProgress) {
  const { database, media, services } = context;
  const markFailed = (message) =>
    markUploadFailed(database, photo, { message, nowMs: services.getNowMs() });

  if (!context.canSync() || !(await markUploading(database, photo))) return;
  if (!(await services.files.exists(photo.localPath))) return markFailed(FILE_MISSING_MESSAGE);
  try {
    const mediaKey = await media.uploadMedia({ path: photo.localPath, onProgress });
    await markUploaded(database, photo, mediaKey);
    context.requestRecords();
  } catch (error) {
    const message = getItemFailureMessage(error);
    if (message) return markFailed(message);
    await markUploadInterrupted(database, photo);
    throw error;
  }
}

/** Uploads the file of each due photo whose observation is stored. The record loop sends its record. */
export async function uploadPhotos(context) {
  const { database, services, syncState, transferQueue } = context;
  const photos = await listQueuedUploads(database, services.getNowMs());
  if (photos.length === 0) return;

  const progress = createProgressTracker(photos.length, (upload) =>
    syncState.updateState({ upload }),
  );
  try {
    await transferQueue.transferAll(photos, (photo) =>
      uploadPhoto(context, photo, (fraction) =>
        progress.updateTransfer(photo.id, fraction),
      ).finally(() => progress.finishTransfer(photo.id)),
    );
  } finally {
    syncState.updateState({ upload: null });
  }
}
