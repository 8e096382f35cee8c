import { SegmentedControl } from './SegmentedControl.js';

export const formatBoolean = (value) => (value ? 'Yes' : 'No');

const OPTIONS = [true, false].map((value) => ({ value, label: formatBoolean(value) }));

export function BooleanField(props) {
  return <SegmentedControl options={OPTIONS} {...props} />;
}
