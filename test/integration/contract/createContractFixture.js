import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { connectOverHttp } from '../../support/realServer/connectOverHttp.js';
import { createContractClient } from './createContractClient.js';

export const CREATED_AT = '2026-03-01T09:00:00.000Z';
export const EARLIER = '2026-02-01T09:00:00.000Z';
export const LATER = '2126-03-01T09:00:00.000Z';
export const RECTANGLE = {
  kind: 'rect',
  color: '#DC2626',
  points: [
    [0.1, 0.2],
    [0.3, 0.4],
  ],
};

export const listIds = (records) => records.map(({ id }) => id);

export function assertProblem({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
}

export function assertRejected({ status, reason, message }, expectedReason) {
  assert.deepEqual([status, reason], ['rejected', expectedReason]);
  assert.ok(message, 'A rejected result must have a message');
}

/** A new organisation with a signed-in user who has one assignment, and a colleague. */
export async function createContractFixture({ apiUrl, createOffice }) {
  const office = await createOffice();
  const user = await office.addUser({ email: `${randomUUID()}@example.com` });
  const colleague = await office.addUser({ email: `${randomUUID()}@example.com` });
  const assignment = await office.addAssignment();
  const anonymousClient = createContractClient(apiUrl);
  const { authorize } = connectOverHttp(apiUrl);

  async function signIn({ email }) {
    const { body } = await anonymousClient.post('/auth/session', await authorize(email));
    return createContractClient(apiUrl, body.token);
  }

  const buildObservation = (fields) => ({
    id: randomUUID(),
    assignmentId: assignment.id,
    number: 1,
    floorPlanId: null,
    authorId: user.id,
    title: 'Blocked fire exit',
    severity: 'high',
    note: '',
    pinX: null,
    pinY: null,
    drawing: null,
    templateId: assignment.templateId,
    templateVersion: 1,
    values: {},
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...fields,
  });

  return {
    office,
    user,
    colleague,
    assignment,
    anonymousClient,
    client: await signIn(user),
    authorize,
    signIn,
    buildObservation,
    addObservation: (fields) => office.addObservation({ assignmentId: assignment.id, ...fields }),
    addFloorPlan: (fields) => office.addFloorPlan({ assignmentId: assignment.id, ...fields }),
    reassignToColleague: () => office.updateAssignment(assignment.id, { assigneeId: colleague.id }),
  };
}
