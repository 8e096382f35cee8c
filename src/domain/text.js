// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Removes differences of case, accents and apostrophes, which keyboards type in several ways. */
function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => BASE_LETTERS[letter]);
}

/** Returns a predicate that is true for a text containing every word of `query`, in any order. */
export function createSearchMatcher(query) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}

/** "1 photo", "3 photos". */
export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "1 observation, 2 photos and 1 draft" from counts by noun. Counts of zero are left out. */
export function formatCounts(countsByNoun) {
  const parts = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}
