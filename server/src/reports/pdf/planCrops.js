import path from 'node:path';
import { pMapIterable } from 'p-map';
import sharp from 'sharp';
import { openRaster } from '../../floorPlans/raster.js';
import { listTileRegions } from '../../floorPlans/tiles.js';
import { CROP_SIZE, getCropViewport } from './cropViewport.js';
import { listPlanPoints } from './drawing.js';
import { toReportJpeg } from './images.js';

// 216 dpi at the printed size.
const CROP_FORMAT = { maxEdgePx: 3 * CROP_SIZE.width, quality: 78 };
const MAX_TILE_REGION_WIDTH_PX = 4096;
// Each concurrent crop adds about 40 MB of peak memory.
const CROP_CONCURRENCY = 2;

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

/** Starts a pipeline on a region, joined from the full-resolution tiles that it overlaps. */
function openTileRegion(tileGrid, region, mediaPaths) {
  const tiles = listTileRegions(tileGrid)
    .map((tileRegion, index) => ({ ...tileRegion, key: tileGrid.keys[index] }))
    .filter((tile) => intersectRegions(region, tile));
  const [origin] = tiles;
  const tilePaths = tiles.map(({ key }) => mediaPaths.get(key));
  const across = tiles.filter(({ top }) => top === origin.top).length;
  const image = tiles.length > 1 ? sharp(tilePaths, { join: { across } }) : sharp(tilePaths[0]);
  return image.extract({
    ...region,
    left: region.left - origin.left,
    top: region.top - origin.top,
  });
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
function openCrop(points, { tileGrid, overview, mediaPaths }) {
  const tileCrop = tileGrid && locateCrop(points, tileGrid);
  if (tileCrop && tileCrop.region.width <= MAX_TILE_REGION_WIDTH_PX) {
    return { ...tileCrop, pipeline: openTileRegion(tileGrid, tileCrop.region, mediaPaths) };
  }
  const crop = locateCrop(points, { widthPx: overview.info.width, heightPx: overview.info.height });
  return { ...crop, pipeline: openRaster(overview).extract(crop.region) };
}

/**
 * Crops a plan around each observation that has a position, decoding the plan once. The crops are
 * written to cropDirectory, because hundreds of them would not fit the memory budget.
 *
 * @returns {AsyncIterable<[string, { filePath: string, imageFrame: object, planFrame: object }]>}
 *   Entries by observation id. The frames give the position of the cropped image and of the whole
 *   plan, relative to the top left corner of a box of CROP_SIZE.
 */
export function writePlanCrops({ floorPlan, overview, observations, mediaPaths, cropDirectory }) {
  async function writeCropFrom(tileGrid, observation) {
    const source = { tileGrid, overview, mediaPaths };
    const { pipeline, imageFrame, planFrame } = openCrop(listPlanPoints(observation), source);
    const filePath = path.join(cropDirectory, `${observation.id}.jpg`);
    await toReportJpeg(pipeline, CROP_FORMAT).toFile(filePath);
    return [observation.id, { filePath, imageFrame, planFrame }];
  }

  // If a tile is missing or undecodable, the overview shows the same area at a lower resolution.
  const writeCrop = (observation) =>
    writeCropFrom(floorPlan.tileGrid, observation).catch(() => writeCropFrom(null, observation));

  const positioned = observations.filter((observation) => listPlanPoints(observation).length > 0);
  return pMapIterable(positioned, writeCrop, { concurrency: CROP_CONCURRENCY });
}
