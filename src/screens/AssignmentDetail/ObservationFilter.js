import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../components/FilterChips.js';
import { IconButton } from '../../components/IconButton.js';
import { SearchField } from '../../components/SearchField.js';
import { countBySeverity } from '../../domain/observationList.js';
import { SEVERITY_LABELS } from '../../domain/severity.js';
import { SPACING } from '../../styles/tokens.js';

export const NO_FILTER = { query: '', severityFilter: 'all', isSearchOpen: false };

export function ObservationFilter({ observations, filter, onChange }) {
  const { query, severityFilter, isSearchOpen } = filter;
  const severityOptions = Object.entries(countBySeverity(observations)).map(
    ([severity, count]) => ({
      value: severity,
      label: `${SEVERITY_LABELS[severity]} ${count}`,
    }),
  );
  return (
    <View style={styles.filter}>
      <View style={styles.row}>
        <FilterChips
          label="Severity"
          options={[{ value: 'all', label: 'All' }, ...severityOptions]}
          value={severityFilter}
          onChange={(value) => onChange({ ...filter, severityFilter: value })}
          style={styles.chips}
        />
        <IconButton
          icon={isSearchOpen ? 'close' : 'search'}
          label={isSearchOpen ? 'Close search' : 'Search observations'}
          onPress={() => onChange({ ...filter, query: '', isSearchOpen: !isSearchOpen })}
        />
      </View>
      {isSearchOpen && (
        <SearchField
          autoFocus
          label="Search title, note or number"
          value={query}
          onChangeText={(text) => onChange({ ...filter, query: text })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: SPACING.xs, marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { flex: 1 },
});
