import { createHash } from 'node:crypto';
import { ApiError, createJsonResponse } from './responses.js';
import { canRead } from './store.js';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

const startsAsJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8;
const endsAsJpeg = (bytes) => bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;

/** Stores a JPEG or PNG image and returns its media key. */
export function storeMedia(store, directory, bytes) {
  const digest = createHash('sha256').update(store.organisationId).update(bytes).digest('hex');
  const [extension, contentType] = startsAsJpeg(bytes)
    ? ['jpg', 'image/jpeg']
    : ['png', 'image/png'];
  const mediaKey = `${directory}/${digest}.${extension}`;
  if (!store.media.has(mediaKey)) {
    store.media.set(mediaKey, { bytes, contentType, uploaderIds: new Set() });
  }
  return mediaKey;
}

export function uploadPhotoFile({ store, user, body: { file } }) {
  if (!file) throw new ApiError(400, 'invalid_request', 'The multipart field file is required');
  if (file.length > MAX_PHOTO_BYTES) {
    throw new ApiError(413, 'file_too_large', `file must be at most ${MAX_PHOTO_BYTES} bytes`);
  }
  if (!startsAsJpeg(file) || !endsAsJpeg(file)) {
    throw new ApiError(422, 'invalid_jpeg', 'file must be a complete JPEG image');
  }
  const mediaKey = storeMedia(store, 'photos', file);
  store.media.get(mediaKey).uploaderIds.add(user.id);
  return createJsonResponse({ mediaKey });
}

function listReferringAssignmentIds(store, mediaKey) {
  const floorPlans = store.floorPlans
    .list()
    .filter(({ imageKey, thumbnailKey, tileGrid }) =>
      [imageKey, thumbnailKey, ...(tileGrid?.keys ?? [])].includes(mediaKey),
    );
  const observations = store.photos
    .list()
    .filter((photo) => photo.mediaKey === mediaKey && !photo.deletedAt)
    .map((photo) => store.observations.get(photo.observationId));
  return [...floorPlans, ...observations]
    .filter((record) => !record.deletedAt)
    .map((record) => record.assignmentId);
}

export function downloadMedia({ store, user, path }) {
  const mediaKey = path.slice('/media/'.length);
  const file = store.media.get(mediaKey);
  const isReadable =
    file?.uploaderIds.has(user.id) ||
    listReferringAssignmentIds(store, mediaKey).some((id) => canRead(store, user, id));
  if (!file || !isReadable) throw new ApiError(404, 'media_not_found', 'The file does not exist');
  return { status: 200, headers: { 'content-type': file.contentType }, body: file.bytes };
}
