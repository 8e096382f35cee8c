import { openDatabaseAsync } from 'expo-sqlite';
import { createTestDevice } from '../../test/support/createTestDevice.js';
import { createDeviceServices } from './createDeviceServices.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Returns paths such as `files.upload`. */
function listFunctionPaths(object, prefix = '') {
  return Object.entries(object).flatMap(([name, value]) => {
    if (typeof value === 'function') return [`${prefix}${name}`];
    return value && typeof value === 'object' ? listFunctionPaths(value, `${name}.`) : [];
  });
}

test('provides every function that the test device provides', () => {
  const device = createTestDevice();
  const { httpAdapter, ...testServices } = device.services;
  device.dispose();

  expect(listFunctionPaths(createDeviceServices('https://api.example.com'))).toEqual(
    expect.arrayContaining(listFunctionPaths(testServices)),
  );
});

test("reports the app configuration's version", () => {
  expect(createDeviceServices('https://api.example.com').appVersion).toBe('1.2.3');
});

test('gives each runtime a SQLite connection of its own', () => {
  createDeviceServices('https://api.example.com').openSqlite();

  expect(openDatabaseAsync).toHaveBeenCalledWith('floornote.db', { useNewConnection: true });
});
