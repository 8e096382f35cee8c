import * as fc from 'fast-check';
import { projectPoint } from './geometry.js';
import { findTouchedGroup, getPinPoint, groupPins } from './pinGroups.js';
import { SEVERITIES } from './severity.js';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 50 };
const LAYOUT = { fittedWidth: 400, fittedHeight: 300 };
const FRAME = { x: 0, y: 0, width: 400, height: 300 };

const numberPins = (pins) =>
  pins.map((pin, index) => ({
    id: `pin-${index + 1}`,
    number: index + 1,
    severity: 'low',
    ...pin,
  }));
const listNumbers = (groups) => groups.map((group) => group.map(({ number }) => number));
const groupFittedPins = (pins, options) => groupPins({ pins, layout: LAYOUT, zoom: 1, ...options });

const coordinates = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
const createPinLists = (minLength, maxLength) =>
  fc
    .array(
      fc.record({ pinX: coordinates, pinY: coordinates, severity: fc.constantFrom(...SEVERITIES) }),
      {
        minLength,
        maxLength,
        size: 'max',
      },
    )
    .map(numberPins);

const CLOSE_PINS = numberPins([
  { pinX: 0.5, pinY: 0.5 },
  { pinX: 0.52, pinY: 0.5 },
]);

test('puts every pin into exactly one group', () => {
  const property = fc.property(createPinLists(0, 300), (pins) => {
    const numbers = listNumbers(groupFittedPins(pins)).flat();

    expect(numbers.sort((first, second) => first - second)).toEqual(pins.map((pin) => pin.number));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('reaches every group by a touch on the middle of its pin', () => {
  const property = fc.property(createPinLists(1, 300), (pins) => {
    const groups = groupFittedPins(pins);
    return groups.every((group) => {
      const [x, y] = projectPoint(getPinPoint(group[0]), FRAME);
      return findTouchedGroup(groups, [x, y - 22], FRAME) === group;
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('shows 500 pins on a fitted plan as at most 40 groups', () => {
  const property = fc.property(
    createPinLists(500, 500),
    (pins) => groupFittedPins(pins).length <= 40,
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('shows overlapping pins as the newest of them', () => {
  expect(listNumbers(groupFittedPins(CLOSE_PINS))).toEqual([[2, 1]]);
});

test('shows older overlapping pins as the most severe of them', () => {
  const pins = numberPins([
    { pinX: 0.5, pinY: 0.5, severity: 'high' },
    { pinX: 0.5, pinY: 0.5 },
    { pinX: 0.9, pinY: 0.9 },
  ]);

  expect(listNumbers(groupFittedPins(pins))).toEqual([[1, 2], [3]]);
});

test('separates close pins when zoomed in', () => {
  expect(groupFittedPins(CLOSE_PINS, { zoom: 4 })).toHaveLength(2);
});

test('shows the selected pin alone and above the others', () => {
  expect(listNumbers(groupFittedPins(CLOSE_PINS, { selectedId: 'pin-1' }))).toEqual([[2], [1]]);
});

test('finds no group for a touch away from every pin', () => {
  expect(findTouchedGroup(groupFittedPins(CLOSE_PINS), [300, 150], FRAME)).toBeNull();
});
