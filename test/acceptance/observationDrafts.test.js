import { screen, waitFor } from '@testing-library/react-native';
import { openAssignment, renderAssignment } from '../support/assignmentSteps.js';
import { findButton, pressButton, typeText } from '../support/controls.js';
import {
  leaveForm,
  listDrafts,
  openSavedForm,
  renderNewForm,
  TITLE_LABEL,
  waitForDraft,
} from '../support/formSteps.js';

afterEach(() => jest.restoreAllMocks());

test('does not push a draft', async () => {
  const app = await renderNewForm();
  await typeText(TITLE_LABEL, 'Loose handrail');
  await waitForDraft(app, { title: 'Loose handrail' });

  await app.syncNow();

  expect(app.office.listObservations()).toEqual([]);
});

test('restores the unsaved edit of an observation after a kill', async () => {
  const app = await renderAssignment({ observations: [{}] });
  await openSavedForm();
  await typeText('Note', 'Near the lift');
  await waitForDraft(app, { note: 'Near the lift' });

  await app.restart();
  await openAssignment();
  await openSavedForm();

  expect(screen.getByText('Draft restored. It is not saved yet.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Near the lift');
});

test('discards a restored draft from its banner', async () => {
  const app = await renderNewForm();
  await typeText(TITLE_LABEL, 'Loose handrail');
  await waitForDraft(app, { title: 'Loose handrail' });
  await app.restart();
  await pressButton(/^Loose handrail/);

  await pressButton('Discard');
  await pressButton('Discard draft');

  await findButton('Add observation');
  expect(listDrafts(app)).toEqual([]);
});

test('stores the last keystroke when the app moves to the background', async () => {
  const app = await renderNewForm();
  await typeText(TITLE_LABEL, 'Loose');
  await waitForDraft(app, { title: 'Loose' });
  await typeText(TITLE_LABEL, 'Loose handrail');

  app.device.setForeground(false);
  await app.waitUntilIdle();

  expect(listDrafts(app)).toMatchObject([{ title: 'Loose handrail' }]);
});

test('leaves an untouched form without a question or a draft', async () => {
  const app = await renderNewForm();
  await waitForDraft(app, { title: '' });

  await leaveForm();

  await waitFor(() => expect(listDrafts(app)).toEqual([]));
});

test('drops the draft of an edit that was typed back to the saved text', async () => {
  const app = await renderAssignment({ observations: [{}] });
  await openSavedForm();
  await typeText('Note', 'Near the lift');
  await waitForDraft(app, { note: 'Near the lift' });

  await typeText('Note', '');

  await waitFor(() => expect(listDrafts(app)).toEqual([]));
});

test('lists the draft with its latest title after Keep draft', async () => {
  const app = await renderNewForm();
  await typeText(TITLE_LABEL, 'Loose');
  await typeText(TITLE_LABEL, 'Loose handrail');
  await waitForDraft(app, { title: 'Loose handrail' });

  await leaveForm('Keep draft');

  expect(await findButton(/^Loose handrail/)).toBeOnTheScreen();
});

test('discards the draft on Back when asked to', async () => {
  const app = await renderNewForm();
  await typeText(TITLE_LABEL, 'Loose handrail');

  await leaveForm('Discard');
  await app.waitUntilIdle();

  expect(listDrafts(app)).toEqual([]);
});

test('stays in the form when Back is cancelled', async () => {
  await renderNewForm();
  await typeText(TITLE_LABEL, 'Loose handrail');
  await pressButton('Back');

  await pressButton('Continue editing');

  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Loose handrail');
});

describe('when the draft cannot be written', () => {
  async function typeWithFullDisk() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderNewForm();
    app.device.sqlite.interceptStatements(async (sql) => {
      if (sql.includes('INTO drafts')) throw new Error('database or disk is full');
    });
    await typeText(TITLE_LABEL, 'Loose handrail');
  }

  test('says so while the inspector types', async () => {
    await typeWithFullDisk();

    expect(await screen.findByText(/^Your draft could not be stored/)).toBeOnTheScreen();
  });

  test('stays in the form instead of keeping the draft', async () => {
    await typeWithFullDisk();
    await pressButton('Back');

    await pressButton('Keep draft');

    expect(await screen.findByText(/^The draft could not be stored/)).toBeOnTheScreen();
    expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Loose handrail');
  });
});
