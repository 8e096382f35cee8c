import { addSyncedObservation, createSignedInFixture } from '../../test/support/syncFixture.js';
import { listAssignmentSummaries } from './assignments.js';

async function getSummary({ app }) {
  const [summary] = await listAssignmentSummaries(app.database);
  return summary;
}

describe('the counts of an assignment', () => {
  async function createFixture() {
    const fixture = await createSignedInFixture();
    const { app, assignment } = fixture;
    await app.createObservation(assignment, { severity: 'low' });
    const { id: highId } = await app.createObservation(assignment, { severity: 'high' });
    await app.syncAll();
    return { ...fixture, highId };
  }

  test('are zero without observations', async () => {
    const fixture = await createSignedInFixture();

    expect(await getSummary(fixture)).toMatchObject({ observationCount: 0, highCount: 0 });
  });

  test('include an observation once after it was pushed and pulled again', async () => {
    const fixture = await createFixture();

    expect(await getSummary(fixture)).toMatchObject({ observationCount: 2, highCount: 1 });
  });

  test("include another device's observation", async () => {
    const fixture = await createFixture();

    await addSyncedObservation(fixture);

    expect(await getSummary(fixture)).toMatchObject({ observationCount: 3 });
  });

  test('follow a change of severity', async () => {
    const fixture = await createFixture();

    await fixture.app.updateObservation(fixture.highId, { severity: 'medium' });

    expect(await getSummary(fixture)).toMatchObject({ observationCount: 2, highCount: 0 });
  });

  test('exclude a deleted observation before the deletion is pushed', async () => {
    const fixture = await createFixture();

    await fixture.app.deleteObservation(fixture.highId);

    expect(await getSummary(fixture)).toMatchObject({ observationCount: 1, highCount: 0 });
  });

  test('subtract a deleted observation once after the deletion is pushed', async () => {
    const fixture = await createFixture();
    await fixture.app.deleteObservation(fixture.highId);

    await fixture.app.syncAll();

    expect(await getSummary(fixture)).toMatchObject({ observationCount: 1, highCount: 0 });
  });

  test('exclude an observation that the office deleted', async () => {
    const fixture = await createFixture();
    fixture.office.deleteObservation(fixture.highId);

    await fixture.app.syncAll();

    expect(await getSummary(fixture)).toMatchObject({ observationCount: 1, highCount: 0 });
  });
});

test('a summary has the eight newest pins of the cover plan only', async () => {
  const fixture = await createSignedInFixture();
  const { app, assignment, office } = fixture;
  const plans = [1, 2].map(() => office.addFloorPlan({ assignmentId: assignment.id }));
  await app.syncAll();
  const { coverPlanId } = await getSummary(fixture);
  const addPin = (floorPlanId, pinX) =>
    app.createObservation(assignment, { floorPlanId, pinX, pinY: 0.5 });
  for (let number = 1; number <= 9; number += 1) await addPin(coverPlanId, number / 10);
  await addPin(plans.find(({ id }) => id !== coverPlanId).id, 1);

  const pins = JSON.parse((await getSummary(fixture)).serializedCoverPins);

  expect(pins.map(({ pinX }) => pinX)).toEqual([0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2]);
});
