import { screen } from '@testing-library/react-native';
import { EDITED_TITLE, renderOfflineEdit } from '../support/offlineEdit.js';
import { pressButton } from '../support/renderApp.js';

test('restarts with its data after an unexpected error', async () => {
  const app = await renderOfflineEdit();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  app.device.sqlite.interceptStatements(async (sql) => {
    if (sql.includes('first_photo_json')) throw new Error('disk I/O error');
  });
  await pressButton(/^Harbour Point/);
  await screen.findByText('Something went wrong');
  app.device.sqlite.interceptStatements(async () => {});
  consoleError.mockRestore();

  await pressButton('Restart');
  await pressButton(/^Harbour Point/);

  expect(await screen.findByText(EDITED_TITLE)).toBeOnTheScreen();
});
