import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A caption behind a small icon. */
export function IconText({ icon, isAlert = false, children }) {
  const color = isAlert ? 'danger' : 'textSecondary';
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <Text variant={isAlert ? 'label' : 'caption'} color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
});
