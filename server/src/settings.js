import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export class SettingsError extends Error {
  name = 'SettingsError';
}

/** Adds the variables of ./.env, if that file exists. The environment takes precedence. */
export function loadEnvironment() {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

function readRequired(environment, name) {
  const value = environment[name]?.trim();
  if (!value) throw new SettingsError(`${name} is not set. Set it in the environment or in .env.`);
  return value;
}

export const readDatabaseUrl = (environment) => readRequired(environment, 'DATABASE_URL');

export const readMediaDirectory = (environment) =>
  path.resolve(readRequired(environment, 'MEDIA_DIRECTORY'));

function readPemFile(environment, name) {
  const filePath = readRequired(environment, name);
  try {
    return readFileSync(filePath);
  } catch (error) {
    throw new SettingsError(`${name} cannot be read: ${error.message}`);
  }
}

function readTls(environment) {
  if (!environment.TLS_CERT_FILE && !environment.TLS_KEY_FILE) return null;
  return {
    cert: readPemFile(environment, 'TLS_CERT_FILE'),
    key: readPemFile(environment, 'TLS_KEY_FILE'),
  };
}

/** Returns a value for Express's `trust proxy`: false, a proxy count, or a list of addresses. */
function readTrustProxy(environment) {
  const value = environment.TRUST_PROXY?.trim();
  if (!value || value === 'false') return false;
  // Express's `true` trusts every X-Forwarded-For entry, which lets a client choose its address.
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
}

function readPort(environment) {
  const value = environment.PORT?.trim() || '8443';
  if (!/^\d+$/.test(value) || Number(value) > 65535) {
    throw new SettingsError(`PORT must be an integer from 0 to 65535, received "${value}".`);
  }
  return Number(value);
}

export function readServerSettings(environment) {
  const databaseUrl = readDatabaseUrl(environment);
  const mediaDirectory = readMediaDirectory(environment);
  const tls = readTls(environment);
  const trustProxy = readTrustProxy(environment);
  if (!tls && !trustProxy) {
    throw new SettingsError(
      'TLS is required. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that terminates TLS.',
    );
  }
  // Without its own TLS the server trusts X-Forwarded-Proto, so it is not exposed by default.
  const host = environment.HOST?.trim() || (tls ? '0.0.0.0' : '127.0.0.1');
  return { databaseUrl, mediaDirectory, tls, trustProxy, host, port: readPort(environment) };
}
