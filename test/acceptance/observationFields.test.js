import { fireEvent, screen } from '@testing-library/react-native';
import { Picker } from '@react-native-picker/picker';
import { Platform } from 'react-native';
import { pressButton, typeText } from '../support/controls.js';
import { renderNewForm, saveAndSync, TITLE_LABEL } from '../support/formSteps.js';

const LONG_OPTIONS = ['Fire door', 'Wall', 'Ceiling', 'Escape route', 'Extinguisher'];

async function renderField(field) {
  const app = await renderNewForm({ fields: [{ key: 'answer', label: 'Answer', ...field }] });
  await typeText(TITLE_LABEL, 'Fire door does not close');
  return app;
}

async function saveAnswer(app) {
  const [observation] = await saveAndSync(app);
  return observation.values.answer;
}

/** iOS shows the picker in a sheet; Android shows it in the form. */
async function pickOption(option) {
  if (Platform.OS === 'ios') await pressButton('Answer, Choose one');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', option);
  if (Platform.OS === 'ios') await pressButton('Done');
}

describe('text field', () => {
  test('saves the trimmed text', async () => {
    const app = await renderField({ type: 'text' });

    await typeText('Answer', ' FD-1-04 ');

    expect(await saveAnswer(app)).toBe('FD-1-04');
  });

  test('counts characters against the limit', async () => {
    await renderField({ type: 'text', maxLength: 20 });

    await typeText('Answer', 'Hot 🔥');

    expect(screen.getByText('5 of 20')).toBeOnTheScreen();
  });
});

describe('number field', () => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['-3', -3],
    ['', null],
  ])('saves %p as %p', async (input, expectedAnswer) => {
    const app = await renderField({ type: 'number' });

    await typeText('Answer', input);

    expect(await saveAnswer(app)).toBe(expectedAnswer);
  });

  test('accepts 0 as a required answer', async () => {
    const app = await renderField({ type: 'number', required: true });

    await typeText('Answer, required', '0');

    expect(await saveAnswer(app)).toBe(0);
  });

  test('shows an error on leaving a field that holds 12abc', async () => {
    await renderField({ type: 'number' });
    await typeText('Answer', '12abc');

    fireEvent(screen.getByLabelText('Answer'), 'blur');

    expect(await screen.findByText('Enter only a number, such as 12 or 1.5.')).toBeOnTheScreen();
  });

  test('uses a keypad with a minus key when the answer can be negative', async () => {
    await renderField({ type: 'number', min: -20 });

    const expectedType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
    expect(screen.getByLabelText('Answer')).toHaveProp('keyboardType', expectedType);
  });
});

describe('choice field', () => {
  test('takes one tap for a few short options', async () => {
    const app = await renderField({ type: 'choice', options: ['Good', 'Fair', 'Poor'] });

    await pressButton('Poor', 'radio');

    expect(await saveAnswer(app)).toBe('Poor');
  });

  test('uses the picker for a longer list', async () => {
    const app = await renderField({ type: 'choice', options: LONG_OPTIONS });

    await pickOption('Ceiling');

    expect(await saveAnswer(app)).toBe('Ceiling');
  });

  test('clears an optional answer', async () => {
    const app = await renderField({ type: 'choice', options: ['Good', 'Poor'] });
    await pressButton('Poor', 'radio');

    await pressButton('Clear Answer');

    expect(await saveAnswer(app)).toBeNull();
  });
});

describe('multichoice field', () => {
  test('saves the checked options in the order of the template', async () => {
    const app = await renderField({ type: 'multichoice', options: LONG_OPTIONS });

    for (const option of ['Ceiling', 'Wall', 'Fire door', 'Wall']) {
      await pressButton(option, 'checkbox');
    }

    expect(await saveAnswer(app)).toEqual(['Fire door', 'Ceiling']);
  });

  test('shows the rest of a long list on request', async () => {
    const options = Array.from({ length: 30 }, (_, index) => `Room ${index}`);
    await renderField({ type: 'multichoice', options });

    await pressButton('Show all 30');

    expect(screen.getAllByRole('checkbox')).toHaveLength(30);
  });
});

describe('boolean field', () => {
  test('starts unanswered', async () => {
    const app = await renderField({ type: 'boolean' });

    expect(await saveAnswer(app)).toBeNull();
  });

  test('accepts No as a required answer', async () => {
    const app = await renderField({ type: 'boolean', required: true });

    await pressButton('No', 'radio');

    expect(await saveAnswer(app)).toBe(false);
  });
});

describe('date field', () => {
  test('shows and saves the calendar date that was picked', async () => {
    const app = await renderField({ type: 'date' });

    await pressButton('Answer, Choose a date');
    await typeText('Selected date', '2027-03-23');
    await pressButton('Done');

    expect(screen.getByText('23 March 2027')).toBeOnTheScreen();
    expect(await saveAnswer(app)).toBe('2027-03-23');
  });
});
