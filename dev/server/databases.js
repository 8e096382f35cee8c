import pg from 'pg';
import { SetupError } from '../scripts/SetupError.js';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';
const UNKNOWN_ROLE_CODE = '28000';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement on a connection of its own, and resolves to its rows. */
export async function queryOnce(databaseUrl, sql, parameters) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function describeFix({ code, message }) {
  if (message.includes('password')) {
    return 'Set DATABASE_URL, in the environment or in .env, with a valid user and password.';
  }
  if (code === UNKNOWN_ROLE_CODE) {
    return 'Create your role with `sudo -u postgres createuser --createdb $USER`, or set DATABASE_URL in .env.';
  }
  if (code === INSUFFICIENT_PRIVILEGE_CODE) {
    return 'Grant your role CREATEDB, or set DATABASE_URL in .env to a database that you own.';
  }
  return 'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.';
}

export async function createDatabaseIfMissing(databaseUrl) {
  const { host, port, database } = new pg.Client(databaseUrl);
  try {
    await queryOnce(databaseUrl, 'SELECT 1').catch((error) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      const sql = `CREATE DATABASE ${pg.escapeIdentifier(database)} ENCODING UTF8 TEMPLATE template0`;
      return queryOnce(replaceDatabaseName(databaseUrl, 'postgres'), sql);
    });
  } catch (error) {
    throw new SetupError(
      `Cannot use the database ${database} at ${host}:${port}: ${error.message || error.code}.`,
      describeFix(error),
    );
  }
}
