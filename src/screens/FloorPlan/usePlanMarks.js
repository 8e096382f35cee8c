import { useMemo } from 'react';
import { formatDraftTitle } from '../../domain/draftTitle.js';
import { useDraftSummaries } from '../../store/drafts.js';
import { usePlanDrawings } from '../../store/planDrawings.js';

function createDraftPin({ observationId, title, pinX, pinY }) {
  return { id: observationId, isDraft: true, title: formatDraftTitle(title), pinX, pinY };
}

/**
 * The `pins` and drawing `shapes` of a plan, without those of the observation `excludedId`.
 * A pin is an observation summary, or the draft of a new observation with `isDraft` set.
 */
export function usePlanMarks({ floorPlan, observations, excludedId }) {
  const { id: floorPlanId, assignmentId } = floorPlan;
  const drafts = useDraftSummaries();
  const drawings = usePlanDrawings({ assignmentId, floorPlanId });

  const pins = useMemo(() => {
    const isOnPlan = (record) => record.floorPlanId === floorPlanId && record.pinX !== null;
    const savedPins = observations.filter(isOnPlan);
    // The two queries refresh separately, so a draft can briefly outlive its Save.
    const isUnsaved = (draft) =>
      draft.isNew && !savedPins.some(({ id }) => id === draft.observationId);
    const draftPins = (drafts ?? []).filter(isOnPlan).filter(isUnsaved).map(createDraftPin);
    return [...draftPins, ...savedPins].filter(({ id }) => id !== excludedId);
  }, [drafts, observations, floorPlanId, excludedId]);

  const shapes = useMemo(
    () => (drawings ?? []).filter(({ id }) => id !== excludedId).flatMap(({ drawing }) => drawing),
    [drawings, excludedId],
  );

  return { pins, shapes };
}
