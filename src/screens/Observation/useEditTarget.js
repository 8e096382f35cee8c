import { useState } from 'react';
import { isReadOnly } from '../../domain/assignmentStatus.js';
import { useServices } from '../../hooks/useServices.js';
import { useAssignment } from '../../store/assignments.js';
import { useDisplayedNumber, useObservation } from '../../store/observations.js';

/**
 * Follows the record that Save writes, which a sync can change while the form is open. Once the
 * office has deleted the observation, the target is a new one with another id, because the server
 * refuses a deleted id. `isDeleting` tells the inspector's own deletion from the office's.
 */
export function useEditTarget(initialState, isDeleting) {
  const { createUuid } = useServices();
  const [replacementId] = useState(() => createUuid());
  const assignmentId = initialState.assignment.id;
  const assignment = useAssignment(assignmentId);
  const observation = useObservation(initialState.observationId);

  const isRemoved = initialState.isSaved && observation === null && !isDeleting;
  const observationId = isRemoved ? replacementId : initialState.observationId;
  const number = useDisplayedNumber({ assignmentId, observationId });
  const isAssignmentRemoved = assignment === null;
  // Without its record, the query gives a next free number that will never be used.
  const hasLiveNumber = number !== undefined && !isDeleting && !isAssignmentRemoved;

  return {
    assignmentId,
    observationId,
    number: hasLiveNumber ? number : initialState.number,
    isNew: !initialState.isSaved || isRemoved,
    isRemoved,
    isAssignmentRemoved,
    isCompleted: isReadOnly(assignment ?? initialState.assignment),
  };
}
