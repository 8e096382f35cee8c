export function listFloorPlans(database, assignmentId) {
  return database.selectAll(
    'SELECT * FROM floor_plans WHERE assignment_id = $assignmentId ORDER BY created_at, id',
    { assignmentId },
  );
}

export function getFloorPlan(database, floorPlanId) {
  return database.selectFirst('SELECT * FROM floor_plans WHERE id = $floorPlanId', { floorPlanId });
}
