import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { ScrollingEmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { StackHeader } from '../../components/StackHeader.js';
import { STATUS_LABELS } from '../../domain/assignmentStatus.js';
import { useAssignment, useFloorPlans } from '../../store/assignments.js';
import { useObservationSummaries } from '../../store/observations.js';
import { AssignmentActions } from './AssignmentActions.js';
import { AssignmentContent } from './AssignmentContent.js';

const STATUS_TONES = { planned: 'neutral', in_progress: 'primary', completed: 'success' };

export function AssignmentDetailScreen({ route, navigation }) {
  const { assignmentId } = route.params;
  const assignment = useAssignment(assignmentId);
  const floorPlans = useFloorPlans(assignmentId);
  const observations = useObservationSummaries(assignmentId);
  const status = assignment?.status;

  return (
    <Screen>
      <StackHeader
        trailing={status && <Badge tone={STATUS_TONES[status]} label={STATUS_LABELS[status]} />}
      />
      {assignment === null && (
        <ScrollingEmptyState
          icon="clipboard-outline"
          tone="neutral"
          title="No longer on your list"
          message="The office has removed this assignment or given it to someone else."
        >
          <Button variant="secondary" label="Go back" onPress={() => navigation.goBack()} />
        </ScrollingEmptyState>
      )}
      {assignment && floorPlans && observations && (
        <>
          <AssignmentContent
            assignment={assignment}
            floorPlans={floorPlans}
            observations={observations}
          />
          {!assignment.isUnassigned && (
            <AssignmentActions assignment={assignment} observationCount={observations.length} />
          )}
        </>
      )}
    </Screen>
  );
}
