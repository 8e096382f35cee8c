import { Badge } from '../../components/Badge.js';
import { RemovalNotice } from '../../components/RemovalNotice.js';
import { Screen } from '../../components/Screen.js';
import { StackHeader } from '../../components/StackHeader.js';
import { STATUS_LABELS } from '../../domain/assignmentStatus.js';
import { useAssignment, useFloorPlans } from '../../store/assignments.js';
import { useObservationSummaries } from '../../store/observations.js';
import { AssignmentActions } from './AssignmentActions.js';
import { AssignmentContent } from './AssignmentContent.js';

const STATUS_TONES = { planned: 'neutral', in_progress: 'primary', completed: 'success' };

export function AssignmentDetailScreen({ route }) {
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
      {assignment === null && <RemovalNotice recordType="assignment" />}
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
