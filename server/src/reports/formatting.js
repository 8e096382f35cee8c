import { DateTime } from 'luxon';

const LOCALE = 'en-GB';

export const SEVERITIES = ['high', 'medium', 'low'];
export const SEVERITY_LABELS = { high: 'High', medium: 'Medium', low: 'Low' };
export const STATUS_LABELS = {
  planned: 'Planned',
  in_progress: 'In progress',
  completed: 'Completed',
};
export const UNFINISHED_NOTICE = 'This inspection is not complete. Its findings may still change.';

/** Parses YYYY-MM-DD. A calendar date has no time zone, so it is never shifted. */
export function parseCalendarDate(text) {
  return DateTime.fromFormat(String(text), 'yyyy-MM-dd', { zone: 'utc', locale: LOCALE });
}

export function formatCalendarDate(text) {
  const date = parseCalendarDate(text);
  return date.isValid ? date.toFormat('d MMMM yyyy') : String(text);
}

export function formatTimestamp(timestamp, timeZone) {
  return DateTime.fromISO(timestamp, { zone: timeZone, locale: LOCALE }).toFormat(
    'd MMMM yyyy, HH:mm',
  );
}

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function isAnswered(value) {
  return value !== undefined && value !== null && value.length !== 0;
}

/** The server accepts any answer, so a value may not have the type that its field declares. */
export function formatAnswer(field, value) {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return value.join(', ');
  return field.type === 'date' ? formatCalendarDate(value) : String(value);
}
