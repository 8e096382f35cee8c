import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices.js';

/**
 * Requests the permission on mount, and reads it again on each return to the foreground. Returns
 * `[permission, requestPermission]`; `permission` is null until it has been read.
 */
export function useCameraPermission() {
  const { appState } = useServices();
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });

  useEffect(() => {
    // canAskAgain is no guard: Android keeps it false after the user picks "Ask every time" in
    // the settings. A request that the system will not show resolves at once.
    readPermission().then(({ granted }) => granted || requestPermission());
    return appState.subscribe((isForeground) => isForeground && readPermission());
  }, [appState, readPermission, requestPermission]);

  return [permission, requestPermission];
}
