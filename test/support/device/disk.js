const DEFAULT_FREE_BYTES = 8 * 1024 ** 3;
const CACHE_DIRECTORY_URI = 'file:///cache/';

/** A phone's document directory and cache directory, in memory. A file is `{ bytes, ...tags }`. */
export function createDisk() {
  const documents = new Map();
  const cache = new Map();
  let containerIndex = 1;
  let cacheFileCount = 0;
  let freeBytes = DEFAULT_FREE_BYTES;

  const getDocumentDirectoryUri = () => `file:///container-${containerIndex}/documents/`;

  function listPaths(directory) {
    const paths = [...documents.keys()];
    if (directory === undefined) return paths;
    return paths.filter((path) => path === directory || path.startsWith(`${directory}/`));
  }

  function requireFile(file, location) {
    if (!file) throw new Error(`No file exists at ${location}`);
    return file;
  }

  function requireSpace({ bytes }) {
    if (bytes.length > freeBytes) {
      throw new Error(`No space left on device: ${bytes.length} bytes needed, ${freeBytes} free`);
    }
  }

  /** Returns undefined for a missing file, and for a URI from before the directory moved. */
  function findByUri(uri) {
    const directoryUri = getDocumentDirectoryUri();
    if (!uri.startsWith(directoryUri)) return cache.get(uri);
    return documents.get(uri.slice(directoryUri.length));
  }

  return {
    listPaths,
    findByUri,
    getUri: (path) => `${getDocumentDirectoryUri()}${path}`,
    read: (path) => requireFile(documents.get(path), path),
    readUri: (uri) => requireFile(findByUri(uri), uri),
    write(path, file) {
      requireSpace(file);
      documents.set(path, file);
    },
    remove(path) {
      for (const filePath of listPaths(path)) documents.delete(filePath);
    },
    /** Returns the new file's URI. */
    writeToCache(file) {
      requireSpace(file);
      cacheFileCount += 1;
      const uri = `${CACHE_DIRECTORY_URI}${cacheFileCount}.jpg`;
      cache.set(uri, file);
      return uri;
    },
    removeFromCache: (uri) => cache.delete(uri),
    listCacheUris: () => [...cache.keys()],
    emptyCache: () => cache.clear(),
    moveDocumentDirectory() {
      containerIndex += 1;
    },
    getFreeBytes: () => freeBytes,
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
  };
}
