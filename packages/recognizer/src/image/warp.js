import { getCorners } from "./box.js";
import { pixelMath } from "./pixelMath.js";
import { clipBox, createRaster, cropRaster, getRasterBox, WHITE } from "./raster.js";
import { convertToFixed, sampleCubic, sampleNearest } from "./sampling.js";

const { PACK_SIZE, createPackView, readPack, repeatPixel } = pixelMath;

// The mapping is evaluated at the corners of tiles of this size and interpolated inside them.
const TILE_SIZE = 32;
// In pixels: the precision of a fixed-point position.
const MAX_COPY_ERROR = 2 ** -16;

/** The fixed-point source positions of the pixels of `row` at which tiles begin and end. */
function mapTileCorners({ width, mapPoint }, row) {
  const xs = [];
  const ys = [];
  for (let column = 0; column < width + TILE_SIZE; column += TILE_SIZE) {
    const point = mapPoint(column + 0.5, row + 0.5);
    xs.push(convertToFixed(point[0] - 0.5));
    ys.push(convertToFixed(point[1] - 0.5));
  }
  return { xs, ys };
}

const getLowest = (upper, lower, tile) =>
  Math.min(upper[tile], upper[tile + 1], lower[tile], lower[tile + 1]) >> 16;
const getHighest = (upper, lower, tile) =>
  Math.max(upper[tile], upper[tile + 1], lower[tile], lower[tile + 1]) >> 16;

/** The source pixels that the interpolation of a tile reads. */
function getSourceBox(upper, lower, tile) {
  return {
    left: getLowest(upper.xs, lower.xs, tile) - 2,
    top: getLowest(upper.ys, lower.ys, tile) - 2,
    right: getHighest(upper.xs, lower.xs, tile) + 4,
    bottom: getHighest(upper.ys, lower.ys, tile) + 4,
  };
}

/** Whether the source has only `outsideValue` in `box`. */
function isBlank({ source, packView, outsideValue }, box) {
  const { width, channels } = source;
  const { left, top, right, bottom } = clipBox(box, source);
  if (right - left < PACK_SIZE) return false;
  const blankPack = repeatPixel(outsideValue);
  for (let y = top; y < bottom; y++) {
    const end = (y * width + right) * channels;
    for (let index = (y * width + left) * channels; index < end; index += PACK_SIZE) {
      if (readPack(packView, Math.min(index, end - PACK_SIZE)) !== blankPack) return false;
    }
  }
  return true;
}

const blend = (upper, lower, row) => (upper + ((lower - upper) * row) / TILE_SIZE) | 0;

/** Renders one tile of the output's rows from `top`, between two rows of tile corners. */
function renderTile({ source, output, sampleSpan }, top, upper, lower, tile) {
  const { data, width, height, channels } = output;
  const left = tile * TILE_SIZE;
  const span = {
    index: 0,
    count: Math.min(TILE_SIZE, width - left),
    x: 0,
    y: 0,
    stepX: 0,
    stepY: 0,
  };
  for (let row = 0; row < Math.min(TILE_SIZE, height - top); row++) {
    span.index = ((top + row) * width + left) * channels;
    span.x = blend(upper.xs[tile], lower.xs[tile], row);
    span.y = blend(upper.ys[tile], lower.ys[tile], row);
    span.stepX = ((blend(upper.xs[tile + 1], lower.xs[tile + 1], row) - span.x) / TILE_SIZE) | 0;
    span.stepY = ((blend(upper.ys[tile + 1], lower.ys[tile + 1], row) - span.y) / TILE_SIZE) | 0;
    for (let channel = 0; channel < channels; channel++) sampleSpan(source, channel, data, span);
  }
}

/** The box of `source` that a view shows pixel for pixel, as that of a straight scan does, or null. */
function findCopiedBox(source, view) {
  const [left, top] = view.mapPoint(0, 0).map(Math.round);
  const box = { left, top, right: left + view.width, bottom: top + view.height };
  const isShifted = getCorners(getRasterBox(view)).every(([x, y]) => {
    const [sourceX, sourceY] = view.mapPoint(x, y);
    return Math.hypot(sourceX - left - x, sourceY - top - y) < MAX_COPY_ERROR;
  });
  const isInside =
    left >= 0 && top >= 0 && box.right <= source.width && box.bottom <= source.height;
  return isShifted && isInside ? box : null;
}

function renderView(source, view, outsideValue, sampleSpan) {
  const copiedBox = source.channels === 1 && findCopiedBox(source, view);
  if (copiedBox) return cropRaster(source, copiedBox);

  const output = createRaster(view.width, view.height, source.channels);
  output.data.fill(outsideValue);
  const warp = { source, packView: createPackView(source.data), output, outsideValue, sampleSpan };
  let upper = mapTileCorners(view, 0);
  for (let top = 0; top < view.height; top += TILE_SIZE) {
    const lower = mapTileCorners(view, top + TILE_SIZE);
    for (let tile = 0; tile * TILE_SIZE < view.width; tile++) {
      if (!isBlank(warp, getSourceBox(upper, lower, tile)))
        renderTile(warp, top, upper, lower, tile);
    }
    upper = lower;
  }
  return output;
}

/**
 * Renders a view of `source` by bicubic interpolation, with `outsideValue` beyond the source.
 *
 * @param {import("./views.js").View} view
 */
export function warpRaster(source, view, outsideValue = WHITE) {
  return renderView(source, view, outsideValue, sampleCubic);
}

/** Renders a view of a raster of zeros and ones. */
export function warpMask(mask, view) {
  return renderView(mask, view, 0, sampleNearest);
}
