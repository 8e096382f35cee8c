import * as fc from 'fast-check';
import { containsPoint, projectPoint } from './geometry.js';
import { getCropFrame } from './planCrop.js';

const CROP_RECT = { x: 0, y: 0, width: 358, height: 180 };
const coordinates = fc.double({ min: 0, max: 1, noNaN: true });
const points = fc.tuple(coordinates, coordinates);
const edgeLengths = fc.integer({ min: 200, max: 4096 });
const floorPlans = fc.record({ widthPx: edgeLengths, heightPx: edgeLengths });

test('shows the pin and the whole drawing inside the crop', () => {
  const property = fc.property(
    floorPlans,
    points,
    fc.array(points),
    (floorPlan, pinPoint, path) => {
      const shapes = [{ kind: 'path', points: path }];

      const frame = getCropFrame({ floorPlan, pinPoint, shapes, ...CROP_RECT });

      return [pinPoint, ...path].every((point) =>
        containsPoint(CROP_RECT, projectPoint(point, frame)),
      );
    },
  );
  fc.assert(property, { seed: 6 });
});
