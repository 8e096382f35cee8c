import { screen } from '@testing-library/react-native';
import { openAssignment } from '../support/assignmentSteps.js';
import { pressButton } from '../support/controls.js';
import { EDITED_TITLE, renderOfflineEdit } from '../support/offlineEdit.js';

test('restarts with its data after an unexpected error', async () => {
  const app = await renderOfflineEdit();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  app.device.sqlite.interceptStatements(async (sql) => {
    if (sql.includes('first_photo_json')) throw new Error('disk I/O error');
  });
  await openAssignment();
  await screen.findByText('Something went wrong');
  app.device.sqlite.interceptStatements(async () => {});
  consoleError.mockRestore();

  await pressButton('Restart');
  await openAssignment();

  expect(await screen.findByText(EDITED_TITLE)).toBeOnTheScreen();
});
