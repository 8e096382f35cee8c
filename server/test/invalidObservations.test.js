import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildObservation,
  buildObservations,
  buildRectangle,
  deleteRecord,
} from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

describe('an invalid record', () => {
  const point = [0.5, 0.5];
  const buildPath = (pointCount) => ({
    kind: 'path',
    color: '#DC2626',
    points: Array(pointCount).fill(point),
  });

  it.each([
    ['a blank title', { title: ' ' }, 'title'],
    ['a title of 101 characters', { title: 'x'.repeat(101) }, '100'],
    ['a note of 2,001 characters', { note: 'x'.repeat(2001) }, '2000'],
    ['a pin outside the plan', { pinX: 1.4 }, 'pinX must be <= 1, received 1.4'],
    ['half a pin', { pinY: null }, 'pinY'],
    ['an unknown severity', { severity: 'urgent' }, 'severity'],
    ['a date that does not exist', { updatedAt: '2026-02-30T00:00:00.000Z' }, 'updatedAt'],
    ['a number beyond the integer range', { number: 2 ** 31 }, 'number'],
    ['a malformed id', { id: 'one' }, 'id'],
    ['no id', { id: undefined }, 'id'],
    ['a nested answer', { values: { room: {} } }, 'values/room'],
    ['201 shapes', { drawing: Array(201).fill(buildRectangle()) }, '200'],
    ['10,001 points', { drawing: [buildPath(5000), buildPath(5001)] }, '10000'],
    ['a rectangle with three points', { drawing: [{ ...buildPath(3), kind: 'rect' }] }, '2 points'],
  ])('with %s is rejected without blocking the batch', async (_, overrides, expectedDetail) => {
    const { client, assignment } = await server.createInspector();
    const [invalid, valid] = buildObservations(assignment, 2);

    const results = await client.push('observations', [{ ...invalid, ...overrides }, valid]);

    expect(results).toMatchObject([
      {
        status: 'rejected',
        reason: 'invalid_record',
        detail: expect.stringContaining(expectedDetail),
      },
      { id: valid.id, status: 'stored' },
    ]);
  });

  it.each([
    ['unknown_assignment', { assignmentId: randomUUID() }],
    ['unknown_template', { templateVersion: 2 }],
  ])('is rejected with %s and a message for the inspector', async (reason, overrides) => {
    const { client, assignment } = await server.createInspector();
    const result = await client.pushObservation(buildObservation(assignment, overrides));
    expect(result).toMatchObject({ reason, message: expect.stringContaining('office') });
  });

  it('that is null is rejected without blocking the batch', async () => {
    const { client, assignment } = await server.createInspector();
    const results = await client.push('observations', [null, buildObservation(assignment)]);
    expect(results).toMatchObject([{ id: null, status: 'rejected' }, { status: 'stored' }]);
  });

  it('for an unknown assignment can still be deleted from the phone', async () => {
    const { client, assignment } = await server.createInspector();
    const observation = buildObservation(assignment, { assignmentId: randomUUID() });
    expect((await client.pushObservation(deleteRecord(observation))).status).toBe('deleted');
  });

  it('is the second of two with the same id', async () => {
    const { client, assignment } = await server.createInspector();
    const observation = buildObservation(assignment);
    const results = await client.push('observations', [observation, observation]);
    expect(results).toMatchObject([{ status: 'stored' }, { reason: 'duplicate_id' }]);
  });
});
