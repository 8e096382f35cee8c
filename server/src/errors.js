import { STATUS_CODES } from 'node:http';

/** Every error that the API reports: code → [HTTP status, default detail]. */
const ERROR_CATALOGUE = {
  invalid_request: [400, 'The request does not match the API description.'],
  invalid_code: [400, 'code is unknown, expired or used, or codeVerifier does not match it.'],
  unauthenticated: [401, 'The bearer token is missing, expired or revoked.'],
  account_erased: [403, 'The account has been erased.'],
  tls_required: [403, 'Plain HTTP is refused. Use https.'],
  not_found: [404, 'There is no such endpoint.'],
  media_not_found: [404, 'The media key does not exist or is not accessible.'],
  deletion_request_not_found: [404, 'The account has no deletion request.'],
  method_not_allowed: [405, 'The endpoint does not support this method.'],
  id_conflict: [409, 'id belongs to another record.'],
  request_too_large: [413, 'The request body exceeds the limit of 10 MB.'],
  file_too_large: [413, 'The file exceeds the limit of 15 MB.'],
  unsupported_media_type: [415, 'The endpoint does not support this Content-Type.'],
  invalid_jpeg: [422, 'The file is not a complete JPEG image.'],
  internal_error: [500, 'The server failed to process the request.'],
  database_unavailable: [503, 'The database is unreachable or busy. Retry later.'],
  media_storage_full: [507, 'The media storage is full. Retry later.'],
};

export class ApiError extends Error {
  name = 'ApiError';

  /** @param {keyof typeof ERROR_CATALOGUE} code */
  constructor(code, detail) {
    const [status, defaultDetail] = ERROR_CATALOGUE[code];
    super(detail ?? defaultDetail);
    this.code = code;
    this.status = status;
  }

  /** RFC 9457 problem details. */
  toJSON() {
    const { status, code, message } = this;
    return { title: STATUS_CODES[status], status, code, detail: message };
  }
}
