import { randomUUID } from 'node:crypto';
import { create as createAxios } from 'axios';
import { createFakeServer } from './createFakeServer.js';

async function createSignedInClient() {
  const server = createFakeServer();
  server.office.addUser({ email: 'inspector@example.com' });
  const client = createAxios({
    baseURL: server.apiUrl,
    adapter: server.httpAdapter,
    timeout: 30_000,
    validateStatus: null,
  });
  const { data: session } = await client.post('/auth/session', server.authorize());
  client.defaults.headers.Authorization = `Bearer ${session.token}`;
  return { ...server, client };
}

test.each([
  ['unauthorized', 401],
  ['serverError', 500],
])('the %s fault answers %i', async (fault, expectedStatus) => {
  const { client, switches } = await createSignedInClient();
  switches.addFault(fault);

  expect((await client.get('/me')).status).toBe(expectedStatus);
});

test.each([
  ['offline', 'ERR_NETWORK'],
  ['timeout', 'ECONNABORTED'],
])('the %s fault fails with %s', async (fault, expectedCode) => {
  const { client, switches } = await createSignedInClient();
  switches.addFault(fault);

  await expect(client.get('/me')).rejects.toMatchObject({ code: expectedCode });
});

test('a fault applies only to its path and count', async () => {
  const { client, switches } = await createSignedInClient();
  switches.addFault('serverError', { path: '/sync', count: 1 });

  const statuses = [];
  for (const path of ['/me', '/sync/pull', '/sync/pull']) {
    statuses.push((await client.get(path)).status);
  }

  expect(statuses).toEqual([200, 500, 200]);
});

test('the droppedResponse fault stores the request', async () => {
  const { client, switches, office } = await createSignedInClient();
  switches.addFault('droppedResponse');

  await expect(client.post('/account/deletion-requests', { id: randomUUID() })).rejects.toThrow();

  expect(office.listDeletionRequests()).toHaveLength(1);
});

test('the conflict fault refuses the first number of a new observation only', async () => {
  const { client, switches, office } = await createSignedInClient();
  const existing = office.addObservation({ assignmentId: office.addAssignment().id });
  const observation = { ...existing, id: randomUUID(), number: 2 };
  const pushWithNumber = (number) =>
    client.post('/sync/observations', { observations: [{ ...observation, number }] });
  switches.addFault('conflict');

  const refusal = await pushWithNumber(2);
  const retry = await pushWithNumber(refusal.data.results[0].nextFreeNumber);

  expect([refusal.status, retry.status]).toEqual([409, 200]);
});

test('a held request is processed only after its release', async () => {
  const { client, switches, office } = await createSignedInClient();
  const releaseRequests = switches.holdRequests({ method: 'POST' });
  const heldResponse = client.post('/account/deletion-requests', { id: randomUUID() });
  await client.get('/me');
  expect(office.listDeletionRequests()).toHaveLength(0);

  releaseRequests();

  expect((await heldResponse).status).toBe(200);
});
