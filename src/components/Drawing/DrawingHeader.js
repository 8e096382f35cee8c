import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import { Button } from '../Button.js';
import { ConfirmationSheet } from '../ConfirmationSheet.js';
import { Text } from '../Text.js';

/**
 * Cancel, a title and Save for a drawing editor. While it is mounted, Android's back button acts as
 * Cancel, and iOS's back swipe is off. `onCancel` runs once unsaved strokes may be discarded.
 */
export function DrawingHeader({ title, editor, isSaving = false, onCancel, onSave, style }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestCancel = () => (editor.hasChanges ? setIsConfirming(true) : onCancel());

  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') requestCancel();
    else navigation.dispatch(action);
  });

  // A stroke that starts at the left edge would otherwise close the screen.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <View style={[styles.header, style]}>
      <Button variant="link" isCompact label="Cancel" onPress={requestCancel} />
      <Text
        variant="rowTitle"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </Text>
      <Button
        isCompact
        label="Save"
        isBusy={isSaving}
        isDisabled={!editor.hasChanges}
        onPress={() => onSave()}
        style={styles.save}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon="brush-outline"
          title="Discard this drawing?"
          message="Your changes to the drawing have not been saved."
          actions={[{ label: 'Discard drawing', variant: 'danger', onPress: () => onCancel() }]}
          cancelLabel="Keep drawing"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  title: { flex: 1, textAlign: 'center' },
  save: { paddingHorizontal: SPACING.lg },
});
