import { expect, it } from 'vitest';
import { buildStatusChange } from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

it('stores a status', async () => {
  const { client, assignment } = await server.createInspector();
  const change = buildStatusChange(assignment);
  await client.pushStatus(change);
  expect((await client.pull()).assignments).toMatchObject([change]);
});

it('answers a retry with stored', async () => {
  const { client, assignment } = await server.createInspector();
  const change = buildStatusChange(assignment);
  await client.pushStatus(change);
  expect(await client.pushStatus(change)).toEqual({ id: assignment.id, status: 'stored' });
});

it('keeps both a completion and a later office edit to another field', async () => {
  const { client, assignment } = await server.createInspector();
  await server.query("UPDATE assignments SET building = 'B' WHERE id = $1", assignment.id);

  await client.pushStatus(buildStatusChange(assignment, { status: 'completed' }));

  expect((await client.pull()).assignments).toMatchObject([{ building: 'B', status: 'completed' }]);
});

it('supersedes a status that the office changed later', async () => {
  const { client, assignment } = await server.createInspector();
  await server.query("UPDATE assignments SET status = 'completed' WHERE id = $1", assignment.id);
  expect(await client.pushStatus(buildStatusChange(assignment))).toMatchObject({
    status: 'superseded',
    record: { status: 'completed' },
  });
});

it('ignores the fields that belong to the office', async () => {
  const { client, assignment } = await server.createInspector();
  await client.pushStatus(buildStatusChange(assignment, { siteName: 'Other' }));
  expect((await server.findRow('assignments', assignment.id)).site_name).toBe(
    'Harbour Point Offices',
  );
});

it('answers deleted for a deleted assignment', async () => {
  const { client, assignment } = await server.createInspector();
  await server.query('DELETE FROM assignments WHERE id = $1', assignment.id);
  expect((await client.pushStatus(buildStatusChange(assignment))).status).toBe('deleted');
});

it('rejects an unknown status', async () => {
  const { client, assignment } = await server.createInspector();
  const result = await client.pushStatus(buildStatusChange(assignment, { status: 'paused' }));
  expect(result.reason).toBe('invalid_record');
});
