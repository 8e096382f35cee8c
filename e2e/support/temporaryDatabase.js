import { randomBytes } from 'node:crypto';
import { readDatabaseUrl } from '../../dev/scripts/environment.js';
import { queryOnce, replaceDatabaseName } from '../../dev/server/databases.js';

/** Creates a copy of the database `templateName` on the server that DATABASE_URL names. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const serverUrl = readDatabaseUrl();
  const name = `floornote_e2e_${randomBytes(6).toString('hex')}`;
  await queryOnce(serverUrl, `CREATE DATABASE ${name} ENCODING UTF8 TEMPLATE ${templateName}`);
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => queryOnce(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
