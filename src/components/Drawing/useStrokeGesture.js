import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { clamp } from '../../domain/geometry.js';
import { getFrame } from '../../domain/viewport.js';
import { readTransform, stopMotion } from '../Viewport/motion.js';

const STROKE_SLOP_PX = 2;

/**
 * Collects a one-finger stroke on the UI thread as the shared value `strokePoints`, and passes it to
 * `onStroke(screenPoints, frame)` when the finger lifts. A second finger cancels the stroke.
 */
export function useStrokeGesture({ viewport: { motion, layout }, isEnabled, onStroke }) {
  const strokePoints = useSharedValue([]);
  const isStroking = useSharedValue(false);
  const [finishedStrokeCount, setFinishedStrokeCount] = useState(0);

  // A finished stroke stays visible until React has rendered its shape.
  useEffect(() => {
    scheduleOnUI(() => {
      if (!isStroking.get()) strokePoints.set([]);
    });
  }, [finishedStrokeCount, isStroking, strokePoints]);

  function finishStroke(screenPoints, frame) {
    onStroke(screenPoints, frame);
    setFinishedStrokeCount((count) => count + 1);
  }

  function cancelStroke() {
    'worklet';
    isStroking.set(false);
    strokePoints.set([]);
  }

  function appendPoint({ x, y, numberOfPointers }) {
    'worklet';
    if (numberOfPointers > 1) cancelStroke();
    if (!isStroking.get()) return;
    const frame = getFrame(readTransform(motion), layout);
    const point = [
      clamp(x, frame.x, frame.x + frame.width),
      clamp(y, frame.y, frame.y + frame.height),
    ];
    strokePoints.set([...strokePoints.get(), point]);
  }

  // maxPointers(1) would not do: iOS ignores the second finger instead of cancelling.
  const gesture = Gesture.Pan()
    .withTestId('drawing-stroke')
    .enabled(isEnabled)
    .minDistance(STROKE_SLOP_PX)
    .onBegin((event) => {
      stopMotion(motion);
      isStroking.set(true);
      strokePoints.set([]);
      appendPoint(event);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) cancelStroke();
    })
    .onStart(appendPoint)
    .onUpdate(appendPoint)
    .onFinalize((event, isSuccess) => {
      if (!isSuccess || !isStroking.get()) return cancelStroke();
      isStroking.set(false);
      scheduleOnRN(finishStroke, strokePoints.get(), getFrame(readTransform(motion), layout));
    });

  return { gesture, strokePoints };
}
