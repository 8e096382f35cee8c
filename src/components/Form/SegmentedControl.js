import { PixelRatio, View } from 'react-native';
import { createStylesHook, useColors } from '../../styles/theme.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { INPUT_HEIGHT } from './inputStyles.js';

const CHARACTER_WIDTH = 9;
const ICON_AND_PADDING_WIDTH = 36;

/** Equal widths that fit the longest label, so segments wrap instead of breaking a word. */
function getSegmentSize(options) {
  const characterCount = Math.max(...options.map(({ label }) => label.length));
  const width = characterCount * CHARACTER_WIDTH + ICON_AND_PADDING_WIDTH;
  const isGrid = options.length === 4 && characterCount > 3;
  return {
    minWidth: Math.min(width * PixelRatio.getFontScale(), 280),
    flexBasis: isGrid ? '40%' : 0,
  };
}

function Segment({ option, isSelected, isInvalid, size, onPress }) {
  const colors = useColors();
  const styles = useStyles();
  const { label, accent } = option;
  const selectedStyle = accent
    ? { borderColor: accent.background, backgroundColor: accent.background }
    : styles.selected;
  const textStyle = isSelected && { color: accent?.text ?? colors.primaryText };
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, size, isSelected && selectedStyle, isInvalid && styles.invalid]}
    >
      {isSelected && <Icon name="checkmark" size={18} style={textStyle} />}
      {accent && !isSelected && (
        <View style={[styles.dot, { backgroundColor: accent.background }]} />
      )}
      <Text variant="bodyStrong" style={[styles.label, textStyle]}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A one-tap choice. Each option is `{ value, label }` with optional `accent` colours. */
export function SegmentedControl({ label, options, value, error, onChange }) {
  const styles = useStyles();
  const size = getSegmentSize(options);
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Segment
          key={option.label}
          option={option}
          isSelected={option.value === value}
          isInvalid={Boolean(error)}
          size={size}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: INPUT_HEIGHT,
    padding: 2,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
  invalid: { borderColor: colors.danger },
  dot: { width: 10, height: 10, marginRight: 2, borderRadius: RADII.pill },
  label: { flexShrink: 1, textAlign: 'center', fontSize: 15 },
}));
