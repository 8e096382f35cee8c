import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { describeDueDate, formatCalendarDate } from '../../src/domain/dates.js';
import { toDateString, toLocalDate } from '../../src/platform/localDates.js';

// Runs outside Jest, whose copy of process.env cannot change the time zone.

const UTC_OFFSETS_ON_23_MARCH = { 'Pacific/Auckland': '+13:00', 'America/Los_Angeles': '-07:00' };

for (const [timeZone, offset] of Object.entries(UTC_OFFSETS_ON_23_MARCH)) {
  describe(`a calendar date in ${timeZone}`, () => {
    for (const time of ['00:30', '23:30']) {
      test(`is stored as 23 March when it is picked at ${time}`, () => {
        process.env.TZ = timeZone;

        assert.equal(toDateString(new Date(`2027-03-23T${time}${offset}`)), '2027-03-23');
      });

      test(`is due today at ${time} on that day`, () => {
        process.env.TZ = timeZone;
        const nowMs = Date.parse(`2027-03-23T${time}${offset}`);

        const { label } = describeDueDate({ dueDate: '2027-03-23', status: 'planned' }, nowMs);

        assert.equal(label, 'Due today');
      });
    }

    test('is displayed as the stored day', () => {
      process.env.TZ = timeZone;

      assert.equal(formatCalendarDate('2027-03-23'), '23 March 2027');
    });

    test('opens the picker on the stored day', () => {
      process.env.TZ = timeZone;

      assert.deepEqual(toLocalDate('2027-03-23'), new Date(`2027-03-23T00:00${offset}`));
    });
  });
}
