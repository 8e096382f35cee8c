import { getDistance, projectPoint } from './geometry.js';
import { SEVERITIES } from './severity.js';

// Pins closer than this hide each other's numbers.
const OVERLAP_DISTANCE_PX = 22;
// A plan with many pins groups them more widely, which bounds the number of views on the screen.
const DENSE_PIN_COUNT = 100;
const DENSE_DISTANCE_PX = 64;
// The touch target is a circle around the middle of the pin, above its tip.
const TARGET_OFFSET_PX = 22;
const TARGET_RADIUS_PX = 26;

export const getPinPoint = ({ pinX, pinY }) => [pinX, pinY];

/** Rounds down to a power of √2, so that a slight pinch does not rearrange the groups. */
export const getGroupingZoom = (zoom) => 2 ** (Math.floor(Math.log2(zoom) * 2) / 2);

/** Drafts and the newest observation come first, so that the inspector sees what was just added. */
function sortByPriority(pins) {
  const maxNumber = pins.reduce((max, { number = 0 }) => Math.max(max, number), 0);
  const getRank = ({ isDraft, number, severity }) =>
    isDraft || number === maxNumber ? SEVERITIES.length : SEVERITIES.indexOf(severity);
  return [...pins].sort((first, second) => getRank(second) - getRank(first));
}

function findNearbyGroup(groupsByCell, [column, row], point, maxDistance) {
  for (let columnOffset = -1; columnOffset <= 1; columnOffset += 1) {
    for (let rowOffset = -1; rowOffset <= 1; rowOffset += 1) {
      const group = groupsByCell
        .get(`${column + columnOffset},${row + rowOffset}`)
        ?.find((candidate) => getDistance(candidate.point, point) < maxDistance);
      if (group) return group;
    }
  }
  return null;
}

/**
 * Groups the pins that would cover each other at `zoom`. Each group is an array of pins, shown as
 * its first pin at that pin's own point. The pin `selectedId` is alone in the last group.
 */
export function groupPins({ pins, layout, zoom, selectedId }) {
  const maxDistance = pins.length > DENSE_PIN_COUNT ? DENSE_DISTANCE_PX : OVERLAP_DISTANCE_PX;
  const frame = {
    x: 0,
    y: 0,
    width: layout.fittedWidth * zoom,
    height: layout.fittedHeight * zoom,
  };
  const groupsByCell = new Map();

  for (const pin of sortByPriority(pins.filter(({ id }) => id !== selectedId))) {
    const point = projectPoint(getPinPoint(pin), frame);
    const cell = point.map((coordinate) => Math.floor(coordinate / maxDistance));
    const group = findNearbyGroup(groupsByCell, cell, point, maxDistance);
    if (group) {
      group.pins.push(pin);
    } else {
      const cellKey = cell.join(',');
      groupsByCell.set(cellKey, [...(groupsByCell.get(cellKey) ?? []), { point, pins: [pin] }]);
    }
  }

  // Lower pins are drawn later, so that a head covers a tip rather than a number.
  const groups = [...groupsByCell.values()]
    .flat()
    .sort((first, second) => first.point[1] - second.point[1])
    .map((group) => group.pins);
  const selectedPin = pins.find(({ id }) => id === selectedId);
  return selectedPin ? [...groups, [selectedPin]] : groups;
}

/** The group whose pin is nearest to a touch at `screenPoint`, or null if none is in reach. */
export function findTouchedGroup(groups, screenPoint, frame) {
  let nearest = { group: null, distance: TARGET_RADIUS_PX };
  for (const group of groups) {
    const [x, y] = projectPoint(getPinPoint(group[0]), frame);
    const distance = getDistance([x, y - TARGET_OFFSET_PX], screenPoint);
    if (distance < nearest.distance) nearest = { group, distance };
  }
  return nearest.group;
}
