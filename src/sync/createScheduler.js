import { RETRY_DELAYS_MS } from '../domain/retrySchedule.js';

const SYNC_INTERVAL_MS = 600_000;

/** Owns the timers that call `requestSync`: the periodic sync, backoff, and failed items' retries. */
export function createScheduler(requestSync) {
  const interval = setInterval(requestSync, SYNC_INTERVAL_MS);
  const timers = new Map();
  const failureCounts = new Map();
  let isStopped = false;

  /** Replaces the timer `name`; a null `delayMs` cancels it. */
  function scheduleSync(name, delayMs) {
    clearTimeout(timers.get(name));
    if (delayMs !== null && !isStopped) timers.set(name, setTimeout(requestSync, delayMs));
  }

  /** After the last delay, the periodic sync keeps retrying. */
  function scheduleBackoff(taskName, hasFailed) {
    const failureCount = failureCounts.get(taskName) ?? 0;
    failureCounts.set(taskName, hasFailed ? failureCount + 1 : 0);
    scheduleSync(taskName, hasFailed ? (RETRY_DELAYS_MS[failureCount] ?? null) : null);
  }

  function stop() {
    isStopped = true;
    clearInterval(interval);
    for (const timer of timers.values()) clearTimeout(timer);
  }

  return { scheduleSync, scheduleBackoff, resetBackoff: () => failureCounts.clear(), stop };
}
