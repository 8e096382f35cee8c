import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';
import { appState } from './appState.js';
import { DatePicker } from './DatePicker.js';
import { files } from './files.js';
import { downloadFile, uploadFile } from './fileTransfers.js';
import { images } from './images.js';
import { createNetwork } from './network.js';
import { secureStore } from './secureStore.js';
import { signInBrowser } from './signInBrowser.js';

/** Builds the `services` prop of `<App>` from the phone's own facilities. */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    appVersion: Constants.expoConfig.version,
    getNowMs: () => Date.now(),
    createUuid: randomUUID,
    // A restarted runtime must not share the cached connection: Android frees it as soon as the
    // previous runtime's handle is garbage-collected.
    openSqlite: () => openDatabaseAsync('floornote.db', { useNewConnection: true }),
    keyValueStore: AsyncStorage,
    secureStore,
    network: createNetwork(),
    appState,
    signInBrowser,
    files: { ...files, upload: uploadFile, download: downloadFile },
    images,
    openSettings,
    DatePicker,
  };
}
