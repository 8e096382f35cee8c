import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { ScrollingEmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { StackHeader } from '../../components/StackHeader.js';
import { useAssignment, useFloorPlans } from '../../store/assignments.js';
import { useObservationSummaries } from '../../store/observations.js';
import { PlanDownload } from './PlanDownload.js';
import { PlanHeader } from './PlanHeader.js';

const ASSIGNMENT_REMOVED = {
  icon: 'clipboard-outline',
  title: 'No longer on your list',
  message: 'The office has removed this assignment or given it to someone else.',
};
const PLAN_REMOVED = {
  icon: 'map-outline',
  title: 'This plan was removed',
  message: 'The office has removed it. Its observations are kept in the assignment, without a pin.',
};

function RemovalNotice({ notice }) {
  const navigation = useNavigation();
  return (
    <>
      <StackHeader />
      <ScrollingEmptyState tone="neutral" {...notice}>
        <Button variant="secondary" label="Go back" onPress={() => navigation.goBack()} />
      </ScrollingEmptyState>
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
    if (assignment === null) return <RemovalNotice notice={ASSIGNMENT_REMOVED} />;
    if (!assignment || !floorPlans || !observations) return <StackHeader />;

    const floorPlan = floorPlans.find(({ id }) => floorPlanId === null || id === floorPlanId);
    if (!floorPlan) return <RemovalNotice notice={PLAN_REMOVED} />;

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
