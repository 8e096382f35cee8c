async function runTransaction(pool, beginSql, callback) {
  const client = await pool.connect();
  try {
    await client.query(beginSql);
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls the transaction back, also when the connection is unresponsive.
    client.release(error);
    throw error;
  }
}

/**
 * Runs `callback(client)` with the change clock locked, and resolves after the commit. Write
 * transactions run one at a time, so `callback` must not do slow work.
 */
export function withWriteTransaction(pool, callback) {
  const beginSql = `BEGIN;
    SET LOCAL idle_in_transaction_session_timeout = '10s';
    SELECT advance_change_clock()`;
  return runTransaction(pool, beginSql, callback);
}

/** Runs `callback(client)` on one read-only snapshot. It does not block writers. */
export function withReadTransaction(pool, callback) {
  return runTransaction(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', callback);
}
