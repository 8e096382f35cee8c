import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../styles/theme.js';

/** Keeps content below the status bar. The bottom inset belongs to the footer or the tab bar. */
export function Screen({ background = 'background', style, children }) {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[{ flex: 1, backgroundColor: colors[background] }, padding, style]}>
      {children}
    </View>
  );
}
