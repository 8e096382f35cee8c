import { useState } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/theme.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

const COLLAPSED_OPTION_COUNT = 12;

/** `value` lists the selected options in the template's order. */
export function MultichoiceField({ field: { options }, label, value, error, onChange }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = options.filter(
    (option, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || value.includes(option),
  );

  function toggleOption(toggledOption) {
    onChange(options.filter((option) => value.includes(option) !== (option === toggledOption)));
  }

  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {visibleOptions.map((option) => {
        const isSelected = value.includes(option);
        return (
          <Touchable
            key={option}
            role="checkbox"
            label={option}
            aria-checked={isSelected}
            onPress={() => toggleOption(option)}
            style={[styles.chip, isSelected && styles.selected, error && styles.invalid]}
          >
            {isSelected && <Icon name="checkmark" size={16} color="primaryText" />}
            <Text
              variant="captionMedium"
              color={isSelected ? 'primaryText' : 'text'}
              style={styles.label}
            >
              {option}
            </Text>
          </Touchable>
        );
      })}
      {visibleOptions.length < options.length && (
        <Button
          variant="link"
          isCompact
          label={`Show all ${options.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The checkmark replaces padding, so that a tap does not move the other chips.
  selected: {
    paddingHorizontal: 10,
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  },
  invalid: { borderColor: colors.danger },
  label: { flexShrink: 1 },
}));
