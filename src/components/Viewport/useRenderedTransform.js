import { startTransition, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isRenderStale } from '../../domain/viewport.js';
import { readTransform } from './motion.js';

const IDLE_DELAY_MS = 80;

/**
 * The transform that React renders layers for. It follows `motion` when that comes to rest, and in
 * between only when the rendered layers no longer cover the viewport: never once per frame.
 */
export function useRenderedTransform({ motion, layout, initialTransform }) {
  const [transform, setTransform] = useState(initialTransform);
  const publishedTransform = useSharedValue(initialTransform);
  const idleTimer = useSharedValue(null);

  // As a transition, mounting a screenful of pins or tiles does not delay the response to a tap.
  const renderTransform = (nextTransform) => startTransition(() => setTransform(nextTransform));

  useAnimatedReaction(
    () => readTransform(motion),
    (currentTransform) => {
      const publishTransform = () => {
        idleTimer.set(null);
        const { x, y, zoom } = publishedTransform.get();
        const isUnchanged =
          x === currentTransform.x && y === currentTransform.y && zoom === currentTransform.zoom;
        if (isUnchanged) return;
        publishedTransform.set(currentTransform);
        scheduleOnRN(renderTransform, currentTransform);
      };
      if (idleTimer.get() !== null) clearTimeout(idleTimer.get());
      if (isRenderStale(publishedTransform.get(), currentTransform, layout)) publishTransform();
      else idleTimer.set(setTimeout(publishTransform, IDLE_DELAY_MS));
    },
    [motion, layout],
  );

  return transform;
}
