import { createJpegBytes } from '../../support/imageFixtures.js';
import { pickTarget } from './schedules.js';

// Like the screens, the steps offer no edits in a completed assignment.
const EDITABLE_OBSERVATIONS = `
  SELECT o.id AS observation_id, o.assignment_id FROM observations o
  JOIN assignments a ON a.id = o.assignment_id
  WHERE o.deleted_at IS NULL AND a.status <> 'completed'`;

const CANDIDATE_QUERIES = {
  assignment: 'SELECT * FROM assignments WHERE NOT is_unassigned ORDER BY site_name',
  openAssignment: `
    SELECT *, (SELECT id FROM floor_plans WHERE assignment_id = assignments.id) AS floor_plan_id
    FROM assignments WHERE NOT is_unassigned AND status <> 'completed' ORDER BY site_name`,
  observation: `${EDITABLE_OBSERVATIONS} ORDER BY a.site_name, o.number, o.title`,
  draft: `
    SELECT assignments.*, observation_id FROM drafts JOIN assignments ON id = assignment_id
    ORDER BY drafts.rowid`,
  photo: `
    SELECT p.id AS photo_id, o.* FROM photos p JOIN (${EDITABLE_OBSERVATIONS}) o USING (observation_id)
    WHERE p.deleted_at IS NULL ORDER BY p.rowid`,
};

/** The step does nothing when the phone holds no record of `candidateType`. */
function defineStep(candidateType, applyStep) {
  return async (world, { target }) => {
    const candidates = await world.phone.app.database.selectAll(CANDIDATE_QUERIES[candidateType]);
    if (candidates.length > 0) await applyStep(world, pickTarget(candidates, target));
  };
}

async function addStatusEdit({ phone, ledger }, assignmentId, value) {
  const { statusUpdatedAt } = await phone.app.getRow('assignments', assignmentId);
  ledger.addEdit(phone, { type: 'status', assignmentId, value, statusUpdatedAt });
}

/** The first observation of a planned assignment also starts it. */
async function createObservation({ phone, ledger }, assignment) {
  const { floorPlanId, observationId } = assignment;
  const title = ledger.createLabel();
  const position = floorPlanId ? { floorPlanId, pinX: 0.25, pinY: 0.75 } : {};
  const content = { id: observationId, title, ...position };
  const { id } = await phone.app.createObservation(assignment, content);
  ledger.addEdit(phone, {
    type: 'observation',
    assignmentId: assignment.id,
    observationId: id,
    value: title,
  });
  if (assignment.status === 'planned') {
    await addStatusEdit({ phone, ledger }, assignment.id, 'in_progress');
  }
}

async function addPhoto({ phone, ledger }, ids) {
  const bytes = createJpegBytes();
  const photo = await phone.app.addPhoto(ids.observationId, { bytes });
  if (photo) ledger.addEdit(phone, { type: 'photo', ...ids, photoId: photo.id, bytes });
}

export async function deleteObservation({ phone, ledger }, ids) {
  await phone.app.deleteObservation(ids.observationId);
  ledger.addEdit(phone, { type: 'observationDeletion', ...ids });
}

export async function deletePhoto({ phone, ledger }, ids) {
  await phone.app.deletePhoto(ids.photoId);
  ledger.addEdit(phone, { type: 'photoDeletion', ...ids });
}

/** The inspector's work. Each saved edit goes into the ledger with a value that no other edit has. */
export const INSPECTOR_STEPS = {
  createObservation: defineStep('openAssignment', createObservation),
  saveDraft: defineStep('draft', createObservation),
  deleteObservation: defineStep('observation', deleteObservation),
  addPhoto: defineStep('observation', addPhoto),
  deletePhoto: defineStep('photo', deletePhoto),

  editObservation: defineStep('observation', async ({ phone, ledger }, ids) => {
    const title = ledger.createLabel();
    await phone.app.updateObservation(ids.observationId, { title });
    ledger.addEdit(phone, { type: 'observation', ...ids, value: title });
  }),

  createDraft: defineStep('openAssignment', async (world, assignment) => {
    const observationId = await world.phone.app.createDraft(assignment);
    await addPhoto(world, { assignmentId: assignment.id, observationId });
  }),

  markUpPhoto: defineStep('photo', async ({ phone, ledger }, ids) => {
    const color = ledger.createColor();
    await phone.app.updatePhotoDrawing(ids.photoId, [{ kind: 'path', color, points: [[0, 1]] }]);
    ledger.addEdit(phone, { type: 'markup', ...ids, value: color });
  }),

  changeStatus: defineStep('assignment', async ({ phone, ledger }, { id, status }) => {
    const value = status === 'in_progress' ? 'completed' : 'in_progress';
    await phone.app.updateStatus(id, value);
    await addStatusEdit({ phone, ledger }, id, value);
  }),
};
