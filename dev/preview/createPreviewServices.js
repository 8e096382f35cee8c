import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceServices } from '../../src/platform/createDeviceServices.js';
import { createPreviewFiles } from './createPreviewFiles.js';
import { PreviewDatePicker } from './PreviewDatePicker.js';
import { SETTING_KEYS } from './settingKeys.js';

/** The device services, with a stand-in for each one that has no browser implementation. */
export async function createPreviewServices(defaultApiUrl) {
  const apiUrl = localStorage.getItem(SETTING_KEYS.apiUrl) ?? defaultApiUrl;

  return {
    ...createDeviceServices(apiUrl),
    secureStore: AsyncStorage,
    files: await createPreviewFiles(),
    openSettings: async () => alert('On a phone, this opens the system settings for Floornote.'),
    DatePicker: PreviewDatePicker,
  };
}
