import { screen, waitFor } from '@testing-library/react-native';
import { TAB_ROLE } from '../../src/navigation/TabBar.js';
import { renderAssignment } from '../support/assignmentSteps.js';
import { openTab, pressButton } from '../support/controls.js';
import { openNewForm, saveForm, TITLE_LABEL } from '../support/formSteps.js';
import {
  EDITED_TITLE,
  listLocalTitles,
  listServerTitles,
  renderOfflineEdit,
} from '../support/offlineEdit.js';

async function renderTimedOutEdit() {
  const app = await renderOfflineEdit();
  app.server.switches.addFault('timeout', { path: '/sync/observations' });
  await app.goOnline();
  await app.waitUntilIdle();
  await openTab('Sync');
  return app;
}

async function renderRenumberedObservation() {
  const app = await renderAssignment({ status: 'in_progress' });
  await app.goOffline();
  await openNewForm();
  await saveForm('Loose handrail');
  await pressButton('Back');
  app.office.addObservation({ assignmentId: app.assignment.id });
  await app.goOnline();
  await app.waitUntilSynced();
  await openTab('Sync');
  return app;
}

test('acceptance check 10: a server deletion removes an observation that was edited locally', async () => {
  const app = await renderOfflineEdit();
  app.office.deleteObservation(app.observation.id);

  await app.goOnline();
  await app.waitUntilSynced();
  await openTab('Sync');

  expect(listLocalTitles(app)).toEqual([]);
  expect(await screen.findByText('Observation 1 was deleted')).toBeOnTheScreen();
});

test('counts a pending observation on the screen and on the tab', async () => {
  await renderOfflineEdit();

  await pressButton('Sync, 1 waiting', TAB_ROLE);

  expect(await screen.findByLabelText('1 pending observation')).toBeOnTheScreen();
});

test('says up to date after the pending observation is sent', async () => {
  const app = await renderOfflineEdit();
  await openTab('Sync');

  await app.goOnline();

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(listServerTitles(app)).toEqual([EDITED_TITLE]);
});

test('names a failed item with its reason and next retry', async () => {
  await renderTimedOutEdit();

  const name =
    /^Observation 1: Edited offline, Harbour Point, .*timed out\., Next try in under a minute\.$/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('opens the observation of a failed item', async () => {
  await renderTimedOutEdit();

  await pressButton(/^Observation 1: Edited offline/);

  expect(await screen.findByLabelText(TITLE_LABEL)).toHaveDisplayValue(EDITED_TITLE);
});

test('Retry sends a failed item', async () => {
  const app = await renderTimedOutEdit();
  app.server.switches.clearFaults();

  await pressButton('Retry');
  await app.waitUntilSynced();

  expect(listServerTitles(app)).toEqual([EDITED_TITLE]);
});

test('keeps the notification of a renumbered observation across a restart', async () => {
  const app = await renderRenumberedObservation();

  await app.restart();
  await openTab('Sync');

  expect(await screen.findByText('Observation 1 is now number 2')).toBeOnTheScreen();
});

test('removes a dismissed notification', async () => {
  await renderRenumberedObservation();

  await pressButton('Dismiss: Observation 1 is now number 2');

  await waitFor(() => expect(screen.queryByText('Changes to know about')).toBeNull());
});

test('reports an edit that a newer one replaced', async () => {
  const app = await renderOfflineEdit();
  app.office.updateObservation(app.observation.id, {
    title: 'Newer',
    updatedAt: '2099-01-01T00:00:00.000Z',
  });

  await app.goOnline();
  await openTab('Sync');

  expect(await screen.findByText('Your edit to observation 1 was replaced')).toBeOnTheScreen();
});
