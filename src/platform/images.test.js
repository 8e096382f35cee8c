import { ImageManipulator } from 'expo-image-manipulator';
import { images } from './images.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxEdgePx: 2048, quality: 0.8 };

/** Mocks the manipulator for a photo whose size, after its EXIF orientation, is `decodedSize`. */
function mockManipulator(decodedSize) {
  let size = decodedSize;
  const unreleasedObjects = new Set();
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/resized.jpg', ...size }));

  function createSharedObject(members) {
    const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
    unreleasedObjects.add(sharedObject);
    return sharedObject;
  }

  ImageManipulator.manipulate.mockReturnValue(
    createSharedObject({
      resize: (newSize) => (size = newSize),
      renderAsync: async () => createSharedObject({ ...size, saveAsync }),
    }),
  );
  return { saveAsync, unreleasedObjects };
}

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [4000, 2250, 2048, 1152],
  [2048, 2048, 2048, 2048],
  [1200, 1800, 1200, 1800],
])('stores %i × %i px as %i × %i px', async (width, height, widthPx, heightPx) => {
  mockManipulator({ width, height });

  const photo = await images.resizePhoto('file:///capture.jpg', OPTIONS);

  expect(photo).toEqual({ uri: 'file:///cache/resized.jpg', widthPx, heightPx });
});

test('re-encodes a photo that needs no resizing, which drops its EXIF data', async () => {
  const { saveAsync } = mockManipulator({ width: 800, height: 600 });

  await images.resizePhoto('file:///capture.jpg', OPTIONS);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the native bitmaps when saving fails', async () => {
  const { saveAsync, unreleasedObjects } = mockManipulator({ width: 4032, height: 3024 });
  saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(images.resizePhoto('file:///capture.jpg', OPTIONS)).rejects.toThrow('No space');

  expect(unreleasedObjects.size).toBe(0);
});
