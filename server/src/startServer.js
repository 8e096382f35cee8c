import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { createApp } from './createApp.js';
import { createPool } from './database/pool.js';
import { listPendingMigrations } from './database/runMigrations.js';
import { createMediaStore } from './media/mediaStore.js';

const POOL_OPTIONS = { max: 10, statement_timeout: 20_000, query_timeout: 25_000 };
// An upload on a slow connection may take long, but must keep making progress.
const HTTP_OPTIONS = { requestTimeout: 60 * 60_000, keepAliveTimeout: 75_000 };
const INACTIVITY_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

async function checkDatabase(pool) {
  const pendingNames = await listPendingMigrations(pool).catch((error) => {
    throw new Error(`DATABASE_URL is not usable: ${error.message || error.code}`);
  });
  if (pendingNames.length > 0) {
    throw new Error('The database has pending migrations. Run "npm run migrate".');
  }
}

/** Stops accepting connections, and resolves when the requests in flight have been answered. */
async function closeServer(server) {
  server.close();
  // close() ends only the connections that are idle at this moment.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server, 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

/** Starts the production server, which always requires TLS. Returns `{ port, stop }`. */
export async function startServer(settings, logger) {
  const { databaseUrl, mediaDirectory, tls, trustProxy, host, port } = settings;
  const pool = createPool(databaseUrl, POOL_OPTIONS);
  await checkDatabase(pool);
  const mediaStore = createMediaStore(mediaDirectory);
  await mediaStore.createTemporaryDirectory();

  const app = createApp({ pool, mediaStore, logger, trustProxy });
  const server = (tls ? https : http).createServer({ ...HTTP_OPTIONS, ...tls }, app);
  server.setTimeout(INACTIVITY_TIMEOUT_MS);
  await once(server.listen(port, host), 'listening');

  async function stop() {
    await closeServer(server);
    await pool.end();
  }
  return { port: server.address().port, stop };
}
