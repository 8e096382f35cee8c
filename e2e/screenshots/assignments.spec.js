import { NEW_INSPECTOR_LOGIN } from '../../dev/seed/logins.js';
import { openAssignment, SITE_NAME } from '../support/assignmentSteps.js';
import { captureState } from '../support/captureState.js';
import { getButton, goBack, openTab } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { holdRequests } from '../support/holdRequests.js';
import { addObservation, keepDraft, waitUntilToastHides } from '../support/workSteps.js';

const LONG_SITE_NAME = `${SITE_NAME} ${'and the Quayside Conference Centre '.repeat(4)}`.slice(
  0,
  120,
);
const LONG_TITLE = 'Fire door between the corridor and the plant room does not close '
  .repeat(2)
  .slice(0, 100);

test('empty list', async ({ page, phone, server }) => {
  await phone.signIn(NEW_INSPECTOR_LOGIN);
  await expect(page.getByText('No assignments yet.')).toBeVisible();
  await captureState(page, 'assignments-empty');

  const releasePull = await holdRequests(page, `${server.apiUrl}/sync/pull*`);
  await getButton(page, 'Sync now').tap();
  await captureState(page, 'assignments-refreshing');
  releasePull();
});

test('list', async ({ page, phone }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  await captureState(page, 'assignments-list');

  await page.getByLabel('Search site or building').fill('airport');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureState(page, 'assignments-no-match');
  await getButton(page, 'Show all assignments').tap();

  await phone.setOnline(false);
  await openAssignment(page);
  await addObservation(page, 'Extinguisher past its service date');
  await keepDraft(page, 'Damp patch above the window');
  await waitUntilToastHides(page);
  await captureState(page, 'detail-with-draft');
  await goBack(page);
  await captureState(page, 'assignments-offline');
});

test('detail', async ({ page, phone, server }) => {
  await server.query(
    `DELETE FROM floor_plans USING assignments a WHERE a.id = assignment_id AND site_name LIKE 'Canal%'`,
  );
  await phone.signIn();
  await phone.waitUntilSynced();

  await openAssignment(page, 'Canal Street');
  await expect(page.getByText('No floor plans')).toBeVisible();
  await captureState(page, 'detail-no-plans');
  await goBack(page);

  await openAssignment(page, 'Elmfield');
  await expect(getButton(page, 'Start inspection')).toBeVisible();
  await captureState(page, 'detail-planned-no-observations');
  await goBack(page);

  await openAssignment(page);
  await expect(getButton(page, 'Mark complete')).toBeVisible();
  await captureState(page, 'detail-in-progress');

  await getButton(page, 'Search observations').tap();
  await page.getByLabel('Search title, note or number').fill('door');
  await captureState(page, 'detail-filtered');
  await getButton(page, 'Close search').tap();

  await getButton(page, 'Mark complete').tap();
  await expect(page.getByText('Inspection complete')).toBeVisible();
  await captureState(page, 'detail-completion-confirmed');
  await getButton(page, 'Back to assignments').tap();
  await page.getByRole('radio', { name: 'Completed' }).tap();
  await openAssignment(page);
  await expect(getButton(page, 'Reopen')).toBeVisible();
  await captureState(page, 'detail-completed');
});

test('blocked completion and reassignment', async ({ page, phone, server }) => {
  await server.query(`UPDATE observations SET template_values = '{}' WHERE number = 6`);
  await phone.signIn();
  await phone.waitUntilSynced();
  await openAssignment(page);
  await keepDraft(page, 'Damp patch above the window');
  await waitUntilToastHides(page);
  await getButton(page, 'Mark complete').tap();
  await expect(page.getByText('Not ready to complete')).toBeVisible();
  await captureState(page, 'detail-completion-blocked');

  await server.query(
    'UPDATE assignments SET assignee_id = (SELECT id FROM users WHERE email = $1) WHERE site_name = $2',
    [NEW_INSPECTOR_LOGIN.email, SITE_NAME],
  );
  await phone.restart();
  await phone.waitUntilSynced();
  await openTab(page, 'Assignments');
  await openAssignment(page);
  await expect(page.getByText(/^This is no longer assigned to you/)).toBeVisible();
  await captureState(page, 'detail-no-longer-assigned');
});

test('long text', async ({ page, phone, server }) => {
  await server.query('UPDATE assignments SET site_name = $1 WHERE site_name = $2', [
    LONG_SITE_NAME,
    SITE_NAME,
  ]);
  await server.query('UPDATE observations SET title = $1, number = 407 WHERE number = 7', [
    LONG_TITLE,
  ]);
  await phone.signIn();
  await phone.waitUntilSynced();
  await page.getByRole('radio', { name: 'In progress' }).tap();
  await captureState(page, 'assignments-long-text');

  await openAssignment(page);
  await expect(getButton(page, 'Mark complete')).toBeVisible();
  await captureState(page, 'detail-long-text');
  await getButton(page, 'Search observations').tap();
  await captureState(page, 'detail-long-title');
});
