import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';

/** Fills the available space. `children` are the actions below the message. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** For a parent that does not scroll: a large font scale makes the content taller than the screen. */
export function ScrollingEmptyState(props) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  texts: { gap: SPACING.sm, maxWidth: 360 },
  centered: { textAlign: 'center' },
});
