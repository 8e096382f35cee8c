import { ScrollView, View } from 'react-native';
import { createStylesHook } from '../styles/theme.js';
import { RADII, SIZES, SPACING } from '../styles/tokens.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A single-choice row of `options`, each `{ value, label }`. */
export function FilterChips({ label, options, value, onChange, ...scrollProps }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text variant="captionMedium" color={isSelected ? 'background' : 'text'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  target: { justifyContent: 'center' },
  chip: {
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
}));
