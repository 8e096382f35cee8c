import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import selfsigned from 'selfsigned';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { runMigrations } from '../src/database/runMigrations.js';
import { createApiClient } from './support/createApiClient.js';
import { createTestDatabase } from './support/createTestDatabase.js';
import { buildObservation, buildPhoto } from './support/fixtures.js';
import { PROXY_HEADERS, startServerProcess } from './support/startServerProcess.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

describe('with a certificate', () => {
  let certificate;
  let settings;

  beforeAll(async () => {
    const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
    const pems = await selfsigned.generate(null, { algorithm: 'sha256', extensions });
    certificate = pems.cert;
    settings = {
      TLS_CERT_FILE: path.join(server.mediaDirectory, 'cert.pem'),
      TLS_KEY_FILE: path.join(server.mediaDirectory, 'key.pem'),
    };
    await writeFile(settings.TLS_CERT_FILE, pems.cert);
    await writeFile(settings.TLS_KEY_FILE, pems.private);
  });

  it('syncs an observation and its photo over TLS', async () => {
    const { url } = await startServerProcess(server, settings);
    const { user, assignment } = await server.createInspector();
    const client = createApiClient(url, { token: user.token, ca: certificate });
    const observation = buildObservation(assignment);

    await client.pushObservation(observation);
    const photo = buildPhoto(observation, await client.uploadJpeg());
    await client.pushPhoto(photo);

    expect(url).toMatch(/^https:/);
    expect(await client.pull()).toMatchObject({ observations: [observation], photos: [photo] });
  });

  it('does not answer plain HTTP', async () => {
    const { url } = await startServerProcess(server, settings);
    const client = createApiClient(url.replace('https:', 'http:'));
    await expect(client.http.get('/health')).rejects.toMatchObject({ code: 'ECONNRESET' });
  });
});

describe('behind a proxy', () => {
  it('answers a request that the proxy received over TLS, with HSTS', async () => {
    const { url } = await startServerProcess(server);
    const response = await createApiClient(url, { headers: PROXY_HEADERS }).http.get('/health');
    expect(response.status).toBe(200);
    expect(response.headers).toHaveProperty('strict-transport-security');
  });

  it('refuses a request that the proxy received as plain HTTP', async () => {
    const { url } = await startServerProcess(server);
    const { user } = await server.createInspector();
    const response = await createApiClient(url, user).http.get('/me');
    expect(response).toMatchObject({ status: 403, body: { code: 'tls_required' } });
  });

  it('ignores X-Forwarded-Proto from an address that is not the proxy', async () => {
    const { url } = await startServerProcess(server, { TRUST_PROXY: '127.0.0.2' });
    const response = await createApiClient(url, { headers: PROXY_HEADERS }).http.get('/health');
    expect(response.body.code).toBe('tls_required');
  });
});

describe('start-up', () => {
  it('fails without TLS or a proxy', async () => {
    await expect(startServerProcess(server, {})).rejects.toThrow(/Exit code 1: .*TLS is required/);
  });

  it('fails on a database that is not migrated, and names the command', async () => {
    const { databaseUrl, drop } = await createTestDatabase({ isMigrated: false });
    onTestFinished(drop);
    await expect(startServerProcess({ ...server, databaseUrl })).rejects.toThrow('npm run migrate');
  });
});

describe('runMigrations', () => {
  it('refuses a database whose encoding is not UTF-8', async () => {
    const database = await createTestDatabase({ isMigrated: false, encoding: 'SQL_ASCII' });
    onTestFinished(database.drop);
    await expect(runMigrations(database.databaseUrl)).rejects.toThrow('received SQL_ASCII');
  });

  it('applies no migration twice', async () => {
    expect(await runMigrations(server.databaseUrl)).toEqual([]);
  });
});
