import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPanBounds, panBy, zoomBy } from '../../domain/viewport.js';
import { animateTransform, readTransform, stopMotion, writeTransform } from './motion.js';

const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const DOUBLE_TAP_DELAY_MS = 220;
const LONG_PRESS_DURATION_MS = 450;
const TAP_SLOP_PX = 12;
const DOUBLE_TAP_SLOP_PX = 32;
const MIN_SWIPE_PX = 50;
const DECELERATION = 0.996;
// A drag that starts this close to the left edge is the system's back swipe.
const BACK_SWIPE_EDGE_PX = 20;

function createPanGesture({ motion, layout, isPanning, hasPinched, isDrawing, onSwipe }) {
  return Gesture.Pan()
    .withTestId('viewport-pan')
    .averageTouches(true)
    .minPointers(isDrawing ? 2 : 1)
    .hitSlop({ left: isDrawing ? 0 : -BACK_SWIPE_EDGE_PX })
    .onBegin(() => {
      stopMotion(motion);
      hasPinched.set(false);
    })
    .onStart(() => isPanning.set(true))
    .onFinalize(() => isPanning.set(false))
    .onChange(({ changeX, changeY }) => {
      writeTransform(motion, panBy(readTransform(motion), [changeX, changeY], layout));
    })
    .onEnd(({ velocityX, velocityY, translationX, translationY }, isSuccess) => {
      // Two fingers never lift at the same instant, which reads as a fling.
      if (!isSuccess || isDrawing || hasPinched.get()) return;
      const isSwipe = Math.abs(translationX) > Math.max(MIN_SWIPE_PX, Math.abs(translationY));
      if (onSwipe && isSwipe && motion.zoom.get() === 1) {
        scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
      }
      const bounds = getPanBounds(motion.zoom.get(), layout);
      motion.x.set(withDecay({ velocity: velocityX, deceleration: DECELERATION, clamp: bounds.x }));
      motion.y.set(withDecay({ velocity: velocityY, deceleration: DECELERATION, clamp: bounds.y }));
    });
}

// Touch positions are relative to the view on every platform, which the event's focal point is not.
function getMidpoint([first, second]) {
  'worklet';
  return [(first.x + second.x) / 2, (first.y + second.y) / 2];
}

function createPinchGesture({ motion, layout, isPanning, hasPinched, focalPoint }) {
  return Gesture.Pinch()
    .withTestId('viewport-pinch')
    .onTouchesDown(({ allTouches }) => {
      if (allTouches.length > 1) focalPoint.set(getMidpoint(allTouches));
    })
    .onTouchesMove(({ allTouches }) => {
      if (allTouches.length < 2) return;
      const [previousX, previousY] = focalPoint.get();
      const [x, y] = getMidpoint(allTouches);
      focalPoint.set([x, y]);
      // The image follows the fingers even before they have moved far enough to start the pan.
      if (isPanning.get()) return;
      writeTransform(motion, panBy(readTransform(motion), [x - previousX, y - previousY], layout));
    })
    .onStart(() => hasPinched.set(true))
    .onChange(({ scaleChange }) => {
      writeTransform(motion, zoomBy(readTransform(motion), scaleChange, focalPoint.get(), layout));
    });
}

function createDoubleTapGesture({ motion, layout, isDrawing }) {
  return Gesture.Tap()
    .withTestId('viewport-double-tap')
    .enabled(!isDrawing)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP_PX)
    .onStart(({ x, y }) => {
      const transform = readTransform(motion);
      const nextTransform =
        transform.zoom < layout.maxZoom
          ? zoomBy(transform, DOUBLE_TAP_ZOOM_FACTOR, [x, y], layout)
          : layout.fittedTransform;
      animateTransform(motion, nextTransform);
    });
}

function createTapGesture(onTap) {
  return Gesture.Tap()
    .withTestId('viewport-tap')
    .enabled(Boolean(onTap))
    .maxDistance(TAP_SLOP_PX)
    .onStart(({ x, y }) => scheduleOnRN(onTap, [x, y]));
}

function createLongPressGesture(onLongPress) {
  return Gesture.LongPress()
    .withTestId('viewport-long-press')
    .enabled(Boolean(onLongPress))
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(TAP_SLOP_PX)
    .onStart(({ x, y, numberOfPointers }) => {
      if (numberOfPointers === 1) scheduleOnRN(onLongPress, [x, y]);
    });
}

export function useViewportGesture({
  viewport,
  strokeGesture,
  isDrawing,
  onTap,
  onLongPress,
  onSwipe,
}) {
  const isPanning = useSharedValue(false);
  const hasPinched = useSharedValue(false);
  const { motion, layout } = viewport;
  const focalPoint = useSharedValue(layout.center);
  const options = { motion, layout, isPanning, hasPinched, focalPoint, isDrawing, onSwipe };
  const dragGestures = [createPanGesture(options), createPinchGesture(options), strokeGesture];
  return Gesture.Race(
    Gesture.Simultaneous(...dragGestures.filter(Boolean)),
    createLongPressGesture(onLongPress),
    Gesture.Exclusive(createDoubleTapGesture(options), createTapGesture(onTap)),
  );
}
