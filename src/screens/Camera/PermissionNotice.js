import { PhotoNotice } from '../../components/Photo/PhotoNotice.js';
import { useServices } from '../../hooks/useServices.js';

/** Shown behind the system's permission dialog, and after a denial. */
export function PermissionNotice({ permission, onRequest }) {
  const { openSettings } = useServices();

  if (permission.status === 'undetermined') {
    return (
      <PhotoNotice
        icon="camera-outline"
        title="Allow camera access"
        message="Floornote uses the camera only to photograph your findings. It never records sound or your location."
        actions={[{ label: 'Continue', onPress: () => onRequest() }]}
      />
    );
  }

  return (
    <PhotoNotice
      icon="camera-outline"
      tone="warning"
      title="Camera access is off"
      message="To photograph a finding, allow Floornote to use the camera in your phone’s settings. Everything else works without it."
      actions={[
        { label: 'Open settings', onPress: () => openSettings() },
        permission.canAskAgain && {
          label: 'Ask again',
          variant: 'plain',
          onPress: () => onRequest(),
        },
      ]}
    />
  );
}
