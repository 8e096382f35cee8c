import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deleteRecord } from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

describe('unreferenced_since', () => {
  const readUnreferencedSince = async (mediaKey) =>
    (await server.query('SELECT unreferenced_since FROM media WHERE key = $1', mediaKey))[0]
      .unreferenced_since;

  it('starts at the upload', async () => {
    const { client } = await server.createInspector();
    expect(await readUnreferencedSince(await client.uploadJpeg())).toBeInstanceOf(Date);
  });

  it('is null until the last photo with the key is deleted', async () => {
    const { client, photo } = await server.createInspectorWithWork();
    const copy = { ...photo, id: randomUUID() };
    await client.pushPhoto(copy);

    await client.pushPhoto(deleteRecord(photo));
    expect(await readUnreferencedSince(photo.mediaKey)).toBeNull();
    await client.pushPhoto(deleteRecord(copy));
    expect(await readUnreferencedSince(photo.mediaKey)).toBeInstanceOf(Date);
  });

  it('starts for the plans and photos of a removed assignment', async () => {
    const { assignment, photo } = await server.createInspectorWithWork();
    await server.query('DELETE FROM assignments WHERE id = $1', assignment.id);
    expect(await readUnreferencedSince(assignment.imageKey)).toBeInstanceOf(Date);
    expect(await readUnreferencedSince(photo.mediaKey)).toBeInstanceOf(Date);
  });
});
