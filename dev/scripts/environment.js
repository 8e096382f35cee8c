import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { SetupError } from './SetupError.js';

export const DEV_DIRECTORY = path.dirname(import.meta.dirname);
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

const DEFAULT_DATABASE_NAME = 'floornote_dev';
const SOCKET_DIRECTORY = '/var/run/postgresql';

const environmentFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath);
// For a URL without a user, node-postgres falls back to $USER, which containers leave unset.
process.env.PGUSER ??= userInfo().username;

/** Linux packages ask for a password over TCP, but accept the local user over their socket. */
function getDefaultDatabaseUrl() {
  const url = `postgresql://localhost/${DEFAULT_DATABASE_NAME}`;
  const hasSocket = existsSync(path.join(SOCKET_DIRECTORY, '.s.PGSQL.5432'));
  return hasSocket ? `${url}?host=${SOCKET_DIRECTORY}` : url;
}

export function readDatabaseUrl() {
  const databaseUrl = process.env.DATABASE_URL?.trim() || getDefaultDatabaseUrl();
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError(
      'DATABASE_URL is not a PostgreSQL URL.',
      'Use the form postgresql://user:password@host:5432/database, with special characters percent-encoded.',
    );
  }
  return databaseUrl;
}

export function readPort(name, defaultPort) {
  const value = process.env[name]?.trim() || String(defaultPort);
  if (!/^\d+$/.test(value) || Number(value) < 1 || Number(value) > 65535) {
    throw new SetupError(`${name} is not a port: "${value}".`, 'Use an integer from 1 to 65535.');
  }
  return Number(value);
}

export function assertServerPackagesInstalled() {
  if (!existsSync(path.join(ROOT_DIRECTORY, 'server/node_modules/express'))) {
    throw new SetupError(
      "The server's packages are not installed.",
      'Run `npm ci --prefix server`, then try again.',
    );
  }
}
