import { useNavigation } from '@react-navigation/native';
import { formatDraftTitle } from '../domain/draftTitle.js';
import { ItemCard } from './ItemCard.js';

/**
 * One row of `useDraftSummaries`. Opens the form, which restores the draft. With `restoresStack`
 * the assignment and the plan open below the form, so that closing it returns to the plan.
 */
export function DraftCard({ draft, context, restoresStack = false, style }) {
  const navigation = useNavigation();
  const { assignmentId, observationId, floorPlanId, isNew, number, title } = draft;
  const kind = isNew ? 'Unsaved draft' : `Unsaved changes to observation ${number}`;

  function openDraft() {
    if (restoresStack) {
      navigation.navigate('AssignmentDetail', { assignmentId });
      if (floorPlanId) navigation.navigate('FloorPlan', { assignmentId, floorPlanId });
    }
    navigation.navigate('Observation', { assignmentId, observationId });
  }

  return (
    <ItemCard
      icon="create-outline"
      tone="warning"
      title={formatDraftTitle(title)}
      lines={[[kind, context].filter(Boolean).join(' · ')]}
      onPress={openDraft}
      style={style}
    />
  );
}
