import { listPlanDrawings } from '../database/planDrawings.js';
import { createQueryHook } from './localQueries.js';

/** Takes `{ assignmentId, floorPlanId }`. */
export const usePlanDrawings = createQueryHook('planDrawings', ['observations'], listPlanDrawings);
