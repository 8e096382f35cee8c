import { Platform } from 'react-native';
import { TextBox } from './TextBox.js';

export function getRangeHint({ min, max }) {
  if (min === null) return max === null ? null : `Up to ${max}`;
  return max === null ? `${min} or more` : `${min} to ${max}`;
}

/** On iOS neither `numeric` nor `decimal-pad` has a minus key. On Android `numeric` has one. */
function getKeyboardType({ min }) {
  if (min !== null && min >= 0) return 'decimal-pad';
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}

export function NumberField({ field, ...props }) {
  return <TextBox keyboardType={getKeyboardType(field)} autoCorrect={false} {...props} />;
}
