import { runMigrations } from './database/runMigrations.js';
import { loadEnvironment, readDatabaseUrl } from './settings.js';

try {
  const names = await runMigrations(readDatabaseUrl(loadEnvironment()));
  for (const name of names) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
} catch (error) {
  console.error(`Migration failed: ${error.message || error.code}`);
  process.exitCode = 1;
}
