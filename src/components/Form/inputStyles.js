import { createStylesHook } from '../../styles/theme.js';
import { FONTS, RADII } from '../../styles/tokens.js';

export const INPUT_HEIGHT = 48;
export const INPUT_PADDING = 14;

/** The box that text inputs, pickers and dates share. */
export const useInputStyles = createStylesHook((colors) => ({
  box: {
    minHeight: INPUT_HEIGHT,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // An outline thickens the border without moving the content.
  focused: { borderColor: colors.primary, ...createOutline(colors.primary) },
  invalid: { borderColor: colors.danger, ...createOutline(colors.danger) },
  text: { fontFamily: FONTS.regular, fontSize: 16, color: colors.text },
}));

function createOutline(outlineColor) {
  return { outlineColor, outlineWidth: 1, outlineStyle: 'solid' };
}
