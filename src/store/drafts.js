import { listDraftSummaries } from '../database/drafts.js';
import { createQueryHook } from './localQueries.js';

export const useDraftSummaries = createQueryHook(
  'draftSummaries',
  ['drafts', 'observations'],
  listDraftSummaries,
);
