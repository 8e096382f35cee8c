export async function insertOrganisation(database, name) {
  const { rows } = await database.query(
    'INSERT INTO organisations (name) VALUES ($1) RETURNING id, name',
    [name],
  );
  return rows[0];
}

export async function findOrganisation(database, id) {
  const { rows } = await database.query('SELECT id, name FROM organisations WHERE id = $1', [id]);
  return rows[0];
}

export async function selectOrganisations(database) {
  const { rows } = await database.query('SELECT id, name FROM organisations ORDER BY name, id');
  return rows;
}
