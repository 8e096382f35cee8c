import { View } from 'react-native';
import { createStylesHook } from '../../styles/theme.js';
import { SPACING } from '../../styles/tokens.js';
import { Text } from '../Text.js';

/** `text` is null for a field without an answer. */
export function ReadOnlyAnswer({ label, text }) {
  const styles = useStyles();
  return (
    <View accessible tabIndex={0} style={styles.answer}>
      <Text variant="label">{label}</Text>
      <Text color={text === null ? 'textSecondary' : 'text'}>{text ?? 'Not filled in'}</Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  answer: {
    gap: SPACING.xs,
    marginTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
