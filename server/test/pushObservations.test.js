import { describe, expect, it } from 'vitest';
import {
  addMilliseconds,
  buildObservation,
  buildObservations,
  buildRectangle,
  deleteRecord,
  editRecord,
} from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

describe('a new observation', () => {
  it('is pulled back exactly as it was pushed', async () => {
    const { client, user, assignment } = await server.createInspector();
    const observation = buildObservation(assignment, {
      authorId: user.id,
      title: `Ρωγμή "у двери" '); --🚪`,
      pinX: 0.1 + 0.2,
      drawing: [buildRectangle()],
      values: { room: '<b>', width: -1.5e-7, tags: ['a', 'b'], safe: false, due: null },
    });

    expect(await client.pushObservation(observation)).toEqual({
      id: observation.id,
      status: 'stored',
    });
    expect((await client.pull()).observations).toEqual([observation]);
  });

  it('takes authorId from the token', async () => {
    const { client, user, assignment } = await server.createInspector();
    const result = await client.pushObservation(
      buildObservation(assignment, { authorId: 'other' }),
    );
    expect(result).toMatchObject({ status: 'stored', record: { authorId: user.id } });
  });

  it('is stored although its answers do not match the template', async () => {
    const { client, assignment } = await server.createInspector();
    const observation = buildObservation(assignment, { values: { room: 5, unknownKey: true } });
    expect((await client.pushObservation(observation)).status).toBe('stored');
  });

  it('loses only the characters that PostgreSQL cannot store', async () => {
    const { client, assignment } = await server.createInspector();
    const overrides = { note: 'a\0b', values: { room: 'cut \ud83d' } };
    const result = await client.pushObservation(buildObservation(assignment, overrides));
    expect(result).toMatchObject({
      status: 'stored',
      record: { note: 'ab', values: { room: 'cut \ufffd' } },
    });
  });

  it.each([
    ['removed', 'DELETE FROM floor_plans WHERE id = $1'],
    ['marked deleted', 'UPDATE floor_plans SET deleted_at = now() WHERE id = $1'],
  ])('is stored without a position when its plan was %s', async (_, sql) => {
    const { client, assignment } = await server.createInspector();
    await server.query(sql, assignment.floorPlanId);

    const result = await client.pushObservation(
      buildObservation(assignment, { drawing: [buildRectangle()] }),
    );

    expect(result).toMatchObject({
      status: 'stored',
      record: { floorPlanId: null, pinX: null, pinY: null, drawing: null },
    });
  });

  it('is stored in a batch of 1,000', async () => {
    const { client, assignment } = await server.createInspector();
    await client.push('observations', buildObservations(assignment, 1000));
    expect((await client.pull()).observations).toHaveLength(1000);
  });
});

describe('last write wins', () => {
  it('stores a later edit', async () => {
    const { client, observation } = await server.createInspectorWithWork();
    await client.pushObservation(editRecord(observation, { title: 'Edited' }));
    expect((await server.findRow('observations', observation.id)).title).toBe('Edited');
  });

  it('keeps the version before an edit as a revision', async () => {
    const { client, observation } = await server.createInspectorWithWork();
    await client.pushObservation(editRecord(observation, { title: 'Edited' }));
    expect(await server.listRevisions(observation)).toEqual([
      { reason: 'updated', title: observation.title },
    ]);
  });

  it('answers a retry with stored and writes nothing', async () => {
    const { client, observation } = await server.createInspectorWithWork();
    const { pulledAt } = await client.pull();

    expect(await client.pushObservation(observation)).toEqual({
      id: observation.id,
      status: 'stored',
    });
    expect((await client.pull({ since: pulledAt })).observations).toEqual([]);
  });

  it.each([
    ['an earlier', -1],
    ['an equal', 0],
  ])('supersedes other content with %s updatedAt', async (_, offsetMs) => {
    const { client, observation } = await server.createInspectorWithWork();
    const updatedAt = addMilliseconds(observation.updatedAt, offsetMs);

    const result = await client.pushObservation({ ...observation, title: 'Stale', updatedAt });

    expect(result).toMatchObject({ status: 'superseded', record: observation });
  });

  it('keeps a superseded push as one revision, however often it is sent', async () => {
    const { client, observation } = await server.createInspectorWithWork();

    await client.pushObservation({ ...observation, title: 'Stale' });
    await client.pushObservation({ ...observation, title: 'Stale' });

    expect(await server.listRevisions(observation)).toEqual([
      { reason: 'superseded', title: 'Stale' },
    ]);
  });

  it('does not let the deletion of a plan supersede an earlier offline edit', async () => {
    const { client, assignment, observation } = await server.createInspectorWithWork();
    await server.query('DELETE FROM floor_plans WHERE id = $1', assignment.floorPlanId);

    const result = await client.pushObservation(editRecord(observation, { title: 'Edited' }));

    expect(result).toMatchObject({ status: 'stored', record: { title: 'Edited', pinX: null } });
  });

  it('keeps the template version that the observation was created with', async () => {
    const { client, observation } = await server.createInspectorWithWork();
    const result = await client.pushObservation(editRecord(observation, { templateVersion: 2 }));
    expect(result.record.templateVersion).toBe(1);
  });
});

describe('deletion', () => {
  it.each([
    ['removed the observation', 'DELETE FROM observations WHERE assignment_id = $1'],
    ['marked it deleted', 'UPDATE observations SET deleted_at = now() WHERE assignment_id = $1'],
    ['removed the assignment', 'DELETE FROM assignments WHERE id = $1'],
    ['marked the assignment deleted', 'UPDATE assignments SET deleted_at = now() WHERE id = $1'],
  ])('wins over a later edit, kept as a revision, when the office %s', async (_, sql) => {
    const { client, assignment, observation } = await server.createInspectorWithWork();
    await server.query(sql, assignment.id);
    const edit = { ...observation, title: 'Late', updatedAt: '2999-01-01T00:00:00.000Z' };

    expect((await client.pushObservation(edit)).status).toBe('deleted');
    expect((await server.listRevisions(observation)).at(-1)).toEqual({
      reason: 'pushed_after_deletion',
      title: 'Late',
    });
  });

  it('from a phone reaches other devices, with the photos', async () => {
    const { client, observation, photo } = await server.createInspectorWithWork();

    await client.pushObservation(deleteRecord(observation));

    const { observations, photos, deletions } = await client.pull();
    expect([...observations, ...photos]).toEqual([]);
    expect(deletions.map(({ id }) => id).sort()).toEqual([observation.id, photo.id].sort());
  });

  it('is answered with stored again when it is retried', async () => {
    const { client, observation } = await server.createInspectorWithWork();
    await client.pushObservation(deleteRecord(observation));
    expect((await client.pushObservation(deleteRecord(observation))).status).toBe('stored');
  });

  it.each([
    ['free', 2],
    ['taken', 1],
  ])('stops a delayed creation when the number is %s', async (_, number) => {
    const { client, assignment } = await server.createInspectorWithWork();
    const observation = buildObservation(assignment, { number });

    await client.pushObservation(deleteRecord(observation));

    expect((await client.pushObservation(observation)).status).toBe('deleted');
  });
});
