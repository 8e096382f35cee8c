import { INSPECTOR_LOGIN, NEW_INSPECTOR_LOGIN } from '../../dev/seed/logins.js';
import { captureState } from '../support/captureState.js';
import { getButton, openTab } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { holdRequests } from '../support/holdRequests.js';
import { editObservation } from '../support/workSteps.js';

const MAX_FAILED_ATTEMPT_COUNT = 10;

test('sign-in', async ({ page, phone, server }) => {
  await phone.launch();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureState(page, 'sign-in-ready');

  await phone.setOnline(false);
  await expect(page.getByText(/^Connect to the internet/)).toBeVisible();
  await captureState(page, 'sign-in-offline');
  await phone.setOnline(true);

  const signInPage = await phone.openSignInPage();
  await captureState(page, 'sign-in-waiting');
  await signInPage.close();
  await expect(page.getByText(/^Sign-in was cancelled/)).toBeVisible();
  await captureState(page, 'sign-in-cancelled');

  await page.route(`${server.apiUrl}/auth/session`, (route) => route.abort());
  await phone.submitCredentials(await phone.openSignInPage());
  await expect(page.getByText(/^Signing in did not work/)).toBeVisible();
  await captureState(page, 'sign-in-failed');
});

test('first download', async ({ page, phone, server }) => {
  const pullPattern = `${server.apiUrl}/sync/pull*`;
  await page.route(pullPattern, (route) => route.abort());
  const releasePull = await holdRequests(page, pullPattern);
  await phone.launch();
  await phone.submitCredentials(await phone.openSignInPage());
  await expect(page.getByText('Downloading your assignments…')).toBeVisible();
  await captureState(page, 'sign-in-downloading');

  releasePull();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'sign-in-download-failed');
});

test('expired sign-in and another user', async ({ page, phone, server }) => {
  await phone.signIn();
  await phone.waitUntilSynced();
  await server.query('DELETE FROM sessions');
  await editObservation(page, 7, 'Fire door does not latch');
  await expect(page.getByText(/^Your sign-in has expired/).first()).toBeVisible();
  await expect(page.getByText('Observation 7 saved')).toBeHidden();
  await captureState(page, 'assignments-sign-in-expired');
  await openTab(page, 'Sync');
  await captureState(page, 'sync-sign-in-expired');

  await phone.submitCredentials(await phone.openSignInPage(), NEW_INSPECTOR_LOGIN);
  await expect(getButton(page, 'Switch back')).toBeVisible();
  await captureState(page, 'sign-in-other-user');
});

test('hosted sign-in page', async ({ page, phone, server }) => {
  await phone.launch();
  const signInPage = await phone.openSignInPage();
  await signInPage.setViewportSize(page.viewportSize());
  await expect(signInPage.getByLabel('Email')).toBeVisible();
  await captureState(signInPage, 'hosted-form');

  async function submitWrongPassword() {
    const loaded = signInPage.waitForEvent('load');
    await phone.submitCredentials(signInPage, { ...INSPECTOR_LOGIN, password: 'wrong password' });
    await loaded;
  }
  await submitWrongPassword();
  await expect(signInPage.getByRole('alert')).toBeVisible();
  await captureState(signInPage, 'hosted-wrong-password');

  for (let count = 0; count < MAX_FAILED_ATTEMPT_COUNT; count += 1) await submitWrongPassword();
  await expect(signInPage.getByText(/too many/i).first()).toBeVisible();
  await captureState(signInPage, 'hosted-too-many-attempts');

  await signInPage.goto(`${server.apiUrl}/auth/sign-in`);
  await expect(signInPage.getByLabel('Email')).toBeHidden();
  await captureState(signInPage, 'hosted-invalid-link');
});
