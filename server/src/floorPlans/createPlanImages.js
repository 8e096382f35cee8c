import pMap from 'p-map';
import { encodePlanImage } from './encodePlanImage.js';
import { openRaster, toRaster } from './raster.js';
import { readPlanSource } from './readPlanSource.js';
import { createTileLayout, listTileRegions } from './tiles.js';

// 4096 × 4096 px decodes to 64 MiB, below the size at which Android refuses to draw a bitmap.
const MAX_IMAGE_EDGE_PX = 4096;
const THUMBNAIL_EDGE_PX = 480;
const TILE_CONCURRENCY = 4;

const shrinkRaster = (raster, maxEdgePx) =>
  toRaster(
    openRaster(raster).resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true }),
  );

async function createTiles(source) {
  if (Math.max(source.info.width, source.info.height) <= MAX_IMAGE_EDGE_PX) return null;
  const layout = createTileLayout(source.info);
  const images = await pMap(
    listTileRegions(layout),
    async (region) => encodePlanImage(await toRaster(openRaster(source).extract(region))),
    { concurrency: TILE_CONCURRENCY },
  );
  return { layout, images };
}

/**
 * Converts a floor plan file to the encoded images that a phone downloads. widthPx and heightPx
 * describe `image`; `tiles` is null when `image` already has the source's full resolution.
 */
export async function createPlanImages(filePath, pageNumber) {
  const source = await readPlanSource(filePath, pageNumber);
  const overview = await shrinkRaster(source, MAX_IMAGE_EDGE_PX);
  const [image, thumbnail, tiles] = await Promise.all([
    encodePlanImage(overview),
    shrinkRaster(overview, THUMBNAIL_EDGE_PX).then(encodePlanImage),
    createTiles(source),
  ]);
  return { widthPx: overview.info.width, heightPx: overview.info.height, image, thumbnail, tiles };
}
