/** Maps a normalised point to the page, given the frame that the whole image occupies. */
export function toPagePoint([normalizedX, normalizedY], frame) {
  return { x: frame.x + normalizedX * frame.width, y: frame.y + normalizedY * frame.height };
}

function traceShape(document, kind, [start, ...otherPoints]) {
  // A single point becomes a zero-length segment, which the round line cap shows as a dot.
  const end = otherPoints.at(-1) ?? start;
  if (kind === 'rect') {
    document.rect(start.x, start.y, end.x - start.x, end.y - start.y);
    return;
  }
  document.moveTo(start.x, start.y);
  for (const { x, y } of [...otherPoints.slice(0, -1), end]) document.lineTo(x, y);
}

/** Strokes a plan drawing or a photo's markup, which may be null. */
export function drawShapes(document, shapes, { frame, lineWidth }) {
  document.save().lineWidth(lineWidth).lineCap('round').lineJoin('round');
  for (const { kind, color, points } of shapes ?? []) {
    const pagePoints = points.map((point) => toPagePoint(point, frame));
    traceShape(document, kind, pagePoints);
    document.stroke(color);
  }
  document.restore();
}

export function hasPin(observation) {
  return observation.pinX !== null && observation.pinY !== null;
}

/** Lists the normalised points of an observation's pin and drawing. */
export function listPlanPoints(observation) {
  const drawingPoints = (observation.drawing ?? []).flatMap((shape) => shape.points);
  return hasPin(observation)
    ? [[observation.pinX, observation.pinY], ...drawingPoints]
    : drawingPoints;
}
