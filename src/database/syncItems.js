/** Records whose last push failed, with the names that the inspector knows them by. */
export function listFailedItems(database) {
  return database.selectAll(`
    SELECT failed.*, o.number, o.title, o.deleted_at IS NOT NULL AS is_observation_deleted,
      a.id AS assignment_id, a.site_name
    FROM (
      SELECT 'observation' AS type, id, id AS observation_id, sync_error, next_attempt_at
      FROM observations WHERE sync_state <> 'synced' AND sync_error IS NOT NULL
      UNION ALL
      SELECT 'photo', id, observation_id, sync_error, next_attempt_at
      FROM photos WHERE sync_state <> 'synced' AND sync_error IS NOT NULL
      UNION ALL
      SELECT 'status', id, NULL, sync_error, next_attempt_at
      FROM assignments WHERE sync_state <> 'synced' AND sync_error IS NOT NULL) failed
    LEFT JOIN observations o ON o.id = failed.observation_id
    JOIN assignments a ON a.id = coalesce(o.assignment_id, failed.id)
    ORDER BY a.site_name, o.number, failed.type, failed.id`);
}

export function listNotifications(database) {
  return database.selectAll('SELECT * FROM notifications ORDER BY id DESC');
}

export function deleteNotifications(database, ids) {
  return database.write(['notifications'], (transaction) =>
    transaction.execute(
      'DELETE FROM notifications WHERE id IN (SELECT value FROM json_each($ids))',
      {
        ids,
      },
    ),
  );
}

/** A queued request takes precedence over one that was sent earlier. */
export function getLatestDeletionRequest(database) {
  return database.selectFirst(
    'SELECT * FROM deletion_requests ORDER BY status NULLS FIRST LIMIT 1',
  );
}
