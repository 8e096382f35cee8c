import sharp from 'sharp';

// Bounds the memory that decoding a progressive JPEG takes. The app sends at most 2048 × 2048 px.
const MAX_PIXEL_COUNT = 50_000_000;

// The cache would keep temporary files open after their removal.
sharp.cache(false);

/** Decodes the whole file at reduced resolution, which detects truncation anywhere in it. */
export async function isCompleteJpeg(filePath) {
  try {
    const image = sharp(filePath, { failOn: 'warning', limitInputPixels: MAX_PIXEL_COUNT });
    if ((await image.metadata()).format !== 'jpeg') return false;
    await image.resize(64, 64, { fit: 'fill' }).raw().toBuffer();
    return true;
  } catch {
    return false;
  }
}
