import { StyleSheet, View } from 'react-native';
import { DraftCard } from '../../components/DraftCard.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useDraftSummaries } from '../../store/drafts.js';
import { SPACING } from '../../styles/tokens.js';

export function DraftSection({ assignmentId, levelLabels }) {
  const drafts = useDraftSummaries()?.filter((draft) => draft.assignmentId === assignmentId);
  if (!drafts?.length) return null;
  return (
    <>
      <SectionHeader title="Drafts" count={drafts.length} />
      <View style={styles.list}>
        {drafts.map((draft) => (
          <DraftCard
            key={draft.observationId}
            draft={draft}
            context={levelLabels.get(draft.floorPlanId)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
