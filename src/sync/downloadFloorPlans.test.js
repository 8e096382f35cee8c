import { createJpegBytes } from '../../test/support/imageFixtures.js';
import { createSignedInFixture } from '../../test/support/syncFixture.js';
import { getPlanFilePath } from '../domain/planFiles.js';

async function createPlanFixture({ status = 'planned', tileCount = 0, hasThumbnail = false } = {}) {
  const fixture = await createSignedInFixture();
  const { app, office } = fixture;
  const addMedia = () => office.addMedia('plans', createJpegBytes());
  const keys = Array.from({ length: tileCount }, addMedia);
  const gridSize = { widthPx: 1024 * tileCount, heightPx: 1024, tileSizePx: 1024 };
  const floorPlan = office.addFloorPlan({
    assignmentId: office.addAssignment({ status }).id,
    thumbnailKey: hasThumbnail ? addMedia() : null,
    tileGrid: tileCount > 0 ? { ...gridSize, columnCount: tileCount, rowCount: 1, keys } : null,
  });
  return { ...fixture, floorPlan, getPlan: () => app.getRow('floor_plans', floorPlan.id) };
}

test('downloads the image and every tile of a plan', async () => {
  const { app, device, floorPlan, getPlan } = await createPlanFixture({ tileCount: 4 });

  await app.syncAll();

  const { localPath } = await getPlan();
  const expectedPaths = [floorPlan.imageKey, ...floorPlan.tileGrid.keys].map((key) =>
    getPlanFilePath(localPath, key),
  );
  expect(device.disk.listPaths().sort()).toEqual(expectedPaths.sort());
});

test('downloads only the thumbnail of a completed assignment', async () => {
  const fixture = await createPlanFixture({ status: 'completed', hasThumbnail: true });

  await fixture.app.syncAll();

  expect(fixture.device.disk.listPaths()).toEqual([(await fixture.getPlan()).thumbnailPath]);
});

test('downloads the plan of a completed assignment once when it is opened twice', async () => {
  const { app, floorPlan, listRequests } = await createPlanFixture({ status: 'completed' });
  await app.syncAll();

  const results = await Promise.all([1, 2].map(() => app.sync.downloadFloorPlan(floorPlan.id)));

  expect(results).toEqual([true, true]);
  expect(listRequests('/media')).toHaveLength(1);
});

describe.each([
  ['is cut', ({ switches }) => switches.addFault('droppedResponse', { path: '/media' })],
  ['is answered 401', ({ switches }) => switches.addFault('unauthorized', { path: '/media' })],
  ['fills the disk', ({ device }) => device.disk.setFreeBytes(0)],
])('when a plan download %s', (_, injectFault) => {
  async function createFailedFixture() {
    const fixture = await createPlanFixture();
    injectFault(fixture);
    await fixture.app.syncAll();
    return fixture;
  }

  test('the plan is not marked as downloaded', async () => {
    const { app, floorPlan, getPlan } = await createFailedFixture();

    expect((await getPlan()).localPath).toBeNull();
    expect(app.sync.getState().planDownloads[floorPlan.id].status).toBe('failed');
  });

  test('the next sync repairs it', async () => {
    const { app, device, getPlan, switches } = await createFailedFixture();
    switches.clearFaults();
    device.disk.setFreeBytes(1e9);

    await app.syncAll();

    expect((await getPlan()).localPath).not.toBeNull();
    expect(app.sync.getState().planDownloads).toEqual({});
  });
});

test('reports a full disk as a storage failure', async () => {
  const { app, device } = await createPlanFixture();
  device.disk.setFreeBytes(0);

  await app.syncAll();

  expect(app.sync.getState().failure).toBe('storage');
});

test('resumes an incomplete plan with the files that are missing', async () => {
  const fixture = await createPlanFixture({ tileCount: 4 });
  const { app, floorPlan, listRequests, server, switches } = fixture;
  const lastTilePath = `/media/${floorPlan.tileGrid.keys[3]}`;
  switches.addFault('offline', { path: lastTilePath, count: 1 });
  await app.syncAll();
  server.requests.length = 0;

  await app.syncAll();

  expect(listRequests('/media').map(({ path }) => path)).toEqual([lastTilePath]);
});

test('removes the files of a deleted plan', async () => {
  const { app, device, floorPlan, office } = await createPlanFixture({ hasThumbnail: true });
  await app.syncAll();

  office.deleteFloorPlan(floorPlan.id);
  await app.syncAll();

  expect(device.disk.listPaths()).toEqual([]);
});

test('leaves no file of a plan that is deleted while it downloads', async () => {
  const { app, device, floorPlan, holdRequests, office } = await createPlanFixture();
  const hold = holdRequests('/media');
  await app.sync.syncNow();
  await hold.waitForRequest();

  office.deleteFloorPlan(floorPlan.id);
  await app.sync.syncNow();
  hold.release();
  await app.syncAll();

  expect(device.disk.listPaths()).toEqual([]);
});
