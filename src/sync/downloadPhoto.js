import { getPhoto } from '../database/photos.js';
import { attachPhotoFile } from '../database/sync/localFiles.js';
import { PHOTO_DIRECTORY } from '../photos/photoFiles.js';

/** Resolves to true once the photo's file is on the device, and to false if it has no server copy. */
export async function downloadPhoto({ database, media, services, transferQueue }, id) {
  const photo = await getPhoto(database, id);
  if (photo?.localPath && (await services.files.exists(photo.localPath))) return true;
  if (!photo?.mediaKey) return false;

  const path = `${PHOTO_DIRECTORY}/${services.createUuid()}.jpg`;
  await transferQueue.transferAll([photo], ({ mediaKey }) =>
    media.downloadMedia({ mediaKey, path }),
  );
  return attachPhotoFile(database, { id, mediaKey: photo.mediaKey, path });
}
