import { Platform } from 'react-native';
import { DialogPicker } from './DialogPicker.js';
import { SegmentedControl } from './SegmentedControl.js';
import { WheelPicker } from './WheelPicker.js';

const MAX_SEGMENT_COUNT = 4;
const MAX_SEGMENT_LENGTH = 14;

const OptionPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

/** A few short options take one tap; other lists use the platform's picker. */
export function ChoiceField(props) {
  const { options } = props.field;
  const isShortList =
    options.length <= MAX_SEGMENT_COUNT &&
    options.every((option) => option.length <= MAX_SEGMENT_LENGTH);
  if (!isShortList) return <OptionPicker placeholder="Choose one" {...props} />;
  return (
    <SegmentedControl {...props} options={options.map((value) => ({ value, label: value }))} />
  );
}
