import { InputError } from '../services/office/InputError.js';

const MAX_SOURCE_MEGABYTES = 100;
const MAX_SOURCE_MEGAPIXELS = 250;

export const MAX_SOURCE_PIXEL_COUNT = MAX_SOURCE_MEGAPIXELS * 1e6;

export function assertSourceByteCount(byteCount) {
  const megabytes = byteCount / 2 ** 20;
  if (megabytes > MAX_SOURCE_MEGABYTES) {
    throw new InputError(
      `The file is ${Math.ceil(megabytes)} MB; the limit is ${MAX_SOURCE_MEGABYTES} MB.`,
    );
  }
}

export function assertSourceDimensions({ width, height }) {
  if (width * height > MAX_SOURCE_PIXEL_COUNT) {
    const megapixels = Math.ceil((width * height) / 1e6);
    throw new InputError(
      `The plan is ${width} × ${height} px (${megapixels} megapixels); ` +
        `the limit is ${MAX_SOURCE_MEGAPIXELS} megapixels.`,
    );
  }
}
