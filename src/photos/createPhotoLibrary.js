import pLimit from 'p-limit';
import {
  completePhotoProcessing,
  createPhoto,
  failPhotoProcessing,
  getNextUnprocessedPhoto,
  requeueUnprocessedPhotos,
} from '../database/photos.js';
import { MAX_PHOTO_EDGE_PX } from '../domain/limits.js';
import {
  CAPTURE_DIRECTORY,
  importPhotoFile,
  PHOTO_DIRECTORY,
  removeOrphanedFiles,
} from './photoFiles.js';

const RESIZE_OPTIONS = { maxEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.8 };
const PROCESSING_FAILURE_REASON =
  'The photo could not be prepared for upload. Check the free space on this phone, then try again.';

/**
 * Attaches captured photos at once and resizes them in the background. The queue is the set of
 * `is_processing` rows, so it survives a kill, and whatever makes a failed row pending again, such
 * as "Sync now", also retries its processing.
 */
export function createPhotoLibrary({ services, database, sync }) {
  // One at a time: a decoded camera image takes about 50 MB.
  const enqueue = pLimit(1);

  async function resizePhoto({ id, localPath: originalPath }) {
    const originalUri = services.files.getUri(originalPath);
    const { uri, ...size } = await services.images.resizePhoto(originalUri, RESIZE_OPTIONS);
    await importPhotoFile(services, {
      uri,
      directory: PHOTO_DIRECTORY,
      storeReference: (localPath) => completePhotoProcessing(database, { id, localPath, ...size }),
    });
  }

  /** Success and failure both write to `photos`, which schedules the photo after this one. */
  async function processNextPhoto() {
    const photo = await getNextUnprocessedPhoto(database);
    if (!photo) return;
    try {
      await resizePhoto(photo);
      sync.requestSync();
    } catch {
      await failPhotoProcessing(database, { id: photo.id, reason: PROCESSING_FAILURE_REASON });
    }
  }

  database.subscribe((changedTables) => {
    if (!changedTables.includes('photos') || enqueue.pendingCount > 0) return;
    enqueue(processNextPhoto).catch(console.error);
  });

  /**
   * Takes over the camera's file at `uri`. Resolves, before the photo is resized, to true, or to
   * false if the observation is gone or full. Unless the result is true, no file or row remains.
   */
  function addPhoto({ observationId, uri, widthPx, heightPx }) {
    const photo = { id: services.createUuid(), observationId, widthPx, heightPx };
    return importPhotoFile(services, {
      uri,
      directory: CAPTURE_DIRECTORY,
      storeReference: (localPath) =>
        createPhoto(database, {
          ...photo,
          localPath,
          isProcessing: true,
          nowMs: services.getNowMs(),
        }),
    });
  }

  /** Call once at launch. Never rejects, and resolves without waiting for the photos. */
  async function resumeProcessing() {
    await enqueue(() => removeOrphanedFiles(services, database)).catch(console.error);
    await requeueUnprocessedPhotos(database).catch(console.error);
  }

  return { addPhoto, resumeProcessing };
}
