const MAX_POINT_COUNT = 10_000;

/** Checks the rules of a drawing that its JSON schema does not express. */
export function findDrawingViolation(drawing) {
  if (drawing === null) return null;
  const pointCount = drawing.reduce((sum, { points }) => sum + points.length, 0);
  if (pointCount > MAX_POINT_COUNT) {
    return `drawing must have at most ${MAX_POINT_COUNT} points, received ${pointCount}`;
  }
  const shape = drawing.find(({ kind, points }) => kind !== 'path' && points.length !== 2);
  return shape ? `a ${shape.kind} must have 2 points, received ${shape.points.length}` : null;
}

export const cleanDrawing = (drawing) =>
  drawing && drawing.map(({ kind, color, points }) => ({ kind, color, points }));

/** PostgreSQL stores neither NUL nor half of a surrogate pair, which pasted text can contain. */
export const cleanText = (text) => text.toWellFormed().replaceAll('\0', '');

function cleanAnswer(answer) {
  if (Array.isArray(answer)) return answer.map(cleanText);
  return typeof answer === 'string' ? cleanText(answer) : answer;
}

export const cleanAnswers = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([key, answer]) => [cleanText(key), cleanAnswer(answer)]),
  );
