import { HAS_SYNCED_OBSERVATION } from './pushQueue.js';
import { getDueParameters, getFailureParameters, IS_DUE, SET_FAILED } from './retries.js';

// A photo that was deleted during its upload has no local_path, so the upload cannot change it.
const IS_SAME_FILE = 'id = $id AND local_path = $localPath';

const NO_COPY_MESSAGE =
  'The office no longer has this photo, and this phone has no copy. Sync the phone that took it.';

function updatePhoto(database, assignments, parameters) {
  return database.write(['photos'], (transaction) =>
    transaction.execute(`UPDATE photos SET ${assignments} WHERE ${IS_SAME_FILE}`, parameters),
  );
}

/** Resolves to `{ id, localPath }` for each photo whose file can be uploaded now. */
export function listQueuedUploads(database, nowMs) {
  return database.selectAll(
    `SELECT id, local_path FROM photos
     WHERE ${IS_DUE} AND media_key IS NULL AND local_path IS NOT NULL AND NOT is_processing
       AND ${HAS_SYNCED_OBSERVATION}
     ORDER BY taken_at`,
    getDueParameters(nowMs),
  );
}

/** Resolves to false if the photo was deleted while it was queued. */
export async function markUploading(database, photo) {
  return (await updatePhoto(database, "upload_state = 'uploading'", photo)) === 1;
}

/** The record stays pending until it is pushed with its media key. */
export function markUploaded(database, photo, mediaKey) {
  return updatePhoto(
    database,
    `media_key = $mediaKey, upload_state = 'uploaded', sync_state = 'pending', sync_error = NULL,
     next_attempt_at = NULL`,
    { ...photo, mediaKey },
  );
}

/** For a cause that is not the photo's own, such as no network: its sync state does not change. */
export function markUploadInterrupted(database, photo) {
  return updatePhoto(database, "upload_state = 'failed'", photo);
}

export function markUploadFailed(database, photo, { message, nowMs }) {
  return updatePhoto(database, `upload_state = 'failed', ${SET_FAILED}`, {
    ...photo,
    ...getFailureParameters(message, nowMs),
  });
}

/**
 * Queues the file of a photo that was rejected with `unknown_media`. Resolves to null the first
 * time, when the upload is repeated at once, and otherwise to the message that fails the photo.
 */
export async function requeueUpload(transaction, { id, message }) {
  const photo = await transaction.selectFirst(
    `UPDATE photos SET media_key = NULL, upload_state = 'local'
     WHERE id = $id AND local_path IS NOT NULL RETURNING attempt_count`,
    { id },
  );
  if (!photo) return NO_COPY_MESSAGE;
  if (photo.attemptCount > 0) return message;
  await transaction.execute('UPDATE photos SET attempt_count = 1 WHERE id = $id', { id });
  return null;
}

export function resetInterruptedUploads(database) {
  return database.write(['photos'], (transaction) =>
    transaction.execute(
      `UPDATE photos SET upload_state = 'local'
       WHERE sync_state <> 'synced' AND upload_state = 'uploading'`,
    ),
  );
}
