import axios from 'axios';
import { del, entries, set } from 'idb-keyval';
import { SETTING_KEYS } from './settingKeys.js';

const DEFAULT_FREE_BYTES = 32 * 1024 ** 3;
const MISSING_FILE_URI = 'data:,';

const createEntry = (blob) => ({ blob, uri: null });
const acceptAnyStatus = () => true;

/**
 * Stands in for src/platform/files.js and fileTransfers.js. Files persist in IndexedDB, and are
 * loaded up front because `getUri` is synchronous.
 */
export async function createPreviewFiles() {
  const entriesByPath = new Map((await entries()).map(([path, blob]) => [path, createEntry(blob)]));

  const getPathsUnder = (directory) =>
    [...entriesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  function readBlob(path) {
    if (!entriesByPath.has(path)) throw new Error(`path does not exist: ${path}`);
    return entriesByPath.get(path).blob;
  }

  /** An object URL is created on first use, because each takes a few milliseconds. */
  function getUri(path) {
    const entry = entriesByPath.get(path);
    if (!entry) return MISSING_FILE_URI;
    entry.uri ??= URL.createObjectURL(entry.blob);
    return entry.uri;
  }

  async function writeBlob(path, blob) {
    await set(path, blob);
    entriesByPath.set(path, createEntry(blob));
  }

  async function remove(path) {
    for (const removedPath of [path, ...getPathsUnder(path)]) {
      await del(removedPath);
      entriesByPath.delete(removedPath);
    }
  }

  async function importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBlob(path, await response.blob());
  }

  async function list(directory) {
    const getChildName = (path) => path.slice(directory.length + 1).split('/')[0];
    return [...new Set(getPathsUnder(directory).map(getChildName))];
  }

  async function upload({ url, path, headers, signal, onProgress }) {
    const form = new FormData();
    form.append('file', readBlob(path), 'photo.jpg');
    const { status, data } = await axios.post(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: acceptAnyStatus,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return { status, body: data };
  }

  async function download({ url, path, headers, signal, onProgress }) {
    const { status, data } = await axios.get(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: acceptAnyStatus,
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    if (status === 200) await writeBlob(path, data);
    return { status };
  }

  return {
    getUri,
    exists: async (path) => entriesByPath.has(path),
    getFreeBytes: async () =>
      Number(localStorage.getItem(SETTING_KEYS.freeBytes) ?? DEFAULT_FREE_BYTES),
    importFile,
    remove,
    list,
    upload,
    download,
  };
}
