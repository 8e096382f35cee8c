import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { DrawingHeader } from '../../components/Drawing/DrawingHeader.js';
import { DrawingToolbar } from '../../components/Drawing/DrawingToolbar.js';
import { useDrawingEditor } from '../../components/Drawing/useDrawingEditor.js';
import { canAddObservation } from '../../domain/assignmentStatus.js';
import { createDrawingPlacement, createPlacement } from '../../domain/placement.js';
import { useServices } from '../../hooks/useServices.js';
import { BrowsingControls } from './BrowsingControls.js';
import { PlanCanvas } from './PlanCanvas.js';
import { PlanHeader } from './PlanHeader.js';
import { PlacingToolbar } from './PlanToolbars.js';
import { playPinHaptic } from './playPinHaptic.js';
import { useDrawingDraft } from './useDrawingDraft.js';
import { usePinSelection } from './usePinSelection.js';
import { usePlanMarks } from './usePlanMarks.js';
import { usePlanViewport } from './usePlanViewport.js';

export const BROWSING = { mode: 'browsing' };

/**
 * One downloaded plan. `activity` is `{ mode, similarPin, draftId }`; see PlanCanvas for the modes.
 * `draftId` is the id of the observation being drawn.
 */
export function PlanViewer({ level, activity, onChangeActivity }) {
  const { assignment, floorPlan, observations } = level;
  const navigation = useNavigation();
  const { createUuid } = useServices();
  const viewport = usePlanViewport(floorPlan);
  const editor = useDrawingEditor(null);
  const canAdd = canAddObservation(assignment);
  const { mode, similarPin, draftId } = canAdd ? activity : BROWSING;
  const marks = usePlanMarks({ floorPlan, observations, excludedId: draftId });
  const selection = usePinSelection({ pins: marks.pins, viewport, onOpenDraft: openObservation });
  const discardDraft = useDrawingDraft({ level, observationId: draftId, drawing: editor.drawing });

  function startActivity(nextActivity) {
    selection.clearSelection();
    editor.resetShapes(null);
    onChangeActivity(nextActivity);
  }

  const startBrowsing = () => startActivity(BROWSING);

  function cancelDrawing() {
    discardDraft();
    startBrowsing();
  }

  function openObservation(observationId, params) {
    startBrowsing();
    navigation.navigate('Observation', { assignmentId: assignment.id, observationId, ...params });
  }

  function addObservation(placement) {
    playPinHaptic();
    openObservation(draftId ?? createUuid(), { placement, similarToId: similarPin?.id });
  }

  const placePin = (point) => addObservation(createPlacement(floorPlan.id, point));

  // Android's back button, the only action without a source, first closes what covers the plan.
  usePreventRemove(mode === 'placing' || Boolean(selection.selectedPin), ({ data: { action } }) => {
    if (action.source) navigation.dispatch(action);
    else startBrowsing();
  });

  return (
    <>
      {mode === 'drawing' ? (
        <DrawingHeader
          title={`Draw on ${floorPlan.levelLabel}`}
          editor={editor}
          onCancel={cancelDrawing}
          onSave={() => addObservation(createDrawingPlacement(floorPlan.id, editor.shapes))}
        />
      ) : (
        <PlanHeader level={level} />
      )}
      <PlanCanvas
        level={level}
        viewport={viewport}
        editor={editor}
        mode={mode}
        marks={marks}
        selectedId={selection.selectedPin?.id}
        onTap={selection.handleTap}
        onLongPress={canAdd ? placePin : undefined}
        onOpenGroup={selection.handleOpenGroup}
      >
        {mode === 'browsing' && (
          <BrowsingControls
            level={level}
            layout={viewport.layout}
            pinCount={marks.pins.length}
            selection={selection}
            onOpen={openObservation}
            onDraw={() => startActivity({ mode: 'drawing', draftId: createUuid() })}
            onPin={(pin) => startActivity({ mode: 'placing', similarPin: pin })}
          />
        )}
        {mode === 'placing' && (
          <PlacingToolbar
            hint={
              similarPin ? `Place a pin similar to observation ${similarPin.number}` : undefined
            }
            secondaryAction={{ variant: 'plain', label: 'Cancel', onPress: startBrowsing }}
            onPlace={() => placePin(viewport.getCenterPoint())}
          />
        )}
        {mode === 'drawing' && <DrawingToolbar editor={editor} />}
      </PlanCanvas>
    </>
  );
}
