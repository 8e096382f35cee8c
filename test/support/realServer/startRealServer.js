import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { closeServer, listen } from '../../../dev/server/httpServer.js';
import { createApp } from '../../../server/src/createApp.js';
import { createMediaStore } from '../../../server/src/media/mediaStore.js';
import { createTestDatabase } from '../../../server/test/support/createTestDatabase.js';
import { connectOverHttp } from './connectOverHttp.js';
import { createSqlOffice } from './createSqlOffice.js';

/** A temporary, migrated database and a temporary media directory. */
export async function createServerStorage() {
  const { databaseUrl, pool, drop } = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'floornote-media-'));
  const mediaStore = createMediaStore(mediaDirectory);

  return {
    databaseUrl,
    pool,
    mediaDirectory,
    mediaStore,
    /** Each call creates another organisation. */
    createOffice: () => createSqlOffice({ pool, mediaStore }),
    async removeStorage() {
      await drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

/** Starts the real server in this process, over plain HTTP on loopback. Node only, not Jest. */
export async function startRealServer() {
  const { removeStorage, ...storage } = await createServerStorage();
  const { pool, mediaStore } = storage;
  const httpServer = createServer(createApp({ pool, mediaStore, allowPlainHttp: true }));
  const port = await listen(httpServer, { host: '127.0.0.1', port: 0 });

  async function stop() {
    await closeServer(httpServer);
    await removeStorage();
  }

  return { ...storage, ...connectOverHttp(`http://127.0.0.1:${port}`), stop };
}
