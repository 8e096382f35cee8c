import { Text as NativeText } from 'react-native';
import { useColors } from '../styles/theme.js';
import { TYPOGRAPHY } from '../styles/tokens.js';

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const colors = useColors();
  return <NativeText style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} {...props} />;
}
