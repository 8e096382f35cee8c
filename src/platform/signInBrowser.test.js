import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { signInBrowser } from './signInBrowser.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const SIGN_IN_URL = 'https://api.example.com/auth/sign-in';

function redirectWith(parameters) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    const query = new URLSearchParams({ state, ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

const getOpenedParameter = (name) =>
  new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(name);

test("asks the page to redirect to the app's scheme", async () => {
  redirectWith({ code: 'issued-code' });

  await signInBrowser.authorize(SIGN_IN_URL);

  expect(getOpenedParameter('redirect_uri')).toBe('floornote://auth');
});

test('resolves to the code, and the verifier of the S256 challenge that it sent', async () => {
  redirectWith({ code: 'issued-code' });

  const { code, codeVerifier } = await signInBrowser.authorize(SIGN_IN_URL);

  expect(code).toBe('issued-code');
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
    getOpenedParameter('code_challenge'),
  );
});

test.each([
  ['iOS', 'cancel'],
  ['Android', 'dismiss'],
])('resolves to null when the user closes the browser on %s', async (_platform, type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await signInBrowser.authorize(SIGN_IN_URL)).toBeNull();
});

test("rejects a redirect with another request's state", async () => {
  redirectWith({ code: 'issued-code', state: 'other-state' });

  await expect(signInBrowser.authorize(SIGN_IN_URL)).rejects.toMatchObject({
    code: 'state_mismatch',
  });
});

test('rejects a redirect without a code', async () => {
  redirectWith({});

  await expect(signInBrowser.authorize(SIGN_IN_URL)).rejects.toThrow('has no code');
});
