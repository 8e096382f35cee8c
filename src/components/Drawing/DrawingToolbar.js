import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStylesHook, useColors } from '../../styles/theme.js';
import { DRAWING_COLORS, RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { IconButton } from '../IconButton.js';
import { Touchable } from '../Touchable.js';
import { FloatingToolbar } from '../Viewport/FloatingToolbar.js';
import { STROKE_PROPS } from './DrawingShapes.js';

const TOOLS = [
  { kind: 'path', label: 'Freehand', iconPath: 'M3 16C5 5 10 4 11 11s5 10 10-4' },
  { kind: 'line', label: 'Line', iconPath: 'M5 19 19 5' },
  { kind: 'rect', label: 'Rectangle', iconPath: 'M4 6h16v12H4Z' },
];

function ToolButton({ label, iconPath, isSelected, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedTool]}
    >
      <Svg width={24} height={24}>
        <Path
          {...STROKE_PROPS}
          d={iconPath}
          stroke={isSelected ? colors.primaryText : colors.text}
          strokeWidth={2}
        />
      </Svg>
    </Touchable>
  );
}

function ColorButton({ label, value, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.ring, isSelected && { borderColor: value }]}>
        <View style={[styles.swatch, { backgroundColor: value }]} />
      </View>
    </Touchable>
  );
}

/** The tools, colours and undo button of a drawing editor, floating over its viewport. */
export function DrawingToolbar({ editor }) {
  const styles = useStyles();
  return (
    <FloatingToolbar hint="Use two fingers to move and zoom" style={styles.toolbar}>
      <View role="radiogroup" aria-label="Tool" style={styles.group}>
        {TOOLS.map(({ kind, ...tool }) => (
          <ToolButton
            key={kind}
            {...tool}
            isSelected={editor.kind === kind}
            onPress={() => editor.setKind(kind)}
          />
        ))}
      </View>
      <View style={styles.divider} />
      <View role="radiogroup" aria-label="Colour" style={styles.group}>
        {DRAWING_COLORS.map((color) => (
          <ColorButton
            key={color.value}
            {...color}
            isSelected={editor.color === color.value}
            onPress={() => editor.setColor(color.value)}
          />
        ))}
      </View>
      <View style={styles.divider} />
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        color="text"
        disabled={editor.shapes.length === 0}
        onPress={editor.undoShape}
        style={styles.button}
      />
    </FloatingToolbar>
  );
}

// Seven targets of 44 pt need all but 12 pt of the narrowest screen.
const MIN_TOOLBAR_WIDTH = 7 * SIZES.touchTarget + 6;

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    minWidth: MIN_TOOLBAR_WIDTH,
    flexWrap: 'nowrap',
    justifyContent: 'space-evenly',
    gap: 0,
    paddingHorizontal: 0,
  },
  group: { flexDirection: 'row' },
  button: {
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  selectedTool: { backgroundColor: colors.primarySubtle },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.pill },
  swatch: { width: 26, height: 26, borderRadius: RADII.pill },
  divider: { width: 1, height: SPACING.xl, backgroundColor: colors.border },
}));
