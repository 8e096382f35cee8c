import { screen, waitFor } from '@testing-library/react-native';
import { renderAssignment } from './assignmentSteps.js';
import { pressButton, typeText } from './controls.js';

export const TITLE_LABEL = 'Title, required';

export async function openNewForm() {
  await pressButton('Add observation');
  await screen.findByLabelText(TITLE_LABEL);
}

export async function openSavedForm(number = 1) {
  await pressButton(new RegExp(`^Observation ${number},`));
  await screen.findByRole('heading', { name: `Observation ${number}` });
}

export async function renderNewForm(options) {
  const app = await renderAssignment(options);
  await openNewForm();
  return app;
}

export function waitUntilFormCloses() {
  return waitFor(() => expect(screen.queryByText('Severity')).toBeNull());
}

/** Saves, and resolves to the observations that the server holds afterwards. */
export async function saveAndSync(app, buttonName = 'Save observation') {
  await pressButton(buttonName);
  await waitUntilFormCloses();
  await app.waitUntilSynced();
  return app.office.listObservations();
}

export function listDrafts({ device }) {
  const rows = device.sqlite.selectAll('SELECT content_json FROM drafts');
  return rows.map((row) => JSON.parse(row.content_json));
}

export function waitForDraft(app, expectedContent) {
  return waitFor(() => expect(listDrafts(app)).toMatchObject([expectedContent]));
}

export async function saveForm(title) {
  if (title) await typeText(TITLE_LABEL, title);
  await pressButton('Save observation');
  await waitUntilFormCloses();
}

/** Presses Back, then the button `choice` of the sheet that asks about unsaved changes. */
export async function leaveForm(choice) {
  await pressButton('Back');
  if (choice) await pressButton(choice);
  await waitUntilFormCloses();
}
