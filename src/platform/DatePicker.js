import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useColors } from '../styles/theme.js';
import { DatePickerSheet } from './DatePickerSheet.js';
import { toDateString, toLocalDate } from './localDates.js';

// Uses the imperative API: the library's component reopens the dialog, and resets the selection,
// whenever a handler changes identity.
function AndroidDatePicker({ value, onSelect, onCancel }) {
  const [initialDate] = useState(() => toLocalDate(value));
  const handleSelect = useEffectEvent((date) => onSelect(toDateString(date)));
  const handleCancel = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDate]);

  return null;
}

// Needs a confirmation button: the calendar reports no change for a tap on the selected day, and
// reports one for each turn of its month and year wheels.
function IosDatePicker({ label, value, onSelect, onCancel }) {
  const colors = useColors();
  const [date, setDate] = useState(() => toLocalDate(value));

  return (
    <DatePickerSheet label={label} onDone={() => onSelect(toDateString(date))} onCancel={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        accentColor={colors.primary}
        onValueChange={(_event, changedDate) => setDate(changedDate)}
        style={styles.calendar}
      />
    </DatePickerSheet>
  );
}

/** Open while mounted. `value` is `YYYY-MM-DD` or null; `onSelect` receives `YYYY-MM-DD`. */
export function DatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
