import { View } from 'react-native';
import { createStylesHook } from '../styles/theme.js';
import { RADII, SPACING } from '../styles/tokens.js';
import { Touchable } from './Touchable.js';

/** With `onPress` the card is a button and needs a `label`. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
