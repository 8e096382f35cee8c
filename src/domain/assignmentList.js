import { ASSIGNMENT_STATUSES } from './assignmentStatus.js';
import { createSearchMatcher } from './text.js';

/**
 * Filters `assignments` by site or building and by `statusFilter` (a status or `all`), and returns
 * the non-empty groups as `{ status, assignments }`. The order within a group is kept.
 */
export function groupAssignments(assignments, { query, statusFilter }) {
  const isMatch = createSearchMatcher(query);
  const matches = assignments.filter(({ siteName, building }) =>
    isMatch(`${siteName} ${building}`),
  );
  return ASSIGNMENT_STATUSES.filter((status) => [status, 'all'].includes(statusFilter))
    .map((status) => ({
      status,
      assignments: matches.filter((assignment) => assignment.status === status),
    }))
    .filter((group) => group.assignments.length > 0);
}
