/** The product keeps revisions only of observations, so the simulation records the other writes. */
export function installHistoryTriggers(pool) {
  return pool.query(`
    CREATE TABLE simulation_history (assignment_id uuid, record jsonb);
    CREATE INDEX ON simulation_history (assignment_id);
    CREATE INDEX ON observation_revisions (assignment_id);
    CREATE FUNCTION insert_simulation_history() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO simulation_history VALUES ((to_jsonb(NEW) ->> TG_ARGV[0])::uuid, to_jsonb(NEW));
      RETURN NULL;
    END $$;
    CREATE TRIGGER insert_simulation_history AFTER INSERT OR UPDATE ON photos
      FOR EACH ROW EXECUTE FUNCTION insert_simulation_history('assignment_id');
    CREATE TRIGGER insert_simulation_history AFTER INSERT OR UPDATE ON assignments
      FOR EACH ROW EXECUTE FUNCTION insert_simulation_history('id')`);
}

/** The live rows of the schedule's assignments, and every version that was ever stored. */
export async function readServerState({ query, ledger }) {
  const select = (sql) => query(sql, [ledger.listAssignmentIds()]);
  const selectLiveRows = (table, column = 'assignment_id') =>
    select(`SELECT * FROM ${table} WHERE ${column} = ANY ($1) AND deleted_at IS NULL`);
  const history = await select(
    'SELECT record FROM simulation_history WHERE assignment_id = ANY ($1)',
  );

  return {
    assignments: await selectLiveRows('assignments', 'id'),
    floor_plans: await selectLiveRows('floor_plans'),
    observations: await selectLiveRows('observations'),
    photos: await selectLiveRows('photos'),
    otherVersions: history.map(({ record }) => record),
    observationVersions: await select(
      `SELECT id, assignment_id, number, title FROM observations WHERE assignment_id = ANY ($1)
       UNION ALL
       SELECT observation_id, assignment_id, number, title FROM observation_revisions
       WHERE assignment_id = ANY ($1) AND reason IN ('updated', 'deleted')`,
    ),
  };
}
