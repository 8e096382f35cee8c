import { expect, it } from 'vitest';
import { readServerSettings } from '../src/settings.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql:///floornote',
  MEDIA_DIRECTORY: 'media',
  TRUST_PROXY: '1',
};

it.each([
  ['DATABASE_URL is not set', { DATABASE_URL: undefined }],
  ['MEDIA_DIRECTORY is not set', { MEDIA_DIRECTORY: ' ' }],
  ['TLS is required', { TRUST_PROXY: 'false' }],
  ['TLS is required', { TRUST_PROXY: '0' }],
  ['TLS_CERT_FILE is not set', { TLS_KEY_FILE: 'key.pem' }],
  ['TLS_CERT_FILE cannot be read', { TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'key.pem' }],
  ['PORT must be an integer', { PORT: 'https' }],
])('reports "%s" for %o', (expectedMessage, overrides) => {
  expect(() => readServerSettings({ ...ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});

it('trusts only the nearest proxy for TRUST_PROXY=true', () => {
  expect(readServerSettings({ ...ENVIRONMENT, TRUST_PROXY: 'true' }).trustProxy).toBe(1);
});

it('listens on loopback by default when it has no TLS of its own', () => {
  expect(readServerSettings(ENVIRONMENT).host).toBe('127.0.0.1');
});
