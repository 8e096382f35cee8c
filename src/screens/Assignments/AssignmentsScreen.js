import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FilterChips } from '../../components/FilterChips.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { TabHeader } from '../../components/TabHeader.js';
import { ASSIGNMENT_STATUSES, STATUS_LABELS } from '../../domain/assignmentStatus.js';
import { useAssignmentSummaries } from '../../store/assignments.js';
import { SPACING } from '../../styles/tokens.js';
import { AssignmentList } from './AssignmentList.js';
import { AssignmentsSkeleton } from './AssignmentsSkeleton.js';

const NO_FILTER = { query: '', statusFilter: 'all' };
const STATUS_OPTIONS = [
  { value: 'all', label: 'All' },
  ...ASSIGNMENT_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] })),
];

export function AssignmentsScreen() {
  const assignments = useAssignmentSummaries();
  const [filter, setFilter] = useState(NO_FILTER);

  return (
    <Screen>
      <TabHeader title="Assignments">
        {assignments?.length > 0 && (
          <>
            <SearchField
              label="Search site or building"
              value={filter.query}
              onChangeText={(query) => setFilter({ ...filter, query })}
            />
            <FilterChips
              label="Status"
              options={STATUS_OPTIONS}
              value={filter.statusFilter}
              onChange={(statusFilter) => setFilter({ ...filter, statusFilter })}
              style={styles.chips}
              contentContainerStyle={styles.chipsContent}
            />
          </>
        )}
      </TabHeader>
      {assignments ? (
        <AssignmentList
          assignments={assignments}
          filter={filter}
          onClearFilter={() => setFilter(NO_FILTER)}
        />
      ) : (
        <AssignmentsSkeleton />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SPACING.lg },
  chipsContent: { paddingHorizontal: SPACING.lg },
});
