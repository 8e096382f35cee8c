import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, color = 'primaryText', size = 24, iconStyle, style, ...props }) {
  return (
    <Touchable style={[styles.button, props.disabled && styles.disabled, style]} {...props}>
      <Icon name={icon} size={size} color={color} style={iconStyle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
