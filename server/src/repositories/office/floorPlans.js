export async function insertFloorPlan(database, floorPlan) {
  const { assignmentId, levelLabel, imageKey, widthPx, heightPx, thumbnailKey, tileGrid } =
    floorPlan;
  const { rows } = await database.query(
    `INSERT INTO floor_plans
       (assignment_id, level_label, image_key, width_px, height_px, thumbnail_key, tile_grid)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id`,
    [assignmentId, levelLabel, imageKey, widthPx, heightPx, thumbnailKey, tileGrid],
  );
  return { id: rows[0].id, ...floorPlan };
}

/** Returns whether the plan existed. A trigger removes its observations' positions. */
export async function markFloorPlanDeleted(database, id) {
  const { rowCount } = await database.query(
    'UPDATE floor_plans SET deleted_at = now() WHERE id = $1 AND deleted_at IS NULL',
    [id],
  );
  return rowCount > 0;
}
