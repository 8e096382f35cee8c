import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { FONTS } from '../../styles/tokens.js';
import { BottomSheet } from '../BottomSheet.js';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { PickerButton } from './PickerButton.js';

function WheelSheet({ field, placeholder, value, onSelect, onCancel }) {
  const colors = useColors();
  const [selectedOption, setSelectedOption] = useState(field.options.includes(value) ? value : '');
  return (
    <BottomSheet label={field.label} onClose={onCancel}>
      <ScrollView alwaysBounceVertical={false}>
        <Text variant="rowTitle" role="heading">
          {field.label}
        </Text>
      </ScrollView>
      <Picker
        accessibilityLabel={field.label}
        selectedValue={selectedOption}
        onValueChange={(option) => setSelectedOption(option)}
        numberOfLines={field.options.some((option) => option.length > 32) ? 3 : 1}
        itemStyle={{ fontFamily: FONTS.regular, fontSize: 18, color: colors.text }}
      >
        <Picker.Item label={placeholder} value="" color={colors.textSecondary} />
        {field.options.map((option) => (
          <Picker.Item key={option} label={option} value={option} color={colors.text} />
        ))}
      </Picker>
      <Button label="Done" onPress={() => onSelect(selectedOption || null)} />
    </BottomSheet>
  );
}

/** On iOS the picker is an inline wheel, so a button opens it in a sheet. */
export function WheelPicker({ field, label, placeholder, value, error, onChange }) {
  return (
    <PickerButton
      label={label}
      text={value}
      placeholder={placeholder}
      icon="chevron-down"
      error={error}
      onChange={onChange}
      renderPicker={(handlers) => (
        <WheelSheet field={field} placeholder={placeholder} value={value} {...handlers} />
      )}
    />
  );
}
