import { createPool } from '../../server/src/database/pool.js';
import { runMigrations } from '../../server/src/database/runMigrations.js';
import { createMediaStore } from '../../server/src/media/mediaStore.js';
import { SetupError } from '../scripts/SetupError.js';
import { ORGANISATION_NAME } from '../seed/logins.js';
import { INCOMPLETE_ORGANISATION_NAME, seedDatabase } from '../seed/seedDatabase.js';

const UNDEFINED_TABLE_CODE = '42P01';
const SEED_ORGANISATION_NAMES = [ORGANISATION_NAME, INCOMPLETE_ORGANISATION_NAME];

async function listOrganisationNames(pool) {
  try {
    return (await pool.query('SELECT name FROM organisations')).rows.map(({ name }) => name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_CODE) return [];
    throw error;
  }
}

function removeIncompleteSeed(pool) {
  const tables = ['assignments', 'templates', 'media', 'users', 'organisations'];
  return pool.query(tables.map((table) => `DELETE FROM ${table};`).join(''));
}

/**
 * Migrates the database, and seeds it the first time. A database that holds another organisation
 * is left untouched, because the seed's logins are public.
 */
export async function prepareDatabase({ databaseUrl, mediaDirectory }) {
  const pool = createPool(databaseUrl);
  try {
    const names = await listOrganisationNames(pool);
    const otherName = names.find((name) => !SEED_ORGANISATION_NAMES.includes(name));
    if (otherName) {
      throw new SetupError(
        `The database holds another organisation, "${otherName}", so it was not seeded.`,
        'Set DATABASE_URL to a database name that is not in use; it is created for you.',
      );
    }

    await runMigrations(databaseUrl);
    if (names.includes(ORGANISATION_NAME)) return;
    if (names.includes(INCOMPLETE_ORGANISATION_NAME)) await removeIncompleteSeed(pool);
    await seedDatabase({ pool, mediaStore: createMediaStore(mediaDirectory) }, new Date());
  } finally {
    await pool.end();
  }
}
