import {
  ASSIGNMENT_JSON_SQL,
  FLOOR_PLAN_JSON_SQL,
  OBSERVATION_JSON_SQL,
  PHOTO_JSON_SQL,
  TEMPLATE_JSON_SQL,
} from '../recordJson.js';

const IS_CURRENT_CHILD = 'assignment_id = $1 AND deleted_at IS NULL';

/** Selects an assignment and its records in the API's shape, without the deleted ones. */
export async function selectReportRecords(database, assignmentId) {
  async function selectRecords(jsonSql, sourceSql) {
    const sql = `SELECT ${jsonSql} AS record FROM ${sourceSql}`;
    return (await database.query(sql, [assignmentId])).rows.map(({ record }) => record);
  }
  const [assignment] = await selectRecords(ASSIGNMENT_JSON_SQL, 'assignments WHERE id = $1');
  return {
    assignment,
    templates: await selectRecords(
      TEMPLATE_JSON_SQL,
      `templates WHERE id IN (
         SELECT template_id FROM assignments WHERE id = $1
         UNION SELECT template_id FROM observations WHERE ${IS_CURRENT_CHILD}
       ) ORDER BY id, version`,
    ),
    floorPlans: await selectRecords(
      FLOOR_PLAN_JSON_SQL,
      `floor_plans WHERE ${IS_CURRENT_CHILD} ORDER BY created_at, id`,
    ),
    observations: await selectRecords(
      OBSERVATION_JSON_SQL,
      `observations WHERE ${IS_CURRENT_CHILD} ORDER BY number`,
    ),
    photos: await selectRecords(
      PHOTO_JSON_SQL,
      `photos WHERE ${IS_CURRENT_CHILD} ORDER BY taken_at, id`,
    ),
  };
}
