-- Up Migration

-- A single row. Each writing transaction advances changed_at once and holds the row lock until it
-- ends, so changed_at follows commit order and a pull can use it as a watermark.
CREATE TABLE change_clock (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  changed_at timestamptz NOT NULL,
  database_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO change_clock (changed_at) VALUES (date_trunc('milliseconds', now()));

-- The current transaction's clock value; NULL until advance_change_clock() has run in it.
CREATE FUNCTION get_change_time() RETURNS timestamptz LANGUAGE sql STABLE
RETURN nullif(current_setting('floornote.changed_at', true), '')::timestamptz;

CREATE FUNCTION get_later_instant(previous timestamptz) RETURNS timestamptz LANGUAGE sql
RETURN greatest(date_trunc('milliseconds', clock_timestamp()), previous + interval '1 millisecond');

CREATE FUNCTION advance_change_clock() RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  change_time timestamptz;
BEGIN
  IF get_change_time() IS NOT NULL THEN
    RETURN;
  END IF;
  UPDATE change_clock SET changed_at = get_later_instant(changed_at)
  RETURNING changed_at INTO STRICT change_time;
  PERFORM set_config('floornote.changed_at', format_instant(change_time), true);
  -- A transaction that is left open in psql would otherwise block every push indefinitely.
  IF current_setting('idle_in_transaction_session_timeout') = '0' THEN
    SET LOCAL idle_in_transaction_session_timeout = '60s';
  END IF;
END $$;

-- Runs BEFORE STATEMENT: the clock is always locked before any row, so writers cannot deadlock.
CREATE FUNCTION lock_change_clock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM advance_change_clock();
  RETURN NULL;
END $$;

CREATE FUNCTION refuse_statement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is refused: %', TG_OP, TG_TABLE_NAME, TG_ARGV[0]
    USING ERRCODE = 'restrict_violation';
END $$;

CREATE FUNCTION set_changed_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_at := get_change_time();
  RETURN NEW;
END $$;

CREATE FUNCTION advance_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := get_later_instant(OLD.updated_at);
  RETURN NEW;
END $$;

CREATE FUNCTION advance_status_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.status_updated_at := get_later_instant(OLD.status_updated_at);
  RETURN NEW;
END $$;

-- TG_ARGV[0] is the tombstone type.
CREATE FUNCTION insert_tombstone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO tombstones (type, id, organisation_id, assignment_id, author_id, number, changed_at)
  SELECT TG_ARGV[0], id, organisation_id, assignment_id, author_id, number, get_change_time()
  FROM jsonb_populate_record(NULL::tombstones, to_jsonb(coalesce(NEW, OLD)))
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

-- Covers a record that is inserted again, or whose deleted_at is cleared.
CREATE FUNCTION delete_tombstones() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM tombstones
  WHERE type = TG_ARGV[0] AND id = ANY (ARRAY(SELECT id FROM new_rows WHERE deleted_at IS NULL));
  RETURN NULL;
END $$;

CREATE FUNCTION update_assignment_access() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  is_deleted boolean := TG_OP = 'DELETE' OR NEW.deleted_at IS NOT NULL;
BEGIN
  UPDATE assignment_access
  SET revoked_reason = CASE WHEN is_deleted THEN 'deleted' ELSE 'unassigned' END,
      changed_at = get_change_time()
  WHERE assignment_id = coalesce(NEW.id, OLD.id)
    AND CASE WHEN is_deleted THEN revoked_reason IS NULL
             ELSE user_id <> NEW.assignee_id AND revoked_reason IS DISTINCT FROM 'unassigned' END;
  IF NOT is_deleted THEN
    INSERT INTO assignment_access (user_id, assignment_id, changed_at)
    VALUES (NEW.assignee_id, NEW.id, get_change_time())
    ON CONFLICT (user_id, assignment_id) DO UPDATE
    SET revoked_reason = NULL, changed_at = excluded.changed_at
    WHERE assignment_access.revoked_reason IS NOT NULL;
  END IF;
  RETURN NULL;
END $$;

DO $$
DECLARE
  table_name text;
  tombstone_type text;
BEGIN
  FOREACH table_name IN ARRAY
    ARRAY['templates', 'assignments', 'floor_plans', 'observations', 'photos']
  LOOP
    -- At trigger depth 1 or more the update is a side effect, such as the removal of a position
    -- with its plan. It must not supersede an edit that is still on a phone.
    EXECUTE format($sql$
      CREATE TRIGGER lock_change_clock BEFORE INSERT OR UPDATE OR DELETE ON %1$I
        EXECUTE FUNCTION lock_change_clock();
      CREATE TRIGGER set_changed_at BEFORE INSERT OR UPDATE ON %1$I
        FOR EACH ROW EXECUTE FUNCTION set_changed_at();
      CREATE TRIGGER advance_updated_at BEFORE UPDATE ON %1$I
        FOR EACH ROW WHEN (NEW.updated_at = OLD.updated_at AND pg_trigger_depth() = 0)
        EXECUTE FUNCTION advance_updated_at();
      CREATE TRIGGER refuse_id_change BEFORE UPDATE ON %1$I
        FOR EACH ROW WHEN (NEW.id <> OLD.id) EXECUTE FUNCTION refuse_statement('id is immutable');
    $sql$, table_name);
  END LOOP;

  FOREACH table_name IN ARRAY ARRAY[
    'templates', 'assignments', 'floor_plans', 'observations', 'photos',
    'assignment_access', 'tombstones', 'change_clock', 'deletion_requests'
  ] LOOP
    EXECUTE format($sql$
      CREATE TRIGGER refuse_truncate BEFORE TRUNCATE ON %I
        EXECUTE FUNCTION refuse_statement('phones would not learn of it; use DELETE');
    $sql$, table_name);
  END LOOP;

  FOR table_name, tombstone_type IN VALUES
    ('templates', 'template'), ('floor_plans', 'floorPlan'),
    ('observations', 'observation'), ('photos', 'photo')
  LOOP
    EXECUTE format($sql$
      CREATE TRIGGER insert_tombstone_on_delete AFTER DELETE ON %1$I
        FOR EACH ROW EXECUTE FUNCTION insert_tombstone(%2$L);
      CREATE TRIGGER insert_tombstone_on_deleted_at AFTER INSERT OR UPDATE ON %1$I
        FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION insert_tombstone(%2$L);
      CREATE TRIGGER delete_tombstones_on_insert AFTER INSERT ON %1$I
        REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION delete_tombstones(%2$L);
      CREATE TRIGGER delete_tombstones_on_update AFTER UPDATE ON %1$I
        REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION delete_tombstones(%2$L);
    $sql$, table_name, tombstone_type);
  END LOOP;
END $$;

-- These deletes cascade to tracked tables.
CREATE TRIGGER lock_change_clock BEFORE DELETE ON users EXECUTE FUNCTION lock_change_clock();
CREATE TRIGGER lock_change_clock BEFORE DELETE ON media EXECUTE FUNCTION lock_change_clock();

CREATE TRIGGER advance_updated_at BEFORE UPDATE ON deletion_requests
  FOR EACH ROW WHEN (NEW.updated_at = OLD.updated_at) EXECUTE FUNCTION advance_updated_at();

CREATE TRIGGER advance_status_updated_at BEFORE UPDATE ON assignments
  FOR EACH ROW WHEN (
    NEW.status_updated_at = OLD.status_updated_at
    AND (NEW.status, NEW.started_at, NEW.completed_at)
      IS DISTINCT FROM (OLD.status, OLD.started_at, OLD.completed_at)
  ) EXECUTE FUNCTION advance_status_updated_at();

CREATE TRIGGER update_assignment_access
  AFTER INSERT OR DELETE OR UPDATE OF assignee_id, deleted_at ON assignments
  FOR EACH ROW EXECUTE FUNCTION update_assignment_access();
