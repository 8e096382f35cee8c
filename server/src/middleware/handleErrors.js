import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable.js';
import { ApiError } from '../errors.js';

const RETRY_AFTER_SECONDS = 5;
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];
const CODES_BY_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'request_too_large',
  415: 'unsupported_media_type',
};

function toApiError(error) {
  if (error instanceof ApiError) return error;
  // The body parsers and the OpenAPI validator report a client's mistake with a 4xx status.
  if (CODES_BY_STATUS[error.status]) return new ApiError(CODES_BY_STATUS[error.status]);
  if (error.status < 500) return new ApiError('invalid_request', error.message);
  if (DISK_FULL_CODES.includes(error.code)) return new ApiError('media_storage_full');
  return new ApiError(isDatabaseUnavailable(error) ? 'database_unavailable' : 'internal_error');
}

function sendProblem(response, apiError) {
  if (apiError.status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (apiError.status === 503) response.set('Retry-After', RETRY_AFTER_SECONDS);
  response.status(apiError.status).type('application/problem+json').json(apiError);
}

/** Logs server faults, and answers with `sendError(response, apiError)`. */
export function handleErrors(logger, sendError = sendProblem) {
  return (error, _request, response, _next) => {
    const apiError = toApiError(error);
    response.locals.errorCode = apiError.code;
    if (apiError.status >= 500) logger.error({ err: error }, apiError.code);
    if (response.headersSent) response.destroy();
    else sendError(response, apiError);
  };
}
