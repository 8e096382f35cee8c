import { useEffect, useState } from 'react';
import { BlackScreen } from '../../components/Photo/BlackScreen.js';
import { isReadOnly } from '../../domain/assignmentStatus.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useAssignment } from '../../store/assignments.js';
import { usePhotos } from '../../store/photos.js';
import { PhotoPage } from './PhotoPage.js';

/** `photos` is not empty. When the selected photo is deleted, its neighbour takes its index. */
function PhotoPager({ photos, initialPhotoId, isReadOnly }) {
  const [selection, setSelection] = useState({ id: initialPhotoId, index: 0 });
  const foundIndex = photos.findIndex(({ id }) => id === selection.id);
  const index = foundIndex === -1 ? Math.min(selection.index, photos.length - 1) : foundIndex;
  const photo = photos[index];
  if (photo.id !== selection.id || index !== selection.index) setSelection({ id: photo.id, index });

  const title = `Photo ${index + 1} of ${photos.length}`;
  useAnnouncement(title);

  function createSelectHandler(nextIndex) {
    const nextPhoto = photos[nextIndex];
    return nextPhoto && (() => setSelection({ id: nextPhoto.id, index: nextIndex }));
  }

  return (
    <PhotoPage
      // A viewport serves one image size, and processing changes the size.
      key={`${photo.id} ${photo.widthPx}×${photo.heightPx}`}
      photo={photo}
      title={title}
      isReadOnly={isReadOnly}
      onPrevious={createSelectHandler(index - 1)}
      onNext={createSelectHandler(index + 1)}
    />
  );
}

export function PhotoViewerScreen({ navigation, route }) {
  const { assignmentId, observationId, photoId } = route.params;
  const assignment = useAssignment(assignmentId);
  const photos = usePhotos(observationId);
  const isGone = assignment === null || photos?.length === 0;

  useEffect(() => {
    if (isGone && navigation.isFocused()) navigation.goBack();
  }, [isGone, navigation]);

  return (
    <BlackScreen>
      {assignment && photos?.length > 0 && (
        <PhotoPager photos={photos} initialPhotoId={photoId} isReadOnly={isReadOnly(assignment)} />
      )}
    </BlackScreen>
  );
}
