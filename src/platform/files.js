import { Directory, File, Paths } from 'expo-file-system';

// Every `path` is relative to the document directory, whose location changes when iOS updates
// the app.

const getUri = (path) => Paths.join(Paths.document, path);

async function exists(path) {
  return new File(getUri(path)).exists;
}

/** Removes the file or directory at `path`, if there is one. */
async function remove(path) {
  // `exists` is false for an entry of the other type.
  const entries = [new File(getUri(path)), new Directory(getUri(path))];
  entries.find((entry) => entry.exists)?.delete();
}

/** Moves the file at `sourceUri` to `path`, replacing any file there. */
async function importFile(sourceUri, path) {
  const source = new File(sourceUri);
  // `overwrite` deletes the destination first, which would lose it if there is no source.
  if (!source.exists) throw new Error(`sourceUri does not exist: ${sourceUri}`);

  const destination = new File(getUri(path));
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await source.move(destination, { overwrite: true });
  } catch (error) {
    // Android falls back to copying when a rename fails, and a failed copy leaves a partial file.
    await remove(path);
    throw error;
  }
}

async function list(path) {
  const directory = new Directory(getUri(path));
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

export const files = {
  getUri,
  exists,
  importFile,
  remove,
  list,
  getFreeBytes: async () => Paths.availableDiskSpace,
};
