import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';

/** `actions` are Button props, shown above the cancel button. `children` follow the message. */
export function ConfirmationSheet({
  icon,
  tone = 'warning',
  title,
  message,
  actions = [],
  cancelLabel = 'Cancel',
  onCancel,
  children,
}) {
  return (
    <BottomSheet label={title} onClose={onCancel}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <IconTile icon={icon} tone={tone} size={48} />
          <Text variant="heading" role="heading" style={styles.centered}>
            {title}
          </Text>
          <Text color="textSecondary" style={styles.centered}>
            {message}
          </Text>
        </View>
        {children}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button variant="plain" label={cancelLabel} onPress={() => onCancel()} />
        </View>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  summary: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { gap: SPACING.sm },
});
