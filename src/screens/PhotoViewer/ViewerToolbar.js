import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { FloatingToolbar } from '../../components/Viewport/FloatingToolbar.js';
import { SIZES } from '../../styles/tokens.js';

function StepButton({ onPress, ...props }) {
  return (
    <IconButton color="text" disabled={!onPress} onPress={onPress} style={styles.step} {...props} />
  );
}

/**
 * `action` holds the Button props of the main action, or is null for a read-only photo.
 * `onPrevious` and `onNext` are undefined at the first and the last photo.
 */
export function ViewerToolbar({ action, onPrevious, onNext }) {
  return (
    <FloatingToolbar style={styles.toolbar}>
      <StepButton icon="chevron-back" label="Previous photo" onPress={onPrevious} />
      {action ? (
        <Button {...action} style={styles.center} />
      ) : (
        <Text variant="caption" color="textSecondary" style={[styles.center, styles.readOnly]}>
          Completed · Read-only
        </Text>
      )}
      <StepButton icon="chevron-forward" label="Next photo" onPress={onNext} />
    </FloatingToolbar>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexWrap: 'nowrap' },
  step: { width: SIZES.button, height: SIZES.button },
  center: { flex: 1 },
  readOnly: { textAlign: 'center' },
});
