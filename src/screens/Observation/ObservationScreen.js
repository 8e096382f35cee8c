import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useDispatch } from 'react-redux';
import { ScrollingEmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { StackHeader } from '../../components/StackHeader.js';
import { loadObservationForm } from '../../store/observationForm.js';
import { ObservationEditor } from './ObservationEditor.js';

/** `observationId` names a saved observation or a draft. Any other id starts a new observation. */
export function ObservationScreen({ route }) {
  const { assignmentId, observationId, similarToId, placement, showErrors } = route.params;
  const dispatch = useDispatch();
  const { showBoundary } = useErrorBoundary();
  const [initialState, setInitialState] = useState();

  useEffect(() => {
    dispatch(loadObservationForm({ assignmentId, observationId, similarToId })).then(
      setInitialState,
      showBoundary,
    );
  }, [assignmentId, dispatch, observationId, showBoundary, similarToId]);

  if (initialState) {
    return (
      <ObservationEditor
        key={initialState.observationId}
        initialState={initialState}
        routePlacement={placement}
        showsErrorsInitially={showErrors}
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="Observation" />
      {initialState === null && (
        <ScrollingEmptyState
          icon="document-text-outline"
          title="Form not available"
          message="This assignment or its template is not on this phone. Sync when connected."
        />
      )}
    </Screen>
  );
}
