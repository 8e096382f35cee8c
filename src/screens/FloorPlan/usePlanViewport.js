import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewport } from '../../components/Viewport/useViewport.js';
import { SPACING } from '../../styles/tokens.js';

// Screen points per full-resolution pixel at full zoom: enough for the smallest print of a sheet.
const MAX_SCALE = 2;
// The fitted plan leaves room for a pin on its top edge, and for the toolbar and its hint.
const TOP_INSET = 52;
const TOOLBAR_INSET = 128;

/** The zoom at which a single pin is shown in its surroundings. */
export const PIN_ZOOM = 2.5;

export function usePlanViewport({ widthPx, heightPx, tileGrid }, initialFocus) {
  const { bottom } = useSafeAreaInsets();
  return useViewport({
    widthPx,
    heightPx,
    maxImageWidth: (tileGrid?.widthPx ?? widthPx) * MAX_SCALE,
    canCenterEdges: true,
    insets: { top: TOP_INSET, bottom: bottom + TOOLBAR_INSET, left: SPACING.sm, right: SPACING.sm },
    initialFocus,
  });
}
