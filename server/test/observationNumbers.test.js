import { expect, it } from 'vitest';
import {
  buildObservation,
  buildObservations,
  deleteRecord,
  editRecord,
} from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

it('answers a duplicate number with 409 and the next free number', async () => {
  const { client, assignment } = await server.createInspectorWithWork();
  const duplicate = buildObservation(assignment, { number: 1 });

  const { status, body } = await client.send('observations', [duplicate]);

  expect(status).toBe(409);
  expect(body.results).toEqual([
    { id: duplicate.id, status: 'duplicate_number', nextFreeNumber: 2 },
  ]);
});

it('stores the rest of a batch first, then offers each duplicate a different number', async () => {
  const { client, assignment } = await server.createInspector();
  await client.push('observations', buildObservations(assignment, 2));

  const results = await client.push('observations', buildObservations(assignment, 3));

  expect(results).toMatchObject([
    { nextFreeNumber: 4 },
    { nextFreeNumber: 5 },
    { status: 'stored' },
  ]);
});

it('detects a duplicate within one batch', async () => {
  const { client, assignment } = await server.createInspector();
  const batch = [buildObservation(assignment), buildObservation(assignment)];
  expect(await client.push('observations', batch)).toMatchObject([
    { status: 'stored' },
    { nextFreeNumber: 2 },
  ]);
});

it('accepts an unused number below the highest', async () => {
  const { client, assignment } = await server.createInspector();
  await client.pushObservation(buildObservation(assignment, { number: 5 }));
  expect((await client.pushObservation(buildObservation(assignment))).status).toBe('stored');
});

it('reserves the number of an observation that a phone deleted', async () => {
  const { client, assignment, observation } = await server.createInspectorWithWork();
  await client.pushObservation(deleteRecord(observation));
  expect((await client.pushObservation(buildObservation(assignment))).nextFreeNumber).toBe(2);
});

it('reserves the number of an observation that the office removed', async () => {
  const { client, assignment, observation } = await server.createInspectorWithWork();
  await server.query('DELETE FROM observations WHERE id = $1', observation.id);
  expect((await client.pushObservation(buildObservation(assignment))).nextFreeNumber).toBe(2);
});

it('ignores number for a known id and returns its own', async () => {
  const { client, observation } = await server.createInspectorWithWork();
  const result = await client.pushObservation(editRecord(observation, { number: 7 }));
  expect(result).toMatchObject({ status: 'stored', record: { number: 1 } });
});

it('gives a number to exactly one of several concurrent pushes', async () => {
  const { client, assignment } = await server.createInspector();

  const results = await Promise.all(
    Array.from({ length: 8 }, () => client.pushObservation(buildObservation(assignment))),
  );

  expect(results.filter(({ status }) => status === 'stored')).toHaveLength(1);
});
