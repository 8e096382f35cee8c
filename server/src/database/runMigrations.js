import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { createPool } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations in one transaction, and returns their names. */
export async function runMigrations(databaseUrl) {
  const pool = createPool(databaseUrl);
  const dbClient = await pool.connect();
  try {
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
