import { View } from 'react-native';
import { createStylesHook } from '../styles/theme.js';
import { RADII } from '../styles/tokens.js';

export function ProgressBar({ label, fraction, style }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.indicator, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: colors.fill },
  indicator: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
