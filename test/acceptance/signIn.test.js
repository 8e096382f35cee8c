import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/controls.js';
import {
  EDITED_TITLE,
  listLocalTitles,
  listServerTitles,
  renderOfflineEdit,
} from '../support/offlineEdit.js';
import { renderApp } from '../support/renderApp.js';

async function renderExpiredSession() {
  const app = await renderOfflineEdit();
  app.office.expireSessions();
  await app.goOnline();
  await screen.findByText(/^Your sign-in has expired/);
  return app;
}

async function renderAccountConflict() {
  const app = await renderExpiredSession();
  app.device.email = app.office.addUser({ email: 'colleague@example.com' }).email;
  await pressButton('Sign in');
  await screen.findByText(/^This phone holds unsynced work by inspector@example.com/);
  return app;
}

test('asks for a connection when offline without a session', async () => {
  const app = await renderApp();

  await app.goOffline();

  expect(
    await screen.findByText('Connect to the internet to sign in for the first time.'),
  ).toBeOnTheScreen();
});

test('says so when the browser is closed without signing in', async () => {
  const app = await renderApp();
  app.device.cancelsSignIn = true;

  await pressButton('Sign in');

  expect(await screen.findByText(/^Sign-in was cancelled/)).toBeOnTheScreen();
});

test('repeats a failed first download on request', async () => {
  const app = await renderApp();
  app.server.switches.addFault('serverError', { path: '/sync/pull', count: 1 });
  await pressButton('Sign in');

  await pressButton('Try again');

  expect(await screen.findByText('No assignments yet.')).toBeOnTheScreen();
});

test('says so when "Use another account" cannot clear the phone', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp();
  app.server.switches.addFault('serverError', { path: '/sync/pull' });
  await pressButton('Sign in');
  await screen.findByText(/^Your assignments could not be downloaded/);
  app.device.failOperation('keyValueStore.removeItem', 1);

  await pressButton('Use another account');

  expect(await screen.findByText('Signing out did not work. Try again.')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('sends pending work after signing in again', async () => {
  const app = await renderExpiredSession();

  await pressButton('Sign in');
  await app.waitUntilSynced();

  expect(listServerTitles(app)).toEqual([EDITED_TITLE]);
});

test('does not prompt for sign-in while offline', async () => {
  const app = await renderExpiredSession();

  await app.goOffline();

  expect(screen.queryByText(/^Your sign-in has expired/)).toBeNull();
});

test("shows nothing of the owner's work to another user", async () => {
  await renderAccountConflict();

  expect(screen.queryByText(/Harbour Point|Edited offline/)).toBeNull();
});

test("sends the owner's work after switching back", async () => {
  const app = await renderAccountConflict();
  await pressButton('Switch back');
  app.device.email = app.server.user.email;

  await app.signIn();
  await app.waitUntilSynced();

  expect(listServerTitles(app)).toEqual([EDITED_TITLE]);
});

test("discards the owner's work after two confirmations", async () => {
  const app = await renderAccountConflict();
  await pressButton('Discard their work');
  await pressButton('Continue anyway');

  await pressButton('Delete and continue');

  expect(await screen.findByText('No assignments yet.')).toBeOnTheScreen();
  expect(listLocalTitles(app)).toEqual([]);
});
