import { callbackify } from 'node:util';
import multer from 'multer';
import { ApiError } from '../errors.js';

const MAX_FILE_BYTES = 15 * 1024 * 1024;

function toUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') return new ApiError('file_too_large');
  // File system errors have `syscall`. All others describe a malformed or interrupted body.
  return error.syscall ? error : new ApiError('invalid_request', `Upload failed: ${error.message}`);
}

/** Streams the multipart field `file` to a temporary file, whose path is `request.file.path`. */
export function receiveUpload(mediaStore) {
  const destination = callbackify((_request, _file) => mediaStore.createTemporaryDirectory());
  const upload = multer({
    storage: multer.diskStorage({ destination, flush: true }),
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10 },
  }).single('file');

  return (request, response, next) =>
    upload(request, response, (error) => {
      if (error) next(toUploadError(error));
      else if (request.file) next();
      else next(new ApiError('invalid_request', 'The multipart field "file" must hold a file.'));
    });
}
