import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { createStylesHook, useColors } from '../../styles/theme.js';
import { SPACING } from '../../styles/tokens.js';
import { INPUT_HEIGHT, useInputStyles } from './inputStyles.js';

// Android cuts an option after one line by default.
const MULTILINE_PROPS = Platform.select({ android: { numberOfLines: 4 } });

/** On Android the picker shows the selected option and opens a dialog by itself. */
export function DialogPicker({ field, label, placeholder, value, error, onChange }) {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  return (
    <View style={[inputStyles.box, styles.box, error && inputStyles.invalid]}>
      <Picker
        {...MULTILINE_PROPS}
        accessibilityLabel={label}
        prompt={field.label}
        selectedValue={value ?? ''}
        onValueChange={(option) => onChange(option || null)}
        dropdownIconColor={colors.textSecondary}
        style={[inputStyles.text, styles.picker, value === null && styles.placeholder]}
      >
        <Picker.Item label={placeholder} value="" />
        {field.options.map((option) => (
          <Picker.Item key={option} label={option} value={option} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { paddingHorizontal: SPACING.sm + 2 },
  picker: { minHeight: INPUT_HEIGHT - 2, borderWidth: 0, backgroundColor: colors.surface },
  placeholder: { color: colors.textSecondary },
}));
