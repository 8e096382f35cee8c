import { describe, expect, it } from 'vitest';
import {
  buildObservation,
  buildObservations,
  createTestAssignment,
  editRecord,
} from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const listIds = (records) => records.map(({ id }) => id).sort();

describe('a pull', () => {
  it('gives dueDate as the calendar date that was stored', async () => {
    const { client } = await server.createInspector();
    expect((await client.pull()).assignments[0].dueDate).toBe('2026-03-23');
  });

  it('with no changes is one empty page under 1 KB, headers included', async () => {
    const { client } = await server.createInspectorWithWork();
    const { pulledAt } = await client.pull();

    const { body, text, headers } = await client.http.get('/sync/pull').query({ since: pulledAt });

    expect(body).toMatchObject({ assignments: [], observations: [], photos: [], nextCursor: null });
    expect(text.length + JSON.stringify(headers).length).toBeLessThan(1000);
  });

  it('includes a record whose updatedAt is long before since', async () => {
    const { client, assignment } = await server.createInspector();
    const { pulledAt } = await client.pull();
    const observation = buildObservation(assignment, { updatedAt: '1970-01-01T00:00:00.000Z' });

    await client.pushObservation(observation);

    expect(listIds((await client.pull({ since: pulledAt })).observations)).toEqual([
      observation.id,
    ]);
  });

  it('is compressed', async () => {
    const { client } = await server.createInspectorWithWork();
    const { headers } = await client.http.get('/sync/pull').set('Accept-Encoding', 'gzip');
    expect(headers['content-encoding']).toBe('gzip');
  });
});

describe('paging', () => {
  it('puts all parents and only the newest 100 observations on the first page', async () => {
    const { client, assignment } = await server.createInspector();
    await client.push('observations', buildObservations(assignment, 300));
    const newest = buildObservation(assignment, { number: 301 });
    await client.pushObservation(newest);

    const { pages } = await client.pull();

    expect(pages.map(({ observations }) => observations.length)).toEqual([100, 201]);
    expect(pages[0].observations[0].id).toBe(newest.id);
    expect(pages[0]).toMatchObject({ templates: [{}], assignments: [{}], floorPlans: [{}] });
  });

  it.each([1, 2, 3, 7])('delivers each record once with pageSize %i', async (pageSize) => {
    const { client, user, assignment } = await server.createInspectorWithWork();
    const other = await createTestAssignment(server, user);
    await client.push('observations', [
      ...buildObservations(assignment, 4, 2),
      ...buildObservations(other, 4),
    ]);
    await server.query(
      'DELETE FROM observations WHERE assignment_id = $1 AND number < 3',
      other.id,
    );

    const { observations, photos, deletions } = await client.pull({ pageSize });

    expect([observations.length, photos.length, deletions.length]).toEqual([7, 1, 2]);
    expect(await client.pull()).toMatchObject({ observations, photos, deletions });
  });

  it('ends a page early when its records are large', async () => {
    const { client, assignment } = await server.createInspector();
    await server.query(
      `INSERT INTO observations (assignment_id, number, title, severity, template_id, template_version, template_values)
       SELECT $1, number, 'Large', 'low', $2, 1, jsonb_build_object('room', text)
       FROM generate_series(1, 30) number,
         (SELECT string_agg(md5(seed::text), '') AS text FROM generate_series(1, 10000) seed) content`,
      assignment.id,
      assignment.templateId,
    );

    const { pages, observations } = await client.pull();

    expect(pages).toHaveLength(2);
    expect(observations).toHaveLength(30);
  });

  it('leaves an observation that changes between pages, and its photo, to the next pull', async () => {
    const { client, assignment, observation, photo } = await server.createInspectorWithWork();
    await client.pushObservation(buildObservation(assignment, { number: 2 }));
    const firstPage = await client.pullPage({ pageSize: 1 });

    await client.pushObservation(editRecord(observation));
    const firstPull = await client.finishPull(firstPage);
    const nextPull = await client.pull({ since: firstPull.pulledAt });

    expect(firstPull).toMatchObject({
      pulledAt: firstPage.pulledAt,
      observations: [{ number: 2 }],
      photos: [],
    });
    expect(nextPull).toMatchObject({ observations: [{ id: observation.id }], photos: [photo] });
  });

  it('leaves an assignment that is granted between pages to the next pull', async () => {
    const colleague = await server.createInspectorWithWork();
    const { client, user, photo } = await server.createInspectorWithWork(colleague.user);
    const firstPage = await client.pullPage({ pageSize: 1 });

    await server.reassign(colleague.assignment, user);

    expect((await client.finishPull(firstPage)).photos).toEqual([photo]);
  });
});

describe('reassignment', () => {
  it('gives the new assignee all children, however old', async () => {
    const { user, assignment, observation, photo } = await server.createInspectorWithWork();
    const colleague = await server.createColleague(user);
    const { pulledAt } = await colleague.client.pull();

    await server.reassign(assignment, colleague.user);

    expect(await colleague.client.pull({ since: pulledAt })).toMatchObject({
      assignments: [{ id: assignment.id }],
      floorPlans: [{ id: assignment.floorPlanId }],
      observations: [observation],
      photos: [photo],
    });
  });

  it('tells the former assignee that it is unassigned', async () => {
    const { client, user, assignment } = await server.createInspectorWithWork();
    const { pulledAt } = await client.pull();

    await server.reassign(assignment, (await server.createColleague(user)).user);

    expect((await client.pull({ since: pulledAt })).deletions).toEqual([
      { type: 'assignment', id: assignment.id, reason: 'unassigned' },
    ]);
  });

  it('back to a former assignee reports what was deleted meanwhile', async () => {
    const { client, user, assignment, photo } = await server.createInspectorWithWork();
    await server.reassign(assignment, (await server.createColleague(user)).user);
    await server.query('DELETE FROM photos WHERE id = $1', photo.id);
    const { pulledAt } = await client.pull();

    await server.reassign(assignment, user);

    expect(listIds((await client.pull({ since: pulledAt })).deletions)).toEqual([photo.id]);
  });
});
