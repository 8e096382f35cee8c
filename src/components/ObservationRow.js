import { StyleSheet, View } from 'react-native';
import { SEVERITY_LABELS } from '../domain/severity.js';
import { SPACING } from '../styles/tokens.js';
import { NumberBadge } from './NumberBadge.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One row of `useObservationSummaries`. `levelLabel` and `trailing` are optional. */
export function ObservationRow({ observation, levelLabel, trailing, onPress }) {
  const { number, title, severity, isUnsynced } = observation;
  const details = [SEVERITY_LABELS[severity], levelLabel, isUnsynced && 'Unsynced'].filter(Boolean);
  return (
    <Touchable
      label={[`Observation ${number}`, title, ...details].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <NumberBadge number={number} severity={severity} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
