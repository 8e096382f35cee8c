import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { ApiError } from '../errors.js';
import { canReadMedia, upsertMedia } from '../repositories/media.js';
import { isMediaKey } from '../media/mediaStore.js';

async function hashFile(organisationId, filePath) {
  const hash = createHash('sha256').update(organisationId);
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

/**
 * Stores `content` durably and returns its media key. Equal content in one organisation gets the
 * same key. `verifyFile(path)` can throw to refuse the content.
 *
 * @param {object} file
 * @param {'photos' | 'plans'} file.directory
 * @param {'jpg' | 'png'} file.extension
 * @param {Buffer | AsyncIterable<Buffer>} file.content
 */
export function storeMedia({ pool, mediaStore }, file) {
  const { organisationId, uploaderId, directory, extension, content, verifyFile } = file;
  return mediaStore.withTemporaryFile(content, async (temporaryPath) => {
    await verifyFile?.(temporaryPath);
    const mediaKey = `${directory}/${await hashFile(organisationId, temporaryPath)}.${extension}`;
    // The row comes first: it waits for a purge of this key, and leaves no file without a row.
    await upsertMedia(pool, { mediaKey, organisationId, uploaderId });
    await mediaStore.commitFile(temporaryPath, mediaKey);
    return mediaKey;
  });
}

export async function getReadableMediaPath({ pool, mediaStore }, user, mediaKey) {
  const isReadable =
    isMediaKey(mediaKey) &&
    (await canReadMedia(pool, user.id, mediaKey)) &&
    (await mediaStore.hasFile(mediaKey));
  if (!isReadable) throw new ApiError('media_not_found');
  return mediaStore.getPath(mediaKey);
}
