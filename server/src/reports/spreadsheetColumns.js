import { DateTime } from 'luxon';
import { listAnswers } from './answers.js';
import { formatAnswer, isAnswered, parseCalendarDate } from './formatting.js';

export const DATE_FORMAT = 'd mmm yyyy';
export const TIMESTAMP_FORMAT = 'd mmm yyyy hh:mm';

/** A spreadsheet cell has no time zone, and exceljs writes a Date's UTC fields. */
export function toTimestampCell(timestamp, timeZone) {
  if (!timestamp) return null;
  const localTime = DateTime.fromISO(timestamp, { zone: timeZone });
  return localTime.setZone('utc', { keepLocalTime: true }).toJSDate();
}

export function toDateCell(text) {
  const date = parseCalendarDate(text);
  return date.isValid ? date.toJSDate() : text;
}

function toAnswerCell({ field, value }) {
  if (!isAnswered(value)) return null;
  if (typeof value === 'number') return value;

  return field.type === 'date' && typeof value === 'string'
    ? toDateCell(value)
    : formatAnswer(field, value);
}

const getColumnKey = (templateId, field) => `${templateId}/${field.key}`;

export function getAnswerCells(observation, templates) {
  return Object.fromEntries(
    listAnswers(observation, templates).map((answer) => [
      getColumnKey(observation.templateId, answer.field),
      toAnswerCell(answer),
    ]),
  );
}

/** A reworded label may change what the values mean, so the header keeps each wording. */
function getHeader(fields) {
  const [label, ...earlierLabels] = new Set(fields.map((field) => field.label));
  return earlierLabels.length > 0 ? `${label} (earlier: ${earlierLabels.join('; ')})` : label;
}

/** Lists one column per field key across all template versions, in the latest version's order. */
export function listAnswerColumns({ templates, observations }) {
  const fieldsByColumnKey = new Map();
  const addField = (templateId, field) => {
    const key = getColumnKey(templateId, field);
    fieldsByColumnKey.set(key, [...(fieldsByColumnKey.get(key) ?? []), field]);
  };
  for (const template of templates.toSorted((first, second) => second.version - first.version)) {
    for (const field of template.fields) addField(template.id, field);
  }
  for (const observation of observations) {
    for (const { field } of listAnswers(observation, templates)) {
      const isNew = !fieldsByColumnKey.has(getColumnKey(observation.templateId, field));
      if (isNew) addField(observation.templateId, field);
    }
  }
  return Array.from(fieldsByColumnKey, ([key, fields]) => ({
    key,
    header: getHeader(fields),
    width: fields[0].type === 'text' ? 32 : 20,
  }));
}
