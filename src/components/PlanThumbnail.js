import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices.js';
import { useColors } from '../styles/theme.js';
import { FIXED_COLORS, SEVERITY_COLORS } from '../styles/tokens.js';
import { Icon } from './Icon.js';

const DOT_SIZE = 9;

/**
 * A plan's thumbnail with a dot for each of `pins`. `fit` is `contain` or `cover`.
 * Without `floorPlan.thumbnailPath` it shows `placeholderIcon`.
 */
export function PlanThumbnail({
  floorPlan,
  pins = [],
  width,
  height,
  fit = 'contain',
  placeholderIcon = 'map-outline',
  style,
}) {
  const colors = useColors();
  const { files } = useServices();
  const { thumbnailPath, widthPx, heightPx } = floorPlan;

  if (!thumbnailPath) {
    return (
      <View style={[styles.frame, { width, height, backgroundColor: colors.fill }, style]}>
        <Icon name={placeholderIcon} size={24} color="textSecondary" />
      </View>
    );
  }

  const selectScale = fit === 'cover' ? Math.max : Math.min;
  const scale = selectScale(width / widthPx, height / heightPx);
  const imageSize = { width: widthPx * scale, height: heightPx * scale };
  return (
    <View style={[styles.frame, { width, height }, style]} aria-hidden>
      <View style={imageSize}>
        <Image
          source={files.getUri(thumbnailPath)}
          recyclingKey={thumbnailPath}
          cachePolicy="memory"
          alt=""
          style={imageSize}
        />
        {pins.map(({ pinX, pinY, severity }, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              {
                left: pinX * imageSize.width - DOT_SIZE / 2,
                top: pinY * imageSize.height - DOT_SIZE / 2,
                backgroundColor: SEVERITY_COLORS[severity].background,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.white,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1,
    borderColor: FIXED_COLORS.white,
  },
});
