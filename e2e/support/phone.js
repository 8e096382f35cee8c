import { expect } from '@playwright/test';
import { SETTING_KEYS } from '../../dev/preview/settingKeys.js';
import { INSPECTOR_LOGIN } from '../../dev/seed/logins.js';
import { openTab } from './controls.js';

const SYNC_TIMEOUT_MS = 60_000;

/** Controls what surrounds the app: launching, the network, storage and the system browser. */
export async function createPhone({ page, previewUrl, apiUrl }) {
  const context = page.context();
  const bundleUrlPattern = `${previewUrl}/**`;

  // Keeps Metro from reloading the page when a file changes during a test.
  await context.routeWebSocket(`${previewUrl.replace('http', 'ws')}/**`, () => {});
  await context.addInitScript(
    ({ origin, key, value }) => location.origin === origin && localStorage.setItem(key, value),
    { origin: previewUrl, key: SETTING_KEYS.apiUrl, value: apiUrl },
  );

  /** Starts the app, or kills and restarts it. Stored data is kept. */
  async function launch() {
    await page.goto(previewUrl);
  }

  async function setOnline(isOnline) {
    if (!isOnline) {
      // An installed app's code and assets need no network.
      await context.route(bundleUrlPattern, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      // Chromium treats a page served that way as public, and asks before it may call localhost.
      await context.grantPermissions(['local-network-access']);
    }
    await context.setOffline(!isOnline);
  }

  /** Taps the sign-in button, and returns the popup that shows the hosted page. */
  async function openSignInPage(button = page.getByRole('button', { name: /^Sign in/ })) {
    const [signInPage] = await Promise.all([page.waitForEvent('popup'), button.tap()]);
    return signInPage;
  }

  async function submitCredentials(signInPage, { email, password } = INSPECTOR_LOGIN) {
    await signInPage.getByLabel('Email').fill(email);
    await signInPage.getByLabel('Password', { exact: true }).fill(password);
    await signInPage.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
  }

  /** Launches the app, signs in, and waits for the Assignments screen. */
  async function signIn(login) {
    await launch();
    await submitCredentials(await openSignInPage(), login);
    await expect(page.getByRole('heading', { name: 'Assignments', exact: true })).toBeVisible();
  }

  /** From a tab screen: waits for every record and file, then shows the Assignments tab. */
  async function waitUntilSynced() {
    await openTab(page, 'Sync');
    const status = page.getByText(/^(Up to date|Saved work is synced)$/);
    await expect(status).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
    await openTab(page, 'Assignments');
  }

  async function setFreeBytes(byteCount) {
    await page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [SETTING_KEYS.freeBytes, byteCount],
    );
  }

  return {
    launch,
    restart: launch,
    setOnline,
    openSignInPage,
    submitCredentials,
    signIn,
    waitUntilSynced,
    setFreeBytes,
  };
}
