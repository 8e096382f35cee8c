import pLimit from 'p-limit';
import { throwMostSevereError } from './failures.js';

export const TRANSFER_CONCURRENCY = 3;

/** Limits the file transfers of one device. */
export function createTransferQueue(concurrency) {
  const enqueue = pLimit(concurrency);

  /**
   * Calls `transferItem` for every item, even if some fail, and then throws the most severe error.
   * Items enter the queue a few at a time, so a file that the user opens never waits for all of them.
   */
  async function transferAll(items, transferItem) {
    const errors = [];
    const limitSubmissions = pLimit(concurrency);
    await Promise.all(
      items.map((item) =>
        limitSubmissions(enqueue, transferItem, item).catch((error) => errors.push(error)),
      ),
    );
    throwMostSevereError(errors);
  }

  return { transferAll };
}
