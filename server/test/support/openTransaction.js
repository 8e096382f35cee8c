import { expect, onTestFinished } from 'vitest';

/** Opens a transaction as an office tool would. It is rolled back when the test ends. */
export async function openTransaction({ pool }) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  return client;
}

export function waitUntilWriterIsBlocked(server) {
  const sql = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return expect.poll(() => server.query(sql), { timeout: 30_000 }).not.toHaveLength(0);
}
