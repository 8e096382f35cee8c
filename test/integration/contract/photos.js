import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createJpegBytes } from '../../support/imageFixtures.js';
import { assertRejected, CREATED_AT, EARLIER, LATER, RECTANGLE } from './createContractFixture.js';

export function definePhotoTests(createBaseFixture) {
  /** Adds `photo`, whose observation and file are on the server, but whose record is not. */
  async function createFixture() {
    const fixture = await createBaseFixture();
    const photo = {
      id: randomUUID(),
      observationId: (await fixture.addObservation()).id,
      mediaKey: (await fixture.client.upload(createJpegBytes())).body.mediaKey,
      widthPx: 1536,
      heightPx: 2048,
      takenAt: CREATED_AT,
      drawing: null,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      deletedAt: null,
    };
    return { ...fixture, photo };
  }

  test('stores a photo once, however often it is sent', async () => {
    const { client, photo } = await createFixture();
    await client.pushOne('photos', photo);

    assert.deepEqual(await client.pushOne('photos', photo), { id: photo.id, status: 'stored' });
    assert.deepEqual((await client.pull()).photos, [photo]);
  });

  test('stores later markup', async () => {
    const { client, office, photo } = await createFixture();
    await client.pushOne('photos', photo);
    const edit = { ...photo, drawing: [RECTANGLE], updatedAt: LATER };

    await client.pushOne('photos', edit);

    assert.deepEqual(await office.listPhotos(), [edit]);
  });

  test('answers earlier markup with superseded', async () => {
    const { client, photo } = await createFixture();
    await client.pushOne('photos', photo);

    const result = await client.pushOne('photos', {
      ...photo,
      drawing: [RECTANGLE],
      updatedAt: EARLIER,
    });

    assert.deepEqual(result, { id: photo.id, status: 'superseded', record: photo });
  });

  test('acknowledges the deletion of a photo that never arrived', async () => {
    const { client, photo } = await createFixture();
    const deletion = { ...photo, observationId: randomUUID(), mediaKey: null, deletedAt: LATER };

    assert.equal((await client.pushOne('photos', deletion)).status, 'deleted');
  });

  test('answers deleted when the observation was deleted', async () => {
    const { client, office, photo } = await createFixture();
    await office.deleteObservation(photo.observationId);

    assert.equal((await client.pushOne('photos', photo)).status, 'deleted');
  });

  test('rejects a photo whose observation has not arrived', async () => {
    const { client, photo } = await createFixture();

    const result = await client.pushOne('photos', { ...photo, observationId: randomUUID() });

    assertRejected(result, 'unknown_observation');
  });

  test('rejects a media key that someone else uploaded', async () => {
    const { client, colleague, signIn, photo } = await createFixture();
    const { mediaKey } = (await (await signIn(colleague)).upload(createJpegBytes())).body;

    assertRejected(await client.pushOne('photos', { ...photo, mediaKey }), 'unknown_media');
  });

  test('rejects the 21st photo of an observation', async () => {
    const { client, office, photo } = await createFixture();
    const photos = Array.from({ length: 21 }, () => ({ ...photo, id: randomUUID() }));

    const { results } = await client.push('photos', photos);

    assertRejected(results[20], 'too_many_photos');
    assert.equal((await office.listPhotos()).length, 20);
  });

  test('stores the photo of a former assignee for their own observation', async () => {
    const { client, photo, reassignToColleague } = await createFixture();
    await reassignToColleague();

    assert.equal((await client.pushOne('photos', photo)).status, 'stored');
  });

  test("rejects the photo of a former assignee for someone else's observation", async () => {
    const { client, photo, colleague, addObservation, reassignToColleague } = await createFixture();
    await reassignToColleague();
    const { id: observationId } = await addObservation({ authorId: colleague.id });

    assertRejected(await client.pushOne('photos', { ...photo, observationId }), 'not_assigned');
  });
}
