import { View } from 'react-native';
import { DrawingLayer } from '../../components/Drawing/DrawingLayer.js';
import { DrawingViewport } from '../../components/Drawing/DrawingViewport.js';
import { Crosshair } from '../../components/FloorPlan/Crosshair.js';
import { PinLayer } from '../../components/FloorPlan/PinLayer.js';
import { PlanImage } from '../../components/FloorPlan/PlanImage.js';
import { IconButton } from '../../components/IconButton.js';
import { containsPoint, normalizePoint } from '../../domain/geometry.js';
import { createStylesHook, useIsDark } from '../../styles/theme.js';
import { FLOATING_SHADOW, RADII, SPACING } from '../../styles/tokens.js';

const DIMMED_DRAWING_OPACITY = 0.3;

/**
 * A plan with its `marks` in one of three modes: `browsing`, `placing` under the crosshair, or
 * `drawing` with `editor`. `layers` go above the marks, and `children` float over the plan.
 * `onTap` receives a screen point, and `onLongPress` a normalised point of the plan.
 */
export function PlanCanvas({
  level: { floorPlan, onImageError },
  viewport,
  editor,
  mode,
  marks,
  selectedId,
  onTap,
  onLongPress,
  onOpenGroup,
  layers,
  children,
}) {
  const styles = useStyles();
  const isDark = useIsDark();
  const isBrowsing = mode === 'browsing';
  const isDrawing = mode === 'drawing';
  const moveCrosshair = (point) => viewport.showPoint(normalizePoint(point, viewport.getFrame()));

  function handleLongPress(screenPoint) {
    const frame = viewport.getFrame();
    if (containsPoint(frame, screenPoint)) onLongPress(normalizePoint(screenPoint, frame));
  }

  return (
    <View style={[styles.canvas, isDark && styles.darkCanvas]}>
      <DrawingViewport
        viewport={viewport}
        editor={editor}
        isDrawing={isDrawing}
        label={`Plan of ${floorPlan.levelLabel}`}
        onTap={{ browsing: onTap, placing: moveCrosshair }[mode]}
        onLongPress={onLongPress && !isDrawing ? handleLongPress : undefined}
      >
        <PlanImage floorPlan={floorPlan} onError={onImageError} />
        <DrawingLayer shapes={marks.shapes} opacity={isBrowsing ? 1 : DIMMED_DRAWING_OPACITY} />
        <PinLayer
          pins={marks.pins}
          selectedId={selectedId}
          isDimmed={!isBrowsing}
          onOpen={isBrowsing ? onOpenGroup : undefined}
        />
        {layers}
      </DrawingViewport>
      {viewport.layout && (
        <>
          {mode === 'placing' && <Crosshair point={viewport.layout.center} />}
          <IconButton
            icon="scan-outline"
            label="Fit to screen"
            color="text"
            size={22}
            onPress={viewport.fitImage}
            style={styles.fitButton}
          />
          {children}
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.fill,
  },
  darkCanvas: { backgroundColor: colors.background },
  fitButton: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    width: 48,
    height: 48,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
