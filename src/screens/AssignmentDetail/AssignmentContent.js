import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ItemCard } from '../../components/ItemCard.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { filterObservations } from '../../domain/observationList.js';
import { CONTENT_COLUMN, SPACING } from '../../styles/tokens.js';
import { AssignmentSummary } from './AssignmentSummary.js';
import { DraftSection } from './DraftSection.js';
import { FloorPlanStrip } from './FloorPlanStrip.js';
import { NO_FILTER, ObservationFilter } from './ObservationFilter.js';
import { ObservationListItem } from './ObservationListItem.js';

const getObservationKey = ({ id }) => id;

function EmptyList({ hasObservations, hasPlans }) {
  const hint = hasPlans ? 'Open a floor plan and pin what you find.' : 'Add one for each finding.';
  const content = hasObservations
    ? { icon: 'search', title: 'No matches', lines: ['Try another word or severity.'] }
    : { icon: 'location-outline', title: 'No observations yet', lines: [hint] };
  return (
    <View style={styles.column}>
      <ItemCard tone="neutral" {...content} />
    </View>
  );
}

export function AssignmentContent({ assignment, floorPlans, observations: latestObservations }) {
  // A pulled page can change every row. Deferred, their render does not block input.
  const observations = useDeferredValue(latestObservations);
  const listRef = useRef(null);
  const overviewHeightRef = useRef(0);
  const { height: windowHeight } = useWindowDimensions();
  const [filter, setFilter] = useState(NO_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => filterObservations(observations, deferredFilter),
    [observations, deferredFilter],
  );
  const levelLabels = useMemo(
    () => new Map(floorPlans.map(({ id, levelLabel }) => [id, levelLabel])),
    [floorPlans],
  );

  const renderItem = useCallback(
    ({ item, index }) => (
      <ObservationListItem
        assignmentId={assignment.id}
        observation={item}
        levelLabel={levelLabels.get(item.floorPlanId) ?? 'No plan'}
        isFirst={index === 0}
        isLast={index === matches.length - 1}
      />
    ),
    [assignment.id, levelLabels, matches.length],
  );

  const header = (
    <View style={styles.column}>
      <View onLayout={({ nativeEvent }) => (overviewHeightRef.current = nativeEvent.layout.height)}>
        <AssignmentSummary assignment={assignment} />
        <FloorPlanStrip floorPlans={floorPlans} observations={observations} />
        <DraftSection assignmentId={assignment.id} levelLabels={levelLabels} />
      </View>
      <SectionHeader title="Observations" count={observations.length} />
      {observations.length > 0 && (
        <ObservationFilter observations={observations} filter={filter} onChange={setFilter} />
      )}
    </View>
  );

  // While searching, a spacer lets the search field scroll to the top, clear of the keyboard.
  const searchSpacer = filter.isSearchOpen ? (
    <View
      style={{ height: windowHeight }}
      onLayout={() => listRef.current.scrollToOffset({ offset: overviewHeightRef.current })}
    />
  ) : null;

  return (
    <FlashList
      ref={listRef}
      data={matches}
      renderItem={renderItem}
      keyExtractor={getObservationKey}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyList hasObservations={observations.length > 0} hasPlans={floorPlans.length > 0} />
      }
      ListFooterComponent={searchSpacer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN,
  content: { paddingBottom: SPACING.xl },
});
