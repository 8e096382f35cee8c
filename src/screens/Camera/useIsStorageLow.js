import { useCallback, useEffect, useState } from 'react';
import { MIN_FREE_BYTES } from '../../domain/limits.js';
import { useServices } from '../../hooks/useServices.js';

/**
 * Returns `[isStorageLow, checkStorage]`. The check runs on mount and on each return to the
 * foreground; `isStorageLow` is undefined until the first one ends.
 */
export function useIsStorageLow() {
  const { appState, files } = useServices();
  const [isStorageLow, setIsStorageLow] = useState();

  const checkStorage = useCallback(
    () => files.getFreeBytes().then((freeBytes) => setIsStorageLow(freeBytes < MIN_FREE_BYTES)),
    [files],
  );

  useEffect(() => {
    checkStorage();
    return appState.subscribe((isForeground) => isForeground && checkStorage());
  }, [appState, checkStorage]);

  return [isStorageLow, checkStorage];
}
