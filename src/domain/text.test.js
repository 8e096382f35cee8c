import { createSearchMatcher, formatCounts } from './text.js';

describe('createSearchMatcher', () => {
  test.each([
    ['HARBOUR', 'Harbour Point Offices'],
    ['cafe', 'Café Müller'],
    ['müller', 'Cafe Muller'],
    ['strasse', 'Hauptstraße 4'],
    ['lodz', 'Łódź Depot'],
    ['st mary’s', "St Mary's Hall"],
    ['  offices   harbour ', 'Harbour Point Offices'],
  ])('matches query %j in %j', (query, text) => {
    expect(createSearchMatcher(query)(text)).toBe(true);
  });

  test('requires every word of the query', () => {
    expect(createSearchMatcher('harbour clinic')('Harbour Point Offices')).toBe(false);
  });

  test('treats pattern characters as text', () => {
    expect(createSearchMatcher('.*')('Harbour Point Offices')).toBe(false);
  });
});

describe('formatCounts', () => {
  test.each([
    [{ observation: 0, photo: 0 }, ''],
    [{ observation: 1, photo: 0 }, '1 observation'],
    [{ observation: 1, photo: 2 }, '1 observation and 2 photos'],
    [{ observation: 3, photo: 2, draft: 1 }, '3 observations, 2 photos and 1 draft'],
  ])('formats %j as %j', (counts, expected) => {
    expect(formatCounts(counts)).toBe(expected);
  });
});
