import { Image } from 'expo-image';
import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { getPlanFilePath } from '../../domain/planFiles.js';
import { listVisibleTiles } from '../../domain/planTiles.js';
import { useServices } from '../../hooks/useServices.js';
import { FIXED_COLORS } from '../../styles/tokens.js';
import { useRenderedViewport } from '../Viewport/ViewportContext.js';
import { FULL_RESOLUTION_PROPS, ViewportImage } from '../Viewport/ViewportImage.js';

// Layout rounds to device pixels, and zoom would magnify that rounding. So a tile is laid out at
// exactly its own pixel size and put in position by a transform, which is not rounded.
const PlanTile = memo(function PlanTile({ uri, x, y, width, height, scaleX, scaleY }) {
  const pixelRatio = PixelRatio.get();
  const style = {
    width: width / pixelRatio,
    height: height / pixelRatio,
    transform: [
      { translateX: x * scaleX },
      { translateY: y * scaleY },
      { scaleX: scaleX * pixelRatio },
      { scaleY: scaleY * pixelRatio },
    ],
  };
  return (
    <View testID="plan-tile" style={[styles.tile, style]}>
      <Image {...FULL_RESOLUTION_PROPS} source={uri} style={StyleSheet.absoluteFill} />
    </View>
  );
});

/** A downloaded plan inside a `<Viewport>`, with the visible full-resolution tiles when zoomed in. */
export function PlanImage({ floorPlan, onError }) {
  const { files } = useServices();
  const { layout, frame } = useRenderedViewport();
  const { localPath, imageKey, tileGrid } = floorPlan;
  const getUri = (mediaKey) => files.getUri(getPlanFilePath(localPath, mediaKey));
  const pixelRatio = PixelRatio.get();
  const tiles = listVisibleTiles({ floorPlan, frame, viewportSize: layout, pixelRatio });

  return (
    <ViewportImage uri={getUri(imageKey)} onError={onError} style={styles.sheet}>
      {tiles.map(({ key: mediaKey, ...region }) => (
        <PlanTile
          key={`${region.x},${region.y}`}
          uri={getUri(mediaKey)}
          {...region}
          scaleX={layout.fittedWidth / tileGrid.widthPx}
          scaleY={layout.fittedHeight / tileGrid.heightPx}
        />
      ))}
    </ViewportImage>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: FIXED_COLORS.white },
  tile: { position: 'absolute', transformOrigin: 'left top' },
});
