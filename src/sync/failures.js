import { ApiError } from '../api/ApiError.js';

export const FILE_MISSING_MESSAGE = 'The photo is missing from this phone. Take it again.';

const TIMEOUT_MESSAGE = 'The upload timed out.';
const REJECTION_MESSAGE = 'The server did not accept this upload.';
const MESSAGES_BY_CODE = {
  file_too_large: 'The photo is too large to upload.',
  invalid_jpeg: 'The photo is damaged. Take it again.',
};

/** The text for the inspector if `error` fails the items that were sent; null if they stay pending. */
export function getItemFailureMessage(error) {
  if (error.kind === 'timeout') return TIMEOUT_MESSAGE;
  if (error.kind === 'rejected') return MESSAGES_BY_CODE[error.code] ?? REJECTION_MESSAGE;
  return null;
}

/** Anything that is not an ApiError was thrown by the device's database, files or key-value store. */
export function getFailureKind(error) {
  if (!(error instanceof ApiError)) return 'storage';
  if (error.code === 'media_storage_full') return 'serverFull';
  return error.kind === 'rejected' ? 'server' : error.kind;
}

/** A lost session outranks other errors, because no retry succeeds until the user acts. */
export function throwMostSevereError(errors) {
  if (errors.length === 0) return;
  throw errors.find(({ kind }) => kind === 'unauthorized' || kind === 'erased') ?? errors[0];
}
