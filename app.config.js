import { parseApiUrl } from './src/platform/apiUrl.js';

const APPLICATION_ID = 'com.floornote.app';
const BRAND_COLOR = '#2563EB';

/** @param {string} rootDirectory The repository root, relative to the Expo project root. */
export function createExpoConfig(rootDirectory) {
  const getAssetPath = (name) => `${rootDirectory}/assets/${name}`;

  return {
    name: 'Floornote',
    slug: 'floornote',
    scheme: 'floornote',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      // Expo's project template and the libraries' manifests declare these; the app uses none.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: 'Floornote uses the camera to take photos of your findings.',
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      // From Android 12, allowBackup does not cover device-to-device transfer. This plugin's
      // extraction rules include shared preferences only, which excludes databases and files.
      ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 96,
          backgroundColor: '#F4F6F9',
          dark: { image: getAssetPath('splash-icon.png'), backgroundColor: '#151718' },
        },
      ],
    ],
  };
}

export default function createProductionConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Fails the release build instead of the app's first launch.
  if (process.env.NODE_ENV === 'production') parseApiUrl(apiUrl);
  // Inlined into the bundle instead, a previous build's URL could survive in Metro's cache.
  return { ...createExpoConfig('.'), extra: { apiUrl } };
}
