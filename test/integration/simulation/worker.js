import { inspect } from 'node:util';
import pLimit from 'p-limit';
import { startSimulator } from './startSimulator.js';

// A schedule spends about half of its time waiting for PostgreSQL.
const CONCURRENT_SCHEDULE_COUNT = 6;

const { seeds, shouldShrink } = JSON.parse(process.argv[2]);
const simulator = await startSimulator();

// Ctrl-C reaches every process of the terminal. The temporary database must still be dropped.
let isInterrupted = false;
process.on('SIGINT', () => (isInterrupted = true));

async function reportSeed(seed) {
  if (isInterrupted) return;
  try {
    process.send({ seed, editCounts: await simulator.simulateSeed(seed, { shouldShrink }) });
  } catch (error) {
    const summary = (error.cause ?? error).message.split('\n')[0];
    process.send({ seed, summary, details: inspect(error, { depth: 6 }) });
  }
}

const enqueue = pLimit(CONCURRENT_SCHEDULE_COUNT);
const reports = [];
for (let seed = seeds.first; seed <= seeds.last; seed += seeds.step) {
  reports.push(enqueue(reportSeed, seed));
}
await Promise.all(reports);
await simulator.stop();
process.disconnect();
