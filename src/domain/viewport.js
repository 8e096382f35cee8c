import { clamp, expandRect, projectPoint } from './geometry.js';

// A layout describes a viewport and its image: see createLayout. A transform is `{ x, y, zoom }`:
// the screen position of the image's top left corner, and its size relative to the fitted size.

/** How far beyond the viewport's edges the layers are rendered. */
export const OVERSCAN_PX = 160;
const MAX_STALE_ZOOM_RATIO = 1.5;
const MIN_MAX_ZOOM = 4;
const MAX_MAX_ZOOM = 100;

/**
 * `maxImageWidth` is the image's width on the screen at full zoom. `insets` surround the fitted
 * image, whose centre is the layout's `center`. With `canCenterEdges` every image point can be
 * dragged to that centre; otherwise the image's edges stop at the viewport's.
 */
export function createLayout({
  size,
  imageSize,
  maxImageWidth,
  canCenterEdges,
  insets,
  pixelRatio,
}) {
  const availableWidth = size.width - insets.left - insets.right;
  const availableHeight = size.height - insets.top - insets.bottom;
  const scale = Math.min(availableWidth / imageSize.width, availableHeight / imageSize.height);
  // Views are laid out in whole device pixels. Zoom would magnify any rounding left to that step.
  const snapLength = (length) =>
    Math.round(Math.max(1, Math.round(length)) * pixelRatio) / pixelRatio;
  const fittedWidth = snapLength(imageSize.width * scale);
  const fittedHeight = snapLength(imageSize.height * scale);
  const center = [insets.left + availableWidth / 2, insets.top + availableHeight / 2];
  return {
    ...size,
    center,
    fittedWidth,
    fittedHeight,
    fittedTransform: { x: center[0] - fittedWidth / 2, y: center[1] - fittedHeight / 2, zoom: 1 },
    maxZoom: clamp(maxImageWidth / fittedWidth, MIN_MAX_ZOOM, MAX_MAX_ZOOM),
    canCenterEdges,
  };
}

export function getFrame({ x, y, zoom }, layout) {
  'worklet';
  return { x, y, width: layout.fittedWidth * zoom, height: layout.fittedHeight * zoom };
}

export function getViewportRect({ width, height }) {
  'worklet';
  return { x: 0, y: 0, width, height };
}

export function getRenderedRect(layout) {
  'worklet';
  return expandRect(getViewportRect(layout), OVERSCAN_PX);
}

function getAxisBounds(imageLength, viewportLength, center, canCenterEdges) {
  'worklet';
  if (canCenterEdges) return [center - imageLength, center];
  if (imageLength > viewportLength) return [viewportLength - imageLength, 0];
  const offset = clamp(center - imageLength / 2, 0, viewportLength - imageLength);
  return [offset, offset];
}

/** Returns the `[min, max]` range of the transform's `x` and `y` at `zoom`. */
export function getPanBounds(zoom, layout) {
  'worklet';
  const { width, height, fittedWidth, fittedHeight, center, canCenterEdges } = layout;
  return {
    x: getAxisBounds(fittedWidth * zoom, width, center[0], canCenterEdges),
    y: getAxisBounds(fittedHeight * zoom, height, center[1], canCenterEdges),
  };
}

export function panBy({ x, y, zoom }, [deltaX, deltaY], layout) {
  'worklet';
  const bounds = getPanBounds(zoom, layout);
  return {
    x: clamp(x + deltaX, bounds.x[0], bounds.x[1]),
    y: clamp(y + deltaY, bounds.y[0], bounds.y[1]),
    zoom,
  };
}

/** The image point under `focalPoint` stays there, as far as the bounds allow. */
export function zoomBy(transform, factor, [focalX, focalY], layout) {
  'worklet';
  const zoom = clamp(transform.zoom * factor, 1, layout.maxZoom);
  const ratio = zoom / transform.zoom;
  const x = focalX - (focalX - transform.x) * ratio;
  const y = focalY - (focalY - transform.y) * ratio;
  return panBy({ x, y, zoom }, [0, 0], layout);
}

/** The transform that shows the normalised `point` at the layout's centre. */
export function centerPoint({ point, zoom }, layout) {
  const origin = { x: 0, y: 0, zoom: clamp(zoom, 1, layout.maxZoom) };
  const [x, y] = projectPoint(point, getFrame(origin, layout));
  return panBy(origin, [layout.center[0] - x, layout.center[1] - y], layout);
}

/** Whether layers rendered for `renderedTransform` are too coarse or too small for `transform`. */
export function isRenderStale(renderedTransform, transform, layout) {
  'worklet';
  const ratio = transform.zoom / renderedTransform.zoom;
  if (Math.max(ratio, 1 / ratio) > MAX_STALE_ZOOM_RATIO) return true;
  const rect = getRenderedRect(layout);
  const left = transform.x + (rect.x - renderedTransform.x) * ratio;
  const top = transform.y + (rect.y - renderedTransform.y) * ratio;
  return (
    left > 0 ||
    top > 0 ||
    left + rect.width * ratio < layout.width ||
    top + rect.height * ratio < layout.height
  );
}
