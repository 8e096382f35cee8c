import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { expandRect, getBoundingRect, intersectRects, projectRect } from '../../domain/geometry.js';
import { getRenderedRect } from '../../domain/viewport.js';
import { useRenderedViewport } from '../Viewport/ViewportContext.js';
import { ZoomedLayer } from '../Viewport/ZoomedLayer.js';
import { DrawingShapes, STROKE_PROPS } from './DrawingShapes.js';

/** Returns the shapes that reach into `renderedRect`, and the part of it that they cover. */
function cullShapes(boundedShapes, frame, renderedRect) {
  const shapes = [];
  const corners = [];
  for (const { shape, bounds } of boundedShapes) {
    const screenBounds = expandRect(projectRect(bounds, frame), STROKE_PROPS.strokeWidth);
    const rect = intersectRects(screenBounds, renderedRect);
    if (!rect) continue;
    shapes.push(shape);
    corners.push([rect.x, rect.y], [rect.x + rect.width, rect.y + rect.height]);
  }
  return { shapes, rect: getBoundingRect(corners) };
}

/**
 * Shapes inside a `<Viewport>`. An SVG is rasterised at its layout size, so this one is drawn in
 * screen points, little larger than the screen, under a transform that cancels the rendered zoom.
 */
export const DrawingLayer = memo(function DrawingLayer({ shapes, opacity = 1 }) {
  const { layout, transform, frame } = useRenderedViewport();
  const boundedShapes = useMemo(
    () => (shapes ?? []).map((shape) => ({ shape, bounds: getBoundingRect(shape.points) })),
    [shapes],
  );
  const { shapes: visibleShapes, rect } = cullShapes(boundedShapes, frame, getRenderedRect(layout));
  if (visibleShapes.length === 0) return null;

  const [width, height] = [Math.ceil(rect.width), Math.ceil(rect.height)];
  const localFrame = { ...frame, x: frame.x - rect.x, y: frame.y - rect.y };
  // Android discards a matrix whose determinant is below 1e-5, and `scale` also scales the z axis.
  const inverseTransform = [
    { scaleX: 1 / transform.zoom },
    { scaleY: 1 / transform.zoom },
    { translateX: -localFrame.x },
    { translateY: -localFrame.y },
  ];
  return (
    <ZoomedLayer>
      <View style={[styles.canvas, { width, height, opacity, transform: inverseTransform }]}>
        <DrawingShapes shapes={visibleShapes} width={width} height={height} frame={localFrame} />
      </View>
    </ZoomedLayer>
  );
});

const styles = StyleSheet.create({ canvas: { transformOrigin: 'left top' } });
