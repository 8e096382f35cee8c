const removeTrailingSlash = (path) => path.replace(/\/$/, '');

/**
 * The asynchronous operations of `services.files`. `fileTransport` carries the bytes:
 * `upload({ url, headers, bytes, signal, onProgress })` resolves to `{ status, body }` and
 * `download({ url, headers, signal, onProgress })` to `{ status, bytes }`.
 */
export function createFileOperations(disk, fileTransport) {
  return {
    exists: (path) => disk.listPaths(removeTrailingSlash(path)).length > 0,
    importFile(sourceUri, path) {
      disk.write(path, disk.readUri(sourceUri));
      disk.removeFromCache(sourceUri);
    },
    remove: (path) => disk.remove(removeTrailingSlash(path)),
    list(directoryPath) {
      const directory = removeTrailingSlash(directoryPath);
      const getName = (path) => path.slice(directory.length + 1).split('/')[0];
      return [...new Set(disk.listPaths(directory).map(getName))];
    },
    getFreeBytes: disk.getFreeBytes,
    upload: ({ path, ...request }) =>
      fileTransport.upload({ ...request, bytes: disk.read(path).bytes }),
    async download({ path, ...request }) {
      const { status, bytes } = await fileTransport.download(request);
      if (status === 200) disk.write(path, { bytes });
      return { status };
    },
  };
}
