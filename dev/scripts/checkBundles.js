import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from './environment.js';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
// Source map paths are relative to the repository root.
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|server|benchmark)\/|\.test\.js$/;

function exportBundles() {
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...platformOptions, ...options], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' },
  });
}

function listBundledSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name))).sources);
}

exportBundles();
for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/src/App.js')) {
    throw new Error(`The ${platform} source map does not list /src/App.js`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code.`);
}
