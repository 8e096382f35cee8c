import assert from 'node:assert/strict';
import { globalAgent } from 'node:https';
import { after, before, test } from 'node:test';
import { generate as generateCertificate } from 'selfsigned';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/startServer.js';
import { createTestDevice } from '../support/createTestDevice.js';
import { connectOverHttp } from '../support/realServer/connectOverHttp.js';
import { createServerStorage } from '../support/realServer/startRealServer.js';
import { startHeadlessApp } from '../support/startHeadlessApp.js';

const HOST = '127.0.0.1';
const IP_ADDRESS_NAME_TYPE = 7;

let storage;
let server;
let certificate;

before(async () => {
  const altNames = [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }];
  const extensions = [{ name: 'subjectAltName', altNames }];
  const pems = await generateCertificate(null, { algorithm: 'sha256', extensions });
  certificate = pems.cert;
  storage = await createServerStorage();
  const { databaseUrl, mediaDirectory } = storage;
  const tls = { cert: pems.cert, key: pems.private };
  server = await startServer(
    { databaseUrl, mediaDirectory, tls, trustProxy: false, host: HOST, port: 0 },
    createLogger({ level: 'silent' }),
  );
});

after(async () => {
  await server.stop();
  await storage.removeStorage();
});

test('syncs a plan, an observation and its photo with the production server over TLS', async (t) => {
  globalAgent.options.ca = certificate;
  const office = await storage.createOffice();
  const { email } = await office.addUser();
  const assignment = await office.addAssignment();
  await office.addFloorPlan({ assignmentId: assignment.id });
  const transports = connectOverHttp(`https://${HOST}:${server.port}`);
  const device = createTestDevice({ server: transports, email });
  const app = await startHeadlessApp(device);
  t.after(app.stop);

  await app.signIn();
  const observation = await app.createObservation(assignment);
  await app.addPhoto(observation.id);
  await app.syncAll();

  assert.equal(device.disk.listPaths('plans').length, 1);
  const photos = await office.listPhotos();
  assert.deepEqual(
    photos.map(({ observationId }) => observationId),
    [observation.id],
  );
});
