import Constants from 'expo-constants';
import { parseApiUrl } from './src/platform/apiUrl.js';
import { createDeviceServices } from './src/platform/createDeviceServices.js';
import { registerApp } from './src/registerApp.js';

registerApp(createDeviceServices(parseApiUrl(Constants.expoConfig.extra.apiUrl)));
