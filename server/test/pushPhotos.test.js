import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildPhoto, buildRectangle, deleteRecord, editRecord } from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const buildCopies = (photo, count) =>
  Array.from({ length: count }, () => ({ ...photo, id: randomUUID() }));

it('pulls a photo back with its markup', async () => {
  const { client, photo } = await server.createInspectorWithWork();
  const edit = editRecord(photo, { drawing: [buildRectangle()] });

  await client.pushPhoto(edit);

  expect((await client.pull()).photos).toEqual([edit]);
});

it('answers a retry with stored', async () => {
  const { client, photo } = await server.createInspectorWithWork();
  expect(await client.pushPhoto(photo)).toEqual({ id: photo.id, status: 'stored' });
});

it('supersedes earlier markup and returns the stored record', async () => {
  const { client, photo } = await server.createInspectorWithWork();
  const edit = editRecord(photo, { drawing: [buildRectangle()] });
  await client.pushPhoto(edit);
  expect(await client.pushPhoto(photo)).toEqual({
    id: photo.id,
    status: 'superseded',
    record: edit,
  });
});

it('lets a new assignee mark up a photo that they did not upload', async () => {
  const { user, assignment, photo } = await server.createInspectorWithWork();
  const colleague = await server.createColleague(user);
  await server.reassign(assignment, colleague.user);

  const result = await colleague.client.pushPhoto(
    editRecord(photo, { drawing: [buildRectangle()] }),
  );

  expect(result.status).toBe('stored');
});

it('reports a deletion to other devices', async () => {
  const { client, photo } = await server.createInspectorWithWork();
  await client.pushPhoto(deleteRecord(photo));
  expect(await client.pull()).toMatchObject({
    photos: [],
    deletions: [{ type: 'photo', id: photo.id, reason: 'deleted' }],
  });
});

it('stores the deletion of a photo that was never uploaded, which stops a delayed creation', async () => {
  const { client, observation, photo } = await server.createInspectorWithWork();
  const unsent = buildPhoto(observation, null);

  expect((await client.pushPhoto(deleteRecord(unsent))).status).toBe('stored');
  expect((await client.pushPhoto({ ...unsent, mediaKey: photo.mediaKey })).status).toBe('deleted');
});

it('acknowledges the deletion of a photo whose observation never arrived', async () => {
  const { client } = await server.createInspector();
  const result = await client.pushPhoto(deleteRecord(buildPhoto({ id: randomUUID() }, null)));
  expect(result.status).toBe('deleted');
});

it.each([
  ['removed the photo', 'DELETE FROM photos WHERE assignment_id = $1'],
  ['marked the photo deleted', 'UPDATE photos SET deleted_at = now() WHERE assignment_id = $1'],
  ['removed the observation', 'DELETE FROM observations WHERE assignment_id = $1'],
  [
    'marked the observation deleted',
    'UPDATE observations SET deleted_at = now() WHERE assignment_id = $1',
  ],
  ['removed the assignment', 'DELETE FROM assignments WHERE id = $1'],
  ['marked the assignment deleted', 'UPDATE assignments SET deleted_at = now() WHERE id = $1'],
])('answers deleted after the office %s', async (_, sql) => {
  const { client, assignment, photo } = await server.createInspectorWithWork();
  await server.query(sql, assignment.id);
  const result = await client.pushPhoto({ ...photo, updatedAt: '2999-01-01T00:00:00.000Z' });
  expect(result.status).toBe('deleted');
});

it.each([
  ['unknown_media', { mediaKey: 'photos/9f1c.jpg' }],
  ['unknown_observation', { observationId: randomUUID() }],
  ['invalid_record', { mediaKey: null }],
])('rejects with %s without blocking the batch', async (reason, overrides) => {
  const { client, photo } = await server.createInspectorWithWork();
  const [invalid, valid] = buildCopies(photo, 2);
  const results = await client.push('photos', [{ ...invalid, ...overrides }, valid]);
  expect(results).toMatchObject([{ status: 'rejected', reason }, { status: 'stored' }]);
});

it('asks for the file again when the media directory lacks it', async () => {
  const { client, photo } = await server.createInspectorWithWork();
  await server.mediaStore.removeFile(photo.mediaKey);
  expect((await client.pushPhoto(photo)).reason).toBe('unknown_media');
});

it('rejects the 21st photo of an observation', async () => {
  const { client, photo } = await server.createInspectorWithWork();
  const results = await client.push('photos', buildCopies(photo, 20));
  expect(results.slice(-2)).toMatchObject([{ status: 'stored' }, { reason: 'too_many_photos' }]);
});

it('accepts a replacement for one of 20 photos in the same batch', async () => {
  const { client, photo } = await server.createInspectorWithWork();
  await client.push('photos', buildCopies(photo, 19));
  const results = await client.push('photos', [...buildCopies(photo, 1), deleteRecord(photo)]);
  expect(results).toMatchObject([{ status: 'stored' }, { status: 'stored' }]);
});
