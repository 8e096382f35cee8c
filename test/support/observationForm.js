import { screen, waitFor } from '@testing-library/react-native';
import { createTestServer, pressButton, renderSignedInApp } from './renderApp.js';

export const TITLE_LABEL = 'Title, required';

/** Signs in and opens an assignment that has one plan, a template of `fields` and `observations`. */
export async function renderAssignment({ fields = [], observations = [], status } = {}) {
  const server = createTestServer();
  const { office } = server;
  const template = office.addTemplate({ fields });
  const assignment = office.addAssignment({ templateId: template.id, status: status ?? 'planned' });
  const floorPlan = office.addFloorPlan({ assignmentId: assignment.id });
  const addedObservations = observations.map((observation) =>
    office.addObservation({ assignmentId: assignment.id, ...observation }),
  );
  const app = await renderSignedInApp({ server });
  await openAssignment();
  return { ...app, office, template, assignment, floorPlan, observations: addedObservations };
}

export const openAssignment = () => pressButton(/^Harbour Point/);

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
