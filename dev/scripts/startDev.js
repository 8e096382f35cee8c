import path from 'node:path';
import { INSPECTOR_LOGIN } from '../seed/logins.js';
import { createDatabaseIfMissing } from '../server/databases.js';
import { resolveAddresses } from './addresses.js';
import { assertServerPackagesInstalled, DEV_DIRECTORY, readDatabaseUrl } from './environment.js';
import { runExpo } from './runExpo.js';
import { runScript } from './SetupError.js';

await runScript(async () => {
  assertServerPackagesInstalled();
  // These import the server's packages, so they load only after the check.
  const { prepareDatabase } = await import('../server/prepareDatabase.js');
  const { startDevServer } = await import('../server/startDevServer.js');

  const databaseUrl = readDatabaseUrl();
  const mediaDirectory = path.join(DEV_DIRECTORY, '.data/media');
  await createDatabaseIfMissing(databaseUrl);
  await prepareDatabase({ databaseUrl, mediaDirectory });

  const addresses = await resolveAddresses();
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory,
    host: addresses.host,
    port: addresses.apiPort,
    previewUrl: addresses.previewUrl,
    redirectUris: addresses.redirectUris,
  });
  await runExpo(addresses, {
    API: server.apiUrl,
    'Test login': `${INSPECTOR_LOGIN.email}, password ${INSPECTOR_LOGIN.password} (dev/seed/logins.js)`,
  });
  await server.stop();
});
