import { useState } from 'react';
import { RemovalNotice } from '../../components/RemovalNotice.js';
import { Screen } from '../../components/Screen.js';
import { StackHeader } from '../../components/StackHeader.js';
import { useAssignment, useFloorPlans } from '../../store/assignments.js';
import { useObservationSummaries } from '../../store/observations.js';
import { PlanDownload } from './PlanDownload.js';
import { PlanHeader } from './PlanHeader.js';

function renderRemovalNotice(recordType) {
  return (
    <>
      <StackHeader />
      <RemovalNotice recordType={recordType} />
    </>
  );
}

/**
 * A screen for the plan `floorPlanId`, or for the assignment's first plan if that is null. Calls
 * `renderPlan(level)` once the plan is on the phone, and shows every other state itself.
 */
export function PlanLoader({ assignmentId, floorPlanId, onSelectPlan, renderPlan }) {
  const assignment = useAssignment(assignmentId);
  const floorPlans = useFloorPlans(assignmentId);
  const observations = useObservationSummaries(assignmentId);
  const [unreadablePath, setUnreadablePath] = useState(null);

  function renderContent() {
    if (assignment === null) return renderRemovalNotice('assignment');
    if (!assignment || !floorPlans || !observations) return <StackHeader />;

    const floorPlan = floorPlans.find(({ id }) => floorPlanId === null || id === floorPlanId);
    if (!floorPlan) return renderRemovalNotice('floorPlan');

    const { localPath } = floorPlan;
    const onImageError = () => setUnreadablePath(localPath);
    const level = { assignment, floorPlan, floorPlans, observations, onSelectPlan, onImageError };
    if (localPath && localPath !== unreadablePath) return renderPlan(level);
    return (
      <>
        <PlanHeader level={level} />
        <PlanDownload
          key={floorPlan.id}
          floorPlan={floorPlan}
          onRetry={() => setUnreadablePath(null)}
        />
      </>
    );
  }

  return <Screen background="surface">{renderContent()}</Screen>;
}
