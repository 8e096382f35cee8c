/** Records whose last push failed, with the names that the inspector knows them by. */
export function listFailedItems(database) {
  return database.selectAll(`
    SELECT failed.*, o.number, o.title, a.id AS assignment_id, a.site_name,
      o.id IS NOT NULL AND o.deleted_at IS NULL AS is_observation_present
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
    LEFT JOIN drafts d ON d.observation_id = failed.observation_id
    JOIN assignments a ON a.id = coalesce(o.assignment_id, d.assignment_id, failed.id)
    ORDER BY a.site_name, o.number, failed.type, failed.id`);
}
