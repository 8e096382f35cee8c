import { TextInput, View } from 'react-native';
import { createStylesHook, useColors } from '../styles/theme.js';
import { FONTS, RADII, SIZES, SPACING } from '../styles/tokens.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';

export function SearchField({ label, value, onChangeText, autoFocus }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
