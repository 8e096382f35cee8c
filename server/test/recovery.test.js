import { expect, it } from 'vitest';
import { createApiClient } from './support/createApiClient.js';
import { buildObservation, buildObservations } from './support/fixtures.js';
import { openTransaction, waitUntilWriterIsBlocked } from './support/openTransaction.js';
import { startDatabaseProxy } from './support/startDatabaseProxy.js';
import { PROXY_HEADERS, startServerProcess } from './support/startServerProcess.js';
import { useTestServer } from './support/useTestServer.js';

const BATCH_COUNT = 30;
const BATCH_SIZE = 20;
const server = useTestServer();

const connect = ({ url }, { token }) => createApiClient(url, { token, headers: PROXY_HEADERS });

const buildBatches = (assignment) =>
  Array.from({ length: BATCH_COUNT }, (_, index) =>
    buildObservations(assignment, BATCH_SIZE, index * BATCH_SIZE + 1),
  );

async function listStoredIds(assignment) {
  const rows = await server.query(
    'SELECT id FROM observations WHERE assignment_id = $1',
    assignment.id,
  );
  return rows.map(({ id }) => id);
}

/** Sends all batches at once, and calls `injectFault` when the fifth is acknowledged. */
async function pushUntilFault(client, batches, injectFault) {
  const acknowledgedIds = [];
  const failures = [];
  await Promise.all(
    batches.map(async (batch) => {
      const response = await client.send('observations', batch).catch((error) => error);
      if (response.status !== 200) return failures.push(response.status ?? response.code);
      acknowledgedIds.push(...batch.map(({ id }) => id));
      if (acknowledgedIds.length === 5 * BATCH_SIZE) injectFault();
    }),
  );
  expect(failures).not.toEqual([]);
  return { acknowledgedIds, failures };
}

async function expectRetryToComplete(client, batches, assignment) {
  const results = await client.push('observations', batches.flat());
  expect(new Set(results.map(({ status }) => status))).toEqual(new Set(['stored']));
  expect(await listStoredIds(assignment)).toHaveLength(BATCH_COUNT * BATCH_SIZE);
}

it('loses no acknowledged record when the server is killed during pushes', async () => {
  const { user, assignment } = await server.createInspector();
  const batches = buildBatches(assignment);
  const killed = await startServerProcess(server);

  const { acknowledgedIds } = await pushUntilFault(connect(killed, user), batches, () =>
    killed.child.kill('SIGKILL'),
  );

  expect(await listStoredIds(assignment)).toEqual(expect.arrayContaining(acknowledgedIds));
  await expectRetryToComplete(connect(await startServerProcess(server), user), batches, assignment);
});

it('loses no acknowledged record when PostgreSQL is lost during pushes, and recovers', async () => {
  const { user, assignment } = await server.createInspector();
  const batches = buildBatches(assignment);
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const client = connect(await startServerProcess({ ...server, ...proxy }), user);

  const { acknowledgedIds, failures } = await pushUntilFault(client, batches, () =>
    proxy.setAvailable(false),
  );

  expect(new Set(failures)).toEqual(new Set([503]));
  expect(await listStoredIds(assignment)).toEqual(expect.arrayContaining(acknowledgedIds));
  proxy.setAvailable(true);
  await expectRetryToComplete(client, batches, assignment);
});

it('reports health only while the database is reachable', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const { http } = connect(await startServerProcess({ ...server, ...proxy }), {});

  proxy.setAvailable(false);
  expect((await http.get('/health')).status).toBe(503);
  proxy.setAvailable(true);
  expect((await http.get('/health')).status).toBe(200);
});

it('finishes a request in flight on SIGTERM, then exits with code 0', async () => {
  const { user, assignment } = await server.createInspector();
  const serverProcess = await startServerProcess(server);
  const office = await openTransaction(server);
  await office.query('SELECT advance_change_clock()');
  const resultPromise = connect(serverProcess, user).pushObservation(buildObservation(assignment));
  await waitUntilWriterIsBlocked(server);

  serverProcess.child.kill('SIGTERM');
  expect((await serverProcess.readLogEntry()).msg).toBe('stopping');
  await office.query('COMMIT');

  expect((await resultPromise).status).toBe('stored');
  expect(await serverProcess.exitCodePromise).toBe(0);
});
