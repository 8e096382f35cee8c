import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FIELD_TYPES } from '../../src/components/Form/fieldTypes.js';
import { renderAssignment } from '../support/assignmentSteps.js';
import { getButton, pressButton, typeText } from '../support/controls.js';
import {
  listDrafts,
  openNewForm,
  openSavedForm,
  renderNewForm,
  saveAndSync,
  TITLE_LABEL,
  waitForDraft,
  waitUntilFormCloses,
} from '../support/formSteps.js';

const ELEMENT_FIELD = {
  key: 'element',
  label: 'Element',
  type: 'choice',
  required: true,
  options: ['Door', 'Wall'],
};

function createTextFields(count, changes) {
  return Array.from({ length: count }, (_, index) => ({
    key: `item${index}`,
    label: `Item ${index}`,
    type: 'text',
    ...changes,
  }));
}

afterEach(() => jest.restoreAllMocks());

describe('validation', () => {
  test('acceptance check 5: an empty required choice shows an inline error and nothing is saved', async () => {
    const app = await renderNewForm({ fields: [ELEMENT_FIELD] });
    await typeText(TITLE_LABEL, 'Fire door does not close');

    await pressButton('Save observation');

    expect(await screen.findByText('Choose an option.')).toBeOnTheScreen();
    expect(app.device.sqlite.selectAll('SELECT id FROM observations')).toEqual([]);
  });

  test('announces how many fields need attention', async () => {
    await renderNewForm({ fields: createTextFields(40, { required: true }) });

    await pressButton('Save observation');

    expect(await screen.findByText('41 fields need attention')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '41 fields need attention',
    );
  });

  test('removes an error as soon as its field is corrected', async () => {
    await renderNewForm({ fields: [ELEMENT_FIELD] });
    await pressButton('Save observation');

    await pressButton('Door', 'radio');

    expect(await screen.findByText('1 field needs attention')).toBeOnTheScreen();
    expect(screen.queryByText('Choose an option.')).toBeNull();
  });

  test('shows the errors at once when opened from a blocked completion', async () => {
    await renderAssignment({ status: 'in_progress', fields: [ELEMENT_FIELD], observations: [{}] });
    await pressButton('Mark complete');

    await pressButton(/^Observation 1[^,]/);

    expect(await screen.findByText('Choose an option.')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('needs only a title with an empty template', async () => {
    const app = await renderNewForm();

    await typeText(TITLE_LABEL, 'Loose handrail');

    expect(await saveAndSync(app)).toMatchObject([
      { number: 1, title: 'Loose handrail', severity: 'medium', note: '', floorPlanId: null },
    ]);
  });

  test('confirms the number that the header showed', async () => {
    await renderNewForm({ observations: [{ number: 6 }] });
    expect(screen.getByRole('heading', { name: 'Observation 7' })).toBeOnTheScreen();
    await typeText(TITLE_LABEL, 'Loose handrail');

    await pressButton('Save observation');

    expect(await screen.findByText('Observation 7 saved')).toBeOnTheScreen();
  });

  test('stores one observation after a double tap', async () => {
    const app = await renderNewForm();
    await typeText(TITLE_LABEL, 'Loose handrail');
    const saveButton = getButton('Save observation');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilFormCloses();

    expect(app.device.sqlite.selectAll('SELECT id FROM observations')).toHaveLength(1);
    expect(getButton('Add observation')).toBeOnTheScreen();
  });

  test('shows a failed save and keeps the draft', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderNewForm();
    await typeText(TITLE_LABEL, 'Loose handrail');
    app.device.sqlite.interceptStatements(async (sql) => {
      if (sql.includes('INSERT INTO observations')) throw new Error('database or disk is full');
    });

    await pressButton('Save observation');

    expect(await screen.findByText(/^The observation could not be saved/)).toBeOnTheScreen();
    await waitForDraft(app, { title: 'Loose handrail' });
  });

  test('leaves no draft behind after an edit', async () => {
    const app = await renderAssignment({ observations: [{}] });
    await openSavedForm();
    await typeText('Note', 'Near the lift');

    expect(await saveAndSync(app)).toMatchObject([{ note: 'Near the lift' }]);
    expect(listDrafts(app)).toEqual([]);
  });

  test('keeps an observation on the template version that it was created with', async () => {
    const app = await renderAssignment({ observations: [{}] });
    app.office.addTemplate({ id: app.template.id, fields: [ELEMENT_FIELD] });
    await app.syncNow();
    await openSavedForm();

    await typeText(TITLE_LABEL, 'Edited');

    expect(await saveAndSync(app)).toMatchObject([{ title: 'Edited', templateVersion: 1 }]);
  });

  test('uses the latest template version for a new observation', async () => {
    const app = await renderAssignment();
    app.office.addTemplate({ id: app.template.id, fields: [ELEMENT_FIELD] });
    await app.syncNow();
    await openNewForm();

    await typeText(TITLE_LABEL, 'Loose handrail');
    await pressButton('Wall', 'radio');

    expect(await saveAndSync(app)).toMatchObject([{ templateVersion: 2 }]);
  });
});

describe('typing', () => {
  test('suggests a recent title that matches the typed text', async () => {
    await renderNewForm({ observations: [{ title: 'Loose handrail' }, { title: 'Damp wall' }] });
    await typeText(TITLE_LABEL, 'hand');
    expect(screen.queryByRole('button', { name: 'Use title Damp wall' })).toBeNull();

    await pressButton('Use title Loose handrail');

    expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Loose handrail');
  });

  test('renders only the typed field of a 148-field form', async () => {
    const inputSpy = jest.spyOn(FIELD_TYPES.text, 'Input');
    const app = await renderNewForm({ fields: createTextFields(148) });
    await screen.findByLabelText('Item 147');
    inputSpy.mockClear();

    await typeText('Item 70', 'a');
    await typeText('Item 70', 'ab');
    await waitFor(() => expect(listDrafts(app)[0].values.item70).toBe('ab'));

    const renderedLabels = inputSpy.mock.calls.map(([props]) => props.label);
    expect(new Set(renderedLabels)).toEqual(new Set(['Item 70']));
  });
});

describe('deleting', () => {
  test('deletes an observation after confirmation', async () => {
    const app = await renderAssignment({ observations: [{}] });
    await openSavedForm();

    await pressButton('Delete observation');

    expect(await saveAndSync(app, 'Delete')).toEqual([]);
    expect(listDrafts(app)).toEqual([]);
  });

  test('keeps the observation when the confirmation is cancelled', async () => {
    const app = await renderAssignment({ observations: [{}] });
    await openSavedForm();
    await pressButton('Delete observation');

    await pressButton('Cancel');

    expect(app.device.sqlite.selectAll('SELECT deleted_at FROM observations')).toEqual([
      { deleted_at: null },
    ]);
  });
});

describe('changes by the office', () => {
  test('shows the answers of a completed assignment without any way to edit them', async () => {
    const observations = [{ values: { element: 'Door' } }];
    await renderAssignment({ status: 'completed', fields: [ELEMENT_FIELD], observations });

    await openSavedForm();

    expect(screen.getByText('Door')).toBeOnTheScreen();
    expect(screen.queryByLabelText(TITLE_LABEL)).toBeNull();
    expect(screen.queryByRole('button', { name: /Save|Delete|Pin on|Add photo/ })).toBeNull();
  });

  test('saves an observation that was deleted while open as a new one', async () => {
    const app = await renderAssignment({ observations: [{ title: 'Damp wall' }] });
    await openSavedForm();
    await typeText('Note', 'Spreading');

    app.office.deleteObservation(app.observations[0].id);
    await app.syncNow();

    expect(await saveAndSync(app, 'Save as new observation')).toMatchObject([
      { number: 2, title: 'Damp wall', note: 'Spreading' },
    ]);
  });

  test('keeps the text on screen when the assignment is deleted', async () => {
    const app = await renderNewForm();
    await typeText(TITLE_LABEL, 'Loose handrail');

    app.office.deleteAssignment(app.assignment.id);
    await app.syncNow();

    expect(await screen.findByText(/^The office removed this assignment/)).toBeOnTheScreen();
    expect(screen.getByText('Loose handrail')).toBeOnTheScreen();
  });
});

test('an edit keeps a value whose key is not in the template', async () => {
  const app = await renderAssignment({ observations: [{ values: { workOrder: 'WO-17' } }] });
  await openSavedForm();
  await typeText(TITLE_LABEL, 'Edited');

  expect(await saveAndSync(app)).toMatchObject([
    { title: 'Edited', values: { workOrder: 'WO-17' } },
  ]);
});
