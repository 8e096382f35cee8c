const LONG_PRESS_DURATION_MS = 800;
const REST_DURATION_MS = 150;
const MOVE_STEP_COUNT = 8;

const interpolatePoint = (from, to, fraction) => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

/** Returns the viewport point at the given fractions of the locator's box, by default its centre. */
export async function getPointIn(locator, fractionX = 0.5, fractionY = 0.5) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * fractionX, y: y + height * fractionY };
}

/** Real touch input through the DevTools protocol. Points are `{ x, y }` in viewport pixels. */
export async function createTouch(page) {
  const session = await page.context().newCDPSession(page);

  const dispatchTouches = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });

  /** Timed in the page, so that the page's own timers fire first however busy it is. */
  async function holdAndRelease(durationMs) {
    await page.evaluate(
      (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
      durationMs,
    );
    await dispatchTouches('touchEnd', []);
  }

  /** Each keyframe lists one point per finger. */
  async function moveFingers(...keyframes) {
    await dispatchTouches('touchStart', keyframes[0]);
    for (let index = 1; index < keyframes.length; index += 1) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const points = keyframes[index].map((point, finger) =>
          interpolatePoint(keyframes[index - 1][finger], point, step / MOVE_STEP_COUNT),
        );
        await dispatchTouches('touchMove', points);
      }
    }
    // A finger lifted while moving starts a fling, and Chromium uses the next tap only to stop it.
    await holdAndRelease(REST_DURATION_MS);
  }

  async function longPress(point) {
    await dispatchTouches('touchStart', [point]);
    await holdAndRelease(LONG_PRESS_DURATION_MS);
  }

  function pinch({ x, y }, fromDistancePx, toDistancePx) {
    const getFingers = (distancePx) => [
      { x: x - distancePx / 2, y },
      { x: x + distancePx / 2, y },
    ];
    return moveFingers(getFingers(fromDistancePx), getFingers(toDistancePx));
  }

  return {
    tap: ({ x, y }) => page.touchscreen.tap(x, y),
    drag: (...points) => moveFingers(...points.map((point) => [point])),
    longPress,
    pinch,
    moveFingers,
  };
}
