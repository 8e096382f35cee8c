export async function pingDatabase(database) {
  await database.query('SELECT FROM change_clock');
}
