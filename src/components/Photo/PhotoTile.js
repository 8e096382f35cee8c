import { StyleSheet, View } from 'react-native';
import { getPhotoState } from '../../domain/photoState.js';
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';
import { PhotoThumbnail } from './PhotoThumbnail.js';

export const PHOTO_TILE_SIZE = 80;

const STATE_LABELS = {
  processing: 'processing',
  processingFailed: 'could not be prepared',
  notDownloaded: 'not downloaded',
};

/** A thumbnail that opens the photo, with a delete button if `onDelete` is given. */
export function PhotoTile({ photo, ordinal, onOpen, onDelete }) {
  const details = [STATE_LABELS[getPhotoState(photo)], photo.drawing && 'marked up'];
  return (
    <View>
      <Touchable
        label={[`Photo ${ordinal}`, ...details].filter(Boolean).join(', ')}
        onPress={onOpen}
      >
        <PhotoThumbnail photo={photo} size={PHOTO_TILE_SIZE} />
      </Touchable>
      {onDelete && (
        <Touchable label={`Delete photo ${ordinal}`} onPress={onDelete} style={styles.deleteButton}>
          <View style={styles.deleteBadge}>
            <Icon name="close" size={16} style={styles.deleteIcon} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The target overhangs the corner, so that a tap on the centre of the tile opens the photo.
  deleteButton: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  deleteBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  deleteIcon: { color: FIXED_COLORS.white },
});
