import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from './text.js';

// Calendar dates are `YYYY-MM-DD` strings. parseISO reads one as local midnight; `new Date` would
// read it as UTC and show the previous day west of Greenwich.

/** "23 March 2027". */
export const formatCalendarDate = (date) => format(parseISO(date), 'd MMMM yyyy');

/** "19 Jan", with the year if it is not the current one. Takes a calendar date or a timestamp. */
export function formatShortDate(value, nowMs) {
  const date = parseISO(value);
  return format(date, isSameYear(date, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** "today at 08:15", "yesterday at 17:40" or "19 Jan at 09:00". */
export function formatDateTime(timestamp, nowMs) {
  const dayCount = differenceInCalendarDays(nowMs, parseISO(timestamp));
  const day = ['today', 'yesterday'][dayCount] ?? formatShortDate(timestamp, nowMs);
  return `${day} at ${format(parseISO(timestamp), 'HH:mm')}`;
}

/** Returns `{ label, isOverdue }`. A completed assignment is never overdue. */
export function describeDueDate({ dueDate, status }, nowMs) {
  if (dueDate === null) return { label: 'No due date', isOverdue: false };
  const dayCount = differenceInCalendarDays(parseISO(dueDate), nowMs);
  if (dayCount < 0 && status !== 'completed') {
    return { label: `${formatCount(-dayCount, 'day')} overdue`, isOverdue: true };
  }
  const day = ['today', 'tomorrow'][dayCount] ?? formatShortDate(dueDate, nowMs);
  return { label: `Due ${day}`, isOverdue: false };
}
