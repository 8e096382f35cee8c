import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { createPool } from '../../server/src/database/pool.js';
import { resetDatabaseEpoch } from '../../server/src/services/office/maintenance.js';
import { createTestDevice } from '../support/createTestDevice.js';
import { startRealServer } from '../support/realServer/startRealServer.js';
import { startHeadlessApp } from '../support/startHeadlessApp.js';

let server;
let office;
let assignment;
let app;

/** Runs statements about the temporary database from a connection to another database. */
async function administerDatabase(createStatements) {
  const url = new URL(server.databaseUrl);
  const name = url.pathname.slice(1);
  url.pathname = '/postgres';
  const pool = createPool(url.href, { lock_timeout: 0 });
  try {
    for (const sql of createStatements(name, `${name}_backup`)) await pool.query(sql);
  } finally {
    await pool.end();
  }
}

const createBackup = () =>
  administerDatabase((name, backupName) => [
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${name}' AND usename = current_user`,
    `CREATE DATABASE ${backupName} TEMPLATE ${name}`,
  ]);

async function restoreBackup() {
  await administerDatabase((name, backupName) => [
    `DROP DATABASE ${name} WITH (FORCE)`,
    `ALTER DATABASE ${backupName} RENAME TO ${name}`,
  ]);
  await resetDatabaseEpoch(server);
}

const listValues = (records, field) => records.map((record) => record[field]);

beforeEach(async () => {
  server = await startRealServer();
  office = await server.createOffice();
  const { email } = await office.addUser();
  assignment = await office.addAssignment();
  app = await startHeadlessApp(createTestDevice({ server, email }));
  await app.signIn();
  await createBackup();
});

afterEach(async () => {
  await app.stop();
  await administerDatabase((_, backupName) => [`DROP DATABASE IF EXISTS ${backupName}`]);
  await server.stop();
});

test('sends the observations, photos and statuses that a restore lost again', async () => {
  const observation = await app.createObservation(assignment);
  const photo = await app.addPhoto(observation.id);
  await app.updateStatus(assignment.id, 'completed');
  await app.syncAll();

  await restoreBackup();
  await app.syncAll();

  assert.deepEqual(listValues(await office.listObservations(), 'id'), [observation.id]);
  assert.deepEqual(listValues(await office.listPhotos(), 'id'), [photo.id]);
  assert.deepEqual((await server.pool.query('SELECT status FROM assignments')).rows, [
    { status: 'completed' },
  ]);
  assert.deepEqual(await app.listRows('notifications'), []);
});

test('sends a photo that was queued for an observation that the restore lost', async () => {
  const observation = await app.createObservation(assignment);
  await app.syncAll();
  const photo = await app.addPhoto(observation.id);

  await restoreBackup();
  await app.syncAll();

  assert.deepEqual(listValues(await office.listPhotos(), 'id'), [photo.id]);
});

test('removes the assignments and plans that the office added after the backup', async () => {
  await office.addAssignment();
  await office.addFloorPlan({ assignmentId: assignment.id });
  await app.syncAll();

  await restoreBackup();
  await app.syncAll();

  assert.deepEqual(listValues(await app.listRows('assignments'), 'id'), [assignment.id]);
  assert.deepEqual(await app.listRows('floor_plans'), []);
});

test('keeps the work of an assignment that the restore lost, with the reason', async () => {
  const lostAssignment = await office.addAssignment();
  await app.syncAll();
  const { id } = await app.createObservation(lostAssignment);
  await app.syncAll();

  await restoreBackup();
  await app.syncAll();

  assert.match((await app.getRow('observations', id)).syncError, /no such assignment/);
});

test('reports a lost photo of which the phone has no copy', async () => {
  const { id } = await app.addPhoto((await app.createObservation(assignment)).id);
  await app.syncAll();
  await app.sync.freeStorage();

  await restoreBackup();
  await app.syncAll();

  assert.match((await app.getRow('photos', id)).syncError, /this phone has no copy/);
});

test('sends a deletion request that the restore lost again', async () => {
  await app.session.requestDataDeletion();
  await app.waitUntilIdle();

  await restoreBackup();
  await app.syncAll();

  assert.equal((await server.pool.query('SELECT id FROM deletion_requests')).rowCount, 1);
});
