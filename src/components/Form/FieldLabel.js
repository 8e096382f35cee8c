import { PixelRatio, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

/** Its space is reserved, so that answering does not wrap the label and move the options. */
function ClearButton({ label, isVisible, onPress }) {
  return (
    <View style={{ minWidth: SIZES.touchTarget * PixelRatio.getFontScale() }}>
      {isVisible && (
        <Touchable label={`Clear ${label}`} onPress={onPress} style={styles.clearButton}>
          <Text variant="label" color="primaryText">
            Clear
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** The label with its required marker, then `hint` or, with `onClear`, a Clear button. */
export function FieldLabel({ field, hint, hasValue, onClear }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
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
      </View>
      {onClear && <ClearButton label={field.label} isVisible={hasValue} onPress={onClear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1 },
  hint: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  // The margins keep the row at the label's height.
  clearButton: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    marginTop: -18,
    marginBottom: -6,
    paddingBottom: 6,
  },
});
