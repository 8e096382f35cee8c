import { intersectRects } from './geometry.js';
import { getViewportRect } from './viewport.js';

// A tile decodes to 4 MiB, so this bounds the memory of all mounted tiles to 80 MiB.
export const MAX_MOUNTED_TILE_COUNT = 20;

function listIndexes(start, length, tileLength, count) {
  const firstIndex = Math.max(0, Math.floor(start / tileLength));
  const endIndex = Math.min(count, Math.ceil((start + length) / tileLength));
  return Array.from({ length: endIndex - firstIndex }, (_, offset) => firstIndex + offset);
}

/** Ignores the pan position, so that tiles do not come and go while the zoom stays the same. */
function getMaxVisibleTileCount(viewportSize, tileWidth, tileHeight) {
  const columnCount = Math.ceil(viewportSize.width / tileWidth) + 1;
  const rowCount = Math.ceil(viewportSize.height / tileHeight) + 1;
  return columnCount * rowCount;
}

/**
 * The visible tiles as `{ key, x, y, width, height }` in full-resolution pixels.
 * There are none while the plan's overview image has a pixel for each device pixel.
 */
export function listVisibleTiles({ floorPlan, frame, viewportSize, pixelRatio }) {
  const { tileGrid } = floorPlan;
  const visibleRect = intersectRects(frame, getViewportRect(viewportSize));
  if (!tileGrid || !visibleRect || frame.width * pixelRatio <= floorPlan.widthPx) return [];

  const { widthPx, heightPx, tileSizePx, columnCount, rowCount, keys } = tileGrid;
  const tileWidth = (tileSizePx * frame.width) / widthPx;
  const tileHeight = (tileSizePx * frame.height) / heightPx;
  if (getMaxVisibleTileCount(viewportSize, tileWidth, tileHeight) > MAX_MOUNTED_TILE_COUNT) {
    return [];
  }

  const columns = listIndexes(visibleRect.x - frame.x, visibleRect.width, tileWidth, columnCount);
  const rows = listIndexes(visibleRect.y - frame.y, visibleRect.height, tileHeight, rowCount);
  return rows.flatMap((row) =>
    columns.map((column) => ({
      key: keys[row * columnCount + column],
      x: column * tileSizePx,
      y: row * tileSizePx,
      width: Math.min(tileSizePx, widthPx - column * tileSizePx),
      height: Math.min(tileSizePx, heightPx - row * tileSizePx),
    })),
  );
}
