import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { addPhoto } from '../../store/photos.js';
import { showToast } from '../../store/toast.js';

// The original is compressed a second time when it is resized, so it starts at a higher quality.
const PICTURE_OPTIONS = { imageType: 'jpg', quality: 0.95 };

/**
 * Returns `[capturePhoto, status]`. `capturePhoto(camera)` takes a picture, attaches it and closes
 * the screen; a second call in the meantime does nothing. `status` is 'idle', 'saving' or 'failed'.
 */
export function useCapture(observationId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSavingRef = useRef(false);
  const [status, setStatus] = useState('idle');

  async function capturePhoto(camera) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setStatus('saving');
    impactAsync(ImpactFeedbackStyle.Medium);
    try {
      const { uri, width, height } = await camera.takePictureAsync(PICTURE_OPTIONS);
      const isAttached = await dispatch(
        addPhoto({ observationId, uri, widthPx: width, heightPx: height }),
      );
      if (!isAttached) {
        dispatch(showToast('Photo not added. The observation is full or was removed.', 'danger'));
      }
      // The user may have closed the screen while the photo was being saved.
      if (navigation.isFocused()) navigation.goBack();
    } catch {
      if (!navigation.isFocused()) dispatch(showToast('The photo was not saved.', 'danger'));
      isSavingRef.current = false;
      setStatus('failed');
    }
  }

  return [capturePhoto, status];
}
