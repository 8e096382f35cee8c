import pLimit from 'p-limit';
import { createConnection } from './connection.js';
import { MIGRATIONS } from './migrations.js';

async function migrateSchema(sqlite) {
  const [{ user_version: storedVersion }] = await sqlite.getAllAsync('PRAGMA user_version', {});
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`);
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await sqlite.withTransactionAsync(() =>
      sqlite.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}

/**
 * Migrates `sqlite` and returns the app's only access to it.
 *
 * Overlapping transactions on one connection roll each other back, and a read between their
 * statements sees uncommitted rows, so all access goes through one queue. A `write` callback must
 * use its `transaction` parameter: calling the database from inside it would deadlock.
 */
export async function openDatabase(sqlite) {
  // When Android recreates the activity, the previous runtime may still be finishing a write.
  await sqlite.execAsync('PRAGMA busy_timeout = 5000');
  // The first two speed up a pull. page_size has no effect once the journal mode is WAL.
  await sqlite.execAsync(`PRAGMA page_size = 16384; PRAGMA temp_store = MEMORY;
    PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL`);
  await migrateSchema(sqlite);

  const connection = createConnection(sqlite);
  const enqueue = pLimit(1);
  const listeners = new Set();

  /** Runs `callback` in a transaction, then reports `changedTables` to the subscribers. */
  async function write(changedTables, callback) {
    let result;
    await enqueue(() =>
      sqlite.withTransactionAsync(async () => {
        result = await callback(connection);
      }),
    );
    for (const listener of listeners) listener(changedTables);
    return result;
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    selectAll: (sql, parameters) => enqueue(() => connection.selectAll(sql, parameters)),
    selectFirst: (sql, parameters) => enqueue(() => connection.selectFirst(sql, parameters)),
    write,
    subscribe,
    close: () => enqueue(() => sqlite.closeAsync()),
  };
}
