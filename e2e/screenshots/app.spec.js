import { captureState } from '../support/captureState.js';
import { getButton } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';

test('splash', async ({ page, phone }) => {
  // The app waits for its database, which runs in a worker in the browser.
  await page.addInitScript(() => (Worker.prototype.postMessage = () => {}));
  await phone.launch();
  await expect(page.getByLabel('Floornote is starting')).toBeVisible();
  await captureState(page, 'app-splash');
});

test('loading assignments', async ({ page, phone }) => {
  await phone.signIn();
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function postUnlessListQuery(message, ...rest) {
      if (!message.data?.source?.includes('cover_plan_id'))
        postMessage.call(this, message, ...rest);
    };
  });
  await phone.restart();
  await expect(page.getByLabel('Loading assignments')).toBeVisible();
  await captureState(page, 'assignments-loading');
});

test('unexpected error', async ({ page, phone, server, consoleProblems }) => {
  await page.route(`${server.apiUrl}/sync/pull*`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const assignment of json.assignments) assignment.dueDate = 'not a date';
    await route.fulfill({ response, json });
  });
  await phone.launch();
  await phone.submitCredentials(await phone.openSignInPage());
  await expect(getButton(page, 'Restart')).toBeVisible();
  await captureState(page, 'app-unexpected-error');
  consoleProblems.length = 0;
});
