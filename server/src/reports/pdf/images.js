import sharp from 'sharp';
import { toRaster } from '../../floorPlans/raster.js';

// At least 216 dpi at the size at which the report prints a photo.
const PHOTO_FORMAT = { maxEdgePx: 744, quality: 72 };

// Each file is read once, so libvips' operation cache would only hold on to memory.
sharp.cache(false);

/** Resolves to null for a missing or undecodable file, which the report marks as missing. */
async function readImage(filePath, decode) {
  if (!filePath) return null;
  return decode(sharp(filePath, { autoOrient: true })).catch(() => null);
}

/** Resampling and encoding take most of an export's time, so both use their fastest settings. */
export function toReportJpeg(pipeline, { maxEdgePx, quality }) {
  return pipeline
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
    .jpeg({ quality, optimiseCoding: false });
}

export function readPhoto(filePath) {
  return readImage(filePath, (image) =>
    toReportJpeg(image, PHOTO_FORMAT).toBuffer({ resolveWithObject: true }),
  );
}

export function readPlanRaster(filePath) {
  return readImage(filePath, (image) => toRaster(image.flatten({ background: '#FFFFFF' })));
}
