import { z } from 'zod';
import { withReadTransaction, withWriteTransaction } from '../../database/transactions.js';
import {
  findAssignmentSummary,
  insertAssignment,
  markAssignmentDeleted,
  selectAssignmentSummaries,
  selectFloorPlanSummaries,
  selectObservationSummaries,
  updateAssignmentProperties,
} from '../../repositories/office/assignments.js';
import { InputError } from './InputError.js';
import {
  calendarDateSchema,
  createEnumSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  parseInput,
} from './inputSchemas.js';
import { parseOrganisationFilter } from './organisations.js';
import { requireTemplate } from './templates.js';
import { requireUser } from './users.js';

const PROPERTY_SCHEMAS = {
  assigneeEmail: emailSchema,
  templateId: idSchema,
  site: createRequiredTextSchema(120),
  building: createTextSchema(120),
  address: createTextSchema(300).optional(),
  description: createTextSchema(5000).optional(),
  dueDate: calendarDateSchema.nullish(),
};
const CHANGE_SCHEMAS = z.object(PROPERTY_SCHEMAS).partial().shape;
const DEFAULT_PROPERTIES = { addressText: '', description: '', dueDate: null };

export async function requireAssignment(database, id) {
  const assignment = await findAssignmentSummary(database, id);
  if (!assignment) throw new InputError(`No assignment has the id ${id}.`);
  return assignment;
}

async function requireAssignee(database, email, organisationId) {
  const user = await requireUser(database, email);
  if (user.isDisabled) throw new InputError(`The user ${email} is disabled.`);
  if (organisationId && user.organisationId !== organisationId) {
    throw new InputError(`The user ${email} belongs to another organisation.`);
  }
  return user;
}

function applyChanges(assignment, changes) {
  return {
    ...assignment,
    templateId: changes.templateId ?? assignment.templateId,
    siteName: changes.site ?? assignment.siteName,
    building: changes.building ?? assignment.building,
    addressText: changes.address ?? assignment.addressText,
    description: changes.description ?? assignment.description,
    dueDate: changes.dueDate === undefined ? assignment.dueDate : changes.dueDate,
  };
}

export async function createAssignment({ pool }, input) {
  const properties = parseInput(PROPERTY_SCHEMAS, input);
  return withWriteTransaction(pool, async (client) => {
    const { id: assigneeId, organisationId } = await requireAssignee(
      client,
      properties.assigneeEmail,
    );
    await requireTemplate(client, properties.templateId, organisationId);
    const assignment = applyChanges({ ...DEFAULT_PROPERTIES, organisationId }, properties);
    const id = await insertAssignment(client, { ...assignment, assigneeId });
    return findAssignmentSummary(client, id);
  });
}

/** Changes only the given properties. A dueDate of null removes it. */
export async function updateAssignment({ pool }, input) {
  const { assignmentId, ...changes } = parseInput(
    { assignmentId: idSchema, ...CHANGE_SCHEMAS },
    input,
  );
  if (Object.values(changes).every((value) => value === undefined)) {
    throw new InputError('Give at least one property to change.');
  }
  await withWriteTransaction(pool, async (client) => {
    const assignment = applyChanges(await requireAssignment(client, assignmentId), changes);
    const { organisationId } = assignment;
    await requireTemplate(client, assignment.templateId, organisationId);
    const assigneeId = changes.assigneeEmail
      ? (await requireAssignee(client, changes.assigneeEmail, organisationId)).id
      : assignment.assigneeId;
    await updateAssignmentProperties(client, { ...assignment, assigneeId });
  });
}

export async function deleteAssignment({ pool }, input) {
  const { assignmentId } = parseInput({ assignmentId: idSchema }, input);
  await withWriteTransaction(pool, async (client) => {
    await requireAssignment(client, assignmentId);
    await markAssignmentDeleted(client, assignmentId);
  });
}

export async function listAssignments({ pool }, input = {}) {
  const { status, assigneeEmail } = parseInput(
    {
      status: createEnumSchema(['planned', 'in_progress', 'completed']).optional(),
      assigneeEmail: emailSchema.optional(),
    },
    input,
  );
  const { organisationId } = await parseOrganisationFilter(pool, input);
  const assigneeId = assigneeEmail && (await requireUser(pool, assigneeEmail)).id;
  return selectAssignmentSummaries(pool, { organisationId, status, assigneeId });
}

export async function getAssignmentDetails({ pool }, input) {
  const { assignmentId } = parseInput({ assignmentId: idSchema }, input);
  return withReadTransaction(pool, async (client) => ({
    ...(await requireAssignment(client, assignmentId)),
    floorPlans: await selectFloorPlanSummaries(client, assignmentId),
    observations: await selectObservationSummaries(client, assignmentId),
  }));
}
