// Column conventions, applied by connection.js: `*_json` holds JSON text and `is_*` holds 0 or 1.
// File paths are relative to the document directory, which moves when iOS updates the app.

const SYNC_COLUMNS = `
  sync_state TEXT NOT NULL DEFAULT 'synced' CHECK (sync_state IN ('pending', 'synced', 'error')),
  sync_error TEXT,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_at TEXT`;

/** A trigger statement that adds `delta` times the observation `row`, NEW or OLD, to its counts. */
const adjustObservationCounts = (row, delta) => `
  INSERT INTO observation_counts
  SELECT ${row}.assignment_id, ${delta}, iif(${row}.severity = 'high', ${delta}, 0)
  WHERE ${row}.deleted_at IS NULL
  ON CONFLICT DO UPDATE SET total_count = total_count + excluded.total_count,
    high_count = high_count + excluded.high_count;`;

const INITIAL_SCHEMA = `
-- At most one row: the user whose data this database holds.
CREATE TABLE data_owner (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  user_json TEXT NOT NULL,
  database_epoch TEXT,
  -- Set when synced rows may differ from the server in ways that an incremental pull would miss.
  is_full_pull_required INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE templates (
  id TEXT NOT NULL,
  version INTEGER NOT NULL,
  name TEXT NOT NULL,
  fields_json TEXT NOT NULL,
  PRIMARY KEY (id, version)
);

CREATE TABLE assignments (
  id TEXT PRIMARY KEY,
  site_name TEXT NOT NULL,
  building TEXT NOT NULL,
  address_text TEXT NOT NULL,
  description TEXT NOT NULL,
  due_date TEXT,
  template_id TEXT NOT NULL,
  status TEXT NOT NULL,
  started_at TEXT,
  completed_at TEXT,
  status_updated_at TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  -- Set while a former assignee still has drafts or unsynced work in the assignment.
  is_unassigned INTEGER NOT NULL DEFAULT 0,
  max_deleted_number INTEGER NOT NULL DEFAULT 0,
  ${SYNC_COLUMNS}
);

CREATE TABLE floor_plans (
  id TEXT PRIMARY KEY,
  assignment_id TEXT NOT NULL,
  level_label TEXT NOT NULL,
  image_key TEXT NOT NULL,
  thumbnail_key TEXT,
  tile_grid_json TEXT,
  width_px INTEGER NOT NULL,
  height_px INTEGER NOT NULL,
  -- A directory with the image and all tiles. NULL until every file is complete.
  local_path TEXT,
  -- The directory of an incomplete download, which the next attempt resumes.
  download_path TEXT,
  thumbnail_path TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);
CREATE INDEX floor_plans_by_assignment ON floor_plans (assignment_id, created_at);

CREATE TABLE observations (
  id TEXT PRIMARY KEY,
  assignment_id TEXT NOT NULL,
  number INTEGER NOT NULL,
  floor_plan_id TEXT,
  author_id TEXT,
  title TEXT NOT NULL,
  severity TEXT NOT NULL,
  note TEXT NOT NULL,
  pin_x REAL,
  pin_y REAL,
  drawing_json TEXT,
  template_id TEXT NOT NULL,
  template_version INTEGER NOT NULL,
  values_json TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  ${SYNC_COLUMNS}
);
CREATE INDEX observations_by_assignment ON observations (assignment_id, floor_plan_id, number);
CREATE INDEX unsynced_observations ON observations (assignment_id) WHERE sync_state <> 'synced';

CREATE TRIGGER reserve_deleted_number AFTER DELETE ON observations BEGIN
  UPDATE assignments SET max_deleted_number = max(max_deleted_number, OLD.number)
  WHERE id = OLD.assignment_id;
END;

-- Maintained by triggers, so that the assignment list does not read every observation.
CREATE TABLE observation_counts (
  assignment_id TEXT PRIMARY KEY,
  total_count INTEGER NOT NULL,
  high_count INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TRIGGER count_inserted_observation AFTER INSERT ON observations BEGIN
  ${adjustObservationCounts('NEW', 1)}
END;

CREATE TRIGGER count_updated_observation
AFTER UPDATE OF assignment_id, severity, deleted_at ON observations BEGIN
  ${adjustObservationCounts('OLD', -1)}
  ${adjustObservationCounts('NEW', 1)}
END;

CREATE TRIGGER count_deleted_observation AFTER DELETE ON observations BEGIN
  ${adjustObservationCounts('OLD', -1)}
END;

-- observation_id names an observation, or the draft of one that has not been saved yet.
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  observation_id TEXT NOT NULL,
  local_path TEXT,
  media_key TEXT,
  width_px INTEGER NOT NULL,
  height_px INTEGER NOT NULL,
  taken_at TEXT NOT NULL,
  drawing_json TEXT,
  -- Set while local_path is the camera's original, which must not be uploaded.
  is_processing INTEGER NOT NULL DEFAULT 0,
  upload_state TEXT NOT NULL CHECK (upload_state IN ('local', 'uploading', 'uploaded', 'failed')),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  ${SYNC_COLUMNS}
);
CREATE INDEX photos_by_observation ON photos (observation_id, taken_at);
CREATE INDEX stored_photos ON photos (local_path) WHERE local_path IS NOT NULL;
CREATE INDEX unsynced_photos ON photos (observation_id) WHERE sync_state <> 'synced';

CREATE TABLE drafts (
  observation_id TEXT PRIMARY KEY,
  assignment_id TEXT NOT NULL,
  is_new INTEGER NOT NULL,
  content_json TEXT NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE notifications (
  id INTEGER PRIMARY KEY,
  type TEXT NOT NULL,
  details_json TEXT NOT NULL,
  created_at TEXT NOT NULL
);

-- status is NULL while the request is queued on the device.
CREATE TABLE deletion_requests (
  id TEXT PRIMARY KEY,
  requested_at TEXT NOT NULL,
  status TEXT
);

-- Files and directories that no row refers to any more. Listing them in the transaction that drops
-- the reference means that a crash can neither orphan a file nor delete one that is still needed.
CREATE TABLE obsolete_files (path TEXT PRIMARY KEY);

CREATE TRIGGER release_deleted_photo_file AFTER DELETE ON photos
WHEN OLD.local_path IS NOT NULL BEGIN
  INSERT INTO obsolete_files VALUES (OLD.local_path) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER release_replaced_photo_file AFTER UPDATE OF local_path ON photos
WHEN OLD.local_path IS NOT NULL AND OLD.local_path IS NOT NEW.local_path BEGIN
  INSERT INTO obsolete_files VALUES (OLD.local_path) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER release_deleted_plan_files AFTER DELETE ON floor_plans BEGIN
  INSERT INTO obsolete_files
  SELECT value FROM json_each(json_array(OLD.local_path, OLD.download_path, OLD.thumbnail_path))
  WHERE value IS NOT NULL ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER release_replaced_plan_files AFTER UPDATE OF local_path ON floor_plans
WHEN OLD.local_path IS NOT NULL AND OLD.local_path IS NOT NEW.local_path BEGIN
  INSERT INTO obsolete_files VALUES (OLD.local_path) ON CONFLICT DO NOTHING;
END;
`;

/** Entry N upgrades `PRAGMA user_version` N to N + 1. A released entry must never change. */
export const MIGRATIONS = [INITIAL_SCHEMA];
