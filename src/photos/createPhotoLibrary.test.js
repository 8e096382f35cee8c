import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../test/support/createTestDevice.js';
import { suspendOperation } from '../../test/support/suspendOperation.js';
import { discardDraft } from '../database/drafts.js';
import { openDatabase } from '../database/openDatabase.js';
import { deletePhoto, listPhotos, requeueUnprocessedPhotos } from '../database/photos.js';
import { createPhotoLibrary } from './createPhotoLibrary.js';

const OBSERVATION_ID = 'observation-1';

let device;
let database;
let library;
let sync;

async function launchLibrary() {
  const { services } = device;
  database = await openDatabase(await services.openSqlite());
  sync = { requestSync: jest.fn() };
  library = createPhotoLibrary({ services, database, sync });
  await library.resumeProcessing();
}

async function restartLibrary() {
  device.restart();
  await launchLibrary();
}

function addPhoto({ observationId = OBSERVATION_ID, ...size } = {}) {
  const { uri, width, height } = device.capturePhoto(size);
  return library.addPhoto({ observationId, uri, widthPx: width, heightPx: height });
}

const getPhotos = () => listPhotos(database, OBSERVATION_ID);

/** Resolves to the first photo once it has the properties of `expectedPhoto`. */
const waitForPhoto = (expectedPhoto) =>
  waitFor(async () => {
    const [photo] = await getPhotos();
    expect(photo).toMatchObject(expectedPhoto);
    return photo;
  });

/** Paths that remain once the sync engine has removed the obsolete files. */
function listRetainedPaths() {
  const obsoleteRows = device.sqlite.selectAll('SELECT path FROM obsolete_files');
  return device.disk.listPaths().filter((path) => !obsoleteRows.some((row) => row.path === path));
}

const suspendResize = () => suspendOperation(device.services.images, 'resizePhoto');

beforeEach(async () => {
  device = createTestDevice();
  await launchLibrary();
  await database.write(['drafts'], (transaction) =>
    transaction.execute(
      `INSERT INTO drafts VALUES ('${OBSERVATION_ID}', 'assignment-1', 1, '{}', '2027-01-10')`,
    ),
  );
});

afterEach(() => device.dispose());

describe('addPhoto', () => {
  test('attaches the photo as pending before it is resized', async () => {
    suspendResize();

    await expect(addPhoto()).resolves.toBe(true);

    expect(await getPhotos()).toMatchObject([{ isProcessing: true, syncState: 'pending' }]);
  });

  test('refuses the 21st photo, also when the captures overlap', async () => {
    const results = await Promise.all(Array.from({ length: 21 }, () => addPhoto()));

    expect(results.filter(Boolean)).toHaveLength(20);
    await waitFor(() => expect(sync.requestSync).toHaveBeenCalledTimes(20));
    expect(listRetainedPaths()).toHaveLength(20);
  });

  test('keeps no file for an observation that does not exist', async () => {
    await expect(addPhoto({ observationId: 'deleted-observation' })).resolves.toBe(false);

    expect(device.disk.listPaths()).toEqual([]);
  });

  test('stores no row when the file cannot be written', async () => {
    device.failOperation('files.importFile');

    await expect(addPhoto()).rejects.toThrow('files.importFile');

    expect(await getPhotos()).toEqual([]);
  });

  test('keeps no file when the row cannot be written', async () => {
    device.sqlite.interceptStatements((sql) => {
      if (sql.includes('INSERT INTO photos')) throw new Error('database or disk is full');
    });

    await expect(addPhoto()).rejects.toThrow('disk is full');

    expect(device.disk.listPaths()).toEqual([]);
  });
});

describe('processing', () => {
  test('resizes to a longest edge of 2048 px at quality 0.8', async () => {
    const resizePhoto = jest.spyOn(device.services.images, 'resizePhoto');

    await addPhoto({ width: 4032, height: 3024 });

    await waitForPhoto({ isProcessing: false, widthPx: 2048, heightPx: 1536 });
    expect(resizePhoto).toHaveBeenCalledWith(expect.any(String), { maxEdgePx: 2048, quality: 0.8 });
  });

  test('keeps only the resized file', async () => {
    await addPhoto();

    const { localPath } = await waitForPhoto({ isProcessing: false });
    expect(localPath).toMatch(/^photos\//);
    expect(listRetainedPaths()).toEqual([localPath]);
  });

  test('requests a sync once the photo can be uploaded', async () => {
    const resize = suspendResize();
    await addPhoto();
    await resize.waitForCall();
    expect(sync.requestSync).not.toHaveBeenCalled();

    resize.resume();

    await waitFor(() => expect(sync.requestSync).toHaveBeenCalled());
  });

  test('resizes one photo at a time', async () => {
    const resize = suspendResize();
    await addPhoto();
    await addPhoto();
    await getPhotos();
    expect(resize.spy).toHaveBeenCalledTimes(1);

    resize.resume();

    await waitFor(() => expect(resize.spy).toHaveBeenCalledTimes(2));
  });

  test.each([
    ['the photo is deleted', ({ id }) => deletePhoto(database, { id, nowMs: Date.now() })],
    ['its draft is discarded', () => discardDraft(database, OBSERVATION_ID)],
  ])('keeps no file if %s during the resize', async (description, removePhoto) => {
    const resize = suspendResize();
    await addPhoto();
    await resize.waitForCall();

    await removePhoto(await waitForPhoto({ isProcessing: true }));
    resize.resume();

    await waitFor(() => expect(sync.requestSync).toHaveBeenCalled());
    expect(listRetainedPaths()).toEqual([]);
  });
});

describe('a failed resize', () => {
  beforeEach(async () => {
    device.failOperation('images.resizePhoto', 1);
    await addPhoto();
    await waitForPhoto({ syncState: 'error' });
  });

  test('keeps the original and gives a reason', async () => {
    const [{ localPath, syncError }] = await getPhotos();

    expect(listRetainedPaths()).toEqual([localPath]);
    expect(syncError).toMatch(/could not be prepared/);
  });

  test('does not block the next photo', async () => {
    device.shiftClock(1000);
    await addPhoto();

    await waitFor(async () => {
      expect(await getPhotos()).toMatchObject([{ isProcessing: true }, { isProcessing: false }]);
    });
  });

  test('is repeated when the photo becomes pending again', async () => {
    await requeueUnprocessedPhotos(database);

    await waitForPhoto({ isProcessing: false, syncState: 'pending', syncError: null });
  });

  test('is repeated at the next launch', async () => {
    await restartLibrary();

    await waitForPhoto({ isProcessing: false, syncState: 'pending' });
  });
});

describe('resumeProcessing', () => {
  test('writes to no table when no photo awaits processing', async () => {
    const handleWrite = jest.fn();
    database.subscribe(handleWrite);

    await library.resumeProcessing();

    expect(handleWrite).not.toHaveBeenCalled();
  });

  test('resizes a photo after a kill during its resize and the loss of the cache', async () => {
    const resize = suspendResize();
    await addPhoto();
    await resize.waitForCall();

    device.disk.emptyCache();
    await restartLibrary();

    await waitForPhoto({ isProcessing: false, heightPx: 2048 });
  });

  test('keeps one file after a kill between writing the resized file and its row', async () => {
    const resize = suspendResize();
    await addPhoto();
    const fileImport = suspendOperation(device.services.files, 'importFile');
    resize.resume();
    await fileImport.waitForCall();

    await restartLibrary();

    const { localPath } = await waitForPhoto({ isProcessing: false });
    expect(listRetainedPaths()).toEqual([localPath]);
  });

  test('removes an original whose row was never written', async () => {
    const fileImport = suspendOperation(device.services.files, 'importFile');
    addPhoto();
    await fileImport.waitForCall();
    expect(device.disk.listPaths('captures')).toHaveLength(1);

    await restartLibrary();

    expect(device.disk.listPaths()).toEqual([]);
  });

  test('keeps the file of a capture that starts during the cleanup', async () => {
    const listing = suspendOperation(device.services.files, 'list');
    const resumed = library.resumeProcessing();
    await listing.waitForCall();
    const fileImport = suspendOperation(device.services.files, 'importFile');
    const added = addPhoto();
    await fileImport.waitForCall();

    listing.resume();
    await resumed;
    fileImport.resume();
    await added;

    await waitForPhoto({ isProcessing: false });
  });
});
