import * as fc from 'fast-check';
import { parseNumberInput } from './numberInput.js';

const PROPERTY_OPTIONS = { seed: 8 };

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['-3', -3],
  ['0', 0],
  ['-0', 0],
  [' 12 ', 12],
  ['+4', 4],
  ['− 3', -3],
  [',5', 0.5],
  ['5.', 5],
  ['0,125', 0.125],
  ['1.234', 1.234],
  ['1,2340', 1.234],
  ['1234,567', 1234.567],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1,234,567', 1234567],
  ['1\u202f234,5', 1234.5],
  ["1'234.5", 1234.5],
  ['١٢٫٥', 12.5],
  ['１２', 12],
])('reads %p as %p', (input, expectedValue) => {
  expect(parseNumberInput(input)).toEqual({ value: expectedValue });
});

test('reads blank input as null', () => {
  expect(parseNumberInput('  ')).toEqual({ value: null });
});

test.each(['12abc', '12 mm', '-', '.', '1 5', '1.2.3', '1,23,4', '1,234,5', '0x10', '10²', 'NaN'])(
  'refuses %p',
  (input) => {
    expect(parseNumberInput(input)).toEqual({ error: 'Enter only a number, such as 12 or 1.5.' });
  },
);

test('offers both readings of a comma that could separate thousands', () => {
  expect(parseNumberInput('1,234')).toEqual({
    error: '1,234 can be read two ways. Enter 1234, or 1,2340 for a decimal.',
  });
});

test.each(['9007199254740993', '1e999'])('refuses %p instead of rounding it', (input) => {
  expect(parseNumberInput(input)).toEqual({ error: 'This number is too large.' });
});

test('reads back every number that the form displays', () => {
  const numbers = fc.double({ min: -1e15, max: 1e15, noNaN: true });
  fc.assert(
    fc.property(numbers, (number) => parseNumberInput(String(number)).value === number),
    PROPERTY_OPTIONS,
  );
});

test('returns a finite number or a message for any keypad input', () => {
  const inputs = fc.string({ unit: fc.constantFrom(...'0129.,- e'), minLength: 1 });
  fc.assert(
    fc.property(inputs, (input) => {
      fc.pre(input.trim() !== '');
      const { value, error } = parseNumberInput(input);
      return Number.isFinite(value) || typeof error === 'string';
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});
