import { Pressable, StyleSheet } from 'react-native';
import { SIZES } from '../styles/tokens.js';

/** The base of every control: a role, an accessibility label, a 44 pt target, pressed feedback. */
export function Touchable({ label, role = 'button', style, ...props }) {
  if (!label) throw new Error(`Touchable requires a label, received ${label}`);
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.6 },
});
