import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Writes an upright JPEG without EXIF data to the cache directory. The manipulator applies the
 * EXIF orientation when it decodes, so the size is read from the decoded image, and it encodes
 * pixels only.
 */
async function resizePhoto(uri, { maxEdgePx, quality }) {
  const context = ImageManipulator.manipulate(uri);
  // Each of these holds a native bitmap of about 50 MB until it is released.
  const sharedObjects = [context];

  async function renderImage() {
    const image = await context.renderAsync();
    sharedObjects.push(image);
    return image;
  }

  try {
    let image = await renderImage();
    const scale = maxEdgePx / Math.max(image.width, image.height);
    if (scale < 1) {
      // With one edge given, iOS rounds the other up and Android down.
      context.resize({
        width: Math.round(image.width * scale),
        height: Math.round(image.height * scale),
      });
      image = await renderImage();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: saved.uri, widthPx: saved.width, heightPx: saved.height };
  } finally {
    for (const sharedObject of sharedObjects) sharedObject.release();
  }
}

export const images = { resizePhoto };
