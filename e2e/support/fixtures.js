import { cp, mkdtemp, rm } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { collectConsoleProblems } from './consoleProblems.js';
import { createPhone } from './phone.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';
import { createTouch } from './touch.js';

export { expect };

export const test = baseTest.extend({
  /** The real server, on this test's own copy of the seeded database and media directory. */
  server: async ({ baseURL: previewUrl }, provide) => {
    const seedMediaDirectory = process.env.E2E_SEED_MEDIA_DIRECTORY;
    const database = await createTemporaryDatabase(process.env.E2E_SEED_DATABASE_NAME);
    const mediaDirectory = await mkdtemp(`${seedMediaDirectory}-`);
    await cp(seedMediaDirectory, mediaDirectory, { recursive: true });
    const { apiUrl, pool, mediaStore, stop } = await startDevServer({
      databaseUrl: database.url,
      mediaDirectory,
      host: '127.0.0.1',
      port: 0,
      previewUrl,
      redirectUris: [`${previewUrl}/auth`],
    });

    const query = async (sql, parameters) => (await pool.query(sql, parameters)).rows;
    await provide({ apiUrl, pool, mediaStore, query });

    await stop();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  },

  phone: async ({ page, baseURL: previewUrl, server }, provide) => {
    await provide(await createPhone({ page, previewUrl, apiUrl: server.apiUrl }));
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  },

  touch: async ({ page }, provide) => provide(await createTouch(page)),

  /** Fails the test unless it is empty at the end. A test that expects a problem removes it. */
  consoleProblems: [
    async ({ page }, provide) => {
      const problems = collectConsoleProblems(page);
      await provide(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});
