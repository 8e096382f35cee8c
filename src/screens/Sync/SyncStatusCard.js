import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { formatDateTime } from '../../domain/dates.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useSyncNow } from '../../hooks/useSyncNow.js';
import { selectSession } from '../../store/session.js';
import { selectSync } from '../../store/sync.js';
import { SPACING } from '../../styles/tokens.js';
import { describeSyncStatus } from './describeSyncStatus.js';

export function SyncStatusCard({ unsyncedWork, nowMs }) {
  const sync = useSelector(selectSync);
  const session = useSelector(selectSession);
  const isFocused = useIsFocused();
  const [startSync] = useSyncNow();
  const { icon, tone, title, detail, fraction } = describeSyncStatus({
    sync,
    session,
    unsyncedWork,
  });
  const { isOnline, isSyncing, lastSyncedAt } = sync;
  useAnnouncement(isFocused && !isSyncing && title);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {lastSyncedAt ? `Last synced ${formatDateTime(lastSyncedAt, nowMs)}` : 'Never synced'}
          </Text>
        </View>
      </View>
      {detail && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      {fraction !== undefined && <ProgressBar label={title} fraction={fraction} />}
      <Button
        variant={isSyncing ? 'secondary' : 'primary'}
        icon="sync"
        label={isSyncing ? 'Syncing…' : 'Sync now'}
        isBusy={isSyncing}
        isDisabled={!isOnline || session.isExpired || session.isErased}
        onPress={startSync}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
