import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../styles/theme.js';
import {
  FIXED_COLORS,
  FLOATING_SHADOW,
  LIGHT_COLORS,
  RADII,
  SPACING,
} from '../../styles/tokens.js';
import { Text } from '../Text.js';

const MAX_WIDTH = 480;

/** Controls that float over the bottom of a viewport, below an optional `hint`. */
export function FloatingToolbar({ hint, style, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.container, { bottom: bottom + SPACING.md }]}>
      {hint && (
        <View style={styles.hint}>
          <Text variant="caption" maxFontSizeMultiplier={1.4} style={styles.hintText}>
            {hint}
          </Text>
        </View>
      )}
      <View style={[styles.toolbar, style]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: LIGHT_COLORS.text,
    pointerEvents: 'none',
  },
  hintText: { color: FIXED_COLORS.white, textAlign: 'center' },
  toolbar: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    borderRadius: RADII.button + 6,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
