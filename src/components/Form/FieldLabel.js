import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

/** The label with its required marker, followed by a limit or a Clear button. */
export function FieldLabel({ field, hint, onClear }) {
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {field.label}
        {field.required && (
          <Text variant="label" color="danger">
            {'\u00a0*'}
          </Text>
        )}
      </Text>
      {hint && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      )}
      {onClear && (
        <Touchable label={`Clear ${field.label}`} onPress={onClear} style={styles.clearButton}>
          <Text variant="label" color="primaryText">
            Clear
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  label: { flex: 1 },
  hint: { maxWidth: '50%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  // The margins keep the row at the label's height, so an answer does not move the fields below.
  clearButton: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    marginTop: -18,
    marginBottom: -6,
    paddingBottom: 6,
  },
});
