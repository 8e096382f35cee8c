import { getDrawingCenter } from './drawing.js';

// A placement is the position of an observation: `{ floorPlanId, pinX, pinY, drawing }`.

export const NO_PLACEMENT = { floorPlanId: null, pinX: null, pinY: null, drawing: null };

export function getPlacement({ floorPlanId, pinX, pinY, drawing }) {
  return { floorPlanId, pinX, pinY, drawing };
}

export function createPlacement(floorPlanId, [pinX, pinY], drawing = null) {
  return { floorPlanId, pinX, pinY, drawing };
}

export function createDrawingPlacement(floorPlanId, drawing) {
  return createPlacement(floorPlanId, getDrawingCenter(drawing), drawing);
}

/** A drawing belongs to its plan, so it is dropped when the pin moves to another one. */
export function movePin(placement, floorPlanId, point) {
  const drawing = floorPlanId === placement.floorPlanId ? placement.drawing : null;
  return createPlacement(floorPlanId, point, drawing);
}

function isPinAtDrawingCenter({ pinX, pinY, drawing }) {
  if (!drawing) return false;
  const [centerX, centerY] = getDrawingCenter(drawing);
  return pinX === centerX && pinY === centerY;
}

/** A pin that the inspector placed stays; one that marks the drawing's centre follows it. */
export function replaceDrawing(placement, floorPlanId, drawing) {
  const hasOwnPin = floorPlanId === placement.floorPlanId && !isPinAtDrawingCenter(placement);
  return hasOwnPin || !drawing
    ? { ...placement, drawing }
    : createDrawingPlacement(floorPlanId, drawing);
}
