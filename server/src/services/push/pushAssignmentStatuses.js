import { withWriteTransaction } from '../../database/transactions.js';
import {
  selectAssignmentContexts,
  updateAssignmentStatuses,
} from '../../repositories/assignmentStatuses.js';
import { pushRecords } from './pushRecords.js';
import { hasSameValues, listRowsToWrite, rejectRecord } from './results.js';

/** @returns {import('./results.js').Decision} */
function decideStatusChange(change, { access, existing }) {
  if (!access) return rejectRecord('unknown_assignment');
  if (!existing) return { result: { status: 'deleted' } };
  if (access !== 'current') return rejectRecord('not_assigned');
  if (hasSameValues(change, existing)) return { result: { status: 'stored' } };
  return change.statusUpdatedAt > existing.statusUpdatedAt
    ? { result: { status: 'stored' }, write: 'update', row: change }
    : { result: { status: 'superseded', record: existing } };
}

function storeStatusChanges(pool, user, changes) {
  const assignmentIds = changes.map(({ id }) => id);
  return withWriteTransaction(pool, async (client) => {
    const contexts = await selectAssignmentContexts(client, user, assignmentIds);
    const decisions = changes.map((change, index) => decideStatusChange(change, contexts[index]));
    await updateAssignmentStatuses(client, listRowsToWrite(decisions, 'update'));
    return decisions;
  });
}

export function pushAssignmentStatuses({ pool }, user, assignments) {
  return pushRecords(assignments, {
    schemaName: 'AssignmentStatusChange',
    storeRecords: (changes) => storeStatusChanges(pool, user, changes),
  });
}
