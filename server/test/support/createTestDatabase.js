import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { createPool } from '../../src/database/pool.js';
import { runMigrations } from '../../src/database/runMigrations.js';

function getServerUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host = ['/var/run/postgresql', '/tmp'].find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  return `postgresql:///postgres?host=${host ?? 'localhost'}`;
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function executeOnServer(sql) {
  const pool = createPool(replaceDatabaseName(getServerUrl(), 'postgres'), { lock_timeout: 0 });
  await pool.query(sql).finally(() => pool.end());
}

/** Creates a temporary database on the server that DATABASE_URL names. */
export async function createTestDatabase({ isMigrated = true, encoding = 'UTF8' } = {}) {
  const name = `floornote_test_${randomBytes(8).toString('hex')}`;
  await executeOnServer(`CREATE DATABASE ${name} ENCODING ${encoding} TEMPLATE template0`);
  const databaseUrl = replaceDatabaseName(getServerUrl(), name);
  if (isMigrated) await runMigrations(databaseUrl);
  const pool = createPool(databaseUrl);

  async function drop() {
    await pool.end();
    await executeOnServer(`DROP DATABASE ${name} WITH (FORCE)`);
  }
  return { databaseUrl, pool, drop };
}
