import { useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { getRectCenter, normalizePoint } from '../../domain/geometry.js';
import {
  alignPoint,
  createLayout,
  getFrame,
  getViewportRect,
  panBy,
  zoomBy,
} from '../../domain/viewport.js';
import { animateTransform, readTransform, writeTransform } from './motion.js';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const getScreenCenter = (layout) => getRectCenter(getViewportRect(layout));

/**
 * The state and commands of a `<Viewport>` for one image; give the owner a `key` per image.
 * See createLayout for `maxImageWidth`, `overscroll` and `insets`. The image starts fitted, or
 * centred on `initialFocus`, a normalised `{ point, zoom }`.
 */
export function useViewport({
  widthPx,
  heightPx,
  maxImageWidth = widthPx,
  overscroll = 0,
  insets = NO_INSETS,
  initialFocus,
}) {
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const zoom = useSharedValue(1);
  const motion = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
  const [{ layout, initialTransform }, setMeasurement] = useState({ layout: null });

  const getCurrentFrame = () => getFrame(readTransform(motion), layout);
  const getCenterPoint = () => normalizePoint(getScreenCenter(layout), getCurrentFrame());

  function getFocusAfterResize() {
    if (!layout) return initialFocus;
    const { fittedTransform } = layout;
    const isFitted = zoom.get() === 1 && y.get() === fittedTransform.y;
    return isFitted ? undefined : { point: getCenterPoint(), zoom: zoom.get() };
  }

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    const isUnchanged = width === layout?.width && height === layout?.height;
    // A screen that is covered by another one can be measured as empty.
    if (isUnchanged || width === 0 || height === 0) return;

    const nextLayout = createLayout({
      size: { width, height },
      imageSize: { width: widthPx, height: heightPx },
      maxImageWidth,
      overscroll,
      insets,
      pixelRatio: PixelRatio.get(),
    });
    const focus = getFocusAfterResize();
    const transform = focus
      ? alignPoint({ ...focus, screenPoint: getScreenCenter(nextLayout) }, nextLayout)
      : nextLayout.fittedTransform;
    writeTransform(motion, transform);
    setMeasurement({ layout: nextLayout, initialTransform: transform });
  }

  /** Moves the normalised `point` to `screenPoint`, zooming in to `minZoom` if necessary. */
  function showPoint(point, { screenPoint = getScreenCenter(layout), minZoom = 1 } = {}) {
    const focus = { point, screenPoint, zoom: Math.max(zoom.get(), minZoom) };
    animateTransform(motion, alignPoint(focus, layout));
  }

  return {
    layout,
    initialTransform,
    motion,
    handleLayout,
    getFrame: getCurrentFrame,
    getCenterPoint,
    showPoint,
    fitImage: () => animateTransform(motion, layout.fittedTransform),
    panBy: (delta) => animateTransform(motion, panBy(readTransform(motion), delta, layout)),
    zoomBy: (factor, focalPoint = getScreenCenter(layout)) =>
      animateTransform(motion, zoomBy(readTransform(motion), factor, focalPoint, layout)),
  };
}
