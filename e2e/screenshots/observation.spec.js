import { addFieldDefaults } from '../../dev/seed/fieldDefaults.js';
import { openAssignment, openObservation, SITE_NAME } from '../support/assignmentSteps.js';
import { captureAtText, captureState } from '../support/captureState.js';
import { getButton, getRadio } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import {
  fillRequiredAnswers,
  getTitleInput,
  openLevel1Plan,
  openPinnedForm,
} from '../support/formSteps.js';
import { getPointIn } from '../support/touch.js';

const LONG_TITLE =
  'Self-closing device on the corridor fire door is detached and the leaf no longer meets its frame now';
const LONG_LABEL =
  'Are the fire extinguishers, hose reels and fire blankets in place, clearly marked, unobstructed and serviced in the last 6 months';

const LONG_FIELDS = [
  { type: 'choice', required: true, options: ['Yes', 'No', 'N/A'] },
  { type: 'number', required: true, min: -1000, max: 250000 },
  { type: 'choice', options: ['Not applicable', 'Satisfactory', 'Needs repair', 'Replace'] },
  { type: 'choice', options: [LONG_TITLE, 'None'] },
  { type: 'multichoice', options: [LONG_TITLE, 'None'] },
].map((field, index) => addFieldDefaults({ key: `item${index}`, label: LONG_LABEL, ...field }));

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

async function triggerSync(phone) {
  await phone.setOnline(false);
  await phone.setOnline(true);
}

test('new observation', async ({ page, phone, touch }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  await openAssignment(page);
  await openPinnedForm(page, touch);
  await captureState(page, 'observation-new-with-pin');

  await getTitleInput(page).fill('Door wedged open');
  await getRadio(page, 'High').tap();
  await page.getByLabel('Gap (mm)').fill('120');
  await getButton(page, 'Save observation').tap();
  await expect(page.getByText('Choose an option.')).toBeInViewport();
  await captureAtText(page, '3 fields need attention', 'observation-errors');

  await fillRequiredAnswers(page);
  await page.getByLabel('Gap (mm)').fill('12,5');
  await page.getByLabel('Asset tag').fill('FD-1-04');
  await page.getByRole('checkbox', { name: 'Closer' }).tap();
  await page.getByRole('checkbox', { name: 'Seals' }).tap();
  await getButton(page, 'Fix by, Choose a date').tap();
  await getButton(page, 'Done').tap();
  await scrollToTop(page.getByRole('heading', { name: 'Fire safety inspection' }));
  await captureState(page, 'observation-field-types');

  await getButton(page, 'Back').tap();
  await captureAtText(page, 'Keep as a draft?', 'observation-discard');

  await getButton(page, 'Keep draft').tap();
  await expect(getTitleInput(page)).toBeHidden();
  await phone.restart();
  await getButton(page, /^Door wedged open/).tap();
  await captureAtText(page, /^Draft restored/, 'observation-restored-draft');
});

test('new observation with a drawing', async ({ page, phone, touch }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  await openAssignment(page);
  const viewport = await openLevel1Plan(page);
  await getButton(page, 'Draw').tap();
  await getRadio(page, 'Rectangle').tap();
  await touch.drag(await getPointIn(viewport, 0.2, 0.38), await getPointIn(viewport, 0.4, 0.45));
  await getButton(page, 'Save').tap();
  await captureAtText(page, 'Edit on plan', 'observation-new-with-drawing');
});

test('new observation without a plan', async ({ page, phone }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  await openAssignment(page);
  await getButton(page, 'Add observation').tap();
  await captureAtText(page, 'Pin on a plan', 'observation-without-plan');
});

test('saved observation', async ({ page, phone, server }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  await openObservation(page, SITE_NAME, 7);
  await captureAtText(page, 'Edit on plan', 'observation-saved');

  await getButton(page, 'Delete observation').tap();
  await captureAtText(page, 'Delete observation 7?', 'observation-delete-confirmation');
  await getButton(page, 'Cancel').tap();

  await server.query('DELETE FROM observations WHERE number = 7');
  await triggerSync(phone);
  await captureAtText(page, /^The office deleted/, 'observation-removed-by-office');

  await server.query('DELETE FROM assignments WHERE site_name = $1', [SITE_NAME]);
  await triggerSync(phone);
  await captureAtText(page, /so this observation can no longer/, 'observation-assignment-removed');
});

test('read-only observation', async ({ page, phone }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  await openObservation(page, 'Northgate Library', 1);
  await captureAtText(page, 'Severity', 'observation-read-only');
});

test('long title, labels and number', async ({ page, phone, server }) => {
  await server.query(
    `WITH template AS (
       INSERT INTO templates (id, version, organisation_id, name, fields)
       SELECT id, version + 1, organisation_id, name, $1 FROM templates
       WHERE name = 'Fire safety inspection' RETURNING version)
     UPDATE observations SET number = 128, title = $2, template_version = (TABLE template)
     WHERE number = 7`,
    [JSON.stringify(LONG_FIELDS), LONG_TITLE],
  );
  await phone.signIn();
  await phone.waitUntilSynced();
  await openObservation(page, SITE_NAME, 128);
  await captureAtText(page, 'Edit on plan', 'observation-long-title');

  await getRadio(page, 'Needs repair').tap();
  await page.getByRole('textbox', { name: LONG_LABEL }).fill('1,234');
  await getButton(page, 'Save observation').tap();
  await expect(page.getByText('Choose an option.')).toBeInViewport();
  await captureState(page, 'observation-long-labels');

  await scrollToTop(getButton(page, /^Clear/));
  await captureState(page, 'observation-long-options');
});
