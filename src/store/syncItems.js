import { PUSHED_TABLES } from '../database/sqlFragments.js';
import { getLatestDeletionRequest } from '../database/sync/deletionRequests.js';
import { listFailedItems } from '../database/sync/failedItems.js';
import { deleteNotifications, listNotifications } from '../database/sync/notifications.js';
import { countUnsyncedWork } from '../database/sync/unsyncedWork.js';
import { createQueryHook } from './localQueries.js';

export const useUnsyncedWork = createQueryHook(
  'unsyncedWork',
  [...PUSHED_TABLES, 'drafts', 'deletion_requests'],
  countUnsyncedWork,
);

export const useFailedItems = createQueryHook('failedItems', PUSHED_TABLES, listFailedItems);

export const useNotifications = createQueryHook(
  'notifications',
  ['notifications', 'assignments', 'observations'],
  listNotifications,
);

/** Returns null if no request was made. */
export const useDeletionRequest = createQueryHook(
  'deletionRequest',
  ['deletion_requests'],
  getLatestDeletionRequest,
);

export function dismissNotifications(ids) {
  return (dispatch, getState, { database }) => deleteNotifications(database, ids);
}
