import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

const PROGRESS_INTERVAL = 100;

const { values: options } = parseArgs({
  options: {
    schedules: { type: 'string', default: '100' },
    seed: { type: 'string', default: '1' },
    workers: { type: 'string', default: '2' },
    shrink: { type: 'boolean', default: false },
  },
});

function readPositiveInteger(name) {
  if (/^[1-9]\d*$/.test(options[name])) return Number(options[name]);
  console.error(`--${name} must be a positive integer, received ${options[name]}`);
  return process.exit(2);
}

const [scheduleCount, firstSeed, workerCount] = ['schedules', 'seed', 'workers'].map(
  readPositiveInteger,
);
const totals = { passed: 0, failed: 0, stored: 0, replaced: 0, reported: 0 };

function recordResult({ seed, editCounts, summary, details }) {
  if (editCounts) {
    totals.passed += 1;
    for (const [outcome, count] of Object.entries(editCounts)) totals[outcome] += count;
  } else {
    totals.failed += 1;
    console.error(scheduleCount === 1 ? details : `Seed ${seed} failed. ${summary}`);
  }
  const finishedCount = totals.passed + totals.failed;
  if (finishedCount % PROGRESS_INTERVAL === 0) console.error(`${finishedCount}/${scheduleCount}`);
}

function runWorker(workerIndex) {
  const last = firstSeed + scheduleCount - 1;
  const seeds = { first: firstSeed + workerIndex, last, step: workerCount };
  const task = JSON.stringify({ seeds, shouldShrink: options.shrink });
  return once(
    fork(new URL('worker.js', import.meta.url), [task]).on('message', recordResult),
    'close',
  );
}

await Promise.all(
  Array.from({ length: Math.min(workerCount, scheduleCount) }, (_, index) => runWorker(index)),
);

const { passed, failed, stored, replaced, reported } = totals;
console.log(`${passed} of ${scheduleCount} schedules passed, ${failed} failed.`);
console.log(`Edits: ${stored} stored, ${replaced} replaced on the phone, ${reported} reported.`);
if (failed > 0)
  console.log('Inspect one with: npm run simulate -- --schedules 1 --shrink --seed N');
process.exitCode = passed === scheduleCount ? 0 : 1;
