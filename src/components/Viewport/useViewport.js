import { useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { normalizePoint } from '../../domain/geometry.js';
import { centerPoint, createLayout, getFrame, panBy, zoomBy } from '../../domain/viewport.js';
import { animateTransform, readTransform, writeTransform } from './motion.js';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * The state and commands of a `<Viewport>` for one image; give the owner a `key` per image.
 * See createLayout for `maxImageWidth`, `canCenterEdges` and `insets`. The image starts fitted, or
 * centred on `initialFocus`, a normalised `{ point, zoom }`. Commands need `layout` to be measured.
 */
export function useViewport({
  widthPx,
  heightPx,
  maxImageWidth = widthPx,
  canCenterEdges = false,
  insets = NO_INSETS,
  initialFocus,
}) {
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const zoom = useSharedValue(1);
  const motion = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
  const [{ layout, initialTransform }, setMeasurement] = useState({ layout: null });

  const getCurrentFrame = () => getFrame(readTransform(motion), layout);
  const getCenterPoint = () => normalizePoint(layout.center, getCurrentFrame());

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    const isUnchanged = width === layout?.width && height === layout?.height;
    // A screen that is covered by another one can be measured as empty.
    if (isUnchanged || width === 0 || height === 0) return;

    const nextLayout = createLayout({
      size: { width, height },
      imageSize: { width: widthPx, height: heightPx },
      maxImageWidth,
      canCenterEdges,
      insets,
      pixelRatio: PixelRatio.get(),
    });
    const focus = layout ? { point: getCenterPoint(), zoom: zoom.get() } : initialFocus;
    const transform = focus ? centerPoint(focus, nextLayout) : nextLayout.fittedTransform;
    writeTransform(motion, transform);
    setMeasurement({ layout: nextLayout, initialTransform: transform });
  }

  /** Centres the normalised `point`, zooming in to `minZoom` if necessary. */
  function showPoint(point, minZoom = 1) {
    animateTransform(motion, centerPoint({ point, zoom: Math.max(zoom.get(), minZoom) }, layout));
  }

  return {
    layout,
    initialTransform,
    motion,
    handleLayout,
    getFrame: getCurrentFrame,
    getZoom: () => zoom.get(),
    getCenterPoint,
    showPoint,
    fitImage: () => animateTransform(motion, layout.fittedTransform),
    panBy: (delta) => animateTransform(motion, panBy(readTransform(motion), delta, layout)),
    zoomBy: (factor) =>
      animateTransform(motion, zoomBy(readTransform(motion), factor, layout.center, layout)),
  };
}
