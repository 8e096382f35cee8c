import { spawnSync } from 'node:child_process';
import { createDatabaseIfMissing } from '../server/databases.js';
import { assertServerPackagesInstalled, readDatabaseUrl } from './environment.js';
import { runScript } from './SetupError.js';

const SUITE_SCRIPTS = ['test:app', 'test:server', 'test:integration', 'test:e2e'];

await runScript(async () => {
  assertServerPackagesInstalled();
  // The suites connect to this database only to create and drop temporary ones.
  const databaseUrl = readDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const failedScripts = SUITE_SCRIPTS.filter((script) => {
    const { status } = spawnSync(`npm run ${script}`, {
      shell: true,
      stdio: 'inherit',
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
    return status !== 0;
  });

  if (failedScripts.length > 0) {
    console.error(`\nFailed: ${failedScripts.join(', ')}`);
    process.exitCode = 1;
  }
});
