import { openAssignment, openObservation, SITE_NAME } from './support/assignmentSteps.js';
import { getButton, getRadio } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillRequiredAnswers, getTitleInput, openPinnedForm } from './support/formSteps.js';

const TITLE = 'Door wedged open';

function expectStoredObservations(server, expectedRows, title = TITLE) {
  const sql = 'SELECT * FROM observations WHERE title = $1';
  return expect.poll(() => server.query(sql, [title])).toMatchObject(expectedRows);
}

test('restores the pin and the text of a draft after a restart, without pushing it', async ({
  page,
  phone,
  server,
  touch,
}) => {
  await phone.signIn();
  await openAssignment(page);
  await openPinnedForm(page, touch);
  await getTitleInput(page).fill(TITLE);
  // The screens below the form list the draft once it is stored.
  await expect(page.locator(`[aria-label^="${TITLE}"]`).first()).toBeAttached();

  await phone.restart();
  await getButton(page, new RegExp(`^${TITLE}`)).tap();

  await expect(getTitleInput(page)).toHaveValue(TITLE);
  await expect(page.getByText('Level 1 · centre left')).toBeVisible();
  await expectStoredObservations(server, []);
});

test('scrolls to the first error on Save', async ({ page, phone }) => {
  await phone.signIn();
  await openAssignment(page);
  await getButton(page, 'Add observation').tap();
  await getTitleInput(page).fill(TITLE);
  await page.getByLabel('Element, required').selectOption('Fire door');
  await getTitleInput(page).tap();
  await expect(getRadio(page, 'Yes')).not.toBeInViewport();

  await getButton(page, 'Save observation').tap();

  await expect(page.getByText('Choose Yes or No.')).toBeInViewport({ ratio: 1 });
});

test('stores a title of 100 emoji that was pasted with a NUL', async ({ page, phone, server }) => {
  const title = '🔥'.repeat(100);
  await phone.signIn();
  await openObservation(page, SITE_NAME, 7);

  await getTitleInput(page).fill(`${title}\0`);
  await getButton(page, 'Save observation').tap();

  await expectStoredObservations(server, [{ number: 7 }], title);
});

const UTC_OFFSETS_IN_MARCH = { 'Pacific/Auckland': '+13:00', 'America/Los_Angeles': '-07:00' };

for (const [timezoneId, utcOffset] of Object.entries(UTC_OFFSETS_IN_MARCH)) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    for (const time of ['00:30', '23:30']) {
      test(`stores 23 March when it is picked at ${time}`, async ({ page, phone, server }) => {
        await phone.signIn();
        await page.clock.setSystemTime(`2027-03-23T${time}${utcOffset}`);
        await openAssignment(page);
        await getButton(page, 'Add observation').tap();
        await getTitleInput(page).fill(TITLE);
        await fillRequiredAnswers(page);

        // The picker starts at the current date.
        await getButton(page, 'Fix by, Choose a date').tap();
        await getButton(page, 'Done').tap();
        await expect(page.getByText('23 March 2027')).toBeVisible();
        await getButton(page, 'Save observation').tap();

        await expectStoredObservations(server, [{ template_values: { fixBy: '2027-03-23' } }]);
      });
    }
  });
}
