import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLORS, FONTS, LIGHT_COLORS, SEVERITY_COLORS } from '../../styles/tokens.js';
import { Icon } from '../Icon.js';

export const PIN_SIZE = { width: 36, height: 44 };
const SELECTED_SCALE = 1.3;
const OUTLINE = 'M18 42.5 6.2 28.1A15.5 15.5 0 1 1 29.8 28.1Z';
const SHADOW_PAINT = {
  fill: 'none',
  stroke: FIXED_COLORS.black,
  strokeOpacity: 0.16,
  strokeWidth: 4,
  strokeLinejoin: 'round',
};
const DRAFT_PAINT = {
  fill: FIXED_COLORS.white,
  stroke: LIGHT_COLORS.textSecondary,
  strokeDasharray: '4 3',
};

// One to two, three, and four or more digits.
const getFontSize = (number) => (number < 100 ? 14 : number < 1000 ? 12 : 9);

/**
 * A numbered pin, or with `isDraft` a dashed one. It positions itself with its tip on the top left
 * corner of its parent, or on `point`. Its text ignores the font scale, like the plan's own labels.
 */
export function Pin({
  number,
  severity,
  isDraft,
  isSelected,
  point = [0, 0],
  opacity,
  children,
  ...props
}) {
  const scale = isSelected ? SELECTED_SCALE : 1;
  const [width, height] = [PIN_SIZE.width * scale, PIN_SIZE.height * scale];
  const colors = SEVERITY_COLORS[severity];
  const paint = isDraft ? DRAFT_PAINT : { fill: colors.background, stroke: FIXED_COLORS.white };
  return (
    <View
      style={[
        styles.pin,
        { width, height, opacity, left: point[0] - width / 2, top: point[1] - height },
      ]}
      {...props}
    >
      <Svg width={width} height={height} viewBox={`0 0 ${PIN_SIZE.width} ${PIN_SIZE.height}`}>
        <Path d={OUTLINE} {...SHADOW_PAINT} />
        <Path d={OUTLINE} strokeWidth={2} strokeLinejoin="round" {...paint} />
      </Svg>
      <View style={[styles.head, { height: width }]}>
        {isDraft ? (
          <Icon name="pencil" size={15 * scale} style={styles.draftIcon} />
        ) : (
          <Text
            allowFontScaling={false}
            style={[styles.number, { fontSize: getFontSize(number) * scale, color: colors.text }]}
          >
            {number}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
  head: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
  number: { fontFamily: FONTS.bold, includeFontPadding: false },
  draftIcon: { color: LIGHT_COLORS.textSecondary },
});
