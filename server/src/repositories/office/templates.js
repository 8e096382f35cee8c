/** Without `id`, inserts a new template. */
export async function insertTemplateVersion(database, template) {
  const { id, version, organisationId, name, fields } = template;
  const { rows } = await database.query(
    `INSERT INTO templates (id, version, organisation_id, name, fields)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5)
     RETURNING id, version`,
    [id, version, organisationId, name, JSON.stringify(fields)],
  );
  return rows[0];
}

export async function findLatestTemplateVersion(database, id) {
  const { rows } = await database.query(
    `SELECT id, version, organisation_id AS "organisationId", name, fields
     FROM templates WHERE id = $1 AND deleted_at IS NULL
     ORDER BY version DESC LIMIT 1`,
    [id],
  );
  return rows[0];
}

export async function selectLatestTemplateVersions(database, { organisationId }) {
  const { rows } = await database.query(
    `SELECT latest.id, latest.name, version, jsonb_array_length(fields) AS "fieldCount",
       organisation_id AS "organisationId", organisations.name AS "organisationName"
     FROM (
       SELECT DISTINCT ON (id) * FROM templates WHERE deleted_at IS NULL ORDER BY id, version DESC
     ) AS latest
     JOIN organisations ON organisations.id = organisation_id
     WHERE $1::uuid IS NULL OR organisation_id = $1
     ORDER BY organisations.name, latest.name, latest.id`,
    [organisationId],
  );
  return rows;
}
