import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

const MEDIA_KEY_PATTERN = /^(photos|plans)\/([\w-]{1,128})\.(jpg|png)$/;

export const isMediaKey = (text) => MEDIA_KEY_PATTERN.test(text);

async function flushToDisk(fileOrDirectoryPath) {
  const handle = await open(fileOrDirectoryPath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * The files of `mediaDirectory`, each at the path that equals its media key. Several processes can
 * share the directory: a file is written under tmp/ and renamed once it is complete.
 */
export function createMediaStore(mediaDirectory) {
  const rootDirectory = path.resolve(mediaDirectory);
  const temporaryDirectory = path.join(rootDirectory, 'tmp');

  function getPath(mediaKey) {
    if (!isMediaKey(mediaKey)) throw new Error(`mediaKey is malformed, received "${mediaKey}"`);
    return path.join(rootDirectory, mediaKey);
  }

  async function createTemporaryDirectory() {
    await mkdir(temporaryDirectory, { recursive: true });
    return temporaryDirectory;
  }

  return {
    temporaryDirectory,
    createTemporaryDirectory,
    getPath,

    async hasFile(mediaKey) {
      try {
        return isMediaKey(mediaKey) && (await stat(getPath(mediaKey))).isFile();
      } catch (error) {
        if (error.code === 'ENOENT') return false;
        throw error;
      }
    },

    /**
     * Writes `content` to a temporary file and calls `callback(temporaryPath)`. The file is removed
     * afterwards unless `commitFile` has moved it.
     */
    async withTemporaryFile(content, callback) {
      const temporaryPath = path.join(await createTemporaryDirectory(), randomUUID());
      try {
        await writeFile(temporaryPath, content, { flush: true });
        return await callback(temporaryPath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    /** Moves a flushed temporary file, and resolves once it would survive a power failure. */
    async commitFile(temporaryPath, mediaKey) {
      const filePath = getPath(mediaKey);
      const createdDirectory = await mkdir(path.dirname(filePath), { recursive: true });
      if (createdDirectory) await flushToDisk(rootDirectory);
      await rename(temporaryPath, filePath);
      await flushToDisk(path.dirname(filePath));
    },

    removeFile: (mediaKey) => rm(getPath(mediaKey), { force: true }),
  };
}
