import path from 'node:path';
import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const CAMERA_FILE = path.join(import.meta.dirname, 'e2e/support/camera.mjpeg');
const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

function createScreenshotProject(name, viewport) {
  return {
    name,
    testDir: 'e2e/screenshots',
    use: { viewport, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  };
}

// Playwright empties outputDir at start, so concurrent runs need one each. Workers inherit the id.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './e2e/support/setUpRun.js',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // Workers load this file after the global setup, which sets PREVIEW_URL if it is unset.
    baseURL: process.env.PREVIEW_URL?.replace(/\/$/, ''),
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    permissions: ['camera'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Playwright itself disables background networking, component updates and sync.
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    createScreenshotProject('phone', PHONE_VIEWPORT),
    createScreenshotProject('small', { width: 320, height: 568 }),
    createScreenshotProject('tablet', { width: 820, height: 1180 }),
  ],
});
