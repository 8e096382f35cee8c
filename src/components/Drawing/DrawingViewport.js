import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { formatPathData } from '../../domain/drawing.js';
import { Viewport } from '../Viewport/Viewport.js';
import { DrawingLayer } from './DrawingLayer.js';
import { STROKE_PROPS } from './DrawingShapes.js';
import { useStrokeGesture } from './useStrokeGesture.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function ActiveStroke({ strokePoints, kind, color }) {
  const animatedProps = useAnimatedProps(() => ({ d: formatPathData(kind, strokePoints.get()) }));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <AnimatedPath {...STROKE_PROPS} stroke={color} animatedProps={animatedProps} />
      </Svg>
    </View>
  );
}

/** A `<Viewport>` that, while `isDrawing`, shows the shapes of `editor` and adds strokes to it. */
export function DrawingViewport({ viewport, editor, isDrawing, children, ...props }) {
  const { gesture, strokePoints } = useStrokeGesture({
    viewport,
    isEnabled: isDrawing,
    onStroke: editor.addStroke,
  });
  return (
    <Viewport viewport={viewport} isDrawing={isDrawing} strokeGesture={gesture} {...props}>
      {children}
      {isDrawing && (
        <>
          <DrawingLayer shapes={editor.shapes} />
          <ActiveStroke strokePoints={strokePoints} kind={editor.kind} color={editor.color} />
        </>
      )}
    </Viewport>
  );
}
