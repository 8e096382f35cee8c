import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_CAPTURE_COUNT = 6;

function waitForImages(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    // A lazy image that is hidden or scrolled out of view would never decode.
    for (const image of document.images) image.loading = 'eager';
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  });
}

/** Captures until two consecutive frames are equal, so that no transition is caught half-way. */
async function captureStableFrame(page, filePath) {
  let previousFrame = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    await waitForImages(page);
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

async function listAccessibilityViolations(page) {
  // Legacy mode runs in the page itself; the default opens a second tab for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
}

/**
 * Writes `screenshots/<project>-<light|dark>/<name>.png`. An axe violation fails the test without
 * stopping it, so later states are still captured.
 */
export async function captureState(page, name) {
  // A component that mounts while the scheme changes would miss the change.
  await captureStableFrame(page);
  for (const colorScheme of ['dark', 'light']) {
    const variant = `${test.info().project.name}-${colorScheme}`;
    await page.emulateMedia({ colorScheme });
    await captureStableFrame(page, path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`));
    expect.soft(await listAccessibilityViolations(page), `axe: ${variant}/${name}`).toEqual([]);
  }
}

/** Captures the state `name` once `text` is visible. */
export async function captureAtText(page, text, name) {
  await expect(page.getByText(text)).toBeVisible();
  await captureState(page, name);
}
