import { randomUUID } from 'expo-crypto';
import { File, Paths, UploadType } from 'expo-file-system';
import { files } from './files.js';

// The default on iOS, a background session, waits for connectivity instead of failing, and
// outlives the app. The sync engine schedules its own retries.
const SESSION_TYPE = 'foreground';

// A download task rejects on a non-2xx response and reports the status only in its message:
// "server returned HTTP 401" on iOS, "HTTP 401" on Android.
const HTTP_STATUS_PATTERN = /\bHTTP (\d{3})\b/;

/** `totalBytes` is -1 for a response without Content-Length. */
const getFraction = (bytes, totalBytes) => (totalBytes > 0 ? bytes / totalBytes : 0);

/** Android's download task never settles if it is cancelled between two reads of the body. */
function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('The download was aborted'));
    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

/** Posts the JPEG at `path` as the multipart field `file`. Resolves for any HTTP status. */
export async function uploadFile({ url, path, headers, signal, onProgress }) {
  const file = new File(files.getUri(path));
  // iOS would send an empty part for a missing file.
  if (!file.exists) throw new Error(`path does not exist: ${path}`);

  const task = file.createUploadTask(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'image/jpeg',
    sessionType: SESSION_TYPE,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(getFraction(bytesSent, totalBytes)),
  });
  const { status, body } = await task.uploadAsync();
  return { status, body };
}

/** Resolves for any HTTP status. A file appears at `path` only after a complete response. */
export async function downloadFile({ url, path, headers, signal, onProgress }) {
  // Android writes to the destination as bytes arrive. In the cache directory, the system
  // reclaims a partial file that a killed app left behind.
  const partialFile = new File(Paths.cache, `${randomUUID()}.part`);
  const task = File.createDownloadTask(url, partialFile, {
    sessionType: SESSION_TYPE,
    headers,
    signal,
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress?.(getFraction(bytesWritten, totalBytes)),
  });

  try {
    await rejectOnAbort(task.downloadAsync(), signal);
    await files.importFile(partialFile.uri, path);
    return { status: 200 };
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    const [, status] = HTTP_STATUS_PATTERN.exec(error.message) ?? [];
    if (!status) throw error;
    return { status: Number(status) };
  }
}
