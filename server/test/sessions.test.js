import { expect, it } from 'vitest';
import { createApiClient } from './support/createApiClient.js';
import { createToken } from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const countDaysUntil = (timestamp) => Math.round((Date.parse(timestamp) - Date.now()) / 86_400_000);

it('extends a token to 30 days on refresh', async () => {
  const { client } = await server.createInspector();
  const { body } = await client.http.post('/auth/refresh').expect(200);
  expect(countDaysUntil(body.expiresAt)).toBe(30);
});

it('keeps the token valid when the response to a refresh is lost', async () => {
  const { client } = await server.createInspector();
  await client.http.post('/auth/refresh');
  expect((await client.http.get('/me')).status).toBe(200);
});

it('extends a token to at most 180 days after sign-in', async () => {
  const { client, user } = await server.createInspector();
  await server.query(
    "UPDATE sessions SET created_at = now() - interval '175 days' WHERE user_id = $1",
    user.id,
  );
  expect(countDaysUntil((await client.http.post('/auth/refresh')).body.expiresAt)).toBe(5);
});

it('revokes only the token of the device that signs out', async () => {
  const { client, user } = await server.createInspector();
  const otherDevice = createApiClient(server.url, {
    token: await createToken(server.pool, user.id),
  });

  await client.http.delete('/auth/session').expect(204);

  expect((await client.http.get('/me')).status).toBe(401);
  expect((await otherDevice.http.get('/me')).status).toBe(200);
});
