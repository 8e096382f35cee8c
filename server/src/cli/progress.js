const TERMINAL_INTERVAL_MS = 200;
const LOG_INTERVAL_MS = 2000;

/** Shows progress on one updating line in a terminal, and as occasional lines in a log. */
export function createProgressReporter(stream) {
  const intervalMs = stream.isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS;
  let reportedAtMs = Date.now();

  function clearProgress() {
    if (!stream.isTTY) return;
    stream.cursorTo(0);
    stream.clearLine(0);
  }

  function reportProgress({ stage, completedCount, totalCount }) {
    if (Date.now() - reportedAtMs < intervalMs) return;
    reportedAtMs = Date.now();
    clearProgress();
    stream.write(`${stage}: ${completedCount} of ${totalCount}${stream.isTTY ? '' : '\n'}`);
  }

  return { reportProgress, clearProgress };
}
