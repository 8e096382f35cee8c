import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';

const FLASH_KEY = 'cameraFlash';

/** Returns `[flash, toggleFlash]`. `flash` is 'on' or 'off', and is remembered across launches. */
export function useFlashSetting() {
  const { keyValueStore } = useServices();
  const [storedFlash, setStoredFlash] = useState(null);
  const [selectedFlash, setSelectedFlash] = useState(null);
  const flash = selectedFlash ?? storedFlash ?? 'off';

  useEffect(() => {
    keyValueStore.getItem(FLASH_KEY).then(setStoredFlash, console.error);
  }, [keyValueStore]);

  function toggleFlash() {
    const nextFlash = flash === 'on' ? 'off' : 'on';
    setSelectedFlash(nextFlash);
    keyValueStore.setItem(FLASH_KEY, nextFlash).catch(console.error);
  }

  return [flash, toggleFlash];
}
