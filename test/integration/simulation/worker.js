import { inspect } from 'node:util';
import { startSimulator } from './startSimulator.js';

const { seeds, shouldShrink } = JSON.parse(process.argv[2]);
const simulator = await startSimulator();

// Ctrl-C reaches every process of the terminal. The temporary database must still be dropped.
let isInterrupted = false;
process.on('SIGINT', () => (isInterrupted = true));

for (let seed = seeds.first; seed <= seeds.last && !isInterrupted; seed += seeds.step) {
  try {
    process.send({ seed, editCounts: await simulator.simulateSeed(seed, { shouldShrink }) });
  } catch (error) {
    const summary = (error.cause ?? error).message.split('\n')[0];
    process.send({ seed, summary, details: inspect(error, { depth: 6 }) });
  }
}
await simulator.stop();
process.disconnect();
