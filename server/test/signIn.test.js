import { createHash, randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createLogger } from '../src/logger.js';
import { hashPassword } from '../src/security/passwords.js';
import { createUser, resetPassword } from '../src/services/office/users.js';
import { createApiClient } from './support/createApiClient.js';
import { createTestUser } from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const PASSWORD = 'correct café battery';
const CODE_VERIFIER = 'v'.repeat(64);
const LINK = {
  redirect_uri: 'floornote://auth',
  code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
  state: 'a b&c',
};

const server = useTestServer();
let passwordHash;
let user;

beforeAll(async () => {
  passwordHash = await hashPassword(PASSWORD);
});

beforeEach(async () => {
  await server.query('DELETE FROM rate_limits');
  user = await createTestUser(server.pool, { passwordHash });
});

const openPage = (query, url = server.url) =>
  createApiClient(url)
    .http.get('/auth/sign-in')
    .query({ ...LINK, ...query });

const submitForm = (fields, url = server.url) =>
  createApiClient(url)
    .http.post('/auth/sign-in')
    .type('form')
    .send({ ...LINK, email: user.email, password: PASSWORD, ...fields });

async function requestCode(url) {
  const { headers } = await submitForm({}, url).expect(303);
  return new URL(headers.location).searchParams.get('code');
}

const exchangeCode = (code, codeVerifier = CODE_VERIFIER, url = server.url) =>
  createApiClient(url).http.post('/auth/session').send({ code, codeVerifier });

async function failSignIn(count, fields) {
  for (let index = 0; index < count; index += 1) {
    await submitForm({ password: 'wrong', ...fields }).expect(401);
  }
}

describe('the sign-in page', () => {
  it('shows the form and ignores other OAuth parameters', async () => {
    const { text } = await openPage({ client_id: 'floornote', response_type: 'code' }).expect(200);
    expect(text).toContain('<form');
  });

  it('accepts an email that the office typed with combining accents', async () => {
    const email = 'inspector-e\u0301@example.com';
    await createUser(server, { ...user, email, name: 'Demo Inspector', password: PASSWORD });
    expect((await submitForm({ email })).status).toBe(303);
  });

  it.each([
    ['an unlisted redirect_uri', { redirect_uri: 'floornote://auth.example.com' }],
    ['a malformed code_challenge', { code_challenge: 'short' }],
    ['no state', { state: undefined }],
  ])('shows no form for %s', async (_, query) => {
    const { text } = await openPage(query).expect(400);
    expect(text).toContain('This link does not work');
    expect(text).not.toContain('<form');
  });

  it('allows the form to redirect to each listed URI', async () => {
    const url = await server.listen({ extraRedirectUris: ['http://localhost:8081/auth'] });
    const { headers } = await openPage({}, url);
    expect(headers['content-security-policy']).toContain(
      "form-action 'self' floornote: http://localhost:8081",
    );
  });

  it('stays connected to the page that opened it', async () => {
    expect((await openPage()).headers).not.toHaveProperty('cross-origin-opener-policy');
  });

  it.each([
    'sign-in.css',
    'logo.svg',
    'fonts/Inter-Regular.ttf',
    'fonts/Inter-SemiBold.ttf',
    'fonts/Inter-Bold.ttf',
  ])('gets %s from the server itself', async (name) => {
    expect((await createApiClient(server.url).http.get(`/auth/assets/${name}`)).status).toBe(200);
  });
});

describe('submitting the form', () => {
  it('redirects to the app with the state unchanged', async () => {
    const { headers } = await submitForm().expect(303);
    expect(headers.location).toMatch(/^floornote:\/\/auth\?code=/);
    expect(new URL(headers.location).searchParams.get('state')).toBe(LINK.state);
  });

  it('accepts an email in another case and with surrounding spaces', async () => {
    expect((await submitForm({ email: ` ${user.email.toUpperCase()} ` })).status).toBe(303);
  });

  it('accepts a password whose accents are encoded differently', async () => {
    expect((await submitForm({ password: PASSWORD.normalize('NFD') })).status).toBe(303);
  });

  it.each([
    ['a wrong password', { password: 'wrong' }],
    ['an unknown email', { email: 'unknown@example.com' }],
    ['an email with a NUL character', { email: 'a\0@example.com' }],
    ['empty fields', { email: '', password: '' }],
  ])('gives the same message for %s', async (_, fields) => {
    expect((await submitForm(fields).expect(401)).text).toContain('Wrong email or password');
  });

  it('keeps the typed email as text', async () => {
    const { text } = await submitForm({ email: '"><b>' });
    expect(text).toContain('&quot;&gt;&lt;b&gt;');
  });

  it('refuses a disabled user', async () => {
    await server.query('UPDATE users SET disabled_at = now() WHERE id = $1', user.id);
    expect((await submitForm()).status).toBe(401);
  });

  it('never redirects to an unlisted URI', async () => {
    expect((await submitForm({ redirect_uri: 'other://auth' })).status).toBe(400);
  });
});

describe('rate limits', () => {
  it('block an account after 10 failures, on every server process', async () => {
    await failSignIn(10, { email: user.email.toUpperCase() });
    const { text } = await submitForm({}, await server.listen()).expect(429);
    expect(text).toContain('Too many attempts. Try again in 15 minutes.');
  });

  it('leave other accounts at the address usable', async () => {
    await failSignIn(10, { email: 'other@example.com' });
    expect((await submitForm()).status).toBe(303);
  });

  it('block an address after 100 failures across accounts', async () => {
    await Promise.all(Array.from({ length: 10 }, () => failSignIn(10, { email: randomUUID() })));
    expect((await submitForm()).status).toBe(429);
  });

  it('end with their window', async () => {
    await failSignIn(10);
    await server.query('UPDATE rate_limits SET expires_at = now()');
    expect((await submitForm()).status).toBe(303);
  });

  it('end for an account when the office resets its password', async () => {
    await failSignIn(10);
    await resetPassword(server, { email: user.email, password: PASSWORD });
    expect((await submitForm()).status).toBe(303);
  });

  it('do not count successful sign-ins', async () => {
    for (let index = 0; index < 12; index += 1) await requestCode();
    expect((await submitForm()).status).toBe(303);
  });
});

describe('a sign-in code', () => {
  it('is exchanged for a working token, also on another server process', async () => {
    const { body } = await exchangeCode(await requestCode(), CODE_VERIFIER, await server.listen());

    const { token, ...identity } = user;
    expect(body.user).toEqual({ ...identity, displayName: 'Demo Inspector' });
    expect(body.token).not.toBe(token);
    await createApiClient(server.url, body).http.get('/me').expect(200, body.user);
  });

  it('works only once', async () => {
    const code = await requestCode();
    const responses = await Promise.all([exchangeCode(code), exchangeCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('needs the verifier of its challenge', async () => {
    expect((await exchangeCode(await requestCode(), 'other')).body.code).toBe('invalid_code');
  });

  it('expires after 60 seconds', async () => {
    const code = await requestCode();
    await server.query(
      "UPDATE authorization_codes SET expires_at = expires_at - interval '60.001 s'",
    );
    expect((await exchangeCode(code)).body.code).toBe('invalid_code');
  });
});

it('logs each request without the password, the code, the state or the token', async () => {
  const lines = [];
  const url = await server.listen({
    logger: createLogger({}, { write: (line) => lines.push(line) }),
  });

  await openPage({}, url);
  const code = await requestCode(url);
  const { body } = await exchangeCode(code, CODE_VERIFIER, url);
  await createApiClient(url, body).http.get('/me');

  await expect.poll(() => lines).toHaveLength(4);
  expect(JSON.parse(lines[3])).toMatchObject({ path: '/me', status: 200, userId: user.id });
  for (const secret of ['battery', code, CODE_VERIFIER, LINK.code_challenge, body.token]) {
    expect(lines.join()).not.toContain(secret);
  }
});
