import { screen } from '@testing-library/react-native';
import { renderAssignment } from '../support/assignmentSteps.js';
import { findButton, getButton, pressButton, typeText } from '../support/controls.js';
import { leaveForm, openNewForm, TITLE_LABEL } from '../support/formSteps.js';

const REQUIRED_FIELD = { key: 'room', label: 'Room', type: 'text', required: true };
const OBSERVATIONS = [
  { title: 'Crack in wall', severity: 'high' },
  { title: 'Loose handrail', severity: 'low', note: 'Beside the café' },
];

const listRowLabels = () =>
  screen
    .queryAllByRole('button', { name: /^Observation \d+,/ })
    .map((row) => row.props.accessibilityLabel);

async function getServerStatus(app) {
  await app.waitUntilSynced();
  return app.office.getAssignment(app.assignment.id).status;
}

async function keepNewDraft(title) {
  await openNewForm();
  await typeText(TITLE_LABEL, title);
  await leaveForm('Keep draft');
}

test('acceptance check 9: Mark complete without observations is blocked with a reason', async () => {
  const app = await renderAssignment({ status: 'in_progress' });

  await pressButton('Mark complete');

  expect(await screen.findByText('Add at least one observation.')).toBeOnTheScreen();
  expect(await getServerStatus(app)).toBe('in_progress');
});

test('Start inspection moves a planned assignment to in progress', async () => {
  const app = await renderAssignment();

  await pressButton('Start inspection');

  expect(await findButton('Mark complete')).toBeOnTheScreen();
  expect(await getServerStatus(app)).toBe('in_progress');
});

test('Mark complete sends the status without a further tap', async () => {
  const app = await renderAssignment({ status: 'in_progress', observations: OBSERVATIONS });

  await pressButton('Mark complete');

  expect(await screen.findByText('Inspection complete')).toBeOnTheScreen();
  expect(await getServerStatus(app)).toBe('completed');
});

test('a blocked completion leads to the errors of the invalid observation', async () => {
  await renderAssignment({
    status: 'in_progress',
    fields: [REQUIRED_FIELD],
    observations: [OBSERVATIONS[0]],
  });
  await pressButton('Mark complete');

  await pressButton('Observation 1: Crack in wall, 1 answer to add or correct.');

  expect(await screen.findByText('1 field needs attention')).toBeOnTheScreen();
});

test('a blocked completion leads to the draft', async () => {
  await renderAssignment({ status: 'in_progress', observations: OBSERVATIONS });
  await keepNewDraft('Damp patch');
  await pressButton('Mark complete');

  await pressButton('Damp patch, Save or discard this draft.');

  expect(await screen.findByLabelText(TITLE_LABEL)).toHaveDisplayValue('Damp patch');
});

test('a completed assignment offers no way to add an observation', async () => {
  await renderAssignment({ status: 'completed', observations: OBSERVATIONS });

  await findButton('Reopen');

  expect(screen.queryByRole('button', { name: 'Add observation' })).toBeNull();
});

test('Reopen moves a completed assignment back to in progress', async () => {
  const app = await renderAssignment({ status: 'completed', observations: OBSERVATIONS });

  await pressButton('Reopen');

  expect(await findButton('Add observation')).toBeOnTheScreen();
  expect(await getServerStatus(app)).toBe('in_progress');
});

test('filters observations by severity', async () => {
  await renderAssignment({ observations: OBSERVATIONS });

  await pressButton('High 1', 'radio');

  expect(listRowLabels()).toEqual(['Observation 1, Crack in wall, High, No plan']);
});

test('searches the notes of observations', async () => {
  await renderAssignment({ observations: OBSERVATIONS });
  await pressButton('Search observations');

  await typeText('Search title, note or number', 'CAFE');

  expect(listRowLabels()).toEqual(['Observation 2, Loose handrail, Low, No plan']);
});

test('keeps a reassigned assignment while it has a draft', async () => {
  const app = await renderAssignment();
  await keepNewDraft('Damp patch');
  const colleague = app.office.addUser({ email: 'colleague@example.com' });
  app.office.updateAssignment(app.assignment.id, { assigneeId: colleague.id });

  await app.syncNow();

  expect(await screen.findByText(/^This is no longer assigned to you/)).toBeOnTheScreen();
  expect(getButton(/^Damp patch, Unsaved draft/)).toBeOnTheScreen();
});

test('says so when the office deletes the open assignment', async () => {
  const app = await renderAssignment();
  app.office.deleteAssignment(app.assignment.id);

  await app.syncNow();

  expect(await screen.findByText('No longer on your list')).toBeOnTheScreen();
});
