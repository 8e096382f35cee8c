import { createRejection, processBatch, matchesRecord } from './pushResults.js';
import { createJsonResponse } from './responses.js';
import { findAccess, getTimestamp } from './store.js';

function processStatusChange(store, user, sent) {
  const { id } = sent;
  const access = findAccess(store, user, id);
  if (!access) return createRejection(sent, 'unknown_assignment');

  const existing = store.assignments.get(id);
  if (existing.deletedAt) return { id, status: 'deleted' };
  if (access.isRevoked) return createRejection(sent, 'not_assigned');

  if (sent.statusUpdatedAt > existing.statusUpdatedAt) {
    store.assignments.put({ ...existing, ...sent, updatedAt: getTimestamp() });
    return { id, status: 'stored' };
  }
  if (matchesRecord(existing, sent)) return { id, status: 'stored' };
  return { id, status: 'superseded', record: existing };
}

export function pushAssignmentStatuses({ store, user, body: { assignments } }) {
  const results = processBatch(assignments, 'AssignmentStatusChange', (sent) =>
    processStatusChange(store, user, sent),
  );
  return createJsonResponse({ results });
}
