/**
 * A subquery that gives the relation of user $1 to an assignment: 'current', 'deleted' (while it was
 * theirs), 'unassigned', or NULL if it never was theirs. It is also NULL if the user was erased
 * between the authentication of a push and its transaction.
 */
export const selectAccessSql = (assignmentIdSql) => `(
  SELECT coalesce(revoked_reason, 'current') FROM assignment_access
  WHERE user_id = $1 AND assignment_id = ${assignmentIdSql}
    AND (SELECT erased_at IS NULL FROM users WHERE id = $1)
)`;

export const isAssignmentDeletedSql = (assignmentIdSql) => `coalesce(
  (SELECT deleted_at IS NOT NULL FROM assignments WHERE id = ${assignmentIdSql}), true
)`;

/** A subquery that gives `{ assignmentId, authorId }` of a tombstone, or NULL. */
export const selectTombstoneSql = (type, idSql) => `(
  SELECT json_build_object('assignmentId', assignment_id, 'authorId', author_id)
  FROM tombstones WHERE type = '${type}' AND id = ${idSql}
)`;
