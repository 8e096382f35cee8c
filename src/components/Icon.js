import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../styles/theme.js';

/** A decorative icon. `color` is a key of the theme's colours; `style` overrides it. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
