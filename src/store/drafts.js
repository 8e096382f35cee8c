import * as drafts from '../database/drafts.js';
import { createQueryHook } from './localQueries.js';

export const useDraftSummaries = createQueryHook(
  'draftSummaries',
  ['drafts', 'observations'],
  drafts.listDraftSummaries,
);

/** Takes `{ assignmentId, observationId, isNew, content, isSilent? }`. */
export function saveDraft(draft) {
  return (dispatch, getState, { database, services }) =>
    drafts.saveDraft(database, { ...draft, nowMs: services.getNowMs() });
}

/** Takes `{ assignmentId, observationId, templateId, placement }`. */
export function savePlacementDraft(draft) {
  return (dispatch, getState, { database, services }) =>
    drafts.savePlacementDraft(database, { ...draft, nowMs: services.getNowMs() });
}

export function discardDraft(observationId) {
  return (dispatch, getState, { database }) => drafts.discardDraft(database, observationId);
}

export function discardUnchangedDraft(observationId) {
  return (dispatch, getState, { database }) =>
    drafts.discardUnchangedDraft(database, observationId);
}
