import * as observations from '../database/observations.js';
import { createQueryHook } from './localQueries.js';

/** Takes an observation id. Returns null if the observation is deleted or was never saved. */
export const useObservation = createQueryHook(
  'observation',
  ['observations'],
  observations.getObservation,
);

/** Takes an assignment id. */
export const useObservationSummaries = createQueryHook(
  'observationSummaries',
  ['observations', 'photos'],
  observations.listObservationSummaries,
);

/** Takes `{ assignmentId, floorPlanId, limit }`. */
export const useRecentPins = createQueryHook(
  'recentPins',
  ['observations'],
  observations.listRecentPins,
);
