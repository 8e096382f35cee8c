import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { INPUT_PADDING, useInputStyles } from './inputStyles.js';

/** Shows `text`, and mounts `renderPicker({ onSelect, onCancel })` when it is pressed. */
export function PickerButton({ label, text, placeholder, icon, error, onChange, renderPicker }) {
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <Touchable
        label={`${label}, ${text ?? placeholder}`}
        accessibilityHint={error}
        onPress={openPicker}
        style={[inputStyles.box, styles.button, error && inputStyles.invalid]}
      >
        <Text color={text === null ? 'textSecondary' : 'text'} style={styles.text}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} color="textSecondary" />
      </Touchable>
      {isOpen && renderPicker({ onSelect: selectValue, onCancel: () => setIsOpen(false) })}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
