import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { DraftCard } from '../../components/DraftCard.js';
import { useDraftSummaries } from '../../store/drafts.js';
import { selectSync } from '../../store/sync.js';
import { CONTENT_COLUMN, SPACING } from '../../styles/tokens.js';

/** Offers the newest draft again, so that work interrupted by a kill or a crash is one tap away. */
export function AssignmentListHeader({ assignments }) {
  const newestDraft = useDraftSummaries()?.[0];
  const isFirstDownload = useSelector((state) => selectSync(state).isFirstDownload);
  const draftAssignment = assignments.find(({ id }) => id === newestDraft?.assignmentId);
  return (
    <View style={styles.header}>
      {isFirstDownload && (
        <Banner
          icon="cloud-download-outline"
          tone="primary"
          message="Earlier observations are not all on this phone yet. You can start working."
          style={styles.item}
        />
      )}
      {draftAssignment && (
        <DraftCard
          draft={newestDraft}
          context={draftAssignment.siteName}
          restoresStack
          style={styles.item}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: CONTENT_COLUMN,
  item: { marginTop: SPACING.sm },
});
