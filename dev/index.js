import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createDeviceServices } from '../src/platform/createDeviceServices.js';
import { registerApp } from '../src/registerApp.js';
import { createPreviewServices } from './preview/createPreviewServices.js';
import { suppressClickAfterLongPress } from './preview/suppressClickAfterLongPress.js';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT;

if (Platform.OS !== 'web') {
  // The API runs on the computer that served this bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  registerApp(createDeviceServices(`http://${hostname}:${API_PORT}`));
} else if (location.pathname === '/auth') {
  // This is the sign-in popup. It must not start the app: only one tab can open the database.
  maybeCompleteAuthSession();
} else {
  suppressClickAfterLongPress();
  createPreviewServices(`http://${location.hostname}:${API_PORT}`).then(registerApp);
}
