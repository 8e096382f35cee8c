import { ApiError, createResponseError } from './ApiError.js';
import { getAuthorizationHeader, REQUEST_TIMEOUT_MS } from './createApiClient.js';

// A download that fails with less free space than this is attributed to the disk.
const FULL_DISK_BYTES = 20_000_000;

function parseBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** File transfers. The timeout counts time without progress, so a slow connection still finishes. */
export function createMediaClient({ services, token, signal }) {
  const { apiUrl, files } = services;

  async function runTransfer(transferFile, { url, path, onProgress }) {
    if (signal.aborted) throw new ApiError('aborted', `Transfer of ${path} was aborted`);
    const controller = new AbortController();
    let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
    let isSettled = false;

    function abortTransfer() {
      clearTimeout(timer);
      controller.abort();
    }

    function handleProgress(fraction) {
      if (isSettled || controller.signal.aborted) return;
      clearTimeout(timer);
      timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
      onProgress?.(fraction);
    }

    signal.addEventListener('abort', abortTransfer);
    try {
      return await transferFile({
        url,
        path,
        headers: getAuthorizationHeader(token),
        signal: controller.signal,
        onProgress: handleProgress,
      });
    } catch (cause) {
      let kind = 'unreachable';
      if (controller.signal.aborted) kind = signal.aborted ? 'aborted' : 'timeout';
      throw new ApiError(kind, `Transfer of ${path} failed: ${cause.message}`, { cause });
    } finally {
      isSettled = true;
      clearTimeout(timer);
      signal.removeEventListener('abort', abortTransfer);
    }
  }

  /** Resolves to the media key. */
  async function uploadMedia({ path, onProgress }) {
    const url = `${apiUrl}/media`;
    const response = await runTransfer((options) => files.upload(options), {
      url,
      path,
      onProgress,
    });
    const body = parseBody(response.body);
    if (typeof body?.mediaKey === 'string') return body.mediaKey;
    throw createResponseError(response.status, body);
  }

  async function throwDownloadError(error) {
    const isDiskFull =
      error.kind === 'unreachable' && (await files.getFreeBytes()) < FULL_DISK_BYTES;
    throw isDiskFull ? new ApiError('storage', error.message, { cause: error }) : error;
  }

  async function downloadMedia({ mediaKey, path, onProgress }) {
    const url = `${apiUrl}/media/${mediaKey}`;
    const { status } = await runTransfer((options) => files.download(options), {
      url,
      path,
      onProgress,
    }).catch(throwDownloadError);
    // The file adapter discards the body of a failed download, so only its status is known.
    if (status !== 200) throw createResponseError(status, { code: 'download_refused' });
  }

  return { uploadMedia, downloadMedia };
}
