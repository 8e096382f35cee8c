import { screen } from '@testing-library/react-native';
import { format, subDays } from 'date-fns';
import { openAssignment } from '../support/assignmentSteps.js';
import { findButton, pressButton, typeText } from '../support/controls.js';
import { openNewForm, saveForm, TITLE_LABEL, waitForDraft } from '../support/formSteps.js';
import { createTestServer, renderSignedInApp } from '../support/renderApp.js';

const CARD_PATTERN = /, \d+ observations?/;

function renderAssignments(assignments, server = createTestServer()) {
  for (const assignment of assignments) server.office.addAssignment(assignment);
  return renderSignedInApp({ server });
}

const listSiteNames = () =>
  screen
    .queryAllByRole('button', { name: CARD_PATTERN })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);

test('groups assignments by status', async () => {
  await renderAssignments([
    { siteName: 'Alpha', status: 'completed' },
    { siteName: 'Beta', status: 'in_progress' },
    { siteName: 'Gamma', status: 'planned' },
  ]);

  expect(listSiteNames()).toEqual(['Gamma', 'Beta', 'Alpha']);
});

test('sorts a group by due date, with undated assignments last', async () => {
  await renderAssignments([
    { siteName: 'Alpha', dueDate: null },
    { siteName: 'Beta', dueDate: '2099-05-02' },
    { siteName: 'Gamma', dueDate: '2099-05-01' },
  ]);

  expect(listSiteNames()).toEqual(['Gamma', 'Beta', 'Alpha']);
});

test('marks an overdue assignment', async () => {
  await renderAssignments([{ dueDate: format(subDays(new Date(), 2), 'yyyy-MM-dd') }]);

  expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
});

test('searches the building, ignoring case and accents', async () => {
  await renderAssignments([{ siteName: 'Alpha', building: 'Bâtiment Est' }, { siteName: 'Beta' }]);

  await typeText('Search site or building', 'BATIMENT');

  expect(listSiteNames()).toEqual(['Alpha']);
});

test('filters by status', async () => {
  await renderAssignments([{ siteName: 'Alpha', status: 'completed' }, { siteName: 'Beta' }]);

  await pressButton('Completed', 'radio');

  expect(listSiteNames()).toEqual(['Alpha']);
});

test('clears a search without matches', async () => {
  await renderAssignments([{ siteName: 'Alpha' }]);
  await typeText('Search site or building', 'zzz');

  await pressButton('Show all assignments');

  expect(listSiteNames()).toEqual(['Alpha']);
});

test('says that an assignment is ready offline once its plans are downloaded', async () => {
  const server = createTestServer();
  server.office.addFloorPlan({ assignmentId: server.office.addAssignment().id });

  await renderSignedInApp({ server });

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('counts the plans that could not be downloaded', async () => {
  const server = createTestServer();
  const plan = server.office.addFloorPlan({ assignmentId: server.office.addAssignment().id });
  server.switches.addFault('serverError', { path: `/media/${plan.imageKey}` });

  await renderSignedInApp({ server });

  expect(screen.getByText('1 plan not downloaded')).toBeOnTheScreen();
});

test('counts an observation saved offline as unsynced', async () => {
  const app = await renderAssignments([{ status: 'in_progress' }]);
  await app.goOffline();
  await openAssignment();
  await openNewForm();
  await saveForm('Loose handrail');

  await pressButton('Back');

  expect(await findButton(/1 observation, 1 unsynced/)).toBeOnTheScreen();
});

test('offers the newest draft at launch', async () => {
  const app = await renderAssignments([{}]);
  await openAssignment();
  await openNewForm();
  await typeText(TITLE_LABEL, 'Loose handrail');
  await waitForDraft(app, { title: 'Loose handrail' });

  await app.restart();
  await pressButton('Loose handrail, Unsaved draft · Harbour Point');

  expect(await screen.findByLabelText(TITLE_LABEL)).toHaveDisplayValue('Loose handrail');
});
