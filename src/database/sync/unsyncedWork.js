/**
 * Counts what a wipe would lose. `draftPhotoCount` is the part of `photoCount` that waits for its
 * observation to be saved; `failedCount` is the part of all records that is in the `error` state.
 */
export function countUnsyncedWork(database) {
  return database.selectFirst(`
    WITH unsynced_observations AS (SELECT sync_state FROM observations WHERE sync_state <> 'synced'),
      unsynced_photos AS (
        SELECT sync_state, observation_id FROM photos WHERE sync_state <> 'synced'),
      unsynced_statuses AS (SELECT sync_state FROM assignments WHERE sync_state <> 'synced')
    SELECT
      (SELECT count(*) FROM unsynced_observations) AS observation_count,
      (SELECT count(*) FROM unsynced_photos) AS photo_count,
      (SELECT count(*) FROM unsynced_photos
       WHERE NOT EXISTS (SELECT 1 FROM observations WHERE id = observation_id))
        AS draft_photo_count,
      (SELECT count(*) FROM unsynced_statuses) AS status_count,
      (SELECT count(*) FROM deletion_requests WHERE status IS NULL) AS deletion_request_count,
      (SELECT count(*) FROM drafts) AS draft_count,
      (SELECT count(*) FROM unsynced_observations WHERE sync_state = 'error')
        + (SELECT count(*) FROM unsynced_photos WHERE sync_state = 'error')
        + (SELECT count(*) FROM unsynced_statuses WHERE sync_state = 'error') AS failed_count`);
}
