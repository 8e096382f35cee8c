import { createDrawingPlacement, createPlacement, movePin, replaceDrawing } from './placement.js';

const createDrawing = (...points) => [{ kind: 'line', color: '#DC2626', points }];
const OLD_DRAWING = createDrawing([0.1, 0.1], [0.3, 0.3]);
const NEW_DRAWING = createDrawing([0.6, 0.6], [0.8, 0.8]);
const DRAWN_PLACEMENT = createDrawingPlacement('level-1', OLD_DRAWING);

test('keeps the drawing when the pin moves on the same plan', () => {
  expect(movePin(DRAWN_PLACEMENT, 'level-1', [0.9, 0.9]).drawing).toBe(OLD_DRAWING);
});

test('drops the drawing when the pin moves to another plan', () => {
  expect(movePin(DRAWN_PLACEMENT, 'level-2', [0.9, 0.9]).drawing).toBeNull();
});

test("moves a pin at the old drawing's centre to the new drawing's centre", () => {
  const placement = replaceDrawing(DRAWN_PLACEMENT, 'level-1', NEW_DRAWING);

  expect(placement).toEqual(createPlacement('level-1', [0.7, 0.7], NEW_DRAWING));
});

test('leaves a pin that the inspector placed when the drawing changes', () => {
  const pinnedPlacement = createPlacement('level-1', [0.5, 0.4], OLD_DRAWING);

  const placement = replaceDrawing(pinnedPlacement, 'level-1', NEW_DRAWING);

  expect(placement).toEqual(createPlacement('level-1', [0.5, 0.4], NEW_DRAWING));
});

test('keeps the pin when the drawing is removed', () => {
  expect(replaceDrawing(DRAWN_PLACEMENT, 'level-1', null)).toEqual(
    createPlacement('level-1', [0.2, 0.2]),
  );
});
