import { userInfo } from 'node:os';
import pg from 'pg';

const types = new pg.TypeOverrides();
// A calendar date has no time zone, so it must not become a Date.
types.setTypeParser(pg.types.builtins.DATE, (text) => text);

/**
 * @param {string} databaseUrl
 * @param {import('pg').PoolConfig} [overrides]
 */
export function createPool(databaseUrl, overrides) {
  // psql defaults to the operating system's user. pg reads $USER, which services often lack.
  if (!new pg.Client(databaseUrl).user) pg.defaults.user = userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'floornote',
    connectionTimeoutMillis: 10_000,
    lock_timeout: 5_000,
    keepAlive: true,
    // Compiling a pull's query takes longer than running it.
    options: '-c jit=off -c DateStyle=ISO',
    types,
    ...overrides,
  });
  // A lost connection emits 'error', which ends the process unless it has a listener. The pool
  // discards the client, and the query that was using it rejects with the same error.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
