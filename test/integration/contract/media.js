import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJpegBytes } from '../../support/imageFixtures.js';
import { assertProblem } from './createContractFixture.js';

export function defineMediaTests(createFixture) {
  test('serves an upload to its uploader', async () => {
    const { client } = await createFixture();
    const bytes = createJpegBytes();
    const { mediaKey } = (await client.upload(bytes)).body;

    const { mediaType, body } = await client.get(`/media/${mediaKey}`);

    assert.deepEqual([mediaType, body], ['image/jpeg', bytes]);
  });

  test('gives equal content the same key', async () => {
    const { client } = await createFixture();
    const bytes = createJpegBytes();

    const [first, second] = [await client.upload(bytes), await client.upload(bytes)];

    assert.deepEqual([second.status, second.body], [200, first.body]);
  });

  for (const [name, bytes] of [
    ['a file that is not a JPEG', 'plain text'],
    ['a truncated JPEG', createJpegBytes().subarray(0, -4)],
  ]) {
    test(`refuses ${name}`, async () => {
      const { client } = await createFixture();

      assertProblem(await client.upload(bytes), 422, 'invalid_jpeg');
    });
  }

  test('refuses a photo of more than 15 MB', async () => {
    const { client } = await createFixture();

    const response = await client.upload(createJpegBytes({ paddingBytes: 16_000_000 }));

    assertProblem(response, 413, 'file_too_large');
  });

  test('serves a plan to its assignee', async () => {
    const { client, addFloorPlan } = await createFixture();
    const imageBytes = createJpegBytes();
    const { imageKey } = await addFloorPlan({ imageBytes });

    assert.deepEqual((await client.get(`/media/${imageKey}`)).body, imageBytes);
  });

  test('serves a photo to the assignee who did not upload it', async () => {
    const { client, office, addObservation } = await createFixture();
    const { mediaKey } = await office.addPhoto({ observationId: (await addObservation()).id });

    assert.equal((await client.get(`/media/${mediaKey}`)).status, 200);
  });

  test('hides a plan from a former assignee', async () => {
    const { client, addFloorPlan, reassignToColleague } = await createFixture();
    const { imageKey } = await addFloorPlan();
    await reassignToColleague();

    assertProblem(await client.get(`/media/${imageKey}`), 404, 'media_not_found');
  });

  test("hides another user's upload", async () => {
    const { client, colleague, signIn } = await createFixture();
    const { mediaKey } = (await (await signIn(colleague)).upload(createJpegBytes())).body;

    assertProblem(await client.get(`/media/${mediaKey}`), 404, 'media_not_found');
  });
}
