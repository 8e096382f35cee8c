import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { apiDescription } from '../src/apiSchemas.js';
import { createApiClient } from './support/createApiClient.js';
import { buildStatusChange, createJpeg, deleteRecord, editRecord } from './support/fixtures.js';
import { expectNoChange } from './support/expectNoChange.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

// For each operationId, a request that succeeds with the token of `owner`.
const REQUESTS = {
  revokeSession: ({ http }) => http.delete('/auth/session'),
  refreshSession: ({ http }) => http.post('/auth/refresh'),
  getCurrentUser: ({ http }) => http.get('/me'),
  pullChanges: ({ http }) => http.get('/sync/pull'),
  pushObservations: ({ send }, owner) => send('observations', [editRecord(owner.observation)]),
  pushPhotos: ({ send }, owner) => send('photos', [deleteRecord(owner.photo)]),
  pushAssignmentStatuses: ({ send }, owner) =>
    send('assignments', [buildStatusChange(owner.assignment)]),
  uploadPhotoFile: async ({ upload }) => upload(await createJpeg()),
  downloadMedia: ({ http }, owner) => http.get(`/media/${owner.photo.mediaKey}`),
  createDeletionRequest: ({ http }) =>
    http.post('/account/deletion-requests').send({ id: randomUUID() }),
  getDeletionRequest: ({ http }) => http.get('/account/deletion-requests'),
};

const operationIds = Object.values(apiDescription.paths)
  .flatMap(Object.values)
  .filter(({ security }) => security === undefined)
  .map(({ operationId }) => operationId);

async function createOwner() {
  const owner = await server.createInspectorWithWork();
  await REQUESTS.createDeletionRequest(owner.client);
  return owner;
}

it.each(operationIds)('%s succeeds with a valid token', async (operationId) => {
  const owner = await createOwner();
  expect((await REQUESTS[operationId](owner.client, owner)).ok).toBe(true);
});

describe.each([
  ['a missing token', (owner) => (owner.client = createApiClient(server.url))],
  [
    'an unknown token',
    (owner) => (owner.client = createApiClient(server.url, { token: 'unknown' })),
  ],
  [
    'an expired token',
    ({ user }) =>
      server.query(
        "UPDATE sessions SET expires_at = now() - interval '1 s' WHERE user_id = $1",
        user.id,
      ),
  ],
  ['a revoked token', ({ client }) => client.http.delete('/auth/session')],
  [
    'a disabled user',
    ({ user }) => server.query('UPDATE users SET disabled_at = now() WHERE id = $1', user.id),
  ],
])('%s', (_, invalidateToken) => {
  let owner;
  beforeAll(async () => {
    owner = await createOwner();
    await invalidateToken(owner);
  });

  it.each(operationIds)('gets 401 from %s and changes nothing', async (operationId) => {
    const response = await expectNoChange(server, () => REQUESTS[operationId](owner.client, owner));
    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });
});

describe('an erased account', () => {
  let owner;
  beforeAll(async () => {
    owner = await createOwner();
    await server.query(
      'UPDATE users SET erased_at = now(), email = NULL, display_name = NULL WHERE id = $1',
      owner.user.id,
    );
  });

  it('can read its deletion request', async () => {
    expect((await REQUESTS.getDeletionRequest(owner.client)).status).toBe(200);
  });

  it.each(operationIds.filter((id) => id !== 'getDeletionRequest'))(
    'gets 403 from %s and changes nothing',
    async (operationId) => {
      const response = await expectNoChange(server, () =>
        REQUESTS[operationId](owner.client, owner),
      );
      expect(response).toMatchObject({ status: 403, body: { code: 'account_erased' } });
    },
  );
});
