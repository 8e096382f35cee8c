import JSON5 from 'json5';
import { DateTime, Info } from 'luxon';
import { z } from 'zod';
import { InputError } from './InputError.js';

// Tabs and line breaks are allowed.
const CONTROL_CHARACTER_PATTERN = /[^\P{Control}\t\r\n]/u;

/** Error option for a schema: states the expected value and quotes the received one. */
export const expecting = (expected) => ({
  error: ({ input }) =>
    input === undefined
      ? 'is required'
      : `must be ${expected}, received ${JSON5.stringify(input, { quote: '"' })}`,
});

export function createTextSchema(maxLength) {
  return z
    .string(expecting('text'))
    .trim()
    .normalize('NFC')
    .max(maxLength, {
      error: ({ input }) => `must be at most ${maxLength} characters, received ${input.length}`,
    })
    .refine(
      (text) => text.isWellFormed() && !CONTROL_CHARACTER_PATTERN.test(text),
      'contains a control character',
    );
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).min(1, 'must not be empty');
}

export function createEnumSchema(values) {
  const error = expecting(`one of ${values.join(', ')}`);
  return z.string(error).trim().toLowerCase().pipe(z.enum(values, error));
}

export const idSchema = z
  .string(expecting('a UUID'))
  .trim()
  .toLowerCase()
  .pipe(z.guid(expecting('a UUID')));

export const emailSchema = z
  .string(expecting('an email address'))
  .trim()
  .normalize('NFC')
  .max(254, 'must be at most 254 characters')
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, ...expecting('an email address') }));

export const calendarDateSchema = z
  .string(expecting('a date as YYYY-MM-DD'))
  .trim()
  .pipe(z.iso.date(expecting('a date as YYYY-MM-DD')))
  .refine((date) => !date.startsWith('0'), expecting('a date in the year 1000 or later'));

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(Info.isValidIANAZone, expecting('an IANA time zone such as Europe/London'))
  .default(() => DateTime.local().zoneName);

/** Parameters are named as the operator types them. A password is never an option. */
function toOptionName(parameterName) {
  if (parameterName === 'password') return parameterName;
  return `--${parameterName.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
}

/** Validates named parameters, and throws one InputError with a line for each problem. */
export function parseInput(shape, input) {
  const result = z.object(shape).safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${toOptionName(path[0])} ${message}`,
  );
  throw new InputError(problems.join('\n'));
}
