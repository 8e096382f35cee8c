import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '../../components/Photo/PhotoThumbnail.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { MAX_PHOTO_COUNT } from '../../domain/limits.js';
import { usePhotos } from '../../store/photos.js';
import { CONTENT_COLUMN, FIXED_COLORS, RADII, SPACING } from '../../styles/tokens.js';

const SHUTTER_SIZE = 80;
const THUMBNAIL_SIZE = 52;

/** The shutter, between the observation's latest photo and its photo count. */
export function ShutterBar({ observationId, isEnabled, onCapture }) {
  const photos = usePhotos(observationId) ?? [];
  const latestPhoto = photos.at(-1);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {latestPhoto && <PhotoThumbnail photo={latestPhoto} size={THUMBNAIL_SIZE} />}
      </View>
      <Touchable
        label="Take photo"
        disabled={!isEnabled}
        onPress={onCapture}
        style={[styles.shutterRing, !isEnabled && styles.dimmed]}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
      <Text variant="bodyStrong" style={[styles.side, styles.count]}>
        {photos.length} of {MAX_PHOTO_COUNT}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xl,
  },
  side: { flex: 1 },
  count: { textAlign: 'right' },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADII.pill,
  },
  shutterDisc: {
    flex: 1,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.white,
  },
  dimmed: { opacity: 0.35 },
});
