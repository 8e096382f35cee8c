import { createRejection, processBatch, storeLastWrite } from './pushResults.js';
import { createJsonResponse } from './responses.js';
import { findAccess } from './store.js';

const MAX_PHOTO_COUNT = 20;

function countPhotos(store, observationId) {
  return store.photos
    .list()
    .filter((photo) => photo.observationId === observationId && !photo.deletedAt).length;
}

function findRejectionReason(store, user, sent) {
  const existing = store.photos.get(sent.id);
  if (existing && existing.observationId !== sent.observationId) return 'id_conflict';
  if (sent.deletedAt || existing?.deletedAt) return null;
  if (sent.mediaKey === null) return 'invalid_record';

  const isUploader = store.media.get(sent.mediaKey)?.uploaderIds.has(user.id);
  if (sent.mediaKey !== existing?.mediaKey && !isUploader) return 'unknown_media';
  const isAtLimit = countPhotos(store, sent.observationId) >= MAX_PHOTO_COUNT;
  return !existing && isAtLimit ? 'too_many_photos' : null;
}

function processPhoto(store, user, sent) {
  const observation = store.observations.get(sent.observationId);
  const access = observation && findAccess(store, user, observation.assignmentId);
  if (!observation && sent.deletedAt) return { id: sent.id, status: 'deleted' };
  if (!access) return createRejection(sent, 'unknown_observation');
  if (access.isRevoked && observation.authorId !== user.id)
    return createRejection(sent, 'not_assigned');
  if (observation.deletedAt || store.assignments.get(observation.assignmentId).deletedAt) {
    return { id: sent.id, status: 'deleted' };
  }

  const reason = findRejectionReason(store, user, sent);
  if (reason) return createRejection(sent, reason);
  const candidate = { ...sent, createdAt: (store.photos.get(sent.id) ?? sent).createdAt };
  return storeLastWrite(store.photos, { sent, candidate, access });
}

export function pushPhotos({ store, user, body: { photos } }) {
  const results = processBatch(photos, 'Photo', (sent) => processPhoto(store, user, sent));
  return createJsonResponse({ results });
}
