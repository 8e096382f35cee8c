import { useMemo } from 'react';
import * as observations from '../database/observations.js';
import { createQueryHook } from './localQueries.js';
import { selectSession } from './session.js';

/** Takes an observation id. Returns null if the observation is deleted or was never saved. */
export const useObservation = createQueryHook(
  'observation',
  ['observations'],
  observations.getObservation,
);

const useAscendingSummaries = createQueryHook(
  'observationSummaries',
  ['observations', 'photos'],
  observations.listObservationSummaries,
);

/**
 * Highest number first. The cache keeps the identity of a row that is unchanged at the same index,
 * so it holds them in ascending order, in which a new observation moves no other row.
 */
export function useObservationSummaries(assignmentId) {
  const summaries = useAscendingSummaries(assignmentId);
  return useMemo(() => summaries && [...summaries].reverse(), [summaries]);
}

/** Takes `{ assignmentId, observationId }`. */
export const useDisplayedNumber = createQueryHook(
  'displayedNumber',
  ['observations'],
  observations.getDisplayedNumber,
);

/** Resolves to the saved observation, or to null if the office deleted it or its assignment. */
export function saveObservation({ assignmentId, observationId, isNew, content }) {
  return async (dispatch, getState, { database, services, sync }) => {
    const edit = { id: observationId, content, nowMs: services.getNowMs() };
    const authorId = selectSession(getState()).user.id;
    const observation = isNew
      ? await observations.createObservation(database, { ...edit, assignmentId, authorId })
      : await observations.updateObservation(database, edit);
    sync.requestSync();
    return observation;
  };
}

export function deleteObservation(observationId) {
  return async (dispatch, getState, { database, services, sync }) => {
    const nowMs = services.getNowMs();
    await observations.deleteObservation(database, { id: observationId, nowMs });
    sync.requestSync();
  };
}
