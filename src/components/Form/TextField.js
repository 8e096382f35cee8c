import { StyleSheet } from 'react-native';
import { cleanText, countCharacters } from '../../domain/textInput.js';
import { TextBox } from './TextBox.js';

export function getLengthHint({ maxLength }, value) {
  return maxLength === null ? null : `${countCharacters(cleanText(value))} of ${maxLength}`;
}

/**
 * Grows with its text. The limit is validated and not given to TextInput, whose `maxLength` would
 * silently cut pasted text, even in the middle of an emoji.
 */
export function TextField({ field, ...props }) {
  return (
    <TextBox
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      style={field.isParagraph && styles.paragraph}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ paragraph: { minHeight: 72 } });
