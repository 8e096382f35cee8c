import { countUnsyncedWork } from '../database/sync/unsyncedWork.js';
import * as syncItems from '../database/syncItems.js';
import { createQueryHook } from './localQueries.js';

const SYNCED_TABLES = ['assignments', 'observations', 'photos'];

export const useUnsyncedWork = createQueryHook(
  'unsyncedWork',
  [...SYNCED_TABLES, 'drafts', 'deletion_requests'],
  countUnsyncedWork,
);

export const useFailedItems = createQueryHook(
  'failedItems',
  SYNCED_TABLES,
  syncItems.listFailedItems,
);

export const useNotifications = createQueryHook(
  'notifications',
  ['notifications', 'assignments', 'observations'],
  syncItems.listNotifications,
);

/** Returns null if no request was made. */
export const useDeletionRequest = createQueryHook(
  'deletionRequest',
  ['deletion_requests'],
  syncItems.getLatestDeletionRequest,
);

export function dismissNotifications(ids) {
  return (dispatch, getState, { database }) => syncItems.deleteNotifications(database, ids);
}
