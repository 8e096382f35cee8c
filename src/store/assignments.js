import * as assignments from '../database/assignments.js';
import { listDraftSummaries } from '../database/drafts.js';
import { listFloorPlans } from '../database/floorPlans.js';
import { listObservations } from '../database/observations.js';
import { listUsedTemplates } from '../database/templates.js';
import { getCompletionBlockers } from '../domain/completion.js';
import { createQueryHook } from './localQueries.js';

export const useAssignmentSummaries = createQueryHook(
  'assignmentSummaries',
  ['assignments', 'floor_plans', 'observations', 'photos'],
  assignments.listAssignmentSummaries,
);

/** Takes an assignment id. Returns null once the assignment is gone. */
export const useAssignment = createQueryHook(
  'assignment',
  ['assignments', 'templates'],
  assignments.getAssignment,
);

/** Takes an assignment id. */
export const useFloorPlans = createQueryHook('floorPlans', ['floor_plans'], listFloorPlans);

function updateStatus(assignmentId, status) {
  return async (dispatch, getState, { database, services, sync }) => {
    const nowMs = services.getNowMs();
    await assignments.updateAssignmentStatus(database, { assignmentId, status, nowMs });
    sync.requestSync();
  };
}

/** Starts a planned assignment or reopens a completed one. */
export const startAssignment = (assignmentId) => updateStatus(assignmentId, 'in_progress');

/** Resolves to the blockers. The assignment is completed only if there are none. */
export function completeAssignment(assignmentId) {
  return async (dispatch, getState, { database }) => {
    const drafts = await listDraftSummaries(database);
    const blockers = getCompletionBlockers({
      observations: await listObservations(database, assignmentId),
      templates: await listUsedTemplates(database, assignmentId),
      drafts: drafts.filter((draft) => draft.assignmentId === assignmentId),
    });
    if (blockers.length === 0) await dispatch(updateStatus(assignmentId, 'completed'));
    return blockers;
  };
}
