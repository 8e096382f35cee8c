import { listPhotoPaths } from '../database/photos.js';

/** Camera originals, kept until they are resized. */
export const CAPTURE_DIRECTORY = 'captures';
export const PHOTO_DIRECTORY = 'photos';

/**
 * Moves the file at `uri` to a new path in `directory`, then calls `storeReference(path)`. Unless
 * that resolves to true, the file is removed again. Resolves to whether the file was kept.
 */
export async function importPhotoFile({ files, createUuid }, { uri, directory, storeReference }) {
  const path = `${directory}/${createUuid()}.jpg`;
  await files.importFile(uri, path);
  let isReferenced = false;
  try {
    isReferenced = await storeReference(path);
    return isReferenced;
  } finally {
    if (!isReferenced) await files.remove(path);
  }
}

async function listPaths(files, directory) {
  const names = await files.list(directory);
  return names.map((name) => `${directory}/${name}`);
}

/**
 * Removes the files of an app that was killed between writing a file and storing its reference.
 * Must be called at launch, before a capture or download can be at that same point. Those that
 * start later are safe, because the directories are listed first and paths are never reused.
 */
export async function removeOrphanedFiles({ files }, database) {
  const pathLists = await Promise.all(
    [CAPTURE_DIRECTORY, PHOTO_DIRECTORY].map((directory) => listPaths(files, directory)),
  );
  const referencedPaths = new Set(await listPhotoPaths(database));
  for (const path of pathLists.flat()) {
    if (!referencedPaths.has(path)) await files.remove(path);
  }
}
