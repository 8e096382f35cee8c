import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

// A grey image of 16 × 12 px.
const JPEG_BYTES = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/wAALCAAMABABAREA/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/AIA//9k=',
  'base64',
);
const JFIF_HEADER_LENGTH = 20;
const COMMENT_MARKER = 0xfffe;
const MAX_COMMENT_LENGTH = 65_533;

function createCommentSegment(content) {
  const header = Buffer.alloc(4);
  header.writeUInt16BE(COMMENT_MARKER, 0);
  header.writeUInt16BE(content.length + 2, 2);
  return Buffer.concat([header, content]);
}

/** A valid JPEG whose content, and therefore media key, depends on `label`. */
export function createJpegBytes({ label = randomUUID(), paddingBytes = 0 } = {}) {
  const segments = [createCommentSegment(Buffer.from(label))];
  for (let remaining = paddingBytes; remaining > 0; remaining -= MAX_COMMENT_LENGTH) {
    segments.push(createCommentSegment(Buffer.alloc(Math.min(remaining, MAX_COMMENT_LENGTH))));
  }
  return Buffer.concat([
    JPEG_BYTES.subarray(0, JFIF_HEADER_LENGTH),
    ...segments,
    JPEG_BYTES.subarray(JFIF_HEADER_LENGTH),
  ]);
}
