import sharp from 'sharp';
import { limitLongestEdge, toRaster } from '../../floorPlans/raster.js';

// At least 216 dpi at the size at which the report prints a photo.
const MAX_PHOTO_EDGE_PX = 744;
const PHOTO_QUALITY = 72;

// Each file is read once, so libvips' operation cache would only hold on to memory.
sharp.cache(false);

/** Resolves to null for a missing or undecodable file, which the report marks as missing. */
async function readImage(filePath, decode) {
  if (!filePath) return null;
  return decode(sharp(filePath, { autoOrient: true })).catch(() => null);
}

export function readPhoto(filePath) {
  return readImage(filePath, (image) =>
    limitLongestEdge(image, MAX_PHOTO_EDGE_PX)
      .jpeg({ quality: PHOTO_QUALITY })
      .toBuffer({ resolveWithObject: true }),
  );
}

export function readPlanRaster(filePath) {
  return readImage(filePath, (image) => toRaster(image.flatten({ background: '#FFFFFF' })));
}
