import { readFile } from 'node:fs/promises';
import { openAssignment, openObservation } from './support/assignmentSteps.js';
import { getButton, openTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { findViewerImage, takePhoto } from './support/photoSteps.js';
import { getPointIn } from './support/touch.js';

const CLINIC_PHOTOS_SQL = `
  SELECT o.title, p.media_key FROM photos p
  JOIN observations o ON o.id = p.observation_id JOIN assignments a ON a.id = o.assignment_id
  WHERE a.site_name = 'Canal Street Clinic' ORDER BY o.number`;

async function createObservationWithPhoto(page, title) {
  await getButton(page, 'Add observation').tap();
  await page.getByRole('textbox', { name: 'Title, required' }).fill(title);
  await takePhoto(page);
  await page.getByRole('radio', { name: 'Poor' }).tap();
  await getButton(page, 'Save observation').tap();
  await expect(getButton(page, new RegExp(`^Observation \\d+, ${title}`))).toBeVisible();
}

async function openFireDoorPhoto({ page, phone }) {
  await phone.signIn();
  await openObservation(page, 'Harbour Point Offices', 7);
  await getButton(page, /^Photo 1/).tap();
  return findViewerImage(page);
}

test('acceptance check 7: photos taken offline reach the database and the media directory', async ({
  page,
  phone,
  server,
}) => {
  await phone.signIn();
  await phone.setOnline(false);
  await openAssignment(page, 'Canal Street Clinic');
  await createObservationWithPhoto(page, 'Loose handrail');
  await createObservationWithPhoto(page, 'Damp ceiling');
  await getButton(page, 'Back').tap();
  await openTab(page, 'Sync');
  await expect(page.getByLabel('2 pending photos')).toBeVisible();

  await phone.setOnline(true);

  await expect(page.getByLabel('0 pending observations')).toBeVisible();
  await expect(page.getByLabel('0 pending photos')).toBeVisible();
  const rows = await server.query(CLINIC_PHOTOS_SQL);
  expect(rows.map(({ title }) => title)).toEqual(['Loose handrail', 'Damp ceiling']);
  for (const { media_key: mediaKey } of rows) {
    const bytes = await readFile(server.mediaStore.getPath(mediaKey));
    expect(bytes.subarray(0, 3).toString('hex')).toBe('ffd8ff');
  }
});

test('markup reaches the database in the coordinates of the photo', async ({
  page,
  phone,
  server,
  touch,
}) => {
  const image = await openFireDoorPhoto({ page, phone });
  await getButton(page, /^(Mark up|Edit markup)$/).tap();
  await page.getByRole('radio', { name: 'Rectangle' }).tap();
  await page.getByRole('radio', { name: 'Green' }).tap();

  await touch.drag(await getPointIn(image, 0.25, 0.2), await getPointIn(image, 0.75, 0.6));
  await getButton(page, 'Save').tap();

  const selectGreenShapes = () =>
    server.query(`SELECT shape FROM photos, jsonb_array_elements(drawing) AS shape
      WHERE shape ->> 'color' = '#16A34A'`);
  const expectedPoints = [
    [expect.closeTo(0.25), expect.closeTo(0.2)],
    [expect.closeTo(0.75), expect.closeTo(0.6)],
  ];
  await expect
    .poll(selectGreenShapes)
    .toMatchObject([{ shape: { kind: 'rect', points: expectedPoints } }]);
});

test('a swipe shows the next photo', async ({ page, phone, touch }) => {
  const image = await openFireDoorPhoto({ page, phone });

  await touch.drag(await getPointIn(image, 0.8), await getPointIn(image, 0.2));

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('a drag moves a zoomed photo instead of leaving it', async ({ page, phone, touch }) => {
  const image = await openFireDoorPhoto({ page, phone });
  const center = await getPointIn(image);
  await touch.pinch(center, 80, 280);
  const zoomedBox = await image.boundingBox();

  await touch.drag({ ...center, x: center.x + 100 }, { ...center, x: center.x - 100 });

  await expect.poll(async () => (await image.boundingBox()).x).toBeLessThan(zoomedBox.x - 100);
  await expect(page.getByRole('heading', { name: 'Photo 1 of 2' })).toBeVisible();
});
