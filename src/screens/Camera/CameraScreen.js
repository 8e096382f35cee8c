import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { BlackScreen } from '../../components/Photo/BlackScreen.js';
import { PhotoHeader } from '../../components/Photo/PhotoHeader.js';
import { FIXED_COLORS } from '../../styles/tokens.js';
import { PermissionNotice } from './PermissionNotice.js';
import { StorageNotice } from './StorageNotice.js';
import { useCameraPermission } from './useCameraPermission.js';
import { useFlashSetting } from './useFlashSetting.js';
import { useIsStorageLow } from './useIsStorageLow.js';
import { Viewfinder } from './Viewfinder.js';

function FlashToggle({ isOn, onToggle }) {
  return (
    <IconButton
      role="switch"
      label="Flash"
      aria-checked={isOn}
      icon={isOn ? 'flash' : 'flash-off-outline'}
      color="text"
      iconStyle={isOn && styles.flashOn}
      onPress={onToggle}
    />
  );
}

function getStep({ permission, isStorageLow, isStorageNoticeDismissed }) {
  if (permission === null || isStorageLow === undefined) return 'checking';
  if (!permission.granted) return 'permission';
  return isStorageLow && !isStorageNoticeDismissed ? 'storage' : 'capture';
}

export function CameraScreen({ route }) {
  const { observationId, number } = route.params;
  const isFocused = useIsFocused();
  const [permission, requestPermission] = useCameraPermission();
  const [isStorageLow, checkStorage] = useIsStorageLow();
  const [isStorageNoticeDismissed, setIsStorageNoticeDismissed] = useState(false);
  const [flash, toggleFlash] = useFlashSetting();
  const step = getStep({ permission, isStorageLow, isStorageNoticeDismissed });

  return (
    <BlackScreen>
      <PhotoHeader
        title={`Observation ${number}`}
        closeLabel="Close camera"
        trailing={
          step === 'capture' && <FlashToggle isOn={flash === 'on'} onToggle={toggleFlash} />
        }
      />
      {step === 'permission' && (
        <PermissionNotice permission={permission} onRequest={requestPermission} />
      )}
      {step === 'storage' && (
        <StorageNotice
          onCheckStorage={checkStorage}
          onDismiss={() => setIsStorageNoticeDismissed(true)}
        />
      )}
      {step === 'capture' && isFocused && (
        <Viewfinder observationId={observationId} flash={flash} />
      )}
    </BlackScreen>
  );
}

const styles = StyleSheet.create({
  flashOn: { color: FIXED_COLORS.flash },
});
