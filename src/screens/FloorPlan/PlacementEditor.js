import { useEffect, useEffectEvent, useState } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet.js';
import { DrawingHeader } from '../../components/Drawing/DrawingHeader.js';
import { DrawingLayer } from '../../components/Drawing/DrawingLayer.js';
import { DrawingToolbar } from '../../components/Drawing/DrawingToolbar.js';
import { useDrawingEditor } from '../../components/Drawing/useDrawingEditor.js';
import { PinLayer } from '../../components/FloorPlan/PinLayer.js';
import { getPinPoint } from '../../domain/pinGroups.js';
import { movePin, replaceDrawing } from '../../domain/placement.js';
import { PlanCanvas } from './PlanCanvas.js';
import { PlanHeader } from './PlanHeader.js';
import { PlacingToolbar } from './PlanToolbars.js';
import { playPinHaptic } from './playPinHaptic.js';
import { usePlanMarks } from './usePlanMarks.js';
import { PIN_ZOOM, usePlanViewport } from './usePlanViewport.js';

/**
 * Edits `placement` on one downloaded plan, which need not be the plan it is on now. `onChange`
 * receives the unsubmitted placement after each stroke, and `placement` again after Cancel.
 */
export function PlacementEditor({ level, observation, placement, onChange, onSubmit }) {
  const { floorPlan, observations } = level;
  const isSamePlan = placement.floorPlanId === floorPlan.id;
  const drawing = isSamePlan ? placement.drawing : null;
  const initialFocus = isSamePlan ? { point: getPinPoint(placement), zoom: PIN_ZOOM } : undefined;
  const viewport = usePlanViewport(floorPlan, initialFocus);
  const editor = useDrawingEditor(drawing);
  const marks = usePlanMarks({ floorPlan, observations, excludedId: observation.id });
  const [isDrawing, setIsDrawing] = useState(false);
  const [unconfirmedPlacement, setUnconfirmedPlacement] = useState(null);

  const removesDrawing = Boolean(placement.drawing) && !isSamePlan;
  const getDrawnPlacement = () => replaceDrawing(placement, floorPlan.id, editor.drawing);

  const reportStrokes = useEffectEvent(() => {
    if (isDrawing && !removesDrawing) onChange(getDrawnPlacement());
  });
  useEffect(() => reportStrokes(), [editor.shapes]);

  function submitPlacement(nextPlacement) {
    playPinHaptic();
    if (removesDrawing) setUnconfirmedPlacement(nextPlacement);
    else onSubmit(nextPlacement);
  }

  const placePin = (point) => submitPlacement(movePin(placement, floorPlan.id, point));

  function cancelDrawing() {
    editor.resetShapes(drawing);
    setIsDrawing(false);
    onChange(placement);
  }

  const ownPins = isSamePlan ? [{ ...observation, ...placement }] : [];
  return (
    <>
      {isDrawing ? (
        <DrawingHeader
          title={`Draw on ${floorPlan.levelLabel}`}
          editor={editor}
          onCancel={cancelDrawing}
          onSave={() => submitPlacement(getDrawnPlacement())}
        />
      ) : (
        <PlanHeader level={level} />
      )}
      <PlanCanvas
        level={level}
        viewport={viewport}
        editor={editor}
        mode={isDrawing ? 'drawing' : 'placing'}
        marks={marks}
        onLongPress={placePin}
        layers={
          <>
            {!isDrawing && <DrawingLayer shapes={drawing} />}
            <PinLayer pins={ownPins} />
          </>
        }
      >
        {isDrawing ? (
          <DrawingToolbar editor={editor} />
        ) : (
          <PlacingToolbar
            secondaryAction={{
              variant: 'secondary',
              icon: 'pencil',
              label: drawing ? 'Edit drawing' : 'Draw',
              onPress: () => setIsDrawing(true),
            }}
            onPlace={() => placePin(viewport.getCenterPoint())}
          />
        )}
      </PlanCanvas>
      {unconfirmedPlacement && (
        <ConfirmationSheet
          icon="layers-outline"
          title={`Move to ${floorPlan.levelLabel}?`}
          message="This observation has a drawing on another level. Moving it removes that drawing."
          actions={[
            {
              label: 'Move and remove drawing',
              variant: 'danger',
              onPress: () => onSubmit(unconfirmedPlacement),
            },
          ]}
          onCancel={() => setUnconfirmedPlacement(null)}
        />
      )}
    </>
  );
}
