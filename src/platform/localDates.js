import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Both conversions use the device's time zone, as the native pickers do. `new Date(text)` and
// `toISOString()` use UTC, and would shift the day.

/** Converts `YYYY-MM-DD` to local midnight, and null to the current time. */
export const toLocalDate = (dateString) => (dateString ? parseISO(dateString) : new Date());

export const toDateString = (date) => format(date, 'yyyy-MM-dd');
