import { getNextTimestamp } from './timestamps.js';

const previousTimestamp = '2027-01-12T09:00:00.000Z';

test('returns the current time when the clock is ahead of the previous timestamp', () => {
  const now = '2027-01-12T10:00:00.000Z';
  expect(getNextTimestamp(previousTimestamp, Date.parse(now))).toBe(now);
});

test('exceeds the previous timestamp when the clock moved backwards', () => {
  const nowMs = Date.parse('2027-01-11T09:00:00.000Z');
  expect(getNextTimestamp(previousTimestamp, nowMs)).toBe('2027-01-12T09:00:00.001Z');
});
