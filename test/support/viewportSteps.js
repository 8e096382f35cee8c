import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

export const VIEWPORT_SIZE = { width: 390, height: 700 };
export const INCLUDING_HIDDEN = { includeHiddenElements: true };

const convertPoint = ([x, y]) => ({ x, y });

/** Gesture Handler attaches its callbacks in a microtask after each render. */
async function fireGesture(testId, events) {
  await act(async () => {});
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Jest computes no layout, and a viewport mounts its layers only once it is measured. */
export async function layOutViewport() {
  const nativeEvent = { layout: VIEWPORT_SIZE };
  const viewport = await screen.findByTestId('viewport');
  await act(async () => fireEvent(viewport, 'layout', { nativeEvent }));
}

// The first event begins a gesture and the second activates it.
const firePress = (testId, point) => fireGesture(testId, [point, point].map(convertPoint));

export const tapViewport = (point) => firePress('viewport-tap', point);

export const longPressViewport = (point) => firePress('viewport-long-press', point);

export const doubleTapViewport = (point) => firePress('viewport-double-tap', point);

export function flingViewport(event) {
  const startEvent = { translationX: 0, translationY: 0, velocityY: 0 };
  return fireGesture('viewport-pan', [startEvent, startEvent, { ...startEvent, ...event }]);
}

export const drawStroke = (...points) => fireGesture('drawing-stroke', points.map(convertPoint));

/** The second finger comes down after the first has moved through `points`. */
export function drawStrokeWithSecondFinger(...points) {
  const events = points.map(convertPoint);
  return fireGesture('drawing-stroke', [...events, { ...events.at(-1), numberOfPointers: 2 }]);
}

/** Pinches about the viewport's centre, and waits until the layers follow. */
export async function pinchViewport(scale) {
  const expectedWidth = getImageFrame().width * scale;
  await fireGesture('viewport-pinch', [{ scale: 1 }, { scale: 1 }, { scale }]);
  await waitFor(() => expect(getImageFrame().width).toBeCloseTo(expectedWidth));
}

export function performViewportAction(actionName) {
  fireEvent(screen.getByRole('img'), 'accessibilityAction', { nativeEvent: { actionName } });
}

function getCurrentStyle(element) {
  return element.props.jestAnimatedStyle
    ? getAnimatedStyle(element)
    : (StyleSheet.flatten(element.props.style) ?? {});
}

/** Applies the offsets and transforms from `element` up to the viewport. All scale from top left. */
function getScreenPoint(element, [localX, localY]) {
  let [x, y] = [localX, localY];
  for (let node = element; node.props.testID !== 'viewport'; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    const { left = 0, top = 0, transform = [] } = getCurrentStyle(node);
    for (const step of transform.toReversed()) {
      x = x * (step.scaleX ?? step.scale ?? 1) + (step.translateX ?? 0);
      y = y * (step.scaleY ?? step.scale ?? 1) + (step.translateY ?? 0);
    }
    [x, y] = [x + left, y + top];
  }
  return [x, y];
}

export function getScreenRect(element) {
  const { width, height } = getCurrentStyle(element);
  const [x, y] = getScreenPoint(element, [0, 0]);
  const [right, bottom] = getScreenPoint(element, [width, height]);
  return { x, y, width: right - x, height: bottom - y };
}

export const getImageFrame = () =>
  getScreenRect(screen.getAllByTestId('viewport-image', INCLUDING_HIDDEN).at(-1));

export function expectSamePoint([x, y], [expectedX, expectedY]) {
  expect([x, y]).toEqual([expect.closeTo(expectedX, 0), expect.closeTo(expectedY, 0)]);
}
