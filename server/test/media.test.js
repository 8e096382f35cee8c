import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as requestHttp } from 'node:http';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { storeMedia } from '../src/services/media.js';
import { createApiClient } from './support/createApiClient.js';
import { createJpeg, insertRow } from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const MAX_FILE_BYTES = 15 * 1024 * 1024;
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
const server = useTestServer();

const padJpeg = async (byteCount) => Buffer.concat([await createJpeg()], byteCount);
const truncateJpeg = async (options, endIndex) =>
  (await createJpeg({ edgePx: 1024, ...options })).subarray(0, endIndex);

describe('an upload', () => {
  it('is stored unchanged under its key', async () => {
    const { client } = await server.createInspector();
    const jpeg = await createJpeg();

    const { mediaKey } = (await client.upload(jpeg).expect(200)).body;

    expect(mediaKey).toMatch(/^photos\/[0-9a-f]{64}\.jpg$/);
    expect(await readFile(server.mediaStore.getPath(mediaKey))).toEqual(jpeg);
  });

  it('stores one file when it is sent several times at once', async () => {
    const { client } = await server.createInspector();
    const [jpeg, filesBefore] = [await createJpeg(), await server.listMediaFiles()];

    await Promise.all([1, 2, 3].map(() => client.upload(jpeg).expect(200)));

    expect(await server.listMediaFiles()).toHaveLength(filesBefore.length + 1);
  });

  it('gets a different key in another organisation', async () => {
    const jpeg = await createJpeg();
    const first = await (await server.createInspector()).client.upload(jpeg);
    const second = await (await server.createInspector()).client.upload(jpeg);
    expect(first.body.mediaKey).not.toBe(second.body.mediaKey);
  });

  it('is accepted at exactly 15 MB', async () => {
    const { client } = await server.createInspector();
    expect((await client.upload(await padJpeg(MAX_FILE_BYTES))).status).toBe(200);
  });

  it.each([
    ['a JPEG cut in the middle', 422, 'invalid_jpeg', () => truncateJpeg({}, 100_000)],
    ['a JPEG cut near its end', 422, 'invalid_jpeg', () => truncateJpeg({}, -20)],
    [
      'a truncated progressive JPEG',
      422,
      'invalid_jpeg',
      () => truncateJpeg({ progressive: true }, -20),
    ],
    [
      'a PNG',
      422,
      'invalid_jpeg',
      async () =>
        sharp(await createJpeg())
          .png()
          .toBuffer(),
    ],
    ['text', 422, 'invalid_jpeg', () => Buffer.from('not an image')],
    ['an empty file', 422, 'invalid_jpeg', () => Buffer.alloc(0)],
    ['a JPEG above 15 MB', 413, 'file_too_large', () => padJpeg(MAX_FILE_BYTES + 1)],
  ])('of %s gets %i %s and leaves no file', async (_, status, code, createContent) => {
    const { client } = await server.createInspector();
    const filesBefore = await server.listMediaFiles();

    expect(await client.upload(await createContent())).toMatchObject({ status, body: { code } });
    expect(await server.listMediaFiles()).toEqual(filesBefore);
  });

  it('in another field than file gets 400', async () => {
    const { client } = await server.createInspector();
    const response = await client.http.post('/media').attach('image', await createJpeg(), 'a.jpg');
    expect(response.body.code).toBe('invalid_request');
  });

  it('whose multipart body ends early gets 400 and leaves no file', async () => {
    const { client } = await server.createInspector();
    const filesBefore = await server.listMediaFiles();

    const response = await client.http
      .post('/media')
      .type(MULTIPART_TYPE)
      .send(`${PART_HEADER}abc`);

    expect(response.body.code).toBe('invalid_request');
    expect(await server.listMediaFiles()).toEqual(filesBefore);
  });

  it('to a full disk gets 507 and leaves no file', async () => {
    const { user } = await server.createInspector();
    const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    const mediaStore = { ...server.mediaStore, commitFile: () => Promise.reject(error) };
    const client = createApiClient(await server.listen({ mediaStore }), user);
    const filesBefore = await server.listMediaFiles();

    const response = await client.upload(await createJpeg());

    expect(response).toMatchObject({ status: 507, body: { code: 'media_storage_full' } });
    expect(await server.listMediaFiles()).toEqual(filesBefore);
  });

  it('that the phone interrupts leaves no file', async () => {
    const { user } = await server.createInspector();
    const filesBefore = await server.listMediaFiles();
    const request = requestHttp(`${server.url}/media`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': MULTIPART_TYPE,
      },
    });
    request.write(PART_HEADER);
    request.write(await createJpeg());
    await expect.poll(server.listMediaFiles).toHaveLength(filesBefore.length + 1);

    await once(request.destroy(), 'error');

    await expect.poll(server.listMediaFiles).toEqual(filesBefore);
  });
});

describe('a download', () => {
  it('gives the uploader a file that no photo names yet', async () => {
    const { client } = await server.createInspector();
    const jpeg = await createJpeg();
    const { mediaKey } = (await client.upload(jpeg)).body;
    expect(await client.http.get(`/media/${mediaKey}`)).toMatchObject({
      type: 'image/jpeg',
      body: jpeg,
    });
  });

  it("gives a new assignee the previous assignee's photo", async () => {
    const { user, assignment, photo } = await server.createInspectorWithWork();
    const colleague = await server.createColleague(user);
    await server.reassign(assignment, colleague.user);
    expect((await colleague.client.http.get(`/media/${photo.mediaKey}`)).status).toBe(200);
  });

  it("gives the assignee a plan's thumbnail and tiles", async () => {
    const { client, user, assignment } = await server.createInspector();
    const file = { organisationId: user.organisationId, directory: 'plans', extension: 'jpg' };
    const storePlanFile = async () => storeMedia(server, { ...file, content: await createJpeg() });
    const [thumbnailKey, tileKey] = [await storePlanFile(), await storePlanFile()];
    await insertRow(server.pool, 'floor_plans', {
      assignment_id: assignment.id,
      level_label: 'Level 2',
      image_key: assignment.imageKey,
      width_px: 64,
      height_px: 64,
      thumbnail_key: thumbnailKey,
      tile_grid: {
        widthPx: 64,
        heightPx: 64,
        tileSizePx: 1024,
        columnCount: 1,
        rowCount: 1,
        keys: [tileKey],
      },
    });

    expect((await client.http.get(`/media/${thumbnailKey}`)).status).toBe(200);
    expect((await client.http.get(`/media/${tileKey}`)).status).toBe(200);
  });

  it.each(['photos/unknown.jpg', 'photos/..%2Ftmp%2Fa.jpg', 'tmp/a.jpg', 'photos/a%00.jpg'])(
    'of %s gets 404',
    async (mediaKey) => {
      const { client } = await server.createInspector();
      expect((await client.http.get(`/media/${mediaKey}`)).body.code).toBe('media_not_found');
    },
  );
});
