import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { ItemCard } from '../../components/ItemCard.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useSyncNow } from '../../hooks/useSyncNow.js';
import { dismissNotifications } from '../../store/syncItems.js';
import { SPACING } from '../../styles/tokens.js';
import { describeFailedItem, describeNotification } from './describeSyncItems.js';

const DISMISS_FAILURE_MESSAGE = 'That could not be dismissed. Try again.';

/** Opens the observation if it still exists, otherwise its assignment. */
function useOpenRecord({ assignmentId, observationId, isObservationPresent }) {
  const navigation = useNavigation();
  if (isObservationPresent) {
    return () => navigation.navigate('Observation', { assignmentId, observationId });
  }
  if (assignmentId) return () => navigation.navigate('AssignmentDetail', { assignmentId });
  return undefined;
}

export function FailedItemCard({ item, nowMs }) {
  const [startSync] = useSyncNow();
  const openRecord = useOpenRecord(item);
  return (
    <ItemCard
      icon="alert-circle"
      tone="danger"
      onPress={openRecord}
      trailing={<Button variant="link" isCompact label="Retry" onPress={startSync} />}
      {...describeFailedItem(item, nowMs)}
    />
  );
}

export function NotificationCard({ notification }) {
  const [runDismiss] = useCommand(dismissNotifications, DISMISS_FAILURE_MESSAGE);
  const openRecord = useOpenRecord(notification);
  const description = describeNotification(notification);
  return (
    <ItemCard
      tone="warning"
      onPress={openRecord}
      trailing={
        <IconButton
          icon="close"
          color="textSecondary"
          label={`Dismiss: ${description.title}`}
          onPress={() => runDismiss([notification.id])}
          style={styles.dismissButton}
        />
      }
      {...description}
    />
  );
}

export function DismissAllButton({ notifications }) {
  const [runDismiss] = useCommand(dismissNotifications, DISMISS_FAILURE_MESSAGE);
  const ids = notifications.map(({ id }) => id);
  return <Button variant="link" label="Dismiss all" onPress={() => runDismiss(ids)} />;
}

const styles = StyleSheet.create({
  dismissButton: { marginLeft: -SPACING.xs, marginRight: -SPACING.md },
});
