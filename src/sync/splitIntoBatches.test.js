import { splitIntoBatches } from './splitIntoBatches.js';

function getBatchSizes(rowCount, fields) {
  const rows = Array.from({ length: rowCount }, (_, id) => ({ id, isRetry: false, ...fields }));
  return splitIntoBatches(rows).map((ids) => ids.length);
}

test('puts at most 1,000 records in a batch', () => {
  expect(getBatchSizes(2001, { byteCount: 10 })).toEqual([1000, 1000, 1]);
});

test('puts at most 2 MB in a batch', () => {
  expect(getBatchSizes(7, { byteCount: 400_000 })).toEqual([5, 2]);
});

test('puts at most 100 KB of retried records in a batch', () => {
  expect(getBatchSizes(3, { byteCount: 40_000, isRetry: true })).toEqual([2, 1]);
});

test('sends a record that exceeds the byte limit alone', () => {
  expect(getBatchSizes(2, { byteCount: 3_000_000 })).toEqual([1, 1]);
});
