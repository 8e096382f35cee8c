import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { PlacementEditor } from './PlacementEditor.js';
import { PlanLoader } from './PlanLoader.js';

/** Changes the level, pin or drawing of the observation in the form, and returns the placement. */
export function PlanPlacementScreen({ route, navigation }) {
  const { assignmentId, observationId, number, severity, placement } = route.params;
  const [floorPlanId, setFloorPlanId] = useState(placement.floorPlanId);

  // The form below this screen stores its placement in the draft, where strokes survive a kill.
  function updateFormPlacement(nextPlacement) {
    const formRoute = navigation.getState().routes.at(-2);
    const action = CommonActions.setParams({ placement: nextPlacement });
    navigation.dispatch({ ...action, source: formRoute.key });
  }

  return (
    <PlanLoader
      assignmentId={assignmentId}
      floorPlanId={floorPlanId}
      onSelectPlan={setFloorPlanId}
      renderPlan={(level) => (
        <PlacementEditor
          key={level.floorPlan.id}
          level={level}
          observation={{ id: observationId, number, severity }}
          placement={placement}
          onChange={updateFormPlacement}
          onSubmit={(result) =>
            navigation.popTo('Observation', { placement: result }, { merge: true })
          }
        />
      )}
    />
  );
}
