import {
  completeDeletionRequest,
  receiveDeletionRequest,
} from '../../server/src/services/office/deletionRequests.js';
import { openAssignment, openObservation, SITE_NAME } from '../support/assignmentSteps.js';
import { captureState } from '../support/captureState.js';
import { getButton, goBack, openTab } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { holdRequests } from '../support/holdRequests.js';
import { takePhoto } from '../support/photoSteps.js';
import {
  addObservation,
  editObservation,
  keepDraft,
  waitUntilToastHides,
} from '../support/workSteps.js';

async function recordOfflineWork(page, phone) {
  await phone.signIn();
  await phone.waitUntilSynced();
  await phone.setOnline(false);
  await openObservation(page, SITE_NAME, 7);
  await takePhoto(page);
  await takePhoto(page);
  await goBack(page);
  await addObservation(page, 'Extinguisher past its service date');
  await goBack(page);
  await waitUntilToastHides(page);
}

test('never synced', async ({ page, phone, server }) => {
  // Only the first page arrives, as when the signal is lost during a large first download.
  await server.query(`
    INSERT INTO observations (assignment_id, number, title, severity, template_id, template_version)
    SELECT assignment_id, series, title, severity, template_id, template_version
    FROM observations, generate_series(100, 300) series WHERE number = 7`);
  await page.route(`${server.apiUrl}/sync/pull?*cursor=*`, (route) => route.abort());
  await phone.signIn();
  await expect(page.getByText(/^Earlier observations/)).toBeVisible();
  await captureState(page, 'assignments-first-download');
  await openTab(page, 'Sync');
  await expect(page.getByText('Sync did not finish')).toBeVisible();
  await captureState(page, 'sync-never-synced');
});

test('pending work', async ({ page, phone, server }) => {
  await recordOfflineWork(page, phone);
  await openTab(page, 'Sync');
  await captureState(page, 'sync-offline');

  const releaseUploads = await holdRequests(page, `${server.apiUrl}/media`);
  await phone.setOnline(true);
  await expect(page.getByText(/^Uploading photo/)).toBeVisible();
  await captureState(page, 'sync-in-progress');
  releaseUploads();
  await expect(page.getByText('Up to date')).toBeVisible();
  await captureState(page, 'sync-up-to-date');

  await openTab(page, 'Assignments');
  await openAssignment(page);
  await getButton(page, 'Add observation').tap();
  await takePhoto(page);
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await goBack(page);
  await getButton(page, 'Keep draft').tap();
  await keepDraft(page, 'Damp patch above the window');
  await goBack(page);
  await waitUntilToastHides(page);
  await openTab(page, 'Sync');
  await expect(page.getByText('1 change waiting')).toBeVisible();
  await captureState(page, 'sync-pending');
});

test('failures and notifications', async ({ page, phone, server }) => {
  await recordOfflineWork(page, phone);
  await editObservation(page, 6, 'Crack beside the door frame');
  await server.query('DELETE FROM observations WHERE number = 6');
  await server.query('UPDATE observations SET number = 8 WHERE number = 5');
  await page.route(`${server.apiUrl}/media`, (route) =>
    route.continue({ postData: route.request().postDataBuffer()?.subarray(0, 500) }),
  );
  await waitUntilToastHides(page);
  await openTab(page, 'Sync');
  await phone.setOnline(true);
  await expect(page.getByText('2 changes could not be sent')).toBeVisible();
  await captureState(page, 'sync-failed-items');

  await page.unrouteAll();
  await getButton(page, 'Retry').first().tap();
  await expect(page.getByText('Up to date')).toBeVisible();
  await captureState(page, 'sync-notifications');
});

test('sign-out', async ({ page, phone }) => {
  await recordOfflineWork(page, phone);
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').tap();
  await captureState(page, 'account-unsynced-warning');
  await getButton(page, 'Sign out anyway').tap();
  await captureState(page, 'account-unsynced-second-warning');
  await getButton(page, 'Keep the work').tap();

  await phone.setOnline(true);
  await phone.waitUntilSynced();
  await openTab(page, 'Account');
  await captureState(page, 'account-default');
  await getButton(page, 'Sign out').tap();
  await captureState(page, 'account-sign-out');
});

test('data deletion', async ({ page, phone, server }) => {
  async function captureStatus(label) {
    await phone.restart();
    await openTab(page, 'Account');
    await expect(page.getByText(label, { exact: true })).toBeVisible();
    await captureState(page, `account-deletion-${label.toLowerCase()}`);
  }

  await phone.signIn();
  await phone.waitUntilSynced();
  await phone.setOnline(false);
  await openTab(page, 'Account');
  await getButton(page, /^Request data deletion/).tap();
  await captureState(page, 'account-deletion-confirmation');
  await getButton(page, 'Send request').tap();
  await expect(page.getByText('It will be sent with the next sync.')).toBeVisible();
  await captureState(page, 'account-deletion-queued');

  await phone.setOnline(true);
  await captureStatus('Sent');
  const [{ id: requestId }] = await server.query('SELECT id FROM deletion_requests');
  await receiveDeletionRequest(server, { requestId });
  await captureStatus('Received');
  await completeDeletionRequest(server, { requestId, observations: 'keep' });
  await captureStatus('Done');
});
