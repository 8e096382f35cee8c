import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { MAX_PHOTO_COUNT } from '../../domain/limits.js';
import { getPhotoState } from '../../domain/photoState.js';
import { usePhotos } from '../../store/photos.js';
import { createStylesHook } from '../../styles/theme.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { Banner } from '../Banner.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { DeletePhotoSheet } from './DeletePhotoSheet.js';
import { PHOTO_TILE_SIZE, PhotoTile } from './PhotoTile.js';
import { useProcessingRetry } from './useProcessingRetry.js';

function AddPhotoButton({ onPress }) {
  const styles = useStyles();
  return (
    <Touchable label="Add photo" onPress={onPress} style={styles.addButton}>
      <Icon name="camera" size={26} color="primaryText" />
      <Text variant="badge" color="primaryText">
        Add photo
      </Text>
    </Touchable>
  );
}

/** The photos of an observation, or of the draft of a new one, in the order they were taken. */
export function PhotoStrip({ assignmentId, observationId, number, isReadOnly }) {
  const styles = useStyles();
  const retryProcessing = useProcessingRetry();
  const navigation = useNavigation();
  const photos = usePhotos(observationId) ?? [];
  const [deletingPhotoId, setDeletingPhotoId] = useState(null);
  const scrollViewRef = useRef(null);

  const isFull = photos.length >= MAX_PHOTO_COUNT;
  const failedPhoto = photos.find((photo) => getPhotoState(photo) === 'processingFailed');

  function openScreen(name, params) {
    Keyboard.dismiss();
    navigation.navigate(name, { observationId, ...params });
  }

  function revealNewPhoto() {
    if (photos.at(-1)?.isProcessing) scrollViewRef.current.scrollToEnd({ animated: false });
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="label">Photos</Text>
        <Text variant="caption" color="textSecondary">
          {isReadOnly ? photos.length || 'None' : `${photos.length} of ${MAX_PHOTO_COUNT}`}
        </Text>
      </View>
      <View style={styles.row}>
        {!isReadOnly && !isFull && (
          <AddPhotoButton onPress={() => openScreen('Camera', { number })} />
        )}
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealNewPhoto}
          style={styles.scrollView}
          contentContainerStyle={styles.tiles}
        >
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              ordinal={index + 1}
              onOpen={() => openScreen('PhotoViewer', { assignmentId, photoId: photo.id })}
              onDelete={isReadOnly ? undefined : () => setDeletingPhotoId(photo.id)}
            />
          ))}
        </ScrollView>
      </View>
      {isFull && !isReadOnly && (
        <Text variant="caption" color="textSecondary" style={styles.notice}>
          An observation holds up to {MAX_PHOTO_COUNT} photos. Delete one to add another.
        </Text>
      )}
      {failedPhoto && (
        <Banner
          icon="alert-circle"
          message={failedPhoto.syncError}
          action={{ label: 'Try again', onPress: retryProcessing }}
          style={styles.notice}
        />
      )}
      {deletingPhotoId && (
        <DeletePhotoSheet photoId={deletingPhotoId} onClose={() => setDeletingPhotoId(null)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    marginTop: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.primarySubtle,
  },
  // The tiles scroll through the screen margin to the edge of the screen.
  scrollView: { marginRight: -SPACING.lg },
  tiles: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingRight: SPACING.lg },
  notice: { marginTop: SPACING.sm },
}));
