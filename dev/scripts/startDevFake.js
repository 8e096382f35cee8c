import { createServer } from 'node:http';
import { createFakeServer } from '../fakeServer/createFakeServer.js';
import { createHttpHandler } from '../fakeServer/createHttpHandler.js';
import { SWITCHES_PATH } from '../fakeServer/switchesPage.js';
import { INSPECTOR_LOGIN } from '../seed/logins.js';
import { seedFakeServer } from '../seed/seedFakeServer.js';
import { closeServer, listen } from '../server/httpServer.js';
import { resolveAddresses } from './addresses.js';
import { runExpo } from './runExpo.js';
import { runScript } from './SetupError.js';

await runScript(async () => {
  const addresses = await resolveAddresses();
  const server = createFakeServer({ redirectUris: addresses.redirectUris });
  seedFakeServer(server, new Date());

  const httpServer = createServer(
    createHttpHandler(server, { corsOrigins: [addresses.previewUrl] }),
  );
  await listen(httpServer, { host: addresses.host, port: addresses.apiPort });
  await runExpo(addresses, {
    Switches: `http://localhost:${addresses.apiPort}${SWITCHES_PATH}`,
    'Test login': `${INSPECTOR_LOGIN.email}, no password (dev/seed/logins.js)`,
  });
  await closeServer(httpServer);
});
