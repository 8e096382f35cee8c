import { useState } from 'react';
import { TextInput } from 'react-native';
import { DatePickerSheet } from '../../src/platform/DatePickerSheet.js';

/** Stands in for the native calendar: type `YYYY-MM-DD` into "Selected date", then press Done. */
export function TestDatePicker({ label, value, onSelect, onCancel }) {
  const [date, setDate] = useState(value ?? '');
  return (
    <DatePickerSheet label={label} onDone={() => onSelect(date)} onCancel={onCancel}>
      <TextInput aria-label="Selected date" value={date} onChangeText={setDate} />
    </DatePickerSheet>
  );
}
