import { waitFor } from '@testing-library/react-native';
import { getPlanPoint, renderPlan } from '../support/planSteps.js';
import {
  doubleTapViewport,
  expectSamePoint,
  flingViewport,
  getImageFrame,
  performViewportAction,
} from '../support/viewportSteps.js';

const waitForImageWidth = (width) => waitFor(() => expect(getImageFrame().width).toBe(width));

test('zooms in about a double-tapped point', async () => {
  await renderPlan();
  const fittedWidth = getImageFrame().width;
  const tappedPoint = getPlanPoint([0.3, 0.6]);

  await doubleTapViewport(tappedPoint);

  await waitForImageWidth(2.5 * fittedWidth);
  expectSamePoint(getPlanPoint([0.3, 0.6]), tappedPoint);
});

test("keeps moving after a fling until the plan's edge reaches the centre", async () => {
  await renderPlan();
  const center = getPlanPoint([0.5, 0.5]);

  await flingViewport({ translationX: 20, velocityX: 3000 });

  await waitFor(() => expectSamePoint(getPlanPoint([0, 0.5]), center));
});

test("zooms in with a screen reader's action", async () => {
  await renderPlan();
  const fittedWidth = getImageFrame().width;

  performViewportAction('zoomIn');

  await waitForImageWidth(2 * fittedWidth);
});
