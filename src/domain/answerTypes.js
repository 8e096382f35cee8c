import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { MAX_ANSWER_LENGTH } from './limits.js';
import { parseNumberInput } from './numberInput.js';
import { formatCount } from './text.js';
import { cleanText, countCharacters } from './textInput.js';

const isCalendarDate = (value) =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) && isValid(parseISO(value));

const formatText = (answer) => String(answer ?? '');

export function validateLength(text, maxLength) {
  const excessCount = countCharacters(text) - maxLength;
  if (excessCount <= 0) return null;
  return `Remove ${formatCount(excessCount, 'character')}. The limit is ${maxLength}.`;
}

function validateText(answer, { maxLength }) {
  if (typeof answer !== 'string') return 'Enter this answer again.';
  return validateLength(answer, Math.min(maxLength ?? Infinity, MAX_ANSWER_LENGTH));
}

/** Text that is not a number is returned unchanged, so that validation can name the cause. */
function parseNumber(input) {
  const { value, error } = parseNumberInput(input);
  return error ? input : value;
}

function validateNumber(answer, { min, max }) {
  if (typeof answer !== 'number') {
    return parseNumberInput(String(answer)).error ?? 'Enter this number again.';
  }
  if (answer >= (min ?? -Infinity) && answer <= (max ?? Infinity)) return null;
  if (max === null) return `Enter ${min} or more.`;
  if (min === null) return `Enter ${max} or less.`;
  return `Enter a number from ${min} to ${max}.`;
}

function validateOptions(selectedOptions, { options }) {
  const isKnown =
    Array.isArray(selectedOptions) && selectedOptions.every((option) => options.includes(option));
  return isKnown ? null : 'The earlier answer is not one of the options. Choose again.';
}

/**
 * The rules of each template field type. An answer is the stored value, null when unanswered; an
 * input is the value that the form edits. The office can store an answer of any JSON type.
 *
 * - `toInput(answer)` also accepts an input, which is what a draft holds.
 * - `toAnswer(input)`
 * - `validate(answer, field)` returns a message or null. It is not called for a blank answer.
 */
export const ANSWER_TYPES = {
  text: {
    requiredMessage: 'Enter an answer.',
    toInput: formatText,
    toAnswer: (input) => cleanText(input) || null,
    validate: validateText,
  },
  number: {
    requiredMessage: 'Enter a number.',
    toInput: formatText,
    toAnswer: parseNumber,
    validate: validateNumber,
  },
  choice: {
    requiredMessage: 'Choose an option.',
    toInput: (answer) => formatText(answer) || null,
    toAnswer: (input) => input,
    validate: (answer, field) => validateOptions([answer], field),
  },
  multichoice: {
    requiredMessage: 'Choose at least one option.',
    toInput: (answer) => [answer ?? []].flat(),
    toAnswer: (input) => (input.length > 0 ? input : null),
    validate: validateOptions,
  },
  boolean: {
    requiredMessage: 'Choose Yes or No.',
    toInput: (answer) => (typeof answer === 'boolean' ? answer : null),
    toAnswer: (input) => input,
    validate: (answer) => (typeof answer === 'boolean' ? null : 'Choose Yes or No.'),
  },
  date: {
    requiredMessage: 'Choose a date.',
    toInput: (answer) => (isCalendarDate(answer) ? answer : null),
    toAnswer: (input) => input,
    validate: (answer) => (isCalendarDate(answer) ? null : 'Choose a date.'),
  },
};

/** `0` and `false` are answers. */
export const isBlank = (value) => String(value ?? '').trim() === '';

/** Field keys are arbitrary text, so `values.constructor` must not count as an answer. */
export const getAnswer = (values, { key }) => (Object.hasOwn(values, key) ? values[key] : null);

/** Names a template field in the form and in errors. Its key could be `title` or look like a path. */
export const getAnswerName = (fieldIndex) => `answer${fieldIndex}`;
