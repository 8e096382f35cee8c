const SELECT_REQUESTS = `
  SELECT deletion_requests.id, status, format_instant(requested_at) AS "requestedAt",
    user_id AS "userId", email, display_name AS "displayName",
    organisation_id AS "organisationId", coalesce(observation_count, 0) AS "observationCount",
    (SELECT count(*)::int FROM assignments
     WHERE assignee_id = user_id AND status <> 'completed' AND deleted_at IS NULL)
      AS "openAssignmentCount"
  FROM deletion_requests
  JOIN users ON users.id = user_id
  LEFT JOIN (
    SELECT author_id, count(*)::int AS observation_count FROM observations
    WHERE deleted_at IS NULL GROUP BY author_id
  ) AS counts ON author_id = user_id`;

export async function selectDeletionRequests(database, { status }) {
  const { rows } = await database.query(
    `${SELECT_REQUESTS} WHERE $1::text IS NULL OR status = $1 ORDER BY requested_at`,
    [status],
  );
  return rows;
}

export async function findDeletionRequest(database, id) {
  const { rows } = await database.query(`${SELECT_REQUESTS} WHERE deletion_requests.id = $1`, [id]);
  return rows[0];
}

/** Applies to all the user's open requests, because the app shows only the latest. */
export async function updateOpenRequestsStatus(database, userId, status) {
  await database.query(
    `UPDATE deletion_requests SET status = $2 WHERE user_id = $1 AND status NOT IN ('done', $2)`,
    [userId, status],
  );
}
