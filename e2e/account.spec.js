import { openAssignment } from './support/assignmentSteps.js';
import { getButton, openTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { editObservation, requestDataDeletion } from './support/workSteps.js';

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
});

test('acceptance check 10: a deletion in PostgreSQL removes an observation that was edited locally', async ({
  page,
  phone,
  server,
}) => {
  await phone.setOnline(false);
  await editObservation(page, 7, 'Edited offline');
  await server.query('DELETE FROM observations WHERE number = 7');

  await phone.setOnline(true);
  await phone.waitUntilSynced();
  await openAssignment(page);

  await expect(getButton(page, /^Observation 6,/)).toBeVisible();
  await expect(getButton(page, /^Observation 7,/)).toBeHidden();
  expect(await server.query('SELECT id FROM observations WHERE number = 7')).toEqual([]);
});

test('acceptance check 12: a deletion request shows as sent and is in PostgreSQL', async ({
  page,
  server,
}) => {
  await requestDataDeletion(page);

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  expect(await server.query('SELECT status FROM deletion_requests')).toEqual([{ status: 'sent' }]);
});

test('signing out revokes the token', async ({ page, server }) => {
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').tap();

  await getButton(page.getByRole('dialog'), 'Sign out').tap();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => server.query('SELECT 1 FROM sessions')).toEqual([]);
});
