import { cancelAnimation, Easing, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../styles/tokens.js';

// `motion` holds a viewport's transform as the shared values `{ x, y, zoom }`.
// Reanimated skips animations when the system asks for reduced motion.

export function readTransform({ x, y, zoom }) {
  'worklet';
  return { x: x.get(), y: y.get(), zoom: zoom.get() };
}

export function writeTransform(motion, { x, y, zoom }) {
  'worklet';
  motion.x.set(x);
  motion.y.set(y);
  motion.zoom.set(zoom);
}

export function animateTransform(motion, { x, y, zoom }) {
  'worklet';
  const timing = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.quad) };
  motion.x.set(withTiming(x, timing));
  motion.y.set(withTiming(y, timing));
  motion.zoom.set(withTiming(zoom, timing));
}

export function stopMotion({ x, y, zoom }) {
  'worklet';
  cancelAnimation(x);
  cancelAnimation(y);
  cancelAnimation(zoom);
}
