import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { createShape, isWithinDrawingLimits } from '../../domain/drawing.js';
import { showToast } from '../../store/toast.js';
import { DRAWING_COLORS } from '../../styles/tokens.js';

const LIMIT_MESSAGE = 'This drawing is full. Save it, or undo a stroke to make room.';

const areSameShapes = (first, second) =>
  first.length === second.length && first.every((shape, index) => shape === second[index]);

/** The shapes, tool and colour of a drawing. Undo also removes the shapes it started with. */
export function useDrawingEditor(initialShapes) {
  const dispatch = useDispatch();
  const [savedShapes, setSavedShapes] = useState(initialShapes ?? []);
  const [shapes, setShapes] = useState(savedShapes);
  const [kind, setKind] = useState('path');
  const [color, setColor] = useState(DRAWING_COLORS[0].value);

  function addStroke(screenPoints, frame) {
    const shape = createShape({ kind, color, screenPoints, frame });
    if (!shape) return;
    if (isWithinDrawingLimits([...shapes, shape])) setShapes((current) => [...current, shape]);
    else dispatch(showToast(LIMIT_MESSAGE, 'warning'));
  }

  /** Starts again from `nextShapes`, which may be null, and keeps the tool and colour. */
  function resetShapes(nextShapes) {
    setSavedShapes(nextShapes ?? []);
    setShapes(nextShapes ?? []);
  }

  return {
    shapes,
    drawing: shapes.length > 0 ? shapes : null,
    hasChanges: !areSameShapes(shapes, savedShapes),
    kind,
    setKind,
    color,
    setColor,
    addStroke,
    resetShapes,
    undoShape: () => setShapes((current) => current.slice(0, -1)),
  };
}
