import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { createPool } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const UNDEFINED_TABLE = '42P01';

/** In another encoding, length checks count bytes and reject valid text that is not ASCII. */
async function assertUtf8Encoding(client) {
  const [{ server_encoding: encoding }] = (await client.query('SHOW server_encoding')).rows;
  if (encoding !== 'UTF8') {
    throw new Error(
      `The database's encoding must be UTF8, received ${encoding}. ` +
        'Create it with: createdb --encoding UTF8 --template template0',
    );
  }
}

/** Applies the pending migrations in one transaction, and returns their names. */
export async function runMigrations(databaseUrl) {
  const pool = createPool(databaseUrl);
  const dbClient = await pool.connect();
  try {
    await assertUtf8Encoding(dbClient);
    const migrations = await runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'schema_migrations',
      direction: 'up',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map(({ name }) => name);
  } finally {
    dbClient.release();
    await pool.end();
  }
}

export async function listPendingMigrations(pool) {
  const names = (await readdir(MIGRATIONS_DIRECTORY)).map((file) => path.parse(file).name);
  const { rows } = await pool.query('SELECT name FROM schema_migrations').catch((error) => {
    if (error.code === UNDEFINED_TABLE) return { rows: [] };
    throw error;
  });
  return names.filter((name) => !rows.some((row) => row.name === name));
}
