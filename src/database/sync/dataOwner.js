import { PUSHED_TABLES, SET_PENDING, USER_DATA_TABLES } from '../sqlFragments.js';

/** Resolves to null while the database holds nobody's data. */
export function getDataOwner(database) {
  return database.selectFirst(
    `SELECT user_json, database_epoch, is_full_pull_required,
       NOT EXISTS (SELECT 1 FROM assignments) AS is_empty
     FROM data_owner`,
  );
}

/** Stores the owner of an empty database, or the current owner's new name and email. */
export function saveDataOwner(database, user) {
  return database.write([], (transaction) =>
    transaction.execute(
      `INSERT INTO data_owner (id, user_json) VALUES (1, $user)
       ON CONFLICT (id) DO UPDATE SET user_json = excluded.user_json`,
      { user },
    ),
  );
}

export function writeFullPullRequired(transaction, isRequired) {
  return transaction.execute('UPDATE data_owner SET is_full_pull_required = $isRequired', {
    isRequired: Number(isRequired),
  });
}

export function requireFullPull(database) {
  return database.write([], (transaction) => writeFullPullRequired(transaction, true));
}

function writeDatabaseEpoch(transaction, databaseEpoch) {
  return transaction.execute('UPDATE data_owner SET database_epoch = $databaseEpoch', {
    databaseEpoch,
  });
}

export function saveDatabaseEpoch(database, databaseEpoch) {
  return database.write([], (transaction) => writeDatabaseEpoch(transaction, databaseEpoch));
}

/** The server was restored from a backup, so any record that it acknowledged may be missing. */
export function requeueAllRecords(database, databaseEpoch) {
  return database.write([...PUSHED_TABLES, 'deletion_requests'], async (transaction) => {
    await transaction.execute(`UPDATE observations SET ${SET_PENDING}`);
    await transaction.execute(
      `UPDATE photos SET ${SET_PENDING} WHERE observation_id IN (SELECT id FROM observations)`,
    );
    await transaction.execute(`UPDATE assignments SET ${SET_PENDING} WHERE NOT is_unassigned`);
    await transaction.execute("UPDATE deletion_requests SET status = NULL WHERE status <> 'done'");
    await writeDatabaseEpoch(transaction, databaseEpoch);
    await writeFullPullRequired(transaction, true);
  });
}

export async function deleteAllRows(database) {
  await database.write(USER_DATA_TABLES, async (transaction) => {
    for (const table of [
      ...USER_DATA_TABLES,
      'observation_counts',
      'obsolete_files',
      'data_owner',
    ]) {
      await transaction.execute(`DELETE FROM ${table}`);
    }
  });
  // Deleted rows stay readable in free pages and in the write-ahead log until both are rewritten.
  await database.selectAll('VACUUM');
  await database.selectAll('PRAGMA wal_checkpoint(TRUNCATE)');
}
