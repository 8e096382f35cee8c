import sqliteDriver from 'node-sqlite3-wasm';

/**
 * A SQLite database that outlives its connections, as the file on a phone does.
 * `openConnection` returns the subset of expo-sqlite's `SQLiteDatabase` that the app uses.
 */
export function createSqliteStorage() {
  const database = new sqliteDriver.Database(':memory:');
  let statementListener = () => {};

  /** `bindToProcess` wraps every native call; see process.js. */
  function openConnection(bindToProcess = (operation) => operation) {
    let isOpen = true;

    function defineStatementMethod(driverMethod) {
      const notifyListener = bindToProcess(async (sql) => statementListener(sql));
      const runStatement = bindToProcess(async (sql, parameters) => {
        if (!isOpen) throw new Error('Access to closed resource');
        return database[driverMethod](sql, parameters);
      });
      return async (sql, parameters) => {
        await notifyListener(sql);
        return runStatement(sql, parameters);
      };
    }
    const execAsync = defineStatementMethod('exec');

    // Like expo-sqlite's, this transaction does not exclude other statements on the connection.
    async function withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    }

    async function closeAsync() {
      isOpen = false;
    }

    return {
      execAsync,
      runAsync: defineStatementMethod('run'),
      getAllAsync: defineStatementMethod('all'),
      withTransactionAsync,
      closeAsync,
    };
  }

  return {
    openConnection,
    selectAll: (sql, parameters) => database.all(sql, parameters),
    /** Awaits `listener(sql)` before each statement. The statement fails if the listener throws. */
    interceptStatements(listener = () => {}) {
      statementListener = listener;
    },
    rollBackOpenTransaction() {
      if (database.inTransaction) database.exec('ROLLBACK');
    },
    close: () => database.close(),
  };
}

/** An empty in-memory database, to pass to `openDatabase` in unit tests. */
export function openTestSqlite() {
  return createSqliteStorage().openConnection();
}
