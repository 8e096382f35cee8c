import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../styles/tokens.js';
import { OfflineBadge } from './OfflineBadge.js';
import { SessionBanner } from './SessionBanner.js';
import { Text } from './Text.js';

/** The large title of a tab. `children` stay fixed below it. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <OfflineBadge />
      </View>
      <SessionBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingTop: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
