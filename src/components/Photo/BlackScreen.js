import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ForcedDarkContext } from '../../styles/theme.js';
import { FIXED_COLORS } from '../../styles/tokens.js';
import { Screen } from '../Screen.js';

/** A screen that is black, with dark controls and a light status bar, in both themes. */
export function BlackScreen({ children }) {
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  return (
    <ForcedDarkContext value>
      {isFocused && <StatusBar style="light" />}
      <Screen style={[styles.screen, { paddingBottom: bottom }]}>{children}</Screen>
    </ForcedDarkContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: FIXED_COLORS.black },
});
