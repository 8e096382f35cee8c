const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Trims `input` and removes what PostgreSQL cannot store: NUL and unpaired surrogates. */
export function cleanText(input) {
  return input
    .replaceAll('\0', '')
    .replace(SURROGATES, (match) => (match.length === 2 ? match : ''))
    .trim();
}

/** Counts code points, as the server does. `text.length` counts an emoji twice. */
export const countCharacters = (text) => Array.from(text).length;
