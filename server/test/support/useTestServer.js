import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { createApp } from '../../src/createApp.js';
import { createMediaStore } from '../../src/media/mediaStore.js';
import { createApiClient } from './createApiClient.js';
import { createTestDatabase } from './createTestDatabase.js';
import { buildObservation, buildPhoto, createTestAssignment, createTestUser } from './fixtures.js';

/**
 * Gives a test file one temporary database, media directory and in-process server. Tests stay
 * independent by each creating their own organisation.
 */
export function useTestServer() {
  const httpServers = [];
  let database;

  const server = {
    /** Serves another app on the same database and media directory, and returns its URL. */
    async listen(options) {
      const { pool, mediaStore } = server;
      const app = createApp({ pool, mediaStore, allowPlainHttp: true, ...options });
      const httpServer = app.listen(0, '127.0.0.1');
      httpServers.push(httpServer);
      await once(httpServer, 'listening');
      return `http://127.0.0.1:${httpServer.address().port}`;
    },

    query: async (sql, ...parameters) => (await server.pool.query(sql, parameters)).rows,

    findRow: async (table, id) =>
      (await server.query(`SELECT * FROM ${table} WHERE id = $1`, id))[0],

    listRevisions: ({ id }) =>
      server.query(
        'SELECT reason, title FROM observation_revisions WHERE observation_id = $1 ORDER BY revision_id',
        id,
      ),

    async listMediaFiles() {
      const entries = await readdir(server.mediaDirectory, {
        recursive: true,
        withFileTypes: true,
      });
      return entries
        .filter((entry) => entry.isFile())
        .map(({ name }) => name)
        .sort();
    },

    reassign: (assignment, user) =>
      server.query('UPDATE assignments SET assignee_id = $2 WHERE id = $1', assignment.id, user.id),

    /** Creates a user with an assignment and an API client. */
    async createInspector(options) {
      const user = await createTestUser(server.pool, options);
      const assignment = await createTestAssignment(server, user);
      return { user, assignment, client: createApiClient(server.url, user) };
    },

    /** Creates an inspector who has synced one observation with one photo. */
    async createInspectorWithWork(options) {
      const inspector = await server.createInspector(options);
      const observation = buildObservation(inspector.assignment);
      await inspector.client.pushObservation(observation);
      const photo = buildPhoto(observation, await inspector.client.uploadJpeg());
      await inspector.client.pushPhoto(photo);
      return { ...inspector, observation, photo };
    },

    createColleague: ({ organisationId }) => server.createInspector({ organisationId }),
  };

  beforeAll(async () => {
    database = await createTestDatabase();
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), '.floornote-media-'));
    const { pool, databaseUrl } = database;
    const mediaStore = createMediaStore(mediaDirectory);
    Object.assign(server, { pool, databaseUrl, mediaDirectory, mediaStore });
    server.url = await server.listen();
  });

  afterAll(async () => {
    for (const httpServer of httpServers) httpServer.close().closeAllConnections();
    await database.drop();
    await rm(server.mediaDirectory, { recursive: true });
  });

  return server;
}
