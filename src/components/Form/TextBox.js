import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { INPUT_PADDING, useInputStyles } from './inputStyles.js';

export function TextBox({ label, value, error, onChange, onBlur, inputRef, style, ...props }) {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      accessibilityHint={error}
      value={value}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        onBlur();
      }}
      autoComplete="off"
      style={[
        inputStyles.box,
        inputStyles.text,
        styles.input,
        isFocused && inputStyles.focused,
        error && inputStyles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: INPUT_PADDING, paddingTop: 13, paddingBottom: 13 },
});
