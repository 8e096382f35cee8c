import pMap from 'p-map';
import sharp from 'sharp';
import { encodePlanImage } from '../../floorPlans/encodePlanImage.js';
import { limitLongestEdge, openRaster, toRaster } from '../../floorPlans/raster.js';
import { listTileRegions } from '../../floorPlans/tiles.js';
import { CROP_SIZE, getCropViewport } from './cropViewport.js';
import { listPlanPoints } from './drawing.js';

const MAX_CROP_EDGE_PX = 2000;
const CROP_CONCURRENCY = 3;
const CHANNEL_COUNT = 3;

/** Returns the whole pixels that two regions share, or null. */
function intersectRegions(first, second) {
  const left = Math.floor(Math.max(first.left, second.left));
  const top = Math.floor(Math.max(first.top, second.top));
  const right = Math.ceil(Math.min(first.left + first.width, second.left + second.width));
  const bottom = Math.ceil(Math.min(first.top + first.height, second.top + second.height));
  return right > left && bottom > top
    ? { left, top, width: right - left, height: bottom - top }
    : null;
}

/** Assembles a region from the full-resolution tiles that it overlaps. */
async function readTileRegion(tileGrid, region, mediaPaths) {
  const { width, height } = region;
  const data = Buffer.alloc(width * height * CHANNEL_COUNT);
  for (const [index, tileRegion] of listTileRegions(tileGrid).entries()) {
    const overlap = intersectRegions(region, tileRegion);
    if (!overlap) continue;
    const source = { left: overlap.left - tileRegion.left, top: overlap.top - tileRegion.top };
    const tile = sharp(mediaPaths.get(tileGrid.keys[index])).extract({ ...overlap, ...source });
    const pixels = await tile.removeAlpha().raw().toBuffer();
    const rowByteCount = overlap.width * CHANNEL_COUNT;
    for (let row = 0; row < overlap.height; row += 1) {
      const pixelIndex = (overlap.top - region.top + row) * width + overlap.left - region.left;
      pixels.copy(data, pixelIndex * CHANNEL_COUNT, row * rowByteCount, (row + 1) * rowByteCount);
    }
  }
  return { data, info: { width, height, channels: CHANNEL_COUNT } };
}

function locateCrop(points, size) {
  const viewport = getCropViewport(points, size);
  const planRegion = { left: 0, top: 0, width: size.widthPx, height: size.heightPx };
  const region = intersectRegions(viewport, planRegion);
  const scale = CROP_SIZE.width / viewport.width;
  const toFrame = ({ left, top, width, height }) => ({
    x: (left - viewport.left) * scale,
    y: (top - viewport.top) * scale,
    width: width * scale,
    height: height * scale,
  });
  return { region, imageFrame: toFrame(region), planFrame: toFrame(planRegion) };
}

/** Prefers the tiles, where a large sheet's labels are legible, unless the crop spans many. */
async function createCrop(points, { tileGrid, overview, mediaPaths }) {
  const tileCrop = tileGrid && locateCrop(points, tileGrid);
  if (tileCrop && tileCrop.region.width <= 2 * MAX_CROP_EDGE_PX) {
    const raster = await readTileRegion(tileGrid, tileCrop.region, mediaPaths);
    return { ...tileCrop, bytes: await encodeCrop(openRaster(raster)) };
  }
  const crop = locateCrop(points, { widthPx: overview.info.width, heightPx: overview.info.height });
  return { ...crop, bytes: await encodeCrop(openRaster(overview).extract(crop.region)) };
}

async function encodeCrop(pipeline) {
  const raster = await toRaster(limitLongestEdge(pipeline, MAX_CROP_EDGE_PX));
  return (await encodePlanImage(raster)).bytes;
}

/**
 * Crops a plan around each observation that has a position, decoding the plan once.
 *
 * @returns {Promise<[string, { bytes: Buffer, imageFrame: object, planFrame: object }][]>}
 *   Entries by observation id. The frames give the position of the cropped image and of the whole
 *   plan, relative to the top left corner of a box of CROP_SIZE.
 */
export function createPlanCrops({ floorPlan, overview, observations, mediaPaths }) {
  const hasAllTiles = floorPlan.tileGrid?.keys.every((key) => mediaPaths.has(key));
  const source = { tileGrid: hasAllTiles ? floorPlan.tileGrid : null, overview, mediaPaths };
  return pMap(
    observations.filter((observation) => listPlanPoints(observation).length > 0),
    async (observation) => [observation.id, await createCrop(listPlanPoints(observation), source)],
    { concurrency: CROP_CONCURRENCY },
  );
}
