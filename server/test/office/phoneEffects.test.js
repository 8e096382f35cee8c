import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deleteAssignment, updateAssignment } from '../../src/services/office/assignments.js';
import { completeDeletionRequest } from '../../src/services/office/deletionRequests.js';
import { addFloorPlan } from '../../src/services/office/floorPlans.js';
import { resetDatabaseEpoch } from '../../src/services/office/maintenance.js';
import { deleteObservation, listRevisions } from '../../src/services/office/observations.js';
import { disableUser } from '../../src/services/office/users.js';
import { editRecord, insertRow } from '../support/fixtures.js';
import { useTestServer } from '../support/useTestServer.js';
import { createImage, writeTemporaryFile } from './support/files.js';

const server = useTestServer();

async function pullChangesOf(client, change) {
  const { pulledAt } = await client.pull();
  await change();
  return client.pull({ since: pulledAt });
}

it('lets the assignee download every file of a tiled plan', async () => {
  const { client, assignment } = await server.createInspector();
  const bytes = await createImage({ width: 4100, height: 20 }).png().toBuffer();
  const filePath = await writeTemporaryFile('plan.png', bytes);
  const { floorPlans } = await pullChangesOf(client, () =>
    addFloorPlan(server, { assignmentId: assignment.id, level: 'Roof', filePath }),
  );
  const [{ imageKey, thumbnailKey, tileGrid }] = floorPlans;
  const keys = [imageKey, thumbnailKey, ...tileGrid.keys];
  const responses = await Promise.all(keys.map((key) => client.http.get(`/media/${key}`)));
  expect(responses.map(({ status }) => status)).toEqual(Array(7).fill(200));
});

it('reports a deleted assignment in the next pull', async () => {
  const { client, assignment } = await server.createInspectorWithWork();
  const { deletions } = await pullChangesOf(client, () =>
    deleteAssignment(server, { assignmentId: assignment.id }),
  );
  expect(deletions).toContainEqual({ type: 'assignment', id: assignment.id, reason: 'deleted' });
});

it('sends a reassigned assignment to the colleague with its observations', async () => {
  const { user, assignment, observation } = await server.createInspectorWithWork();
  const colleague = await server.createColleague(user);
  const { observations } = await pullChangesOf(colleague.client, () =>
    updateAssignment(server, { assignmentId: assignment.id, assigneeEmail: colleague.user.email }),
  );
  expect(observations).toMatchObject([{ id: observation.id }]);
});

it('lists an edit that arrived after the deletion as a revision', async () => {
  const { client, user, observation } = await server.createInspectorWithWork();
  await deleteObservation(server, { observationId: observation.id });
  await client.pushObservation(editRecord(observation, { note: 'Late edit' }));
  const revisions = await listRevisions(server, { observationId: observation.id });
  expect(revisions.at(-1)).toMatchObject({ note: 'Late edit', pushedByEmail: user.email });
});

it("answers 401 to a disabled user's token", async () => {
  const { client, user } = await server.createInspector();
  await disableUser(server, user);
  expect((await client.http.get('/me')).status).toBe(401);
});

it('gives phones a new databaseEpoch after a reset', async () => {
  const { client } = await server.createInspector();
  const previousEpoch = (await client.pull()).databaseEpoch;
  const epoch = await resetDatabaseEpoch(server);
  expect(epoch).not.toBe(previousEpoch);
  expect((await client.pull()).databaseEpoch).toBe(epoch);
});

describe('after a deletion request is completed', () => {
  async function eraseUser(user, observations) {
    const requestId = randomUUID();
    await insertRow(server.pool, 'deletion_requests', { id: requestId, user_id: user.id });
    await completeDeletionRequest(server, { requestId, observations });
  }

  it('the token reads the status done', async () => {
    const { client, user } = await server.createInspectorWithWork();
    await eraseUser(user, 'delete');
    expect((await client.http.get('/account/deletion-requests')).body.status).toBe('done');
  });

  it('the token cannot pull', async () => {
    const { client, user } = await server.createInspectorWithWork();
    await eraseUser(user, 'keep');
    expect((await client.http.get('/sync/pull')).body.code).toBe('account_erased');
  });

  it("a colleague's phone learns that the observations are deleted", async () => {
    const { user, assignment, observation } = await server.createInspectorWithWork();
    const colleague = await server.createColleague(user);
    await server.reassign(assignment, colleague.user);
    const { deletions } = await pullChangesOf(colleague.client, () => eraseUser(user, 'delete'));
    expect(deletions).toContainEqual({
      type: 'observation',
      id: observation.id,
      reason: 'deleted',
    });
  });

  it("a colleague's earlier offline edit of a kept observation is still stored", async () => {
    const { user, assignment, observation } = await server.createInspectorWithWork();
    const colleague = await server.createColleague(user);
    await server.reassign(assignment, colleague.user);
    const edit = editRecord(observation, {
      note: 'Offline',
      updatedAt: '2026-03-02T10:00:00.000Z',
    });
    await eraseUser(user, 'keep');
    expect(await colleague.client.pushObservation(edit)).toMatchObject({ status: 'stored' });
  });
});
