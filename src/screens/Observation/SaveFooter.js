import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Footer } from '../../components/Footer.js';
import { Text } from '../../components/Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { describeErrorCount } from './useErrorScroll.js';

const BANNERS = {
  assignmentRemoved: {
    icon: 'alert-circle',
    tone: 'danger',
    message: 'The office removed this assignment, so this observation can no longer be saved.',
  },
  completed: {
    icon: 'lock-closed',
    tone: 'neutral',
    message: 'This assignment is completed. Reopen it to make changes.',
  },
  draftFailed: {
    icon: 'alert-circle',
    tone: 'danger',
    message: 'Your draft could not be stored. Free some storage, then save.',
  },
  removed: {
    icon: 'warning',
    tone: 'warning',
    message:
      'The office deleted this observation and any photos. You can save the rest as a new one.',
  },
};

function getBanner({ target, hasDraftFailed, isKeyboardVisible }) {
  if (target.isAssignmentRemoved) return BANNERS.assignmentRemoved;
  if (target.isCompleted) return BANNERS.completed;
  if (hasDraftFailed) return BANNERS.draftFailed;
  // Above the keyboard of a small phone, this message would cover the field being edited.
  return target.isRemoved && !isKeyboardVisible ? BANNERS.removed : null;
}

/**
 * The Save button and the reasons that block it, visible at any scroll position and above the keyboard.
 * `onHeightChange` receives the height that the footer covers while the keyboard is open.
 */
export function SaveFooter({ control, target, hasDraftFailed, isSaving, onSave, onHeightChange }) {
  const { bottom } = useSafeAreaInsets();
  const { errors, isSubmitted } = useFormState({ control });
  const errorCount = isSubmitted ? Object.keys(errors).length : 0;
  const canSave = !target.isCompleted && !target.isAssignmentRemoved;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const banner = getBanner({ target, hasDraftFailed, isKeyboardVisible });
  useAnnouncement(banner?.message);

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Footer onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height - bottom)}>
        {banner && <Banner {...banner} />}
        {canSave && errorCount > 0 && (
          <Text variant="label" color="danger" style={styles.errorCount}>
            {describeErrorCount(errorCount)}
          </Text>
        )}
        {canSave && (
          <Button
            label={target.isRemoved ? 'Save as new observation' : 'Save observation'}
            isBusy={isSaving}
            onPress={onSave}
          />
        )}
      </Footer>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({ errorCount: { textAlign: 'center' } });
