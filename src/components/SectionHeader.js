import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens.js';
import { Text } from './Text.js';

export function SectionHeader({ title, count }) {
  return (
    <View style={styles.header}>
      <Text variant="label" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="label" color="textSecondary">
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
