import { ANSWER_TYPES, getAnswer, getAnswerName, isBlank, validateLength } from './answerTypes.js';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from './limits.js';

/** Returns a message for the inspector, or null if `answer` is valid for the template field. */
export function validateAnswer(answer, field) {
  const { requiredMessage, validate } = ANSWER_TYPES[field.type];
  if (isBlank(answer)) return field.required ? requiredMessage : null;
  return validate(answer, field);
}

/**
 * Returns the messages for the invalid fields of an observation, in the order of the form, under
 * `title`, `note` and `getAnswerName(fieldIndex)`. The object is empty if the observation is valid.
 */
export function validateObservation({ title, note, values }, template) {
  const entries = [
    ['title', isBlank(title) ? 'Enter a title.' : validateLength(title, MAX_TITLE_LENGTH)],
    ['note', validateLength(note, MAX_NOTE_LENGTH)],
    ...template.fields.map((field, fieldIndex) => [
      getAnswerName(fieldIndex),
      validateAnswer(getAnswer(values, field), field),
    ]),
  ];
  return Object.fromEntries(entries.filter(([, message]) => message !== null));
}
