import sharp from 'sharp';
import { InputError } from '../services/office/InputError.js';
import { assertSourceDimensions } from './limits.js';
import { toRaster } from './raster.js';

function throwDamagedImageError(cause) {
  throw new InputError(`The image is damaged: ${cause.message.split('\n')[0]}`, { cause });
}

/** Decodes a PNG or JPEG to an upright, opaque raster. */
export async function decodeImage(bytes) {
  // assertSourceDimensions replaces sharp's pixel limit, whose error omits the dimensions.
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true });
  assertSourceDimensions(await image.metadata().catch(throwDamagedImageError));
  return toRaster(image.flatten({ background: '#FFFFFF' })).catch(throwDamagedImageError);
}
