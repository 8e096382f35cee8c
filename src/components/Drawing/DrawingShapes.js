import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { listDrawingPaths } from '../../domain/drawing.js';

export const STROKE_PROPS = {
  fill: 'none',
  strokeWidth: 3.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

/**
 * Draws `shapes`, which may be null, over the top left `width` × `height` of its parent.
 * `frame` is the rect of the image within that area, by default all of it.
 */
export function DrawingShapes({
  shapes,
  width,
  height,
  frame = { x: 0, y: 0, width, height },
  strokeWidth = STROKE_PROPS.strokeWidth,
}) {
  if (!shapes?.length) return null;
  return (
    <View style={styles.overlay} aria-hidden>
      <Svg width={width} height={height}>
        {listDrawingPaths(shapes, frame).map(({ color, pathData }, index) => (
          <Path
            key={index}
            testID="drawing-path"
            {...STROKE_PROPS}
            d={pathData}
            stroke={color}
            strokeWidth={strokeWidth}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
