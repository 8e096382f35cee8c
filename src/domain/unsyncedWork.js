import { formatCounts } from './text.js';

/** The number of records that the server does not have yet. Drafts are not records. */
export const getPendingCount = ({ observationCount, photoCount, statusCount }) =>
  observationCount + photoCount + statusCount;

/** "1 observation, 2 photos and 1 draft": everything that a wipe would lose. Empty if nothing. */
export const describeUnsyncedWork = ({ observationCount, photoCount, statusCount, draftCount }) =>
  formatCounts({
    observation: observationCount,
    photo: photoCount,
    'status change': statusCount,
    draft: draftCount,
  });
