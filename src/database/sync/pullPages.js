import { ASSIGNMENT_TABLES, getIds, IDS } from '../sqlFragments.js';
import { writeFullPullRequired } from './dataOwner.js';
import {
  applyAssignmentDeletions,
  applyFloorPlanDeletions,
  applyObservationDeletions,
  applyPhotoDeletions,
  applyTemplateDeletions,
  applyUnassignments,
} from './remoteDeletions.js';
import {
  upsertAssignments,
  upsertFloorPlans,
  upsertObservations,
  upsertPhotos,
  upsertTemplates,
} from './serverRecords.js';

// Parents come first, so that discarded work is reported once, under its topmost deleted parent.
const DELETION_HANDLERS = [
  { type: 'assignment', reason: 'deleted', apply: applyAssignmentDeletions },
  { type: 'observation', reason: 'deleted', apply: applyObservationDeletions },
  { type: 'photo', reason: 'deleted', apply: applyPhotoDeletions },
  { type: 'floorPlan', reason: 'deleted', apply: applyFloorPlanDeletions },
  { type: 'assignment', reason: 'unassigned', apply: applyUnassignments },
  { type: 'template', reason: 'deleted', apply: applyTemplateDeletions },
];

const COLLECTIONS = [
  { name: 'templates', table: 'templates', upsert: upsertTemplates },
  { name: 'assignments', table: 'assignments', upsert: upsertPulledAssignments },
  { name: 'floorPlans', table: 'floor_plans', upsert: upsertFloorPlans },
  { name: 'observations', table: 'observations', upsert: upsertObservations },
  { name: 'photos', table: 'photos', upsert: upsertPhotos },
];

/** An assignment that stayed on the device while unassigned missed the deletions of that period. */
async function upsertPulledAssignments(transaction, assignments) {
  const returningAssignment = await transaction.selectFirst(
    `SELECT id FROM assignments WHERE is_unassigned AND id IN ${IDS}`,
    { ids: getIds(assignments) },
  );
  if (returningAssignment) await writeFullPullRequired(transaction, true);
  await upsertAssignments(transaction, assignments);
}

async function applyDeletions(transaction, deletions, nowMs) {
  for (const { type, reason, apply } of DELETION_HANDLERS) {
    const ids = deletions
      .filter((deletion) => deletion.type === type && deletion.reason === reason)
      .map(({ id }) => id);
    if (ids.length > 0) await apply(transaction, { ids, nowMs });
  }
}

/** Stores one page atomically. Applying it twice is harmless, and an empty page runs no SQL. */
export async function applyPullPage(database, page, nowMs) {
  const collections = COLLECTIONS.filter(({ name }) => page[name].length > 0);
  const changedTables =
    page.deletions.length > 0
      ? ['templates', ...ASSIGNMENT_TABLES]
      : collections.map(({ table }) => table);
  if (changedTables.length === 0) return;

  await database.write(changedTables, async (transaction) => {
    await applyDeletions(transaction, page.deletions, nowMs);
    for (const { name, upsert } of collections) await upsert(transaction, page[name]);
  });
}

/**
 * Removes the assignments and plans that a full pull did not contain. A restore from a backup
 * loses the records created after it without leaving deletions for them.
 */
export function finishFullPull(database, { page, nowMs }) {
  return database.write(ASSIGNMENT_TABLES, async (transaction) => {
    const missingAssignments = await transaction.selectAll(
      `SELECT id FROM assignments WHERE NOT is_unassigned AND id NOT IN ${IDS}`,
      { ids: getIds(page.assignments) },
    );
    await applyUnassignments(transaction, { ids: getIds(missingAssignments), nowMs });
    await transaction.execute(
      `DELETE FROM floor_plans WHERE id NOT IN ${IDS}
         AND assignment_id IN (SELECT id FROM assignments WHERE NOT is_unassigned)`,
      { ids: getIds(page.floorPlans) },
    );
    await writeFullPullRequired(transaction, false);
  });
}
