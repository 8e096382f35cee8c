import { useNavigation } from '@react-navigation/native';
import { formatDraftTitle } from '../domain/draftTitle.js';
import { ItemCard } from './ItemCard.js';

/** One row of `useDraftSummaries`. Opens the form, which restores the draft. */
export function DraftCard({ draft, context, style }) {
  const navigation = useNavigation();
  const { assignmentId, observationId, isNew, number, title } = draft;
  const kind = isNew ? 'Unsaved draft' : `Unsaved changes to observation ${number}`;
  return (
    <ItemCard
      icon="create-outline"
      tone="warning"
      title={formatDraftTitle(title)}
      lines={[[kind, context].filter(Boolean).join(' · ')]}
      onPress={() => navigation.navigate('Observation', { assignmentId, observationId })}
      style={style}
    />
  );
}
