import { Image } from 'expo-image';
import { ActivityIndicator, View } from 'react-native';
import { getPhotoState } from '../../domain/photoState.js';
import { useServices } from '../../hooks/useServices.js';
import { createStylesHook } from '../../styles/theme.js';
import { FIXED_COLORS, RADII } from '../../styles/tokens.js';
import { DrawingShapes } from '../Drawing/DrawingShapes.js';
import { Icon } from '../Icon.js';

const MARKUP_STROKE_WIDTH = 2;

/** The size at which the whole photo covers a square of `size`. */
function getCoverSize({ widthPx, heightPx }, size) {
  const scale = size / Math.min(widthPx, heightPx);
  return { width: Math.round(widthPx * scale), height: Math.round(heightPx * scale) };
}

/** A decorative square from the centre of `photo`, with its markup and its state. */
export function PhotoThumbnail({ photo, size }) {
  const styles = useStyles();
  const { files } = useServices();
  const state = getPhotoState(photo);
  const coverSize = getCoverSize(photo, size);
  const iconSize = Math.round(size / 3);

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {/* The image covers this icon, unless the file is absent. */}
      <View style={styles.layer}>
        <Icon
          name={state === 'notDownloaded' ? 'cloud-download-outline' : 'image-outline'}
          size={iconSize}
          color="textSecondary"
        />
      </View>
      {state !== 'notDownloaded' && (
        <View>
          <Image
            testID="photo-thumbnail"
            source={{ uri: files.getUri(photo.localPath) }}
            recyclingKey={photo.id}
            cachePolicy="memory"
            accessibilityLabel=""
            style={coverSize}
          />
          {photo.drawing && (
            <DrawingShapes
              shapes={photo.drawing}
              {...coverSize}
              strokeWidth={MARKUP_STROKE_WIDTH}
            />
          )}
        </View>
      )}
      {photo.isProcessing && (
        <View style={[styles.layer, styles.scrim]}>
          {state === 'processing' ? (
            <ActivityIndicator color={FIXED_COLORS.white} aria-hidden />
          ) : (
            <Icon name="alert-circle" size={iconSize} style={styles.failureIcon} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  scrim: { backgroundColor: FIXED_COLORS.scrim },
  failureIcon: { color: FIXED_COLORS.white },
}));
