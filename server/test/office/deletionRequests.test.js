import { describe, expect, it } from 'vitest';
import { createMediaStore } from '../../src/media/mediaStore.js';
import { incrementHitCount } from '../../src/repositories/rateLimits.js';
import {
  completeDeletionRequest,
  listDeletionRequests,
  receiveDeletionRequest,
} from '../../src/services/office/deletionRequests.js';
import { ACCOUNT_KEY_PREFIX } from '../../src/services/rateLimitStore.js';
import { createJpeg, insertRow } from '../support/fixtures.js';
import { exportPdf } from './support/exports.js';
import { setUpOfficeFactory } from './support/office.js';

const createOffice = setUpOfficeFactory();

/** An inspector with an edited observation, its photo, and a deletion request. */
async function createRequest() {
  const office = await createOffice();
  const { context, user, query } = office;
  const observation = await office.addObservation();
  await query("UPDATE observations SET note = 'edited' WHERE id = $1", observation.id);
  const photo = await office.addPhoto(observation);
  const { id: requestId } = await insertRow(context.pool, 'deletion_requests', {
    user_id: user.id,
  });
  return {
    ...office,
    photo,
    requestId,
    complete: (observations) => completeDeletionRequest(context, { requestId, observations }),
    getRequest: async () => (await listDeletionRequests(context)).find((r) => r.id === requestId),
    selectRows: (table) =>
      query(`SELECT * FROM ${table} WHERE assignment_id = $1`, office.assignmentId),
  };
}

it('lists a request with its user and their observation count', async () => {
  const { getRequest, user } = await createRequest();
  const expected = { status: 'sent', email: user.email, observationCount: 1 };
  expect(await getRequest()).toMatchObject(expected);
});

it('marks a request as received', async () => {
  const { context, requestId, getRequest } = await createRequest();
  await receiveDeletionRequest(context, { requestId });
  expect(await getRequest()).toMatchObject({ status: 'received' });
});

it('requires a choice about the observations', async () => {
  const { complete } = await createRequest();
  await expect(complete()).rejects.toThrow('observations is required');
});

it('refuses a request that is already done', async () => {
  const { complete } = await createRequest();
  await complete('keep');
  await expect(complete('delete')).rejects.toThrow('already done');
});

describe.each(['delete', 'keep'])('with either outcome (%s)', (outcome) => {
  it("erases the user's name, email and password", async () => {
    const { complete, query, user } = await createRequest();
    await complete(outcome);
    expect(await query('SELECT * FROM users WHERE id = $1', user.id)).toMatchObject([
      { email: null, display_name: null, password_hash: null },
    ]);
  });

  it("leaves no hash of the user's email in the sign-in limits", async () => {
    const { complete, context, query, user } = await createRequest();
    await incrementHitCount(context.pool, ACCOUNT_KEY_PREFIX + user.email, 60_000);
    await complete(outcome);
    expect(await query('SELECT * FROM rate_limits')).toEqual([]);
  });

  it('refuses an upload that was authenticated before the erasure and ends after it', async () => {
    const { complete, storePhoto } = await createRequest();
    await complete(outcome);
    await expect(storePhoto()).rejects.toMatchObject({ code: 'account_erased' });
  });

  it('sets the status to done', async () => {
    const { complete, getRequest } = await createRequest();
    await complete(outcome);
    expect(await getRequest()).toMatchObject({ status: 'done' });
  });

  it("leaves the user's id on no observation, photo, revision or tombstone", async () => {
    const { complete, selectRows, user } = await createRequest();
    await complete(outcome);
    const tables = ['observations', 'photos', 'observation_revisions', 'tombstones'];
    expect(JSON.stringify(await Promise.all(tables.map(selectRows)))).not.toContain(user.id);
  });
});

describe('when the observations are deleted', () => {
  it.each(['observations', 'photos', 'observation_revisions'])('empties %s', async (table) => {
    const { complete, selectRows } = await createRequest();
    await complete('delete');
    expect(await selectRows(table)).toEqual([]);
  });

  it('removes the photo files, including an upload that has no record', async () => {
    const { complete, context, photo, storePhoto } = await createRequest();
    const uploadKey = await storePhoto();
    await complete('delete');
    expect(await context.mediaStore.hasFile(photo.media_key)).toBe(false);
    expect(await context.mediaStore.hasFile(uploadKey)).toBe(false);
  });

  it("keeps a colleague's observation and a file that it shares", async () => {
    const request = await createRequest();
    const content = await createJpeg();
    await request.addPhoto(await request.addObservation(), { content });
    const colleague = await request.addUser();
    const observation = await request.addObservation({ author_id: colleague.id });
    const photo = await request.addPhoto(observation, { content, author_id: colleague.id });
    await request.complete('delete');
    expect(await request.selectRows('observations')).toEqual([observation]);
    expect(await request.context.mediaStore.hasFile(photo.media_key)).toBe(true);
  });

  it('stays open until the files are removed, and can be run again', async () => {
    const { context, requestId, complete, getRequest, photo } = await createRequest();
    const wrongContext = { ...context, mediaStore: createMediaStore('/no-such-directory') };
    await expect(
      completeDeletionRequest(wrongContext, { requestId, observations: 'delete' }),
    ).rejects.toThrow('MEDIA_DIRECTORY');
    expect(await getRequest()).toMatchObject({ status: 'sent' });
    await complete('delete');
    expect(await context.mediaStore.hasFile(photo.media_key)).toBe(false);
  });
});

describe('when the observations are kept', () => {
  it('reports them with their photos and without a name', async () => {
    const request = await createRequest();
    await request.complete('keep');
    const { text } = await exportPdf(request);
    expect(text).toContain('Fire door does not close');
    expect(text).not.toMatch(/Demo Inspector|file missing/);
  });
});
