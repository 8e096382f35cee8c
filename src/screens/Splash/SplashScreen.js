import { View } from 'react-native';
import { Logo } from '../../components/Logo.js';
import { createStylesHook } from '../../styles/theme.js';

/** Continues the native splash screen until the fonts are loaded and the database is open. */
export function SplashScreen() {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Floornote is starting" style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
