import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';

export function FieldError({ message }) {
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <Text variant="captionMedium" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
