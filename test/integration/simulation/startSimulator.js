import { setMaxListeners } from 'node:events';
import * as fc from 'fast-check';
import { startRealServer } from '../../support/realServer/startRealServer.js';
import { runSchedule } from './runSchedule.js';
import { schedule } from './schedules.js';
import { installHistoryTriggers } from './serverHistory.js';

/** One real server on a temporary database. Each schedule runs in an organisation of its own. */
export async function startSimulator() {
  // The network keeps an abort listener for each request of a phone.
  setMaxListeners(0);
  const server = await startRealServer();
  await installHistoryTriggers(server.pool);

  /** Runs the schedule that `seed` generates. Rejects with that schedule if it fails. */
  async function simulateSeed(seed, { shouldShrink = false } = {}) {
    let editCounts;
    const property = fc.asyncProperty(schedule, async (steps) => {
      editCounts = await runSchedule(server, steps);
    });
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: !shouldShrink });
    return editCounts;
  }

  return { simulateSeed, stop: server.stop };
}
