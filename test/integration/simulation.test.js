import { after, before, describe, test } from 'node:test';
import { startSimulator } from './simulation/startSimulator.js';

const SEED_COUNT = 20;

let simulator;
before(async () => {
  simulator = await startSimulator();
});
after(() => simulator.stop());

describe('sync simulation', { concurrency: 4 }, () => {
  for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    test(`schedule ${seed} leaves nothing lost, duplicated or stuck`, async () => {
      await simulator.simulateSeed(seed);
    });
  }
});
