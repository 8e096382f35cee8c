import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { DatePickerSheet } from '../../src/platform/DatePickerSheet.js';
import { toDateString, toLocalDate } from '../../src/platform/localDates.js';
import { useColors } from '../../src/styles/theme.js';
import { FONTS, RADII, SIZES, SPACING } from '../../src/styles/tokens.js';

/** Stands in for src/platform/DatePicker.js with the browser's date input. */
export function PreviewDatePicker({ label, value, onSelect, onCancel }) {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const [date, setDate] = useState(() => toDateString(toLocalDate(value)));

  return (
    <DatePickerSheet
      label={label}
      onDone={() => (date ? onSelect(date) : onCancel())}
      onCancel={onCancel}
    >
      <input
        type="date"
        aria-label="Date"
        max="9999-12-31"
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{
          height: SIZES.button,
          paddingInline: SPACING.md,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: RADII.input,
          backgroundColor: colors.surface,
          color: colors.text,
          colorScheme,
          font: `16px ${FONTS.regular}`,
        }}
      />
    </DatePickerSheet>
  );
}
