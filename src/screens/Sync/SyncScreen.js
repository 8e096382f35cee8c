import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { DraftCard } from '../../components/DraftCard.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { TabHeader } from '../../components/TabHeader.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useDraftSummaries } from '../../store/drafts.js';
import { useFailedItems, useNotifications, useUnsyncedWork } from '../../store/syncItems.js';
import { CONTENT_COLUMN, SPACING } from '../../styles/tokens.js';
import { PendingCounts } from './PendingCounts.js';
import { DismissAllButton, FailedItemCard, NotificationCard } from './SyncItemCards.js';
import { SyncStatusCard } from './SyncStatusCard.js';

const COUNTDOWN_INTERVAL_MS = 10_000;

function getSectionItems(title, type, records) {
  if (records.length === 0) return [];
  return [
    { type: 'header', key: title, title, count: records.length },
    ...records.map((record) => ({
      type,
      key: `${type}-${record.id ?? record.observationId}`,
      record,
    })),
  ];
}

function SyncListItem({ item, nowMs }) {
  if (item.type === 'header') return <SectionHeader title={item.title} count={item.count} />;
  return (
    <View style={styles.card}>
      {item.type === 'failed' && <FailedItemCard item={item.record} nowMs={nowMs} />}
      {item.type === 'draft' && <DraftCard draft={item.record} context="Syncs once saved" />}
      {item.type === 'notification' && <NotificationCard notification={item.record} />}
    </View>
  );
}

export function SyncScreen() {
  const nowMs = useNowMs(COUNTDOWN_INTERVAL_MS);
  const unsyncedWork = useUnsyncedWork();
  const failedItems = useFailedItems() ?? [];
  const drafts = useDraftSummaries() ?? [];
  const notifications = useNotifications() ?? [];
  const items = [
    ...getSectionItems('Failed', 'failed', failedItems),
    ...getSectionItems('Unsaved drafts', 'draft', drafts),
    ...getSectionItems('Changes to know about', 'notification', notifications),
  ];

  return (
    <Screen>
      <TabHeader title="Sync" />
      {unsyncedWork && (
        <FlashList
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <View style={styles.column}>
              <SyncListItem item={item} nowMs={nowMs} />
            </View>
          )}
          ListHeaderComponent={
            <View style={styles.column}>
              <SyncStatusCard unsyncedWork={unsyncedWork} nowMs={nowMs} />
              <PendingCounts unsyncedWork={unsyncedWork} />
            </View>
          }
          ListFooterComponent={
            notifications.length > 1 ? <DismissAllButton notifications={notifications} /> : null
          }
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN,
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  card: { marginBottom: SPACING.sm },
});
