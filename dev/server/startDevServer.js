import { createServer } from 'node:http';
import { createApp } from '../../server/src/createApp.js';
import { createPool } from '../../server/src/database/pool.js';
import { createLogger } from '../../server/src/logger.js';
import { createMediaStore } from '../../server/src/media/mediaStore.js';
import { closeServer, listen } from './httpServer.js';

/** Starts the real API over plain HTTP, open to the preview's origin and to `redirectUris`. */
export async function startDevServer(options) {
  const { databaseUrl, mediaDirectory, host, port, previewUrl, redirectUris } = options;
  const pool = createPool(databaseUrl);
  const mediaStore = createMediaStore(mediaDirectory);
  const httpServer = createServer(
    createApp({
      pool,
      mediaStore,
      logger: createLogger({ level: 'error' }),
      allowPlainHttp: true,
      corsOrigins: [previewUrl],
      extraRedirectUris: redirectUris,
    }),
  );
  const boundPort = await listen(httpServer, { host, port });

  async function stop() {
    await closeServer(httpServer);
    await pool.end();
  }

  return { apiUrl: `http://localhost:${boundPort}`, pool, mediaStore, stop };
}
