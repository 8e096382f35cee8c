import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../styles/theme.js';
import { RADII, SIZES, SPACING, TONES } from '../styles/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONES.primary,
  danger: TONES.danger,
  plain: { foreground: 'text' },
  link: { foreground: 'primaryText' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}) {
  const colors = useColors();
  const { foreground, background } = isDisabled ? TONES.neutral : VARIANTS[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        !isCompact && styles.fullHeight,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  fullHeight: { minHeight: SIZES.button },
  label: { flexShrink: 1, textAlign: 'center' },
});
