import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { groupAssignments } from '../../domain/assignmentList.js';
import { STATUS_LABELS } from '../../domain/assignmentStatus.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useSyncNow } from '../../hooks/useSyncNow.js';
import { useColors } from '../../styles/theme.js';
import { CONTENT_COLUMN, SPACING } from '../../styles/tokens.js';
import { AssignmentCard } from './AssignmentCard.js';
import { AssignmentListHeader } from './AssignmentListHeader.js';

const getItemType = (item) => item.type;
const getItemKey = (item) => item.key;

function getListItems(assignments, filter) {
  return groupAssignments(assignments, filter).flatMap((group) => [
    { type: 'header', key: group.status, status: group.status, count: group.assignments.length },
    ...group.assignments.map((assignment) => ({ type: 'card', key: assignment.id, assignment })),
  ]);
}

export function AssignmentList({ assignments, filter, onClearFilter }) {
  const colors = useColors();
  const nowMs = useNowMs();
  const [startSync, isRefreshing] = useSyncNow();
  const deferredFilter = useDeferredValue(filter);
  // A pulled page can change every card. Deferred, their render does not block input.
  const deferredAssignments = useDeferredValue(assignments);
  const items = useMemo(
    () => getListItems(deferredAssignments, deferredFilter),
    [deferredAssignments, deferredFilter],
  );

  const renderItem = useCallback(
    ({ item }) => (
      <View style={styles.column}>
        {item.type === 'header' ? (
          <SectionHeader title={STATUS_LABELS[item.status]} count={item.count} />
        ) : (
          <AssignmentCard assignment={item.assignment} nowMs={nowMs} />
        )}
      </View>
    ),
    [nowMs],
  );

  const scrollProps = {
    testID: 'assignment-list',
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startSync}
        tintColor={colors.textSecondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };

  if (items.length === 0) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={styles.emptyContent}>
        {deferredAssignments.length === 0 ? (
          <EmptyState
            icon="clipboard-outline"
            title="No assignments yet."
            message="New work appears here after sync."
          >
            <Button
              variant="secondary"
              icon="sync"
              label="Sync now"
              isBusy={isRefreshing}
              onPress={startSync}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="search"
            title="No matches"
            message="Try another site, building or status."
          >
            <Button variant="secondary" label="Show all assignments" onPress={onClearFilter} />
          </EmptyState>
        )}
      </ScrollView>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<AssignmentListHeader assignments={assignments} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN,
  content: { paddingBottom: SPACING.lg },
  emptyContent: { flexGrow: 1 },
});
