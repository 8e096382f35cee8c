import { formatCounts } from './text.js';

/** The number of records that the server does not have yet. Drafts are not records. */
export const getPendingCount = (work) =>
  work.observationCount + work.photoCount + work.statusCount + work.deletionRequestCount;

/** "1 observation, 2 photos and 1 draft": everything that a wipe would lose. Empty if nothing. */
export const describeUnsyncedWork = (work) =>
  formatCounts({
    observation: work.observationCount,
    photo: work.photoCount,
    'status change': work.statusCount,
    'data deletion request': work.deletionRequestCount,
    draft: work.draftCount,
  });
