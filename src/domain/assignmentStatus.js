import { getNextTimestamp } from './timestamps.js';

export const ASSIGNMENT_STATUSES = ['planned', 'in_progress', 'completed'];
export const STATUS_LABELS = {
  planned: 'Planned',
  in_progress: 'In progress',
  completed: 'Completed',
};

export const isReadOnly = (assignment) => assignment.status === 'completed';

/** A former assignee can finish existing work but cannot start new work. */
export const canAddObservation = (assignment) =>
  !isReadOnly(assignment) && !assignment.isUnassigned;

/** Returns the status fields of `assignment` after a change to `in_progress` or `completed`. */
export function getStatusFields(assignment, status, nowMs) {
  const statusUpdatedAt = getNextTimestamp(assignment.statusUpdatedAt, nowMs);
  return {
    status,
    statusUpdatedAt,
    startedAt: assignment.startedAt ?? statusUpdatedAt,
    completedAt: status === 'completed' ? statusUpdatedAt : null,
  };
}
