import { readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { deleteAssignment } from '../../src/services/office/assignments.js';
import { purgeUnusedData } from '../../src/services/office/maintenance.js';
import { setUpOfficeFactory } from './support/office.js';

const createOffice = setUpOfficeFactory();

/** Purges as if dayCount days had passed, and resolves to whether the file still exists. */
async function survivesPurge({ context, query, organisationId }, mediaKey, dayCount) {
  await query(
    `UPDATE media SET created_at = created_at - $2::interval,
       unreferenced_since = unreferenced_since - $2::interval
     WHERE organisation_id = $1`,
    organisationId,
    `${dayCount} days`,
  );
  await purgeUnusedData(context);
  return context.mediaStore.hasFile(mediaKey);
}

it('removes an upload that nothing has referred to for 31 days', async () => {
  const office = await createOffice();
  expect(await survivesPurge(office, await office.storePhoto(), 31)).toBe(false);
});

it('keeps an upload that nothing has referred to for 29 days', async () => {
  const office = await createOffice();
  expect(await survivesPurge(office, await office.storePhoto(), 29)).toBe(true);
});

it("keeps a photo's file however old it is", async () => {
  const office = await createOffice();
  const photo = await office.addPhoto(await office.addObservation());
  expect(await survivesPurge(office, photo.media_key, 400)).toBe(true);
});

it("keeps a plan's tiles however old they are", async () => {
  const office = await createOffice();
  const { tileGrid } = await office.addPlan({ width: 4100, height: 10 });
  expect(await survivesPurge(office, tileGrid.keys.at(-1), 400)).toBe(true);
});

it('removes the plans and photos of an assignment that was deleted 31 days ago', async () => {
  const office = await createOffice();
  const plan = await office.addPlan();
  const photo = await office.addPhoto(await office.addObservation());
  await deleteAssignment(office.context, office);
  expect(await survivesPurge(office, plan.imageKey, 31)).toBe(false);
  expect(await office.context.mediaStore.hasFile(photo.media_key)).toBe(false);
});

it('removes expired tokens and keeps valid ones', async () => {
  const office = await createOffice();
  await office.addSession({ expires_at: '2020-01-01T00:00:00Z' });
  const validSession = await office.addSession();
  await purgeUnusedData(office.context);
  const sessions = await office.query('SELECT * FROM sessions WHERE user_id = $1', office.user.id);
  expect(sessions).toEqual([validSession]);
});

it('removes an abandoned temporary file and keeps a recent one', async () => {
  const office = await createOffice();
  await office.storePhoto();
  const { temporaryDirectory } = office.context.mediaStore;
  await writeFile(path.join(temporaryDirectory, 'recent'), '');
  await writeFile(path.join(temporaryDirectory, 'abandoned'), '');
  await utimes(path.join(temporaryDirectory, 'abandoned'), 0, 0);
  await purgeUnusedData(office.context);
  expect(await readdir(temporaryDirectory)).toEqual(['recent']);
});
