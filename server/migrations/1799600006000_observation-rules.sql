-- Up Migration

-- Floor plans

CREATE TRIGGER refuse_image_change BEFORE UPDATE ON floor_plans
  FOR EACH ROW WHEN (
    (NEW.assignment_id, NEW.image_key, NEW.width_px, NEW.height_px, NEW.thumbnail_key, NEW.tile_grid)
    IS DISTINCT FROM
    (OLD.assignment_id, OLD.image_key, OLD.width_px, OLD.height_px, OLD.thumbnail_key, OLD.tile_grid)
  ) EXECUTE FUNCTION refuse_statement('the image and assignment_id are immutable; add a new plan');

-- The equivalent of ON DELETE SET NULL for deleted_at.
CREATE FUNCTION detach_plan_observations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE observations SET floor_plan_id = NULL
  WHERE assignment_id = NEW.assignment_id AND floor_plan_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER detach_plan_observations AFTER UPDATE OF deleted_at ON floor_plans
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION detach_plan_observations();

-- Observations

CREATE TRIGGER refuse_assignment_change BEFORE UPDATE ON observations
  FOR EACH ROW WHEN (NEW.assignment_id <> OLD.assignment_id)
  EXECUTE FUNCTION refuse_statement('assignment_id is immutable');

CREATE FUNCTION clear_observation_position() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.pin_x := NULL;
  NEW.pin_y := NULL;
  NEW.drawing := NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER clear_observation_position BEFORE UPDATE ON observations
  FOR EACH ROW WHEN (NEW.floor_plan_id IS NULL AND OLD.floor_plan_id IS NOT NULL)
  EXECUTE FUNCTION clear_observation_position();

-- Covers what the foreign keys cannot express.
CREATE FUNCTION check_observation_parents() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  link record;
BEGIN
  FOR link IN SELECT DISTINCT assignment_id, floor_plan_id, template_id FROM new_rows LOOP
    IF EXISTS (SELECT FROM floor_plans WHERE id = link.floor_plan_id AND deleted_at IS NOT NULL)
    THEN
      RAISE EXCEPTION 'floor plan % is deleted', link.floor_plan_id
        USING ERRCODE = 'foreign_key_violation';
    END IF;
    IF EXISTS (
      SELECT FROM assignments, templates
      WHERE assignments.id = link.assignment_id AND templates.id = link.template_id
        AND templates.organisation_id <> assignments.organisation_id
    ) THEN
      RAISE EXCEPTION 'template % belongs to another organisation', link.template_id
        USING ERRCODE = 'foreign_key_violation';
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER check_parents_on_insert AFTER INSERT ON observations
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION check_observation_parents();
CREATE TRIGGER check_parents_on_update AFTER UPDATE ON observations
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION check_observation_parents();

-- TG_ARGV[0] is the revision's reason.
CREATE FUNCTION insert_observation_revisions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO observation_revisions (
    reason, observation_id, assignment_id, number, floor_plan_id, author_id, title, severity, note,
    pin_x, pin_y, drawing, template_id, template_version, template_values,
    created_at, updated_at, deleted_at
  )
  SELECT TG_ARGV[0], id, assignment_id, number, floor_plan_id, author_id, title, severity, note,
    pin_x, pin_y, drawing, template_id, template_version, template_values,
    created_at, updated_at, deleted_at
  FROM old_rows;
  RETURN NULL;
END $$;

CREATE TRIGGER insert_revisions_on_update AFTER UPDATE ON observations
  REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION insert_observation_revisions('updated');
CREATE TRIGGER insert_revisions_on_delete AFTER DELETE ON observations
  REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION insert_observation_revisions('deleted');

-- Photos are deleted and restored with their observation. Their changed_at also advances with it:
-- an observation that changes between two pages is left to the next pull, and its photos must not
-- arrive without it.
CREATE FUNCTION update_observation_photos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE photos SET deleted_at = new_rows.deleted_at
  FROM new_rows JOIN old_rows USING (id)
  WHERE photos.observation_id = new_rows.id AND photos.media_key IS NOT NULL
    AND (photos.deleted_at IS NULL OR photos.deleted_at = old_rows.deleted_at);
  RETURN NULL;
END $$;

CREATE TRIGGER update_observation_photos AFTER UPDATE ON observations
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  EXECUTE FUNCTION update_observation_photos();

-- Photos

CREATE TRIGGER refuse_observation_change BEFORE UPDATE ON photos
  FOR EACH ROW WHEN (NEW.observation_id <> OLD.observation_id)
  EXECUTE FUNCTION refuse_statement('observation_id is immutable');

CREATE FUNCTION copy_observation_columns() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  observation record;
BEGIN
  SELECT assignment_id, deleted_at INTO observation FROM observations WHERE id = NEW.observation_id;
  NEW.assignment_id := coalesce(observation.assignment_id, OLD.assignment_id);
  NEW.deleted_at := coalesce(NEW.deleted_at, observation.deleted_at);
  RETURN NEW;
END $$;

CREATE TRIGGER copy_observation_columns BEFORE INSERT OR UPDATE ON photos
  FOR EACH ROW EXECUTE FUNCTION copy_observation_columns();

-- Media references

CREATE FUNCTION is_media_referenced(checked_key text) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM photos WHERE media_key = checked_key AND deleted_at IS NULL)
  OR EXISTS (SELECT FROM floor_plans WHERE media_keys @> ARRAY[checked_key] AND deleted_at IS NULL);

CREATE FUNCTION update_unreferenced_since() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  affected_keys text[];
BEGIN
  IF TG_TABLE_NAME = 'photos' THEN
    affected_keys := ARRAY[OLD.media_key, NEW.media_key];
  ELSE
    affected_keys := OLD.media_keys || NEW.media_keys;
  END IF;
  UPDATE media SET unreferenced_since = CASE WHEN unreferenced_since IS NULL THEN now() END
  WHERE key = ANY (affected_keys) AND is_media_referenced(key) <> (unreferenced_since IS NULL);
  RETURN NULL;
END $$;

CREATE TRIGGER update_unreferenced_since
  AFTER INSERT OR DELETE OR UPDATE OF media_key, deleted_at ON photos
  FOR EACH ROW EXECUTE FUNCTION update_unreferenced_since();
CREATE TRIGGER update_unreferenced_since
  AFTER INSERT OR DELETE OR UPDATE OF deleted_at ON floor_plans
  FOR EACH ROW EXECUTE FUNCTION update_unreferenced_since();
