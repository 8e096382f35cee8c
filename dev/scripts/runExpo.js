import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { DEV_DIRECTORY, EXPO_CLI_PATH } from './environment.js';

const POLL_INTERVAL_MS = 500;

function isResponding(url) {
  return fetch(url, { method: 'HEAD' }).then(
    () => true,
    () => false,
  );
}

/** Runs `expo start` in this terminal, prints `summary` once it serves, and resolves at its exit. */
export async function runExpo({ apiPort, previewPort, previewUrl, isLocalOnly }, summary) {
  const options = ['--go', '--port', previewPort, isLocalOnly ? '--localhost' : '--lan'];
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...options], {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    // EXPO_OFFLINE: the app needs neither an Expo account nor Expo's servers.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_API_PORT: apiPort },
  });
  const exited = once(expo, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill(signal));

  while (expo.exitCode === null && expo.signalCode === null) {
    await delay(POLL_INTERVAL_MS);
    if (await isResponding(previewUrl)) {
      const lines = Object.entries({ Preview: previewUrl, ...summary }).map(
        ([label, value]) => `  ${label.padEnd(12)}${value}`,
      );
      console.log(`\nFloornote is running. Ctrl-C stops it.\n${lines.join('\n')}\n`);
      break;
    }
  }

  const [exitCode] = await exited;
  process.exitCode = exitCode ?? 0;
}
