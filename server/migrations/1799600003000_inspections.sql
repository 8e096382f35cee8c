-- Up Migration

-- unreferenced_since is NULL while a photo or floor plan that is not deleted names the key.
CREATE TABLE media (
  key media_key PRIMARY KEY,
  organisation_id uuid NOT NULL REFERENCES organisations,
  created_at instant NOT NULL DEFAULT now(),
  unreferenced_since instant DEFAULT now()
);

-- Keys derive from the content, so one file can have several uploaders.
CREATE TABLE media_uploads (
  media_key text NOT NULL REFERENCES media ON DELETE CASCADE,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (media_key, user_id)
);

CREATE TABLE templates (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  version integer NOT NULL DEFAULT 1 CHECK (version >= 1),
  organisation_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL CHECK (name ~ '\S'),
  fields jsonb NOT NULL CHECK (is_valid_template_fields(fields)),
  created_at instant NOT NULL DEFAULT now(),
  updated_at instant NOT NULL DEFAULT now(),
  deleted_at instant,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (id, version)
);
CREATE INDEX ON templates (organisation_id, changed_at);

CREATE TABLE assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organisation_id uuid NOT NULL REFERENCES organisations,
  assignee_id text NOT NULL,
  site_name text NOT NULL CHECK (site_name ~ '\S' AND char_length(site_name) <= 120),
  building text NOT NULL DEFAULT '',
  address_text text NOT NULL DEFAULT '',
  description text NOT NULL DEFAULT '',
  due_date date CHECK (due_date BETWEEN '1000-01-01' AND '9999-12-31'),
  template_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'in_progress', 'completed')),
  started_at instant,
  completed_at instant,
  status_updated_at instant NOT NULL DEFAULT now(),
  created_at instant NOT NULL DEFAULT now(),
  updated_at instant NOT NULL DEFAULT now(),
  deleted_at instant,
  changed_at timestamptz NOT NULL,
  FOREIGN KEY (organisation_id, assignee_id) REFERENCES users (organisation_id, id)
);
CREATE INDEX ON assignments (assignee_id);

CREATE TABLE floor_plans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  assignment_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
  level_label text NOT NULL CHECK (level_label ~ '\S'),
  image_key media_key NOT NULL,
  width_px integer NOT NULL CHECK (width_px >= 1),
  height_px integer NOT NULL CHECK (height_px >= 1),
  thumbnail_key media_key,
  tile_grid jsonb CHECK (is_valid_tile_grid(tile_grid)),
  media_keys text[] GENERATED ALWAYS AS
    (list_plan_media_keys(image_key, thumbnail_key, tile_grid)) STORED,
  created_at instant NOT NULL DEFAULT clock_timestamp(),
  updated_at instant NOT NULL DEFAULT clock_timestamp(),
  deleted_at instant,
  changed_at timestamptz NOT NULL,
  UNIQUE (assignment_id, id)
);
CREATE INDEX ON floor_plans USING gin (media_keys);

CREATE TABLE observations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  assignment_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
  number integer NOT NULL CHECK (number >= 1),
  floor_plan_id uuid,
  author_id text REFERENCES users ON DELETE SET NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 100),
  severity text NOT NULL CHECK (severity IN ('low', 'medium', 'high')),
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 2000),
  pin_x double precision CHECK (pin_x BETWEEN 0 AND 1),
  pin_y double precision CHECK (pin_y BETWEEN 0 AND 1),
  drawing jsonb CHECK (is_valid_drawing(drawing)),
  template_id uuid NOT NULL,
  template_version integer NOT NULL,
  template_values jsonb NOT NULL DEFAULT '{}' CHECK (is_valid_template_values(template_values)),
  created_at instant NOT NULL DEFAULT now(),
  updated_at instant NOT NULL DEFAULT now(),
  deleted_at instant,
  changed_at timestamptz NOT NULL,
  UNIQUE (assignment_id, number) DEFERRABLE,
  FOREIGN KEY (assignment_id, floor_plan_id) REFERENCES floor_plans (assignment_id, id)
    ON DELETE SET NULL (floor_plan_id),
  FOREIGN KEY (template_id, template_version) REFERENCES templates,
  CONSTRAINT observations_position_check CHECK (
    (pin_x IS NULL) = (pin_y IS NULL)
    AND (floor_plan_id IS NOT NULL OR num_nonnulls(pin_x, drawing) = 0)
  )
);
CREATE INDEX ON observations (assignment_id, changed_at, id) WHERE deleted_at IS NULL;

-- A trigger copies assignment_id from the observation, so that a pull needs no join.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  observation_id uuid NOT NULL REFERENCES observations ON DELETE CASCADE,
  assignment_id uuid NOT NULL,
  author_id text REFERENCES users ON DELETE SET NULL,
  media_key text REFERENCES media ON DELETE SET NULL,
  width_px integer NOT NULL CHECK (width_px >= 1),
  height_px integer NOT NULL CHECK (height_px >= 1),
  taken_at instant NOT NULL DEFAULT now(),
  drawing jsonb CHECK (is_valid_drawing(drawing)),
  created_at instant NOT NULL DEFAULT now(),
  updated_at instant NOT NULL DEFAULT now(),
  deleted_at instant,
  changed_at timestamptz NOT NULL,
  CONSTRAINT photos_media_key_check CHECK (media_key IS NOT NULL OR deleted_at IS NOT NULL)
);
CREATE INDEX ON photos (observation_id);
CREATE INDEX ON photos (media_key);
CREATE INDEX ON photos (assignment_id, changed_at, id) WHERE deleted_at IS NULL;

-- There are no foreign keys, because a revision outlives its parents. pushed_by is set for the two
-- reasons that describe a push that was not stored.
CREATE TABLE observation_revisions (
  revision_id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  reason text NOT NULL
    CHECK (reason IN ('updated', 'deleted', 'superseded', 'pushed_after_deletion')),
  pushed_by text,
  recorded_at instant NOT NULL DEFAULT clock_timestamp(),
  LIKE observations
);
ALTER TABLE observation_revisions RENAME id TO observation_id;
ALTER TABLE observation_revisions DROP changed_at;
CREATE INDEX ON observation_revisions (observation_id);

-- The row outlives its assignment, so that a pull can report the deletion.
CREATE TABLE assignment_access (
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  assignment_id uuid NOT NULL,
  revoked_reason text CHECK (revoked_reason IN ('deleted', 'unassigned')),
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, assignment_id)
);
CREATE INDEX ON assignment_access (assignment_id);

-- One row per deleted record, whether by DELETE or by deleted_at. A template's tombstone has
-- organisation_id, every other has assignment_id. An observation's keeps its number reserved.
CREATE TABLE tombstones (
  type text NOT NULL CHECK (type IN ('template', 'floorPlan', 'observation', 'photo')),
  id uuid NOT NULL,
  organisation_id uuid,
  assignment_id uuid,
  author_id text,
  number integer,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (id, type)
);
CREATE INDEX ON tombstones (organisation_id, changed_at) WHERE organisation_id IS NOT NULL;
CREATE INDEX ON tombstones (assignment_id, changed_at, id);
CREATE INDEX ON tombstones (assignment_id, number) WHERE number IS NOT NULL;
