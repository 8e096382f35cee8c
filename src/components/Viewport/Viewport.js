import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getFrame } from '../../domain/viewport.js';
import { useRenderedTransform } from './useRenderedTransform.js';
import { useViewportGesture } from './useViewportGesture.js';
import { ViewportContext } from './ViewportContext.js';

const ZOOM_STEP = 2;
const PAN_STEP_PX = 60;

const ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in', run: (viewport) => viewport.zoomBy(ZOOM_STEP) },
  { name: 'zoomOut', label: 'Zoom out', run: (viewport) => viewport.zoomBy(1 / ZOOM_STEP) },
  { name: 'moveLeft', label: 'Move left', run: (viewport) => viewport.panBy([PAN_STEP_PX, 0]) },
  { name: 'moveRight', label: 'Move right', run: (viewport) => viewport.panBy([-PAN_STEP_PX, 0]) },
  { name: 'moveUp', label: 'Move up', run: (viewport) => viewport.panBy([0, PAN_STEP_PX]) },
  { name: 'moveDown', label: 'Move down', run: (viewport) => viewport.panBy([0, -PAN_STEP_PX]) },
];
const ACCESSIBILITY_ACTIONS = ACTIONS.map(({ name, label }) => ({ name, label }));

function ViewportProvider({ viewport, children }) {
  const { layout, motion } = viewport;
  const transform = useRenderedTransform(viewport);
  const value = useMemo(
    () => ({ layout, motion, transform, frame: getFrame(transform, layout) }),
    [layout, motion, transform],
  );
  return <ViewportContext value={value}>{children}</ViewportContext>;
}

// Layers take no touches: Android does not deliver them reliably outside a parent's bounds.
function ViewportSurface({ label, children, ...gestureOptions }) {
  const { viewport } = gestureOptions;
  const gesture = useViewportGesture(gestureOptions);
  const handleAction = ({ nativeEvent }) =>
    ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.run(viewport);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAction}
          style={StyleSheet.absoluteFill}
        />
        <View style={[StyleSheet.absoluteFill, styles.layers]}>
          <ViewportProvider viewport={viewport}>{children}</ViewportProvider>
        </View>
      </View>
    </GestureDetector>
  );
}

/**
 * Pans and zooms its layers; `viewport` comes from useViewport. `onTap` and `onLongPress` receive a
 * screen point. `onSwipe` receives `left` or `right` after a sideways drag of the fitted image.
 * While `isDrawing`, one finger belongs to `strokeGesture` and two pan and zoom.
 */
export function Viewport({ style, ...props }) {
  const { layout, handleLayout } = props.viewport;
  return (
    <View testID="viewport" onLayout={handleLayout} style={[styles.viewport, style]}>
      {layout && <ViewportSurface {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  layers: { pointerEvents: 'none' },
});
