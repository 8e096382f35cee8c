import { MAX_PHOTO_COUNT } from '../domain/limits.js';
import { formatTimestamp, getNextTimestamp } from '../domain/timestamps.js';
import { SET_PENDING } from './sqlFragments.js';

export function getPhoto(database, photoId) {
  return database.selectFirst('SELECT * FROM photos WHERE id = $photoId AND deleted_at IS NULL', {
    photoId,
  });
}

export function listPhotos(database, observationId) {
  return database.selectAll(
    `SELECT * FROM photos WHERE observation_id = $observationId AND deleted_at IS NULL
     ORDER BY taken_at, id`,
    { observationId },
  );
}

export async function listPhotoPaths(database) {
  const rows = await database.selectAll(
    'SELECT local_path FROM photos WHERE local_path IS NOT NULL',
  );
  return rows.map(({ localPath }) => localPath);
}

/**
 * Resolves to false, and stores nothing, if `observationId` has neither observation nor draft, or
 * already has MAX_PHOTO_COUNT photos.
 */
export function createPhoto(database, { nowMs, isProcessing, ...photo }) {
  return database.write(['photos'], async (transaction) => {
    const rowCount = await transaction.execute(
      `INSERT INTO photos (id, observation_id, local_path, width_px, height_px, is_processing,
         taken_at, created_at, updated_at, upload_state, sync_state)
       SELECT $id, $observationId, $localPath, $widthPx, $heightPx, $isProcessing,
         $now, $now, $now, 'local', 'pending'
       WHERE (EXISTS (SELECT 1 FROM observations WHERE id = $observationId AND deleted_at IS NULL)
           OR EXISTS (SELECT 1 FROM drafts WHERE observation_id = $observationId))
         AND (SELECT count(*) FROM photos
           WHERE observation_id = $observationId AND deleted_at IS NULL) < ${MAX_PHOTO_COUNT}`,
      { ...photo, isProcessing: Number(isProcessing), now: formatTimestamp(nowMs) },
    );
    return rowCount === 1;
  });
}

/** The oldest photo that awaits processing and has not failed, or null. */
export function getNextUnprocessedPhoto(database) {
  // The first condition selects the index unsynced_photos.
  return database.selectFirst(
    `SELECT * FROM photos WHERE sync_state <> 'synced' AND sync_state <> 'error' AND is_processing
     ORDER BY taken_at LIMIT 1`,
  );
}

/** Replaces the camera's original. Resolves to false if the photo was deleted in the meantime. */
export function completePhotoProcessing(database, { id, localPath, widthPx, heightPx }) {
  return database.write(['photos'], async (transaction) => {
    const rowCount = await transaction.execute(
      `UPDATE photos SET local_path = $localPath, width_px = $widthPx, height_px = $heightPx,
         is_processing = 0, ${SET_PENDING}
       WHERE id = $id AND is_processing`,
      { id, localPath, widthPx, heightPx },
    );
    return rowCount === 1;
  });
}

/** Keeps the camera's original and lists the photo as a failed item, with `reason`. */
export function failPhotoProcessing(database, { id, reason }) {
  return database.write(['photos'], (transaction) =>
    transaction.execute(
      `UPDATE photos SET sync_state = 'error', sync_error = $reason, next_attempt_at = NULL
       WHERE id = $id AND is_processing`,
      { id, reason },
    ),
  );
}

/** Runs at every launch, where a write without effect would repeat the assignment list's query. */
export async function requeueUnprocessedPhotos(database) {
  const isUnprocessed = "sync_state <> 'synced' AND is_processing";
  if (!(await database.selectFirst(`SELECT id FROM photos WHERE ${isUnprocessed}`))) return;
  await database.write(['photos'], (transaction) =>
    transaction.execute(`UPDATE photos SET ${SET_PENDING} WHERE ${isUnprocessed}`),
  );
}

export function updatePhotoDrawing(database, { id, drawing, nowMs }) {
  return database.write(['photos'], async (transaction) => {
    const photo = await getPhoto(transaction, id);
    if (!photo) return;
    await transaction.execute(
      `UPDATE photos SET drawing_json = $drawing, updated_at = $updatedAt, ${SET_PENDING}
       WHERE id = $id`,
      { id, drawing, updatedAt: getNextTimestamp(photo.updatedAt, nowMs) },
    );
  });
}

/** The row stays until its deletion is pushed, unless its observation was never saved. */
export function deletePhoto(database, { id, nowMs }) {
  return database.write(['photos'], async (transaction) => {
    const photo = await getPhoto(transaction, id);
    if (!photo) return;
    await transaction.execute(
      `UPDATE photos SET deleted_at = $deletedAt, updated_at = $deletedAt, local_path = NULL,
         is_processing = 0, ${SET_PENDING}
       WHERE id = $id`,
      { id, deletedAt: getNextTimestamp(photo.updatedAt, nowMs) },
    );
    await transaction.execute(
      `DELETE FROM photos WHERE id = $id
         AND NOT EXISTS (SELECT 1 FROM observations WHERE id = photos.observation_id)`,
      { id },
    );
  });
}
