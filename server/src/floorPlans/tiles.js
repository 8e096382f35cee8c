const TILE_SIZE_PX = 1024;

export function createTileLayout({ width, height }) {
  return {
    widthPx: width,
    heightPx: height,
    tileSizePx: TILE_SIZE_PX,
    columnCount: Math.ceil(width / TILE_SIZE_PX),
    rowCount: Math.ceil(height / TILE_SIZE_PX),
  };
}

/** Lists each tile's pixel region in row-major order. Tiles at the right and bottom are smaller. */
export function listTileRegions({ widthPx, heightPx, tileSizePx, columnCount, rowCount }) {
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const left = (index % columnCount) * tileSizePx;
    const top = Math.floor(index / columnCount) * tileSizePx;
    return {
      left,
      top,
      width: Math.min(tileSizePx, widthPx - left),
      height: Math.min(tileSizePx, heightPx - top),
    };
  });
}
