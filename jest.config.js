// Name prefixes of the packages that resolve to ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'p-limit',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

function createProject({ name, platform, directories }) {
  return {
    displayName: name,
    preset: `jest-expo/${platform}`,
    roots: directories.map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
  };
}

export default {
  projects: [
    createProject({ name: 'unit', platform: 'ios', directories: ['src', 'dev'] }),
    createProject({ name: 'ios', platform: 'ios', directories: ['test/acceptance'] }),
    createProject({ name: 'android', platform: 'android', directories: ['test/acceptance'] }),
  ],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
