import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { FIXED_COLORS } from '../../styles/tokens.js';

const SIZE = 72;
const CENTER = SIZE / 2;
const RING_RADIUS = 20;
const TICKS = 'M36 3v22M36 47v22M3 36h22M47 36h22';
// The white pass keeps the crosshair visible on dark walls.
const PASSES = [
  { stroke: FIXED_COLORS.white, strokeWidth: 6 },
  { stroke: FIXED_COLORS.brand, strokeWidth: 2.5 },
];

/** Marks the screen point `[x, y]` of a viewport, and leaves what is under it visible. */
export function Crosshair({ point: [x, y] }) {
  return (
    <View testID="crosshair" style={[styles.crosshair, { left: x - CENTER, top: y - CENTER }]}>
      {PASSES.map((pass) => (
        <Svg key={pass.stroke} width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <Circle cx={CENTER} cy={CENTER} r={RING_RADIUS} fill="none" {...pass} />
          <Circle cx={CENTER} cy={CENTER} r={1} fill={pass.stroke} {...pass} />
          <Path d={TICKS} strokeLinecap="round" {...pass} />
        </Svg>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: { position: 'absolute', width: SIZE, height: SIZE, pointerEvents: 'none' },
});
