import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { projectPoint } from '../../domain/geometry.js';
import { getCropFrame } from '../../domain/planCrop.js';
import { getPlanFilePath } from '../../domain/planFiles.js';
import { useServices } from '../../hooks/useServices.js';
import { FIXED_COLORS, SIZES, SPACING } from '../../styles/tokens.js';
import { DrawingShapes } from '../Drawing/DrawingShapes.js';
import { FULL_RESOLUTION_PROPS } from '../Viewport/ViewportImage.js';
import { Pin } from './Pin.js';

// The image view has this size and is scaled to the frame, which can be far larger than the screen.
const IMAGE_VIEW_SIZE = 320;

/**
 * The part of a plan around a pin and its drawing, as wide as the content column.
 * A plan that is not on the phone is represented by its thumbnail.
 */
export function PlanCrop({ floorPlan, pinX, pinY, drawing, number, severity, height }) {
  const { files } = useServices();
  const width = Math.min(useWindowDimensions().width, SIZES.maxContentWidth) - 2 * SPACING.lg;
  const { localPath, imageKey, thumbnailPath, widthPx } = floorPlan;
  const imagePath = localPath ? getPlanFilePath(localPath, imageKey) : thumbnailPath;
  const pinPoint = [pinX, pinY];
  const frame = getCropFrame({
    floorPlan,
    pinPoint,
    shapes: drawing ?? [],
    width,
    height,
    maxScale: localPath ? Infinity : width / widthPx,
  });
  const transform = [
    { translateX: frame.x },
    { translateY: frame.y },
    { scaleX: frame.width / IMAGE_VIEW_SIZE },
    { scaleY: frame.height / IMAGE_VIEW_SIZE },
  ];

  return (
    <View style={styles.crop} aria-hidden>
      <View style={{ width, height }}>
        {imagePath && (
          <View testID="plan-crop-image" style={[styles.image, { transform }]}>
            <Image
              {...FULL_RESOLUTION_PROPS}
              source={files.getUri(imagePath)}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
        <DrawingShapes shapes={drawing} width={width} height={height} frame={frame} />
        <Pin number={number} severity={severity} point={projectPoint(pinPoint, frame)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  crop: {
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: FIXED_COLORS.white,
  },
  image: {
    position: 'absolute',
    width: IMAGE_VIEW_SIZE,
    height: IMAGE_VIEW_SIZE,
    transformOrigin: 'left top',
  },
});
