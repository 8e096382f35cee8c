import { createExpoConfig } from '../app.config.js';

const config = createExpoConfig('..');

export default {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: '../assets/splash-icon.png' },
  ios: {
    ...config.ios,
    // The development server speaks plain HTTP on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
};
