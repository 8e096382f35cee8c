import { useState } from 'react';
import { PlanLoader } from './PlanLoader.js';
import { BROWSING, PlanViewer } from './PlanViewer.js';

export function FloorPlanScreen({ route, navigation }) {
  const { assignmentId, floorPlanId } = route.params;
  // Kept above the viewer, so that a similar observation can be placed on another level.
  const [activity, setActivity] = useState(BROWSING);

  return (
    <PlanLoader
      assignmentId={assignmentId}
      floorPlanId={floorPlanId}
      onSelectPlan={(id) => navigation.setParams({ floorPlanId: id })}
      renderPlan={(level) => (
        <PlanViewer
          key={level.floorPlan.id}
          level={level}
          activity={activity}
          onChangeActivity={setActivity}
        />
      )}
    />
  );
}
