import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { MAX_SHAPE_COUNT } from '../../src/domain/limits.js';
import { openAssignment, renderFixture } from '../support/assignmentSteps.js';
import { findButton, getButton, pressButton } from '../support/controls.js';
import { listDrafts, openSavedForm, saveForm, waitForDraft } from '../support/formSteps.js';
import {
  createPlanServer,
  getPlanPoint,
  getSyncedObservation,
  renderPlan,
} from '../support/planSteps.js';
import {
  drawStroke,
  drawStrokeWithSecondFinger,
  INCLUDING_HIDDEN,
  layOutViewport,
  longPressViewport,
} from '../support/viewportSteps.js';

const TOP_LEFT = [0.2, 0.3];
const BOTTOM_RIGHT = [0.6, 0.5];
const LINE = { kind: 'line', color: '#DC2626', points: [TOP_LEFT, BOTTOM_RIGHT] };
const DRAWN_PIN = { number: 1, pinX: 0.4, pinY: 0.4, drawing: [LINE] };

const drawOnPlan = (...points) => drawStroke(...points.map(getPlanPoint));

async function startDrawing(tool) {
  await pressButton('Draw');
  await pressButton(tool, 'radio');
}

async function saveDrawing() {
  await pressButton('Save');
  await saveForm('Damp patch');
}

/** Opens the form from the assignment, so that only one viewport's gestures are mounted. */
async function renderPlacement(observation, buttonName = 'Edit on plan') {
  const app = await renderFixture(createPlanServer({ pins: [observation] }));
  await openSavedForm(1);
  await pressButton(buttonName);
  await layOutViewport();
  return app;
}

/** The corners of the rectangle in the form's preview, normalised to the plan image behind it. */
function getPreviewedCorners() {
  const imageView = screen.getByTestId('plan-crop-image', INCLUDING_HIDDEN);
  const { width, height, transform } = StyleSheet.flatten(imageView.props.style);
  const { translateX, translateY, scaleX, scaleY } = Object.assign({}, ...transform);
  const pathData = screen.getByTestId('drawing-path', INCLUDING_HIDDEN).props.d;
  const [, left, top, right, bottom] = pathData.match(/^M(\S+) (\S+)H(\S+)V(\S+)H\S+Z$/);
  const normalizeCorner = (x, y) => [
    (x - translateX) / (width * scaleX),
    (y - translateY) / (height * scaleY),
  ];
  return [...normalizeCorner(left, top), ...normalizeCorner(right, bottom)];
}

test('acceptance check 4: the preview shows a drawn rectangle in the same position after a restart', async () => {
  const app = await renderPlan();
  await app.goOffline();
  await startDrawing('Rectangle');
  await drawOnPlan(TOP_LEFT, BOTTOM_RIGHT);
  await saveDrawing();

  await app.restart();
  await openAssignment();
  await openSavedForm(1);

  const expectedCorners = [...TOP_LEFT, ...BOTTOM_RIGHT].map((value) => expect.closeTo(value, 3));
  await waitFor(() => expect(getPreviewedCorners()).toEqual(expectedCorners));
});

test('saves a drawing in the chosen colour with its pin at the centre', async () => {
  const app = await renderPlan();
  await startDrawing('Line');
  await pressButton('Blue', 'radio');

  await drawOnPlan(TOP_LEFT, BOTTOM_RIGHT);
  await saveDrawing();

  expect(await getSyncedObservation(app)).toMatchObject({
    pinX: 0.4,
    pinY: 0.4,
    drawing: [{ ...LINE, color: '#2563EB' }],
  });
});

test('undoes only the last stroke', async () => {
  const app = await renderPlan();
  await startDrawing('Line');
  await drawOnPlan(TOP_LEFT, BOTTOM_RIGHT);
  await drawOnPlan([0.7, 0.7], [0.9, 0.9]);

  await pressButton('Undo');
  await saveDrawing();

  expect((await getSyncedObservation(app)).drawing).toEqual([LINE]);
});

test('drops a stroke when a second finger comes down', async () => {
  await renderPlan();
  await startDrawing('Freehand');

  await drawStrokeWithSecondFinger(getPlanPoint(TOP_LEFT), getPlanPoint(BOTTOM_RIGHT));

  expect(getButton('Undo')).toBeDisabled();
});

test('keeps the strokes when discarding is declined', async () => {
  await renderPlan();
  await startDrawing('Line');
  await drawOnPlan(TOP_LEFT, BOTTOM_RIGHT);

  await pressButton('Cancel');
  await pressButton('Keep drawing');

  expect(getButton('Save')).toBeEnabled();
});

test('starts empty again after a drawing is discarded', async () => {
  await renderPlan();
  await startDrawing('Line');
  await drawOnPlan(TOP_LEFT, BOTTOM_RIGHT);

  await pressButton('Cancel');
  await pressButton('Discard drawing');
  await pressButton('Draw');

  expect(getButton('Undo')).toBeDisabled();
});

test('shows a saved drawing on the plan', async () => {
  await renderPlan({ pins: [DRAWN_PIN] });

  expect(await screen.findByTestId('drawing-path', INCLUDING_HIDDEN)).toBeOnTheScreen();
});

describe('an unsaved drawing', () => {
  async function renderUnsavedLine() {
    const app = await renderPlan();
    await startDrawing('Line');
    await drawOnPlan(TOP_LEFT, BOTTOM_RIGHT);
    await waitForDraft(app, { drawing: [LINE] });
    return app;
  }

  test('is offered as a draft after a kill', async () => {
    const app = await renderUnsavedLine();

    await app.restart();
    await pressButton(/^Untitled observation/);
    await saveForm('Damp patch');

    expect(await getSyncedObservation(app)).toMatchObject(DRAWN_PIN);
  });

  test('leaves no draft when it is discarded', async () => {
    const app = await renderUnsavedLine();

    await pressButton('Cancel');
    await pressButton('Discard drawing');

    await waitFor(() => expect(listDrafts(app)).toEqual([]));
  });

  test('opens its form as new, not as a restored draft', async () => {
    await renderUnsavedLine();

    await pressButton('Save');

    await findButton('Save observation');
    expect(screen.queryByText(/^Draft restored/)).toBeNull();
  });
});

describe('from the form', () => {
  async function renderAddedLine() {
    const app = await renderPlacement(DRAWN_PIN);
    await pressButton('Edit drawing');
    await drawOnPlan([0.4, 0.4], [0.5, 0.5]);
    await waitForDraft(app, { drawing: [LINE, { kind: 'path' }] });
    return app;
  }

  test('keeps an added stroke after a kill', async () => {
    const app = await renderAddedLine();

    await app.restart();
    await pressButton(/Unsaved changes to observation 1/);
    await saveForm();

    expect((await getSyncedObservation(app)).drawing).toHaveLength(2);
  });

  test('leaves no draft when the added stroke is discarded', async () => {
    const app = await renderAddedLine();

    await pressButton('Cancel');
    await pressButton('Discard drawing');

    await waitFor(() => expect(listDrafts(app)).toEqual([]));
  });

  test('moves the pin and keeps the drawing', async () => {
    const app = await renderPlacement(DRAWN_PIN);

    await longPressViewport(getPlanPoint([0.5, 0.25]));
    await saveForm();

    expect(await getSyncedObservation(app)).toMatchObject({
      pinX: 0.5,
      pinY: 0.25,
      drawing: [LINE],
    });
  });

  test('starts the crosshair exactly on the pin', async () => {
    const app = await renderPlacement({ number: 1, pinX: 0.001234, pinY: 0.987654 });

    await pressButton('Place pin');
    await saveForm('Checked again');

    expect(await getSyncedObservation(app)).toMatchObject({ pinX: 0.001234, pinY: 0.987654 });
  });

  test('removes the drawing when all of it is undone', async () => {
    const app = await renderPlacement(DRAWN_PIN);

    await pressButton('Edit drawing');
    await pressButton('Undo');
    await saveDrawing();

    expect(await getSyncedObservation(app)).toMatchObject({ pinX: 0.4, pinY: 0.4, drawing: null });
  });

  test('refuses a stroke past the shape limit, with a message', async () => {
    await renderPlacement({ ...DRAWN_PIN, drawing: Array(MAX_SHAPE_COUNT).fill(LINE) });
    await pressButton('Edit drawing');

    await drawOnPlan([0.4, 0.4], [0.5, 0.5]);

    expect(await screen.findByText(/^This drawing is full/)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('moves an observation to another level once its drawing may be removed', async () => {
    const app = await renderPlacement(DRAWN_PIN);

    await pressButton(/Change level$/);
    await pressButton(/^Level 2/, 'radio');
    await layOutViewport();
    await pressButton('Place pin');
    await pressButton('Move and remove drawing');
    await saveForm();

    expect(await getSyncedObservation(app)).toMatchObject({
      floorPlanId: app.floorPlans[1].id,
      drawing: null,
    });
  });

  test('pins an observation that had no plan', async () => {
    const app = await renderPlacement({ number: 1, floorPlanId: null }, 'Pin on a plan');

    await pressButton('Place pin');
    await saveForm();

    expect(await getSyncedObservation(app)).toMatchObject({
      floorPlanId: app.floorPlans[0].id,
      pinX: 0.5,
      pinY: 0.5,
    });
  });
});
