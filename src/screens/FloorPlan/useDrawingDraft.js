import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { createDrawingPlacement } from '../../domain/placement.js';
import { discardDraft, savePlacementDraft } from '../../store/drafts.js';
import { showToast } from '../../store/toast.js';

const WRITE_FAILURE = 'Your draft could not be stored. Free some storage, then save.';

/**
 * Keeps the draft `observationId` equal to `drawing`, so that the strokes survive a kill. Does
 * nothing without `observationId`. Returns a function that discards the draft.
 */
export function useDrawingDraft({ level: { assignment, floorPlan }, observationId, drawing }) {
  const dispatch = useDispatch();

  function runWrite(thunk) {
    dispatch(thunk).catch((error) => {
      console.error(error);
      dispatch(showToast(WRITE_FAILURE, 'danger'));
    });
  }

  const discardDrawingDraft = () => runWrite(discardDraft(observationId));

  const writeDraft = useEffectEvent(() => {
    if (!drawing) return discardDrawingDraft();
    const { id: assignmentId, templateId } = assignment;
    const placement = createDrawingPlacement(floorPlan.id, drawing);
    runWrite(savePlacementDraft({ assignmentId, observationId, templateId, placement }));
  });

  useEffect(() => {
    if (observationId) writeDraft();
  }, [drawing, observationId]);

  return discardDrawingDraft;
}
