import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Footer } from '../../components/Footer.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useServices } from '../../hooks/useServices.js';
import { completeAssignment, startAssignment } from '../../store/assignments.js';
import { CompletionSheet } from './CompletionSheet.js';

const FAILURE_MESSAGE = 'The status could not be saved. Try again.';

export function AssignmentActions({ assignment, observationCount }) {
  const navigation = useNavigation();
  const { createUuid } = useServices();
  const { id: assignmentId, status } = assignment;
  const [runStart] = useCommand(startAssignment, FAILURE_MESSAGE);
  const [runComplete] = useCommand(completeAssignment, FAILURE_MESSAGE);
  const [blockers, setBlockers] = useState(null);

  function addObservation() {
    navigation.navigate('Observation', { assignmentId, observationId: createUuid() });
  }

  async function markComplete() {
    const { isSuccess, result } = await runComplete(assignmentId);
    if (isSuccess) setBlockers(result);
  }

  return (
    <Footer>
      {status === 'completed' ? (
        <Button
          variant="secondary"
          icon="lock-open-outline"
          label="Reopen"
          onPress={() => runStart(assignmentId)}
        />
      ) : (
        <ButtonRow>
          <Button variant="secondary" icon="add" label="Add observation" onPress={addObservation} />
          {status === 'planned' ? (
            <Button label="Start inspection" onPress={() => runStart(assignmentId)} />
          ) : (
            <Button label="Mark complete" onPress={markComplete} />
          )}
        </ButtonRow>
      )}
      {blockers && (
        <CompletionSheet
          assignmentId={assignmentId}
          blockers={blockers}
          observationCount={observationCount}
          onAddObservation={addObservation}
          onClose={() => setBlockers(null)}
        />
      )}
    </Footer>
  );
}
