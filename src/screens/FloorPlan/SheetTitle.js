import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../styles/tokens.js';

export function SheetTitle({ title, leading, closeLabel, onClose }) {
  return (
    <View style={styles.row}>
      {leading}
      <Text variant="rowTitle" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="close"
        color="textSecondary"
        label={closeLabel}
        onPress={() => onClose()}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  close: { marginRight: -SPACING.sm },
});
