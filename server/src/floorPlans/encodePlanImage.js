import { openRaster } from './raster.js';

const MAX_PNG_BYTES_PER_PIXEL = 0.5;

/**
 * Encodes line art losslessly as PNG. A scan or photograph, which PNG compresses poorly, becomes
 * a JPEG, so that a phone does not download several times the necessary bytes.
 *
 * @returns {Promise<{ bytes: Buffer, extension: 'png' | 'jpg' }>}
 */
export async function encodePlanImage(raster) {
  const pngBytes = await openRaster(raster).png().toBuffer();
  if (pngBytes.length <= raster.info.width * raster.info.height * MAX_PNG_BYTES_PER_PIXEL) {
    return { bytes: pngBytes, extension: 'png' };
  }
  const jpegOptions = { quality: 85, chromaSubsampling: '4:4:4' };
  return { bytes: await openRaster(raster).jpeg(jpegOptions).toBuffer(), extension: 'jpg' };
}
