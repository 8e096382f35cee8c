import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { toDateString, toLocalDate } from '../../src/platform/localDates.js';

// Runs outside Jest, whose copy of process.env cannot change the time zone.

const UTC_OFFSETS_ON_23_MARCH = { 'Pacific/Auckland': '+13:00', 'America/Los_Angeles': '-07:00' };

for (const [timeZone, offset] of Object.entries(UTC_OFFSETS_ON_23_MARCH)) {
  describe(`the date picker in ${timeZone}`, () => {
    for (const time of ['00:30', '23:30']) {
      test(`stores 23 March when it is picked at ${time}`, () => {
        process.env.TZ = timeZone;

        assert.equal(toDateString(new Date(`2027-03-23T${time}${offset}`)), '2027-03-23');
      });
    }

    test('opens on 23 March when that date is stored', () => {
      process.env.TZ = timeZone;

      assert.deepEqual(toLocalDate('2027-03-23'), new Date(`2027-03-23T00:00${offset}`));
    });
  });
}
