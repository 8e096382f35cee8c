import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSeedAssignments } from '../../dev/seed/assignments.js';
import { TEMPLATES } from '../../dev/seed/templates.js';
import { validateObservation } from '../../src/domain/validation.js';

const assignments = createSeedAssignments(new Date(2027, 2, 23, 9));

test('the seed sets due dates relative to the current day', () => {
  const dueDates = assignments.slice(0, 3).map(({ dueDate }) => dueDate);

  assert.deepEqual(dueDates, ['2027-03-21', '2027-03-30', '2027-03-23']);
});

test("the seed's templates cover all six field types", () => {
  const types = TEMPLATES.flatMap(({ fields }) => fields.map(({ type }) => type));

  assert.equal(new Set(types).size, 6);
});

test("the seed's observations pass their template's validation", () => {
  const errors = assignments.flatMap(({ observations, template }) =>
    observations.flatMap((observation) =>
      Object.values(validateObservation(observation, template)),
    ),
  );

  assert.deepEqual(errors, []);
});
