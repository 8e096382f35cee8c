import { StyleSheet, View } from 'react-native';
import { RADII, SEVERITY_COLORS, SPACING } from '../styles/tokens.js';
import { Text } from './Text.js';

export function NumberBadge({ number, severity }) {
  const { background, text } = SEVERITY_COLORS[severity];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant={number < 100 ? 'label' : 'badge'} style={{ color: text }}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
