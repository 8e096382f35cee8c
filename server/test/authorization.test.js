import { beforeAll, describe, expect, it } from 'vitest';
import { expectNoChange } from './support/expectNoChange.js';
import {
  buildObservation,
  buildPhoto,
  buildStatusChange,
  deleteRecord,
  editRecord,
} from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

describe.each([
  ['a user of another organisation', () => server.createInspectorWithWork()],
  ['a colleague', ({ user }) => server.createInspectorWithWork(user)],
  [
    'a former assignee',
    async (owner) => {
      const formerAssignee = await server.createInspectorWithWork(owner.user);
      await server.reassign(owner.assignment, formerAssignee.user);
      await server.reassign(owner.assignment, owner.user);
      return formerAssignee;
    },
  ],
])('%s', (_, createCaller) => {
  let owner;
  let caller;
  beforeAll(async () => {
    owner = await server.createInspectorWithWork();
    caller = await createCaller(owner);
  });

  it("pulls none of the owner's records", async () => {
    const { assignments, floorPlans, observations, photos } = await caller.client.pull();
    expect([...assignments, ...floorPlans, ...observations, ...photos].map(({ id }) => id)).toEqual(
      [caller.assignment.id, caller.assignment.floorPlanId, caller.observation.id, caller.photo.id],
    );
  });

  it("pulls none of the owner's records with the owner's cursor", async () => {
    const { nextCursor } = await owner.client.pullPage({ pageSize: 1 });
    const page = await caller.client.pullPage({ cursor: nextCursor });
    expect(JSON.stringify(page)).not.toContain(owner.photo.id);
  });

  it.each([
    ['photo', () => owner.photo.mediaKey],
    ['plan', () => owner.assignment.imageKey],
  ])("cannot download the owner's %s", async (_, getMediaKey) => {
    expect((await caller.client.http.get(`/media/${getMediaKey()}`)).status).toBe(404);
  });

  it.each([
    ["edit the owner's observation", 'observations', () => editRecord(owner.observation)],
    ["delete the owner's observation", 'observations', () => deleteRecord(owner.observation)],
    [
      "read the owner's observation through a conflict",
      'observations',
      () => ({ ...owner.observation, title: 'Other' }),
    ],
    [
      "reuse the id of the owner's observation",
      'observations',
      () => editRecord(caller.observation, { id: owner.observation.id }),
    ],
    [
      "pin on the owner's plan",
      'observations',
      () => editRecord(caller.observation, { floorPlanId: owner.assignment.floorPlanId }),
    ],
    ["edit the owner's photo", 'photos', () => editRecord(owner.photo)],
    ["delete the owner's photo", 'photos', () => deleteRecord(owner.photo)],
    [
      "reuse the id of the owner's photo",
      'photos',
      () => editRecord(caller.photo, { id: owner.photo.id }),
    ],
    [
      "add a photo to the owner's observation",
      'photos',
      () => buildPhoto(owner.observation, caller.photo.mediaKey),
    ],
    [
      "name the owner's media key in a new photo",
      'photos',
      () => buildPhoto(caller.observation, owner.photo.mediaKey),
    ],
    [
      "name the owner's media key in an edit",
      'photos',
      () => editRecord(caller.photo, { mediaKey: owner.photo.mediaKey }),
    ],
    [
      "name the owner's plan as a photo",
      'photos',
      () => buildPhoto(caller.observation, owner.assignment.imageKey),
    ],
    ["change the owner's status", 'assignments', () => buildStatusChange(owner.assignment)],
  ])('cannot %s', async (_, collection, buildRecord) => {
    const [result] = await expectNoChange(server, () =>
      caller.client.push(collection, [buildRecord()]),
    );
    expect(result.status).toBe('rejected');
    expect(result).not.toHaveProperty('record');
  });
});

describe('a user who never had the assignment', () => {
  it('cannot add an observation to it', async () => {
    const { user, assignment } = await server.createInspector();
    const { client } = await server.createColleague(user);
    const result = await expectNoChange(server, () =>
      client.pushObservation(buildObservation(assignment)),
    );
    expect(result.reason).toBe('unknown_assignment');
  });

  it("cannot use another organisation's template", async () => {
    const { templateId } = (await server.createInspector()).assignment;
    const { client, assignment } = await server.createInspector();
    const result = await client.pushObservation(buildObservation(assignment, { templateId }));
    expect(result.reason).toBe('unknown_template');
  });

  it("does not pull another organisation's template", async () => {
    await server.createInspector();
    const { client, assignment } = await server.createInspector();
    expect((await client.pull()).templates.map(({ id }) => id)).toEqual([assignment.templateId]);
  });
});

describe('a former assignee with their own work', () => {
  async function createFormerAssignee() {
    const inspector = await server.createInspectorWithWork();
    await server.reassign(
      inspector.assignment,
      (await server.createColleague(inspector.user)).user,
    );
    return inspector;
  }

  it('can push a new observation with a photo', async () => {
    const { client, assignment } = await createFormerAssignee();
    const observation = buildObservation(assignment, { number: 2 });

    await client.pushObservation(observation);
    const result = await client.pushPhoto(buildPhoto(observation, await client.uploadJpeg()));

    expect(result.status).toBe('stored');
  });

  it('can push an edit', async () => {
    const { client, observation } = await createFormerAssignee();
    expect((await client.pushObservation(editRecord(observation))).status).toBe('stored');
  });

  it("learns that an edit is superseded, but not the office's version", async () => {
    const { client, observation } = await createFormerAssignee();
    await server.query("UPDATE observations SET title = 'Office' WHERE id = $1", observation.id);
    expect(await client.pushObservation(editRecord(observation))).toEqual({
      id: observation.id,
      status: 'superseded',
    });
  });
});
