/**
 * Runs `runTask`, which must not reject, one call at a time. Requests that arrive during a run
 * share the next one, so `request()` resolves after a complete run that started after the call.
 */
export function createSerialTask(runTask, onActivityChange) {
  let lastRun = Promise.resolve();
  let isQueued = false;
  let activeCount = 0;

  function request() {
    if (isQueued) return lastRun;
    isQueued = true;
    activeCount += 1;
    lastRun = lastRun.then(async () => {
      isQueued = false;
      await runTask();
      activeCount -= 1;
      onActivityChange?.();
    });
    onActivityChange?.();
    return lastRun;
  }

  return { request, isActive: () => activeCount > 0, waitUntilIdle: () => lastRun };
}
