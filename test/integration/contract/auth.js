import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REDIRECT_URI } from '../../support/realServer/connectOverHttp.js';
import { assertProblem } from './createContractFixture.js';

const SIGN_IN_LINK = { redirect_uri: REDIRECT_URI, code_challenge: 'c'.repeat(43), state: 'state' };
const ID = '00000000-0000-4000-8000-000000000000';
const PROTECTED_ENDPOINTS = {
  'GET /me': (client) => client.get('/me'),
  'POST /auth/refresh': (client) => client.post('/auth/refresh'),
  'DELETE /auth/session': (client) => client.delete('/auth/session'),
  'GET /sync/pull': (client) => client.get('/sync/pull'),
  'POST /sync/observations': (client) => client.post('/sync/observations', { observations: [] }),
  'POST /sync/photos': (client) => client.post('/sync/photos', { photos: [] }),
  'POST /sync/assignments': (client) => client.post('/sync/assignments', { assignments: [] }),
  'POST /media': (client) => client.upload('content'),
  'GET /media/<key>': (client) => client.get('/media/photos/9f1c.jpg'),
  'POST /account/deletion-requests': (client) =>
    client.post('/account/deletion-requests', { id: ID }),
  'GET /account/deletion-requests': (client) => client.get('/account/deletion-requests'),
};

export function defineAuthTests(createFixture) {
  test('reports health without a token', async () => {
    const { anonymousClient } = await createFixture();

    assert.equal((await anonymousClient.get('/health')).status, 200);
  });

  test('serves the sign-in page for a listed redirect URI', async () => {
    const { anonymousClient } = await createFixture();

    const { status } = await anonymousClient.get('/auth/sign-in', { params: SIGN_IN_LINK });

    assert.equal(status, 200);
  });

  test('refuses a redirect URI that is not listed', async () => {
    const { anonymousClient } = await createFixture();
    const params = { ...SIGN_IN_LINK, redirect_uri: 'otherapp://auth' };

    assert.equal((await anonymousClient.get('/auth/sign-in', { params })).status, 400);
  });

  test('answers 401 to the sign-in form of an unknown email', async () => {
    const { anonymousClient } = await createFixture();
    const form = new URLSearchParams({
      ...SIGN_IN_LINK,
      email: 'nobody@example.com',
      password: 'x',
    });

    assert.equal((await anonymousClient.post('/auth/sign-in', form)).status, 401);
  });

  test('exchanges a code for the session of the user, whatever the case of the email', async () => {
    const { anonymousClient, authorize, user } = await createFixture();
    const grant = await authorize(user.email.toUpperCase());

    const { body } = await anonymousClient.post('/auth/session', grant);

    assert.deepEqual(body.user, { ...user });
  });

  test('accepts a code only once', async () => {
    const { anonymousClient, authorize, user } = await createFixture();
    const grant = await authorize(user.email);
    await anonymousClient.post('/auth/session', grant);

    assertProblem(await anonymousClient.post('/auth/session', grant), 400, 'invalid_code');
  });

  test('refuses a code with the wrong verifier', async () => {
    const { anonymousClient, authorize, user } = await createFixture();
    const grant = { ...(await authorize(user.email)), codeVerifier: 'wrong' };

    assertProblem(await anonymousClient.post('/auth/session', grant), 400, 'invalid_code');
  });

  test('keeps the token valid after a refresh', async () => {
    const { client, user } = await createFixture();

    assert.equal((await client.post('/auth/refresh')).status, 200);

    assert.equal((await client.get('/me')).body.id, user.id);
  });

  test('refuses a revoked token', async () => {
    const { client } = await createFixture();

    assert.equal((await client.delete('/auth/session')).status, 204);

    assertProblem(await client.get('/me'), 401, 'unauthenticated');
  });

  test('refuses to refresh an expired token', async () => {
    const { client, office } = await createFixture();
    await office.expireSessions();

    assertProblem(await client.post('/auth/refresh'), 401, 'unauthenticated');
  });

  for (const [endpoint, sendRequest] of Object.entries(PROTECTED_ENDPOINTS)) {
    test(`${endpoint} requires a token`, async () => {
      const { anonymousClient } = await createFixture();

      assertProblem(await sendRequest(anonymousClient), 401, 'unauthenticated');
    });
  }
}
