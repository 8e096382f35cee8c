import { ANSWER_TYPES, getAnswer, getAnswerName } from './answerTypes.js';
import { NO_PLACEMENT } from './placement.js';
import { cleanText } from './textInput.js';
import { validateAnswer } from './validation.js';

// Content is the part of an observation that the inspector edits. The form holds it as flat
// `inputs` by field name, and a separate placement.

export function createEmptyContent(template) {
  return {
    ...NO_PLACEMENT,
    title: '',
    severity: 'medium',
    note: '',
    templateId: template.id,
    templateVersion: template.version,
    values: {},
  };
}

/** Copies the title, the severity and the answers that are still valid in `template`. */
export function createSimilarContent({ title, severity, values }, template) {
  const entries = template.fields
    .filter((field) => validateAnswer(getAnswer(values, field), field) === null)
    .map((field) => [field.key, getAnswer(values, field)]);
  return { ...createEmptyContent(template), title, severity, values: Object.fromEntries(entries) };
}

export function getInputs({ title, severity, note, values }, template) {
  const entries = template.fields.map((field, fieldIndex) => [
    getAnswerName(fieldIndex),
    ANSWER_TYPES[field.type].toInput(getAnswer(values, field)),
  ]);
  return { title, severity, note, ...Object.fromEntries(entries) };
}

function collectValues(inputs, template, convertInput) {
  return Object.fromEntries(
    template.fields.map((field, fieldIndex) => [
      field.key,
      convertInput(inputs[getAnswerName(fieldIndex)], field),
    ]),
  );
}

/** The inputs exactly as typed, for a draft. */
export function getDraftContent(inputs, template) {
  const { title, severity, note } = inputs;
  const values = collectValues(inputs, template, (input) => input);
  return { ...createEmptyContent(template), title, severity, note, values };
}

/** The inputs as they are validated and saved. */
export function parseInputs(inputs, template) {
  return {
    ...createEmptyContent(template),
    title: cleanText(inputs.title).replace(/\s*[\r\n]\s*/g, ' '),
    severity: inputs.severity,
    note: cleanText(inputs.note),
    values: collectValues(inputs, template, (input, { type }) =>
      ANSWER_TYPES[type].toAnswer(input),
    ),
  };
}

/** Compares two objects of the same keys whose values are JSON. */
export function hasDifferentValues(first, second) {
  return Object.keys(first).some(
    (name) => JSON.stringify(first[name]) !== JSON.stringify(second[name]),
  );
}
