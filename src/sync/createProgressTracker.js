// Each report renders the screens that show progress.
const MIN_REPORTED_STEP = 0.02;

/** Combines the progress of `totalCount` transfers into `{ completedCount, totalCount, fraction }`. */
export function createProgressTracker(totalCount, reportProgress) {
  const activeFractions = new Map();
  let completedCount = 0;
  let reportedFraction = 0;

  function getFraction() {
    const activeSum = [...activeFractions.values()].reduce((sum, fraction) => sum + fraction, 0);
    return (completedCount + activeSum) / totalCount;
  }

  function publishProgress() {
    reportedFraction = Math.max(reportedFraction, getFraction());
    reportProgress({ completedCount, totalCount, fraction: reportedFraction });
  }

  function updateTransfer(key, fraction) {
    activeFractions.set(key, fraction);
    if (getFraction() - reportedFraction >= MIN_REPORTED_STEP) publishProgress();
  }

  function finishTransfer(key) {
    activeFractions.delete(key);
    completedCount += 1;
    publishProgress();
  }

  publishProgress();
  return { updateTransfer, finishTransfer };
}
