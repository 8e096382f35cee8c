import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProblem, EARLIER, listIds } from './createContractFixture.js';

const COLLECTIONS = [
  'assignments',
  'templates',
  'floorPlans',
  'observations',
  'photos',
  'deletions',
];

const listAllRecords = (page) => COLLECTIONS.flatMap((collection) => page[collection]);

async function pullRemainingPages(client, firstPage, pageSize) {
  const pages = [firstPage];
  while (pages.at(-1).nextCursor) {
    pages.push(await client.pull({ cursor: pages.at(-1).nextCursor, pageSize }));
  }
  return pages;
}

export function definePullTests(createFixture) {
  test('returns an assignment with all its children', async () => {
    const { client, office, assignment, addFloorPlan, addObservation } = await createFixture();
    const floorPlan = await addFloorPlan();
    const observation = await addObservation({ floorPlanId: floorPlan.id, pinX: 0.25, pinY: 0.5 });
    const photo = await office.addPhoto({ observationId: observation.id });

    const { assignments, floorPlans, observations, photos } = await client.pull();

    assert.deepEqual(
      [assignments, floorPlans, observations, photos],
      [[assignment], [floorPlan], [observation], [photo]],
    );
  });

  test('returns every version of a template, with defaults for omitted field properties', async () => {
    const { client, office, assignment } = await createFixture();
    const field = { key: 'room', label: 'Room', type: 'text' };
    await office.addTemplate({ id: assignment.templateId, fields: [field] });

    const { templates } = await client.pull();

    assert.deepEqual(
      Object.fromEntries(templates.map(({ version, fields }) => [version, fields])),
      {
        1: [],
        2: [{ ...field, required: false, options: null, min: null, max: null, maxLength: null }],
      },
    );
  });

  test('returns nothing when nothing changed since pulledAt', async () => {
    const { client, addObservation } = await createFixture();
    await addObservation();
    const { pulledAt } = await client.pull();

    assert.deepEqual(listAllRecords(await client.pull({ since: pulledAt })), []);
  });

  test('returns a change whose updatedAt is before since', async () => {
    const { client, addObservation } = await createFixture();
    const { pulledAt } = await client.pull();
    const observation = await addObservation({ updatedAt: EARLIER });

    assert.deepEqual(listAllRecords(await client.pull({ since: pulledAt })), [observation]);
  });

  test("returns nothing of another user's assignment", async () => {
    const { colleague, signIn, addFloorPlan, addObservation } = await createFixture();
    await addFloorPlan();
    await addObservation();

    const page = await (await signIn(colleague)).pull();

    assert.deepEqual(listAllRecords({ ...page, templates: [] }), []);
  });

  test('pages observations newest first, under one pulledAt', async () => {
    const { client, addObservation } = await createFixture();
    for (let count = 0; count < 5; count += 1) await addObservation();

    const pages = await pullRemainingPages(client, await client.pull({ pageSize: 2 }), 2);

    const pageNumbers = pages.map((page) => page.observations.map(({ number }) => number));
    assert.deepEqual(pageNumbers, [[5, 4], [3, 2], [1]]);
    assert.equal(new Set(pages.map(({ pulledAt }) => pulledAt)).size, 1);
  });

  test('leaves a record added between two pages to the next pull', async () => {
    const { client, addObservation } = await createFixture();
    const oldObservations = [await addObservation(), await addObservation()];
    const firstPage = await client.pull({ pageSize: 1 });
    const newObservation = await addObservation();

    const pages = await pullRemainingPages(client, firstPage, 1);
    const nextPull = await client.pull({ since: firstPage.pulledAt });

    assert.deepEqual(
      pages.flatMap((page) => page.observations),
      oldObservations.toReversed(),
    );
    assert.deepEqual(nextPull.observations, [newObservation]);
  });

  test('reports a deleted observation only as a deletion', async () => {
    const { client, office, addObservation } = await createFixture();
    const { id } = await addObservation();
    const { pulledAt } = await client.pull();
    await office.deleteObservation(id);

    const page = await client.pull({ since: pulledAt });

    assert.deepEqual(listAllRecords(page), [{ type: 'observation', id, reason: 'deleted' }]);
  });

  test('returns no photo of a deleted observation', async () => {
    const { client, office, addObservation } = await createFixture();
    const { id } = await addObservation();
    await office.addPhoto({ observationId: id });
    await office.deleteObservation(id);

    assert.deepEqual((await client.pull()).photos, []);
  });

  test('reports a deleted assignment without its children', async () => {
    const { client, office, assignment, addObservation } = await createFixture();
    await addObservation();
    const { pulledAt } = await client.pull();
    await office.deleteAssignment(assignment.id);

    assert.deepEqual(listAllRecords(await client.pull({ since: pulledAt })), [
      { type: 'assignment', id: assignment.id, reason: 'deleted' },
    ]);
  });

  test('keeps the observations of a deleted plan, without a position', async () => {
    const { client, office, addFloorPlan, addObservation } = await createFixture();
    const { id } = await addFloorPlan();
    const observation = await addObservation({ floorPlanId: id, pinX: 0.25, pinY: 0.5 });
    const { pulledAt } = await client.pull();
    await office.deleteFloorPlan(id);

    assert.deepEqual(listAllRecords(await client.pull({ since: pulledAt })), [
      { ...observation, floorPlanId: null, pinX: null, pinY: null },
      { type: 'floorPlan', id, reason: 'deleted' },
    ]);
  });

  test('tells a former assignee only that the assignment is unassigned', async () => {
    const { client, assignment, addObservation, reassignToColleague } = await createFixture();
    const { pulledAt } = await client.pull();
    await addObservation();
    await reassignToColleague();

    assert.deepEqual(listAllRecords(await client.pull({ since: pulledAt })), [
      { type: 'assignment', id: assignment.id, reason: 'unassigned' },
    ]);
  });

  test('gives a new assignee the children that predate their last pull', async () => {
    const { assignment, colleague, signIn, addFloorPlan, addObservation, reassignToColleague } =
      await createFixture();
    const children = [await addFloorPlan(), await addObservation()];
    const colleagueClient = await signIn(colleague);
    const { pulledAt } = await colleagueClient.pull();
    await reassignToColleague();

    const page = await colleagueClient.pull({ since: pulledAt });

    assert.deepEqual(listIds(listAllRecords(page)), listIds([assignment, ...children]));
  });

  for (const parameter of ['since', 'cursor']) {
    test(`refuses a malformed ${parameter}`, async () => {
      const { client } = await createFixture();

      const response = await client.get('/sync/pull', { params: { [parameter]: 'yesterday' } });

      assertProblem(response, 400, 'invalid_request');
    });
  }
}
