-- Up Migration

CREATE FUNCTION prepare_template() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  field_defaults jsonb :=
    '{"required": false, "options": null, "min": null, "max": null, "maxLength": null}';
BEGIN
  IF EXISTS (SELECT FROM templates WHERE id = NEW.id AND organisation_id <> NEW.organisation_id)
  THEN
    RAISE EXCEPTION 'template % belongs to another organisation', NEW.id
      USING ERRCODE = 'check_violation';
  END IF;
  SELECT coalesce(jsonb_agg(field_defaults || field ORDER BY field_index), '[]') INTO NEW.fields
  FROM jsonb_array_elements(NEW.fields) WITH ORDINALITY AS fields (field, field_index);
  RETURN NEW;
END $$;

CREATE TRIGGER prepare_template BEFORE INSERT ON templates
  FOR EACH ROW EXECUTE FUNCTION prepare_template();

CREATE TRIGGER refuse_version_change BEFORE UPDATE ON templates
  FOR EACH ROW WHEN (
    (NEW.version, NEW.organisation_id, NEW.name, NEW.fields)
    <> (OLD.version, OLD.organisation_id, OLD.name, OLD.fields)
  ) EXECUTE FUNCTION refuse_statement('a template version is immutable; insert the next version');

-- A pull reports a template's deletion by id, so all versions must be deleted together.
CREATE FUNCTION check_template_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  deleted_id uuid := coalesce(NEW.id, OLD.id);
BEGIN
  IF EXISTS (SELECT FROM templates WHERE id = deleted_id AND deleted_at IS NULL) THEN
    RAISE EXCEPTION 'all versions of template % must be deleted in one statement', deleted_id
      USING ERRCODE = 'restrict_violation';
  END IF;
  IF EXISTS (SELECT FROM assignments WHERE template_id = deleted_id AND deleted_at IS NULL)
    OR EXISTS (SELECT FROM observations WHERE template_id = deleted_id AND deleted_at IS NULL)
  THEN
    RAISE EXCEPTION 'template % is used by an assignment or an observation', deleted_id
      USING ERRCODE = 'restrict_violation';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER check_deletion_on_delete AFTER DELETE ON templates
  FOR EACH ROW EXECUTE FUNCTION check_template_deletion();
CREATE TRIGGER check_deletion_on_deleted_at AFTER INSERT OR UPDATE ON templates
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION check_template_deletion();

-- Replaces a foreign key: template_id names all versions of a template.
CREATE FUNCTION check_assignment_template() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (
    SELECT FROM templates
    WHERE id = NEW.template_id AND organisation_id = NEW.organisation_id AND deleted_at IS NULL
  ) THEN
    RAISE EXCEPTION 'template % does not exist in organisation %',
      NEW.template_id, NEW.organisation_id USING ERRCODE = 'foreign_key_violation';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER check_assignment_template
  AFTER INSERT OR UPDATE OF template_id, deleted_at ON assignments
  FOR EACH ROW WHEN (NEW.deleted_at IS NULL) EXECUTE FUNCTION check_assignment_template();

CREATE TRIGGER refuse_organisation_change BEFORE UPDATE ON assignments
  FOR EACH ROW WHEN (NEW.organisation_id <> OLD.organisation_id)
  EXECUTE FUNCTION refuse_statement('organisation_id is immutable');
