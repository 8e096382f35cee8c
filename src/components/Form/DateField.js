import { formatCalendarDate } from '../../domain/dates.js';
import { useServices } from '../../hooks/useServices.js';
import { PickerButton } from './PickerButton.js';

/** `value` is a `YYYY-MM-DD` string throughout, so no time zone can shift it. */
export function DateField({ field, label, value, error, onChange }) {
  const { DatePicker } = useServices();
  return (
    <PickerButton
      label={label}
      text={value === null ? null : formatCalendarDate(value)}
      placeholder="Choose a date"
      icon="calendar-outline"
      error={error}
      onChange={onChange}
      renderPicker={(handlers) => <DatePicker label={field.label} value={value} {...handlers} />}
    />
  );
}
