import * as fc from 'fast-check';
import { createField, createTemplate } from '../../test/support/templateFields.js';
import { ANSWER_TYPES } from './answerTypes.js';
import { validateAnswer, validateObservation } from './validation.js';

const PROPERTY_OPTIONS = { seed: 5 };
const TYPES = Object.keys(ANSWER_TYPES);
const OPTIONS = ['Door', 'Wall'];

const createContent = (changes) => ({ title: 'Cracked tile', note: '', values: {}, ...changes });

describe('validateObservation', () => {
  test('requires a title', () => {
    const errors = validateObservation(createContent({ title: ' ' }), createTemplate());

    expect(errors).toEqual({ title: 'Enter a title.' });
  });

  test('counts an emoji as one character of the title', () => {
    const content = createContent({ title: '🔥'.repeat(100) });

    expect(validateObservation(content, createTemplate())).toEqual({});
  });

  test('says by how much a note is too long', () => {
    const errors = validateObservation(createContent({ note: 'a'.repeat(2003) }), createTemplate());

    expect(errors).toEqual({ note: 'Remove 3 characters. The limit is 2000.' });
  });

  test('lists errors in the order of the form', () => {
    const template = createTemplate(
      { key: '2', type: 'text', required: true },
      { key: '1', type: 'date', required: true },
    );

    const errors = validateObservation(createContent({ title: '' }), template);

    expect(Object.keys(errors)).toEqual(['title', 'answer0', 'answer1']);
  });

  test.each(['title', 'constructor', '__proto__'])('requires an answer under the key %p', (key) => {
    const template = createTemplate({ key, type: 'text', required: true });

    expect(validateObservation(createContent(), template)).toEqual({ answer0: 'Enter an answer.' });
  });
});

describe('validateAnswer', () => {
  test.each(TYPES)('refuses a required %s field without an answer', (type) => {
    const field = createField({ type, required: true });

    expect(validateAnswer(null, field)).toBe(ANSWER_TYPES[type].requiredMessage);
  });

  test.each(TYPES)('accepts an optional %s field without an answer', (type) => {
    expect(validateAnswer(null, createField({ type }))).toBeNull();
  });

  test.each([
    ['number', 0],
    ['boolean', false],
  ])('accepts a required %s field answered with %p', (type, answer) => {
    expect(validateAnswer(answer, createField({ type, required: true }))).toBeNull();
  });

  test.each([
    [{ min: 0, max: 50 }, 120, 'Enter a number from 0 to 50.'],
    [{ min: 0 }, -1, 'Enter 0 or more.'],
    [{ max: 0 }, 1, 'Enter 0 or less.'],
  ])('names the range %j', (range, answer, expectedMessage) => {
    expect(validateAnswer(answer, createField({ type: 'number', ...range }))).toBe(expectedMessage);
  });

  test.each([
    ['choice', 'Roof'],
    ['multichoice', ['Door', 'Roof']],
  ])('refuses a %s answer that is not an option', (type, answer) => {
    expect(validateAnswer(answer, createField({ type, options: OPTIONS }))).toMatch(/Choose again/);
  });

  test.each(['2027-02-30', '23/03/2027', '2027-03-23T00:00:00Z'])('refuses the date %p', (date) => {
    expect(validateAnswer(date, createField({ type: 'date' }))).toBe('Choose a date.');
  });

  test('limits a text field that has no maxLength', () => {
    expect(validateAnswer('a'.repeat(8001), createField({ type: 'text' }))).toMatch(/8000/);
  });

  test('accepts a number exactly when it is within min and max', () => {
    const integer = fc.integer({ min: -5, max: 5 });
    fc.assert(
      fc.property(integer, integer, integer, (answer, min, max) => {
        const message = validateAnswer(answer, createField({ type: 'number', min, max }));
        expect(message === null).toBe(answer >= min && answer <= max);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('accepts text exactly when it has at most maxLength code points', () => {
    const characters = fc.array(fc.constantFrom('a', 'é', '🔥'), { minLength: 1 });
    fc.assert(
      fc.property(characters, fc.integer({ min: 1, max: 10 }), (answer, maxLength) => {
        const message = validateAnswer(answer.join(''), createField({ type: 'text', maxLength }));
        expect(message === null).toBe(answer.length <= maxLength);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns a message or null for a stored answer of any type', () => {
    const answers = fc.oneof(fc.string(), fc.integer(), fc.boolean(), fc.array(fc.string()));
    fc.assert(
      fc.property(answers, fc.constantFrom(...TYPES), (answer, type) => {
        const message = validateAnswer(answer, createField({ type, options: OPTIONS }));
        return message === null || message.endsWith('.');
      }),
      PROPERTY_OPTIONS,
    );
  });
});
