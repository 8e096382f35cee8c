import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { findSchemaViolation } from '../src/apiSchemas.js';
import { CREATED_AT } from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const PATH = '/account/deletion-requests';
const server = useTestServer();

it('records a request with status sent', async () => {
  const { client, user } = await server.createInspector();
  const request = { id: randomUUID(), requestedAt: CREATED_AT };

  const { body } = await client.http.post(PATH).send(request).expect(200);

  expect(body).toMatchObject({ ...request, userId: user.id, status: 'sent' });
  expect(findSchemaViolation('DeletionRequest', body)).toBeNull();
});

it('answers a retry with the one existing request and its current status', async () => {
  const { client } = await server.createInspector();
  const id = randomUUID();
  await client.http.post(PATH).send({ id });
  await server.query("UPDATE deletion_requests SET status = 'received' WHERE id = $1", id);

  expect((await client.http.post(PATH).send({ id })).body).toMatchObject({
    id,
    status: 'received',
  });
});

it('answers 404 when the user has no request', async () => {
  const { client } = await server.createInspector();
  expect((await client.http.get(PATH).expect(404)).body.code).toBe('deletion_request_not_found');
});

it("reveals nothing about another user's request", async () => {
  const owner = await server.createInspector();
  const { client } = await server.createColleague(owner.user);
  const id = randomUUID();
  await owner.client.http.post(PATH).send({ id });

  expect((await client.http.post(PATH).send({ id })).body.code).toBe('id_conflict');
  expect((await client.http.get(PATH)).status).toBe(404);
});
