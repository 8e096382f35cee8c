import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from '../../dev/scripts/environment.js';

function introspectReleaseConfig(apiUrl) {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl },
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

const config = introspectReleaseConfig('https://api.example.com');
const { modResults, autolinkedModules } = config._internal;
const { infoPlist } = modResults.ios;
const { manifest } = modResults.android.manifest;
const applicationAttributes = manifest.application[0].$;

test('requests the camera as the only runtime permission on Android', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissions.sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
});

test("removes the storage permissions that the libraries' manifests add", () => {
  const removedPermissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);

  assert.ok(removedPermissions.includes('android.permission.READ_EXTERNAL_STORAGE'));
  assert.ok(removedPermissions.includes('android.permission.WRITE_EXTERNAL_STORAGE'));
});

test('requests the camera as the only permission on iOS', () => {
  const usageKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    // The development client's plugin adds this key, and a build phase that strips it in release.
    .filter((key) => !infoPlist[key].startsWith('Expo Dev Launcher'));

  assert.deepEqual(usageKeys, ['NSCameraUsageDescription']);
});

test('allows no cleartext traffic', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  assert.notEqual(applicationAttributes['android:usesCleartextTraffic'], 'true');
});

test("opts out of Android's cloud backup", () => {
  assert.equal(applicationAttributes['android:allowBackup'], 'false');
});

test("keeps databases and files out of Android's device transfer", () => {
  const rulesName = path.basename(applicationAttributes['android:dataExtractionRules']);
  const resourceDirectory = 'node_modules/expo-secure-store/android/src/main/res/xml';
  const rules = readFileSync(path.join(ROOT_DIRECTORY, resourceDirectory, `${rulesName}.xml`));

  const [transferRules] = /<device-transfer>.*<\/device-transfer>/s.exec(rules);
  const includedDomains = [...transferRules.matchAll(/<include domain="(\w+)"/g)];

  assert.deepEqual(
    includedDomains.map(([, domain]) => domain),
    ['sharedpref'],
  );
});

test('does not link the development client', () => {
  assert.ok(autolinkedModules.includes('expo-camera'));
  assert.ok(!autolinkedModules.includes('expo-dev-launcher'));
});

test('embeds the API URL of the environment', () => {
  assert.equal(config.extra.apiUrl, 'https://api.example.com');
});

test('refuses to configure a release for an http API URL', () => {
  assert.throws(
    () => introspectReleaseConfig('http://api.example.com'),
    /EXPO_PUBLIC_API_URL must be an https URL/,
  );
});
