import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { CONTENT_COLUMN, SPACING } from '../../styles/tokens.js';
import { Button } from '../Button.js';
import { EmptyState } from '../EmptyState.js';

/**
 * Replaces the camera preview with the reason for its absence. `actions` are Button props; falsy
 * entries are left out.
 */
export function PhotoNotice({ actions = [], ...emptyStateProps }) {
  useAnnouncement(`${emptyStateProps.title} ${emptyStateProps.message}`);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...emptyStateProps} />
      <View style={styles.actions}>
        {actions.filter(Boolean).map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingBottom: SPACING.lg },
});
