import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ConfirmationSheet } from '../../components/ConfirmationSheet.js';
import { Icon } from '../../components/Icon.js';
import { ItemCard } from '../../components/ItemCard.js';
import { Text } from '../../components/Text.js';
import { formatDraftTitle } from '../../domain/draftTitle.js';
import { formatCount } from '../../domain/text.js';
import { SPACING } from '../../styles/tokens.js';

const MAX_LISTED_BLOCKER_COUNT = 20;

function describeBlocker({ type, number, title, errorCount }) {
  if (type === 'noObservations') {
    return {
      icon: 'location-outline',
      title: 'No observations yet',
      lines: ['Add at least one observation.'],
    };
  }
  if (type === 'draft') {
    return {
      icon: 'create-outline',
      title: formatDraftTitle(title),
      lines: ['Save or discard this draft.'],
    };
  }
  return {
    icon: 'alert-circle-outline',
    title: `Observation ${number}: ${title}`,
    lines: [`${formatCount(errorCount, 'answer')} to add or correct.`],
  };
}

/** The result of Mark complete: a link to each of `blockers`, or the confirmation. */
export function CompletionSheet({
  assignmentId,
  blockers,
  observationCount,
  onAddObservation,
  onClose,
}) {
  const navigation = useNavigation();

  function leaveCompletedAssignment() {
    onClose();
    navigation.goBack();
  }

  function openBlocker({ type, observationId }) {
    onClose();
    if (type === 'noObservations') onAddObservation();
    else
      navigation.navigate('Observation', {
        assignmentId,
        observationId,
        showErrors: type === 'invalid',
      });
  }

  if (blockers.length === 0) {
    return (
      <ConfirmationSheet
        icon="checkmark-done"
        tone="success"
        title="Inspection complete"
        message={`${formatCount(observationCount, 'observation')} recorded. The office gets everything as soon as this phone has synced.`}
        actions={[{ label: 'Back to assignments', onPress: leaveCompletedAssignment }]}
        cancelLabel="Stay here"
        onCancel={onClose}
      />
    );
  }

  const unlistedCount = blockers.length - MAX_LISTED_BLOCKER_COUNT;
  return (
    <ConfirmationSheet
      icon="warning"
      title="Not ready to complete"
      message={`${formatCount(blockers.length, 'thing')} to do first.`}
      cancelLabel="Not now"
      onCancel={onClose}
    >
      <View style={styles.list}>
        {blockers.slice(0, MAX_LISTED_BLOCKER_COUNT).map((blocker) => (
          <ItemCard
            key={`${blocker.type}-${blocker.observationId}`}
            tone="warning"
            trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            onPress={() => openBlocker(blocker)}
            {...describeBlocker(blocker)}
          />
        ))}
        {unlistedCount > 0 && (
          <Text variant="caption" color="textSecondary" style={styles.centered}>
            And {unlistedCount} more
          </Text>
        )}
      </View>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  centered: { textAlign: 'center' },
});
