import { createPermissionHook } from 'expo';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The state behind the expo-camera mock, available to tests as `app.camera`. */
export const camera = {};

export function resetCamera(device) {
  Object.assign(camera, {
    permissionStatus: 'granted',
    /** What the user answers to the system dialog, which appears while the status is undetermined. */
    dialogAnswer: 'granted',
    /** 'ready', 'starting' or 'failed': how the next mounted camera starts. */
    startResult: 'ready',
    takePictureAsync: jest.fn(async () => device.capturePhoto()),
  });
}

async function getCameraPermissionsAsync() {
  const status = camera.permissionStatus;
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

function requestCameraPermissionsAsync() {
  if (camera.permissionStatus === 'undetermined') camera.permissionStatus = camera.dialogAnswer;
  return getCameraPermissionsAsync();
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getCameraPermissionsAsync,
  requestMethod: requestCameraPermissionsAsync,
});

export function CameraView({ ref, onCameraReady, onMountError, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: (options) => camera.takePictureAsync(options),
  }));
  const reportStart = useEffectEvent(() => {
    if (camera.startResult === 'ready') onCameraReady();
    if (camera.startResult === 'failed') onMountError({ message: 'The camera is in use' });
  });
  useEffect(() => reportStart(), []);

  return <View testID="camera-view" {...props} />;
}
