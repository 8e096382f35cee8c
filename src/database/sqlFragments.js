/** The right-hand side of `IN` for the array bound as `$ids`. */
export const IDS = '(SELECT value FROM json_each($ids))';
export const getIds = (records) => records.map(({ id }) => id);

/** The tables whose rows are pushed, each with the column that changes on every local edit. */
const VERSION_COLUMNS = {
  observations: 'updated_at',
  photos: 'updated_at',
  assignments: 'status_updated_at',
};
export const PUSHED_TABLES = Object.keys(VERSION_COLUMNS);

/** Matches the rows that are unchanged since they were read as `$versions`: `[id, version]` pairs. */
export const matchUnchangedRows = (table) =>
  `(id, ${VERSION_COLUMNS[table]}) IN (SELECT value ->> 0, value ->> 1 FROM json_each($versions))`;

/** SQL assignments that queue an edited row for the next push and restart its retry schedule. */
export const SET_PENDING =
  "sync_state = 'pending', sync_error = NULL, attempt_count = 0, next_attempt_at = NULL";

export const SET_SYNCED =
  "sync_state = 'synced', sync_error = NULL, attempt_count = 0, next_attempt_at = NULL";

/** Every table that a remote deletion can change. */
export const ASSIGNMENT_TABLES = [
  'assignments',
  'floor_plans',
  'observations',
  'photos',
  'drafts',
  'notifications',
];

export const USER_DATA_TABLES = ['templates', 'deletion_requests', ...ASSIGNMENT_TABLES];
