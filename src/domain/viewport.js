import { clamp, expandRect, projectPoint } from './geometry.js';

// A layout describes a viewport and its image: see createLayout. A transform is `{ x, y, zoom }`:
// the screen position of the image's top left corner, and its size relative to the fitted size.

/** How far beyond the viewport's edges the layers are rendered. */
export const OVERSCAN_PX = 160;
const MAX_STALE_ZOOM_RATIO = 1.5;
const MIN_MAX_ZOOM = 4;
const MAX_MAX_ZOOM = 100;

/**
 * `maxImageWidth` is the image's width on the screen at full zoom. `overscroll` is the fraction of
 * the viewport by which an image edge can be dragged inwards. `insets` surround the fitted image.
 */
export function createLayout({ size, imageSize, maxImageWidth, overscroll, insets, pixelRatio }) {
  const availableWidth = size.width - insets.left - insets.right;
  const availableHeight = size.height - insets.top - insets.bottom;
  const scale = Math.min(availableWidth / imageSize.width, availableHeight / imageSize.height);
  // Views are laid out in whole device pixels. Zoom would magnify any rounding left to that step.
  const snapLength = (length) =>
    Math.round(Math.max(1, Math.round(length)) * pixelRatio) / pixelRatio;
  const fittedWidth = snapLength(imageSize.width * scale);
  const fittedHeight = snapLength(imageSize.height * scale);
  return {
    ...size,
    fittedWidth,
    fittedHeight,
    fittedTransform: {
      x: insets.left + (availableWidth - fittedWidth) / 2,
      y: insets.top + (availableHeight - fittedHeight) / 2,
      zoom: 1,
    },
    maxZoom: clamp(maxImageWidth / fittedWidth, MIN_MAX_ZOOM, MAX_MAX_ZOOM),
    overscroll,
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

function getAxisBounds(imageLength, viewportLength, overscroll) {
  'worklet';
  const max = viewportLength * overscroll;
  const min = viewportLength - max - imageLength;
  const center = (min + max) / 2;
  return min <= max ? [min, max] : [center, center];
}

/** Returns the `[min, max]` range of the transform's `x` and `y` at `zoom`. */
export function getPanBounds(zoom, layout) {
  'worklet';
  return {
    x: getAxisBounds(layout.fittedWidth * zoom, layout.width, layout.overscroll),
    y: getAxisBounds(layout.fittedHeight * zoom, layout.height, layout.overscroll),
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

/** The transform that shows the normalised `point` at `screenPoint`. */
export function alignPoint({ point, screenPoint, zoom }, layout) {
  const origin = { x: 0, y: 0, zoom: clamp(zoom, 1, layout.maxZoom) };
  const [x, y] = projectPoint(point, getFrame(origin, layout));
  return panBy(origin, [screenPoint[0] - x, screenPoint[1] - y], layout);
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
