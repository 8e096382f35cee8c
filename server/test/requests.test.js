import { expect, it } from 'vitest';
import { createApiClient } from './support/createApiClient.js';
import { buildObservations } from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const postPush = ({ http }, body, type = 'json') =>
  http.post('/sync/observations').type(type).send(body);

it.each([
  ['an unknown path', 404, 'endpoint', ({ http }) => http.get('/unknown')],
  ['malformed JSON', 400, 'JSON', (client) => postPush(client, '{"observations": [')],
  ['a push without its array', 400, 'observations', (client) => postPush(client, {})],
  ['a push that is not JSON', 415, 'Content-Type', (client) => postPush(client, 'text', 'text')],
  [
    'a push of 1,001 records',
    400,
    '1000',
    ({ send }) => send('observations', buildObservations({}, 1001)),
  ],
  [
    'a push above 10 MB',
    413,
    '10 MB',
    ({ send }) => send('observations', [{ note: 'x'.repeat(11_000_000) }]),
  ],
  ['a malformed since', 400, 'since', ({ http }) => http.get('/sync/pull?since=yesterday')],
  [
    'a since that is no date',
    400,
    'since',
    ({ http }) => http.get('/sync/pull?since=2026-02-30T00:00:00.000Z'),
  ],
  ['a cursor that is not JSON', 400, 'cursor', ({ http }) => http.get('/sync/pull?cursor=abc')],
  ['an incomplete cursor', 400, 'cursor', ({ http }) => http.get('/sync/pull?cursor=e30')],
  ['a pageSize above the limit', 400, '10000', ({ http }) => http.get('/sync/pull?pageSize=10001')],
  [
    'a sign-in exchange without a body',
    415,
    'Content-Type',
    ({ http }) => http.post('/auth/session'),
  ],
])(
  'answers %s with problem details, status %i, that name the cause',
  async (_, status, cause, sendRequest) => {
    const { client } = await server.createInspector();
    expect(await sendRequest(client)).toMatchObject({
      status,
      type: 'application/problem+json',
      body: { status, detail: expect.stringContaining(cause) },
    });
  },
);

it('allows cross-origin requests only from the origins that it was given', async () => {
  const headers = { Origin: 'http://localhost:8081' };
  const readAllowedOrigin = async (url) =>
    (await createApiClient(url, { headers }).http.get('/health')).headers[
      'access-control-allow-origin'
    ];

  expect(await readAllowedOrigin(server.url)).toBeUndefined();
  expect(await readAllowedOrigin(await server.listen({ corsOrigins: [headers.Origin] }))).toBe(
    headers.Origin,
  );
});
