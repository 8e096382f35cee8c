import { isReadOnly } from '../../domain/assignmentStatus.js';
import { formatCount } from '../../domain/text.js';

function getAvailabilityBadge({ missingPlanCount }) {
  if (missingPlanCount === 0) {
    return { icon: 'checkmark-circle', tone: 'success', label: 'Ready offline' };
  }
  const label = `${formatCount(missingPlanCount, 'plan')} not downloaded`;
  return { icon: 'cloud-download-outline', label };
}

/** Returns the Badge props for one row of `useAssignmentSummaries`. */
export function getAssignmentBadges(assignment) {
  const { isUnassigned, unsyncedCount, highCount } = assignment;
  return [
    isUnassigned && { icon: 'person-remove-outline', label: 'No longer assigned' },
    unsyncedCount > 0 && {
      icon: 'cloud-upload-outline',
      tone: 'warning',
      label: `${unsyncedCount} unsynced`,
    },
    !isUnassigned && !isReadOnly(assignment) && getAvailabilityBadge(assignment),
    highCount > 0 && { tone: 'danger', label: `${highCount} high` },
  ].filter(Boolean);
}
