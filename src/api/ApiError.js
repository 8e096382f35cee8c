/**
 * A failed call to the server. `kind` decides what happens to the work that was being sent:
 *
 * - `unreachable`: no connection, or a response that is not the API's (a Wi-Fi login page)
 * - `timeout`: no response, or no transfer progress, within the timeout
 * - `server`: 5xx or 429
 * - `unauthorized`: 401
 * - `erased`: 403 `account_erased`
 * - `rejected`: any other 4xx; repeating the same request will not succeed
 * - `storage`: a download did not fit on the device
 * - `aborted`: the caller's signal was aborted
 */
export class ApiError extends Error {
  constructor(kind, message, { code = null, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.code = code;
  }
}

function classifyResponse(status, code) {
  if (status === 401) return 'unauthorized';
  if (code === 'account_erased') return 'erased';
  if (status >= 500 || status === 429) return 'server';
  // A proxy answers 413 without problem details.
  if (status === 413 || (status >= 400 && code !== null)) return 'rejected';
  return 'unreachable';
}

/** `body` is the parsed response body: RFC 9457 problem details if the API sent it. */
export function createResponseError(status, body) {
  const code = typeof body?.code === 'string' ? body.code : null;
  const message = `Unexpected response with status ${status} and code ${code}`;
  return new ApiError(classifyResponse(status, code), message, { code });
}
