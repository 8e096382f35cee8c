import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getPhotoState } from '../../domain/photoState.js';
import { useServices } from '../../hooks/useServices.js';
import { selectSession } from '../../store/session.js';
import { downloadPhoto, selectIsOnline } from '../../store/sync.js';

function useIsFileAbsent(localPath) {
  const { files } = useServices();
  const [missingPath, setMissingPath] = useState(null);

  useEffect(() => {
    if (localPath) files.exists(localPath).then((exists) => exists || setMissingPath(localPath));
  }, [files, localPath]);

  return localPath === null || localPath === missingPath;
}

/** Downloads the photo when `isEnabled` becomes true. Returns `[hasFailed, retryDownload]`. */
function useDownload(photoId, isEnabled) {
  const dispatch = useDispatch();
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    dispatch(downloadPhoto(photoId)).then((isStored) => isCurrent && setHasFailed(!isStored));
    return () => {
      isCurrent = false;
      setHasFailed(false);
    };
  }, [dispatch, isEnabled, photoId, retryCount]);

  return [hasFailed, () => setRetryCount(retryCount + 1)];
}

/**
 * Downloads the photo if its file is not on the device. Returns `[availability, retryDownload]`.
 * With a file, `availability` is 'ready', 'processing' or 'processingFailed'. Without one it is
 * 'downloading', 'downloadFailed', 'offline', 'sessionExpired', or 'lost' if it never uploaded.
 */
export function usePhotoAvailability(photo) {
  const isOnline = useSelector(selectIsOnline);
  const { isExpired } = useSelector(selectSession);
  const isFileAbsent = useIsFileAbsent(photo.localPath);
  const isUploaded = photo.mediaKey !== null;
  const [hasFailed, retryDownload] = useDownload(
    photo.id,
    isFileAbsent && isUploaded && isOnline && !isExpired,
  );

  function getAvailability() {
    if (photo.isProcessing || !isFileAbsent) return getPhotoState(photo);
    if (!isUploaded) return 'lost';
    if (!isOnline) return 'offline';
    if (isExpired) return 'sessionExpired';
    return hasFailed ? 'downloadFailed' : 'downloading';
  }

  return [getAvailability(), retryDownload];
}
