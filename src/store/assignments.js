import * as assignments from '../database/assignments.js';
import { listFloorPlans } from '../database/floorPlans.js';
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

export function updateAssignmentStatus(assignmentId, status) {
  return async (dispatch, getState, { database, services, sync }) => {
    const nowMs = services.getNowMs();
    await assignments.updateAssignmentStatus(database, { assignmentId, status, nowMs });
    sync.requestSync();
  };
}
