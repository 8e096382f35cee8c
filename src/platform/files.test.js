import { File, Paths } from 'expo-file-system';
import { files } from './files.js';

// jest-expo runs expo-file-system on the in-memory module that the library ships.

async function createCacheFile(content) {
  const file = new File(Paths.cache, 'capture.jpg');
  await file.write(content);
  return file.uri;
}

const addFile = async (path, content = 'content') =>
  files.importFile(await createCacheFile(content), path);
const readFile = (path) => new File(files.getUri(path)).text();

afterEach(async () => {
  jest.restoreAllMocks();
  await files.remove('photos');
});

test('resolves a path against the document directory', () => {
  expect(files.getUri('photos/a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
});

test('moves an imported file into directories that it creates', async () => {
  const sourceUri = await createCacheFile('photo');

  await files.importFile(sourceUri, 'photos/2027/a.jpg');

  expect(await readFile('photos/2027/a.jpg')).toBe('photo');
  expect(new File(sourceUri).exists).toBe(false);
});

test('leaves no partial file when an import fails', async () => {
  jest.spyOn(File.prototype, 'move').mockImplementation(async (destination) => {
    await destination.write('par');
    throw new Error('No space left on device');
  });

  await expect(addFile('photos/a.jpg')).rejects.toThrow('No space left');

  expect(await files.exists('photos/a.jpg')).toBe(false);
});

test('replaces the destination of an import', async () => {
  await addFile('photos/a.jpg', 'new');
  await addFile('photos/b.jpg', 'old');

  await files.importFile(files.getUri('photos/a.jpg'), 'photos/b.jpg');

  expect(await readFile('photos/b.jpg')).toBe('new');
});

test('keeps the destination when the source of an import is missing', async () => {
  await addFile('photos/b.jpg', 'old');

  await expect(files.importFile(files.getUri('photos/a.jpg'), 'photos/b.jpg')).rejects.toThrow(
    'does not exist',
  );

  expect(await readFile('photos/b.jpg')).toBe('old');
});

test.each(['photos/a.jpg', 'photos'])('removes %s', async (path) => {
  await addFile('photos/a.jpg');

  await files.remove(path);

  expect(await files.exists('photos/a.jpg')).toBe(false);
});

test('ignores the removal of a missing path', async () => {
  await expect(files.remove('photos/missing.jpg')).resolves.toBeUndefined();
});

test('lists the names of files and directories', async () => {
  await addFile('photos/a.jpg');
  await addFile('photos/2027/b.jpg');

  expect((await files.list('photos')).sort()).toEqual(['2027', 'a.jpg']);
});

test('lists a missing directory as empty', async () => {
  expect(await files.list('plans')).toEqual([]);
});

test('reports the available disk space', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(150_000_000);

  expect(await files.getFreeBytes()).toBe(150_000_000);
});
