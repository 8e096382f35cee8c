import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../styles/theme.js';
import { CONTENT_COLUMN, SPACING } from '../styles/tokens.js';

/** The fixed action area at the bottom of a stacked screen. */
export function Footer({ children, ...props }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]} {...props}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.sm },
}));
