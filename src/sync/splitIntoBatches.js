const MAX_BATCH_RECORD_COUNT = 1000;
const MAX_BATCH_BYTES = 2_000_000;
// A batch that timed out would time out again on the same slow connection.
const MAX_RETRY_BATCH_BYTES = 100_000;

/** Groups `{ id, byteCount, isRetry }` rows into arrays of ids. An oversized row goes alone. */
export function splitIntoBatches(rows) {
  const batches = [];
  let batch = null;
  let batchBytes = 0;
  for (const { id, byteCount, isRetry } of rows) {
    const maxBytes = isRetry ? MAX_RETRY_BATCH_BYTES : MAX_BATCH_BYTES;
    if (!batch || batch.length === MAX_BATCH_RECORD_COUNT || batchBytes + byteCount > maxBytes) {
      batch = [];
      batchBytes = 0;
      batches.push(batch);
    }
    batch.push(id);
    batchBytes += byteCount;
  }
  return batches;
}
