import { pickTarget } from './schedules.js';

const OFFICE = { name: 'office' };

const SORT_ORDERS = {
  assignments: 'site_name',
  floor_plans: 'created_at',
  observations: 'title',
  photos: 'changed_at, taken_at',
};

/** The step does nothing when the organisation has no record in `table`. */
function defineStep(table, applyStep) {
  return async (world, step) => {
    const rows = await world.query(
      `SELECT * FROM ${table}
       WHERE deleted_at IS NULL AND ${table === 'assignments' ? 'id' : 'assignment_id'} = ANY ($1)
       ORDER BY ${SORT_ORDERS[table]}`,
      [world.ledger.listAssignmentIds()],
    );
    if (rows.length > 0) await applyStep(world, pickTarget(rows, step.target), step);
  };
}

/** Adds an assignment with one plan and one observation. */
export async function addAssignment({ office, ledger, template }, assigneeId) {
  const siteName = ledger.createLabel();
  const { id } = await office.addAssignment({ siteName, assigneeId, templateId: template.id });
  ledger.addAssignment(id, siteName);
  await office.addFloorPlan({ assignmentId: id });
  const observation = await office.addObservation({
    assignmentId: id,
    title: ledger.createLabel(),
  });
  ledger.addEdit(OFFICE, {
    type: 'observation',
    assignmentId: id,
    observationId: observation.id,
    value: observation.title,
  });
}

/** Plain SQL, as an office tool would run it. */
export const OFFICE_STEPS = {
  officeEditObservation: defineStep('observations', async ({ office, ledger }, row) => {
    const title = ledger.createLabel();
    await office.updateObservation(row.id, { title });
    const ids = { assignmentId: row.assignment_id, observationId: row.id };
    ledger.addEdit(OFFICE, { type: 'observation', ...ids, value: title });
  }),

  officeDeleteObservation: defineStep('observations', async (world, row, { isHardDelete }) => {
    const { office, ledger } = world;
    if (isHardDelete) await office.deleteObservation(row.id);
    else await office.updateObservation(row.id, { deletedAt: new Date().toISOString() });
    const ids = { assignmentId: row.assignment_id, observationId: row.id };
    ledger.addEdit(OFFICE, { type: 'observationDeletion', ...ids });
  }),

  officeDeletePhoto: defineStep('photos', async ({ office, ledger }, row) => {
    await office.deletePhoto(row.id);
    const ids = { assignmentId: row.assignment_id, observationId: row.observation_id };
    ledger.addEdit(OFFICE, { type: 'photoDeletion', ...ids, photoId: row.id });
  }),

  officeDeleteFloorPlan: defineStep('floor_plans', ({ office }, { id }) =>
    office.deleteFloorPlan(id),
  ),

  officeEditAssignment: defineStep('assignments', ({ office, ledger }, { id }) =>
    office.updateAssignment(id, { description: ledger.createLabel() }),
  ),

  officeChangeStatus: defineStep('assignments', async ({ office, ledger }, { id, status }) => {
    const value = status === 'planned' ? 'in_progress' : 'planned';
    const { statusUpdatedAt } = await office.updateAssignment(id, { status: value });
    ledger.addEdit(OFFICE, { type: 'status', assignmentId: id, value, statusUpdatedAt });
  }),

  officeReassign: defineStep('assignments', async ({ office, ledger, users }, row) => {
    const assignee = users.find(({ id }) => id !== row.assignee_id);
    await office.updateAssignment(row.id, { assigneeId: assignee.id });
    ledger.addEdit(OFFICE, { type: 'reassignment', assignmentId: row.id });
  }),

  officeReplaceAssignment: defineStep('assignments', async (world, row) => {
    await world.office.deleteAssignment(row.id);
    world.ledger.addEdit(OFFICE, { type: 'assignmentDeletion', assignmentId: row.id });
    await addAssignment(world, row.assignee_id);
  }),
};
