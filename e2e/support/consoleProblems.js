const PROBLEM_TYPES = ['error', 'warning'];

// Messages that the app does not cause.
const BROWSER_MESSAGE_PATTERNS = [
  // Chromium logs each request that fails, also when the app handles the failure.
  /^Failed to load resource/,
  // A development-mode reminder. The screenshot projects turn the setting on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns an array that fills with the page's uncaught errors, console errors and warnings. */
export function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isFromBrowser = BROWSER_MESSAGE_PATTERNS.some((pattern) => pattern.test(text));
    if (PROBLEM_TYPES.includes(message.type()) && !isFromBrowser) problems.push(text);
  });
  return problems;
}
