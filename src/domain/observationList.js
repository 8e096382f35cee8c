import { createSearchMatcher } from './text.js';

/** Searches number, title and note. `severityFilter` is a severity or `all`. */
export function filterObservations(observations, { query, severityFilter }) {
  const isMatch = createSearchMatcher(query);
  return observations.filter(
    ({ number, title, note, severity }) =>
      [severity, 'all'].includes(severityFilter) && isMatch(`#${number} ${title} ${note}`),
  );
}

export function countBySeverity(observations) {
  const counts = { high: 0, medium: 0, low: 0 };
  for (const { severity } of observations) counts[severity] += 1;
  return counts;
}
