import sharp from 'sharp';

/** @typedef {{ data: Buffer, info: { width: number, height: number, channels: number } }} Raster */

/** Starts a sharp pipeline on decoded pixels, without copying them. */
export function openRaster({ data, info: { width, height, channels } }) {
  return sharp(data, { raw: { width, height, channels } });
}

/** Runs a sharp pipeline into memory. */
export function toRaster(pipeline) {
  return pipeline.raw().toBuffer({ resolveWithObject: true });
}
