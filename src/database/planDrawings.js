/** The drawings of a plan's observations as `{ id, drawing }`, oldest first. */
export function listPlanDrawings(database, { assignmentId, floorPlanId }) {
  return database.selectAll(
    `SELECT id, drawing_json FROM observations
     WHERE assignment_id = $assignmentId AND floor_plan_id = $floorPlanId
       AND drawing_json IS NOT NULL AND deleted_at IS NULL
     ORDER BY number`,
    { assignmentId, floorPlanId },
  );
}
