// Arabic-Indic, Persian and full-width digits. The low four bits of each code are its value.
const NON_LATIN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
const MINUS_SIGN = /[\u2010-\u2015\u2212]/g;

const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
// One kind of thousands separator, then optionally a different decimal separator.
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

function normalizeCharacters(text) {
  return text
    .trim()
    .replace(NON_LATIN_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(MINUS_SIGN, '-')
    .replace(/^([+-])\s+/, '$1');
}

function removeGrouping(text) {
  if (PLAIN_NUMBER.test(text)) return text;
  const [, separator] = text.match(GROUPED_NUMBER) ?? [];
  return separator ? text.split(separator).join('') : null;
}

/**
 * Returns `{ value }`, which is null for blank `input`, or `{ error }` with a message for the
 * inspector. A single point is always decimal, as the app displays it. A single comma is decimal
 * too, unless it could also be a thousands separator.
 */
export function parseNumberInput(input) {
  const text = normalizeCharacters(input);
  if (text === '') return { value: null };
  if (AMBIGUOUS_NUMBER.test(text)) {
    // The suggested zero needs no point, which the keypad of some regions lacks.
    const integerText = text.replace(',', '');
    return {
      error: `${text} can be read two ways. Enter ${integerText}, or ${text}0 for a decimal.`,
    };
  }
  const plainText = removeGrouping(text);
  if (plainText === null) return { error: 'Enter only a number, such as 12 or 1.5.' };
  const value = Number(plainText.replace(',', '.'));
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) return { error: 'This number is too large.' };
  // Adding zero turns -0 into 0.
  return { value: value + 0 };
}
