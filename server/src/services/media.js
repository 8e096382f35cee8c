import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { ApiError } from '../errors.js';
import { isCompleteJpeg } from '../media/isCompleteJpeg.js';
import { isMediaKey } from '../media/mediaStore.js';
import { canReadMedia, upsertMedia } from '../repositories/media.js';

async function hashFile(organisationId, filePath) {
  const hash = createHash('sha256').update(organisationId);
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

async function commitMedia({ pool, mediaStore }, temporaryPath, file) {
  const { organisationId, uploaderId, directory, extension } = file;
  const mediaKey = `${directory}/${await hashFile(organisationId, temporaryPath)}.${extension}`;
  // The row comes first: it waits for a purge of this key, and no file is left without a row.
  const isRegistered = await upsertMedia(pool, { mediaKey, organisationId, uploaderId });
  if (!isRegistered) throw new ApiError('account_erased');
  await mediaStore.commitFile(temporaryPath, mediaKey);
  return mediaKey;
}

/**
 * Stores `content` durably and returns its media key. Equal content in one organisation gets the
 * same key.
 *
 * @param {object} file
 * @param {string} file.organisationId
 * @param {string} [file.uploaderId]
 * @param {'photos' | 'plans'} file.directory
 * @param {'jpg' | 'png'} file.extension
 * @param {Buffer} file.content
 */
export function storeMedia(dependencies, file) {
  return dependencies.mediaStore.withTemporaryFile(file.content, (temporaryPath) =>
    commitMedia(dependencies, temporaryPath, file),
  );
}

/** Verifies and stores an uploaded photo. `temporaryPath` no longer exists afterwards. */
export async function storePhotoUpload(dependencies, user, temporaryPath) {
  try {
    if (!(await isCompleteJpeg(temporaryPath))) throw new ApiError('invalid_jpeg');
    return await commitMedia(dependencies, temporaryPath, {
      organisationId: user.organisationId,
      uploaderId: user.id,
      directory: 'photos',
      extension: 'jpg',
    });
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export async function getReadableMediaPath({ pool, mediaStore }, user, mediaKey) {
  const isReadable =
    isMediaKey(mediaKey) &&
    (await canReadMedia(pool, user.id, mediaKey)) &&
    (await mediaStore.hasFile(mediaKey));
  if (!isReadable) throw new ApiError('media_not_found');
  return mediaStore.getPath(mediaKey);
}
