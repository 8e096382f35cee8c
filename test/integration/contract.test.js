import { createServer } from 'node:http';
import { after, before, describe } from 'node:test';
import { createFakeServer } from '../../dev/fakeServer/createFakeServer.js';
import { createHttpHandler } from '../../dev/fakeServer/createHttpHandler.js';
import { closeServer, listen } from '../../dev/server/httpServer.js';
import { startRealServer } from '../support/realServer/startRealServer.js';
import { defineAccountTests } from './contract/account.js';
import { defineAssignmentTests } from './contract/assignments.js';
import { defineAuthTests } from './contract/auth.js';
import { createContractFixture } from './contract/createContractFixture.js';
import { defineMediaTests } from './contract/media.js';
import { defineObservationTests } from './contract/observations.js';
import { definePhotoTests } from './contract/photos.js';
import { definePullTests } from './contract/pull.js';

const SUITES = {
  'sign-in': defineAuthTests,
  pull: definePullTests,
  observations: defineObservationTests,
  photos: definePhotoTests,
  'assignment statuses': defineAssignmentTests,
  media: defineMediaTests,
  account: defineAccountTests,
};

/** The in-memory server holds one organisation, so each new office replaces it. */
async function startInMemoryServer() {
  let handleRequest;
  const httpServer = createServer((request, response) => handleRequest(request, response));
  const port = await listen(httpServer, { host: '127.0.0.1', port: 0 });

  function createOffice() {
    const fakeServer = createFakeServer();
    handleRequest = createHttpHandler(fakeServer);
    return fakeServer.office;
  }
  return { apiUrl: `http://127.0.0.1:${port}`, createOffice, stop: () => closeServer(httpServer) };
}

for (const [serverName, startServer] of [
  ['in-memory server', startInMemoryServer],
  ['real server', startRealServer],
]) {
  describe(`API contract: ${serverName}`, () => {
    let server;
    before(async () => {
      server = await startServer();
    });
    after(() => server.stop());

    for (const [suiteName, defineTests] of Object.entries(SUITES)) {
      describe(suiteName, () => defineTests(() => createContractFixture(server)));
    }
  });
}
