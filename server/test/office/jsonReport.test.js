import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { deleteFloorPlan } from '../../src/services/office/floorPlans.js';
import { exportToTemporaryPath } from './support/exports.js';
import { setUpOfficeFactory } from './support/office.js';

const createOffice = setUpOfficeFactory();

async function exportJson(office) {
  const directory = await exportToTemporaryPath(office, 'json');
  const document = JSON.parse(await readFile(path.join(directory, 'assignment.json'), 'utf8'));
  return { directory, document };
}

it('writes an observation in the data model of the API', async () => {
  const office = await createOffice();
  const plan = await office.addPlan();
  const timestamp = '2027-03-23T10:30:00.000Z';
  const { id } = await office.addObservation({
    floor_plan_id: plan.id,
    pin_x: 0.123456789,
    pin_y: 0.75,
    template_values: { fixBy: '2027-03-23' },
    created_at: timestamp,
    updated_at: timestamp,
  });
  expect((await exportJson(office)).document.observations).toEqual([
    {
      id,
      assignmentId: office.assignmentId,
      number: 1,
      floorPlanId: plan.id,
      authorId: office.user.id,
      title: 'Fire door does not close',
      severity: 'high',
      note: '',
      pinX: 0.123456789,
      pinY: 0.75,
      drawing: null,
      templateId: office.templateId,
      templateVersion: 1,
      values: { fixBy: '2027-03-23' },
      createdAt: timestamp,
      updatedAt: timestamp,
      deletedAt: null,
    },
  ]);
});

it('copies each plan and photo file to the path that equals its key', async () => {
  const office = await createOffice();
  await office.addPlan({ width: 4200, height: 100 });
  await office.addPhoto(await office.addObservation());
  const { directory, document } = await exportJson(office);
  const [{ imageKey, thumbnailKey, tileGrid }] = document.floorPlans;
  for (const key of [imageKey, thumbnailKey, ...tileGrid.keys, document.photos[0].mediaKey]) {
    const expectedBytes = await readFile(office.context.mediaStore.getPath(key));
    expect(await readFile(path.join(directory, key))).toEqual(expectedBytes);
  }
});

it('leaves out deleted records', async () => {
  const office = await createOffice();
  await deleteFloorPlan(office.context, { floorPlanId: (await office.addPlan()).id });
  await office.addPhoto(await office.addObservation({ deleted_at: new Date() }));
  const { document } = await exportJson(office);
  expect(document).toMatchObject({ floorPlans: [], observations: [], photos: [] });
});

it('lists missing files', async () => {
  const office = await createOffice();
  const photo = await office.addPhoto(await office.addObservation());
  await office.context.mediaStore.removeFile(photo.media_key);
  expect((await exportJson(office)).document.missingMediaKeys).toEqual([photo.media_key]);
});

it('marks an unfinished assignment', async () => {
  expect((await exportJson(await createOffice())).document.isComplete).toBe(false);
});

it('describes users without their credentials', async () => {
  const office = await createOffice();
  expect((await exportJson(office)).document.users).toEqual([office.user]);
});
