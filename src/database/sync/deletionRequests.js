import { formatTimestamp } from '../../domain/timestamps.js';

const writeRequests = (database, sql, parameters) =>
  database.write(['deletion_requests'], (transaction) => transaction.execute(sql, parameters));

/** Queued requests have a null status. */
export function listOpenDeletionRequests(database) {
  return database.selectAll("SELECT * FROM deletion_requests WHERE status IS NOT 'done'");
}

/** Does nothing while another request is open. */
export function queueDeletionRequest(database, { id, nowMs }) {
  return writeRequests(
    database,
    `INSERT INTO deletion_requests (id, requested_at) SELECT $id, $now
     WHERE NOT EXISTS (SELECT 1 FROM deletion_requests WHERE status IS NOT 'done')`,
    { id, now: formatTimestamp(nowMs) },
  );
}

/** Stores the server's latest request, which may come from another device, as the only sent one. */
export function saveSentDeletionRequest(database, request, queuedId = null) {
  return database.write(['deletion_requests'], async (transaction) => {
    await transaction.execute(
      'DELETE FROM deletion_requests WHERE status IS NOT NULL OR id = $queuedId',
      { queuedId },
    );
    await transaction.execute(
      `INSERT OR REPLACE INTO deletion_requests (id, requested_at, status)
       VALUES ($id, $requestedAt, $status)`,
      request,
    );
  });
}

export function markDeletionRequestsDone(database) {
  return writeRequests(database, "UPDATE deletion_requests SET status = 'done'");
}

/** A queued request takes precedence over one that was sent earlier. */
export function getLatestDeletionRequest(database) {
  return database.selectFirst(
    'SELECT * FROM deletion_requests ORDER BY status NULLS FIRST LIMIT 1',
  );
}
