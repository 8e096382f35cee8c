import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { findButton, getButton, openTab, pressButton } from '../support/controls.js';
import { EDITED_TITLE, listLocalTitles, renderOfflineEdit } from '../support/offlineEdit.js';
import { renderSignedInApp } from '../support/renderApp.js';

async function openSignOutWarning() {
  const app = await renderOfflineEdit();
  await openTab('Account');
  await pressButton('Sign out');
  await screen.findByText('1 change is not synced');
  return app;
}

async function requestDeletion() {
  await openTab('Account');
  await pressButton(/^Request data deletion/);
  await pressButton('Send request');
}

test('shows the name, email and version', async () => {
  const app = await renderSignedInApp();

  await openTab('Account');

  expect(screen.getByText('Demo Inspector')).toBeOnTheScreen();
  expect(screen.getByText('inspector@example.com')).toBeOnTheScreen();
  expect(screen.getByText(`Floornote ${app.device.services.appVersion}`)).toBeOnTheScreen();
});

test('acceptance check 11: sign-out warns of unsynced data, and cancelling keeps it', async () => {
  const app = await openSignOutWarning();
  expect(screen.getByText(/^Signing out removes 1 observation from this phone/)).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(screen.getByText('inspector@example.com')).toBeOnTheScreen();
  expect(listLocalTitles(app)).toEqual([EDITED_TITLE]);
});

test('the first confirmation alone removes nothing', async () => {
  const app = await openSignOutWarning();

  await pressButton('Sign out anyway');

  expect(screen.getByText('Delete this work for good?')).toBeOnTheScreen();
  expect(listLocalTitles(app)).toEqual([EDITED_TITLE]);
});

test('the second confirmation wipes rows, files and the token', async () => {
  const app = await openSignOutWarning();
  await pressButton('Sign out anyway');

  await pressButton('Delete and sign out');
  await findButton('Sign in');

  expect(listLocalTitles(app)).toEqual([]);
  expect(app.device.disk.listPaths('plans')).toEqual([]);
  expect(app.device.secureItems.size).toBe(0);
});

// iOS does not present a modal while the previous one is being dismissed.
test('the sign-out sheet keeps its modal when the pending work syncs', async () => {
  const app = await openSignOutWarning();
  const modal = screen.UNSAFE_getByType(Modal).instance;

  await app.goOnline();

  await screen.findByText('Sign out?');
  expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
});

test('Sync first leads to the Sync screen', async () => {
  await openSignOutWarning();

  await pressButton('Sync first');

  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
});

test('acceptance check 12: a confirmed deletion request shows as sent and is on the server', async () => {
  const app = await renderSignedInApp();

  await requestDeletion();

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(app.server.office.listDeletionRequests()).toMatchObject([{ userId: app.server.user.id }]);
});

test('a deletion request made offline has no status until it is sent', async () => {
  const app = await renderSignedInApp();
  await app.goOffline();

  await requestDeletion();
  await screen.findByText('It will be sent with the next sync.');
  expect(screen.queryByText('Sent')).toBeNull();
  await app.goOnline();

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('shows that the office received the deletion request', async () => {
  const app = await renderSignedInApp();
  await requestDeletion();
  await screen.findByText('Sent');
  app.server.office.setDeletionRequestStatus(app.server.user.id, 'received');

  await app.syncNow();

  expect(await screen.findByText('Received')).toBeOnTheScreen();
});

test('offers to clear the phone once the account is erased', async () => {
  const app = await renderSignedInApp();
  await requestDeletion();
  await screen.findByText('Sent');
  app.server.office.eraseAccount(app.server.user.id);

  await app.syncNow();

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(getButton('Clear this phone')).toBeOnTheScreen();
});

test('sign-out warns of a deletion request that has not been sent', async () => {
  const app = await renderSignedInApp();
  await app.goOffline();
  await requestDeletion();

  await pressButton('Sign out');

  expect(await screen.findByText(/^Signing out removes 1 data deletion request/)).toBeOnTheScreen();
});

test('a sync requested for an erased account says why nothing syncs', async () => {
  const app = await renderSignedInApp();
  app.server.office.eraseAccount(app.server.user.id);

  await pressButton('Sync now');

  expect(await screen.findByText(/^Your account was deleted/)).toBeOnTheScreen();
});
