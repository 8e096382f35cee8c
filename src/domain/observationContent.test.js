import * as fc from 'fast-check';
import { createTemplate } from '../../test/support/templateFields.js';
import {
  createEmptyContent,
  createSimilarContent,
  getDraftContent,
  getInputs,
  parseInputs,
} from './observationContent.js';

const PROPERTY_OPTIONS = { seed: 3 };

function createInputs(template, changes) {
  return { ...getInputs(createEmptyContent(template), template), ...changes };
}

test('stores null for every type of unanswered field', () => {
  const types = ['text', 'number', 'choice', 'multichoice', 'boolean', 'date'];
  const template = createTemplate(...types.map((type) => ({ key: type, type })));

  const { values } = parseInputs(createInputs(template), template);

  expect(Object.entries(values)).toEqual(types.map((type) => [type, null]));
});

test('stores a pasted title as one trimmed line', () => {
  const template = createTemplate();

  const { title } = parseInputs(createInputs(template, { title: ' Fire\r\n door\n' }), template);

  expect(title).toBe('Fire door');
});

test('never stores NUL or an unpaired surrogate', () => {
  const template = createTemplate({ type: 'text' });
  const texts = fc.string({ unit: fc.constantFrom('a', '\0', '\ud83d', '\udd25', '🔥', ' ') });
  fc.assert(
    fc.property(texts, (text) => {
      const inputs = createInputs(template, { title: text, note: text, answer0: text });
      const { title, note, values } = parseInputs(inputs, template);
      for (const storedText of [title, note, values.answer ?? '']) {
        expect(storedText.isWellFormed()).toBe(true);
        expect(storedText).not.toContain('\0');
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['title', 'a.b', 'a[0]', 'constructor', '__proto__'])(
  'stores the answer of a field with the key %p under that key',
  (key) => {
    const template = createTemplate({ key, type: 'text' });

    const content = parseInputs(createInputs(template, { title: 'T', answer0: 'A' }), template);

    expect([content.title, Object.entries(content.values)]).toEqual(['T', [[key, 'A']]]);
  },
);

test('restores unfinished input from a draft exactly as it was typed', () => {
  const template = createTemplate({ key: 'gap', type: 'number' }, { key: 'tag', type: 'text' });
  const inputs = createInputs(template, { title: 'Fire ', answer0: '-1,', answer1: ' A' });

  const storedDraft = JSON.parse(JSON.stringify(getDraftContent(inputs, template)));

  expect(getInputs(storedDraft, template)).toEqual(inputs);
});

test('leaves out of a similar observation the answers that its template does not allow', () => {
  const template = createTemplate(
    { key: 'gap', type: 'number' },
    { key: 'element', type: 'choice', options: ['Door'] },
  );
  const source = { title: 'T', severity: 'low', values: { gap: 4, element: 'Wall', removed: 1 } };

  expect(createSimilarContent(source, template).values).toEqual({ gap: 4 });
});
