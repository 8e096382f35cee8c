import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createApiClient } from './support/createApiClient.js';
import { createTestDatabase } from './support/createTestDatabase.js';
import {
  buildObservation,
  buildPhoto,
  buildStatusChange,
  createJpeg,
  editRecord,
  insertRow,
} from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const ADMIN_PATH = path.join(import.meta.dirname, '../src/cli/main.js');
const runCommand = promisify(execFile);
const server = useTestServer();
const TILE_GRID = {
  widthPx: 1500,
  heightPx: 1000,
  tileSizePx: 1024,
  columnCount: 2,
  rowCount: 1,
  keys: ['plans/left.png', 'plans/right.png'],
};
let restoredDatabase;
let restoredClient;
let phone;

// Follows docs/deployment.md: back up, keep working, restore into an empty database, reset the epoch.
beforeAll(async () => {
  const { client, user, assignment, observation } = await server.createInspectorWithWork();
  await insertRow(server.pool, 'floor_plans', {
    assignment_id: assignment.id,
    level_label: 'Roof',
    image_key: assignment.imageKey,
    width_px: 64,
    height_px: 64,
    tile_grid: TILE_GRID,
  });
  const dumpPath = path.join(server.mediaDirectory, 'floornote.dump');
  await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, server.databaseUrl]);

  const jpeg = await createJpeg();
  const lateObservation = buildObservation(assignment, { number: 2 });
  await client.push('observations', [editRecord(observation, { note: 'Late' }), lateObservation]);
  const latePhoto = buildPhoto(lateObservation, (await client.upload(jpeg)).body.mediaKey);
  await client.pushPhoto(latePhoto);
  await client.pushStatus(buildStatusChange(assignment));
  phone = { ...(await client.pull()), jpeg, latePhoto };

  await server.mediaStore.removeFile(latePhoto.mediaKey);
  restoredDatabase = await createTestDatabase({ isMigrated: false });
  const { databaseUrl, pool } = restoredDatabase;
  await runCommand('pg_restore', [
    '--single-transaction',
    '--no-owner',
    '--dbname',
    databaseUrl,
    dumpPath,
  ]);
  await runCommand(process.execPath, [ADMIN_PATH, 'reset-database-epoch'], {
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: server.mediaDirectory },
  });
  restoredClient = createApiClient(await server.listen({ pool }), user);
});

afterAll(() => restoredDatabase.drop());

it('tells a phone that the database has a new epoch', async () => {
  const { databaseEpoch } = await restoredClient.pull({ since: phone.pulledAt });
  expect(databaseEpoch).not.toBe(phone.databaseEpoch);
});

it('restores a floor plan that has tiles', async () => {
  const { floorPlans } = await restoredClient.pull();
  expect(floorPlans.map(({ tileGrid }) => tileGrid)).toContainEqual(TILE_GRID);
});

it('regains what the backup lacks when a phone resends what it holds', async () => {
  await restoredClient.push('observations', phone.observations);
  const results = await restoredClient.push('photos', phone.photos);
  expect(results.filter(({ status }) => status !== 'stored')).toMatchObject([
    { id: phone.latePhoto.id, reason: 'unknown_media' },
  ]);
  await restoredClient.upload(phone.jpeg);
  await restoredClient.pushPhoto(phone.latePhoto);
  await restoredClient.push('assignments', phone.assignments);

  const { observations, photos, assignments } = await restoredClient.pull();
  expect(new Set(observations)).toEqual(new Set(phone.observations));
  expect(new Set(photos)).toEqual(new Set(phone.photos));
  expect(assignments[0].status).toBe('in_progress');
});
