import { StyleSheet, View } from 'react-native';
import { useColors } from '../styles/theme.js';
import { TONES } from '../styles/tokens.js';
import { Icon } from './Icon.js';

export function IconTile({ icon, tone = 'primary', size = 40 }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
