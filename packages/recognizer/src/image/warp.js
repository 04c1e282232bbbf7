import { getCorners } from "./box.js";
import { pixelMath } from "./pixelMath.js";
import { createRaster, cropRaster, getRasterBox, WHITE } from "./raster.js";

const { WHITE_PACK, clampLevel, createPackView, readPack, unpackPixel } = pixelMath;

// The mapping is evaluated at the corners of tiles of this size and interpolated inside them.
const TILE_SIZE = 32;
// Positions are fixed-point numbers with 16 fractional bits, of which interpolation uses 5.
const ONE = 1 << 16;
const HALF = 1 << 15;
const PHASE_COUNT = 32;
// Where neighbouring pixels differ by less, interpolation changes nothing visible and is skipped.
const FLAT_DIFFERENCE = 10;

/** The four Catmull-Rom weights of each phase between two pixels. They sum to 256. */
const WEIGHTS = Int16Array.from(
  Array.from({ length: PHASE_COUNT }, (_, phase) => {
    const after = phase / PHASE_COUNT;
    const before = 1 - after;
    const first = Math.round(-128 * after * before * before);
    const fourth = Math.round(-128 * after * after * before);
    const second = Math.round(128 * (3 * after ** 3 - 5 * after ** 2 + 2));
    return [first, second, 256 - first - second - fourth, fourth];
  }).flat(),
);

const convertToFixed = (position) => Math.round(position * ONE) | 0;
const getWeightIndex = (position) => ((position >> 11) & (PHASE_COUNT - 1)) << 2;

/** Copies the nearest pixels along a span `{index, count, x, y, stepX, stepY}` of one channel. */
function sampleNearest({ data, width, height, channels }, channel, output, span) {
  const { stepX, stepY } = span;
  let { index, count, x, y } = span;
  for (; count > 0; count--, index += channels, x += stepX, y += stepY) {
    const column = (x + HALF) >> 16;
    const row = (y + HALF) >> 16;
    if (column >= 0 && row >= 0 && column < width && row < height) {
      output[index + channel] = data[Math.imul(Math.imul(row, width) + column, channels) + channel];
    }
  }
}

function interpolatePixel(data, topLeft, channels, stride, x, y) {
  const weightsX = getWeightIndex(x);
  const weightsY = getWeightIndex(y);
  const first = WEIGHTS[weightsX];
  const second = WEIGHTS[weightsX + 1];
  const third = WEIGHTS[weightsX + 2];
  const fourth = WEIGHTS[weightsX + 3];
  let sum = HALF;
  for (let tap = 0, index = topLeft - stride; tap < 4; tap++, index += stride) {
    const row =
      first * data[index - channels] +
      second * data[index] +
      third * data[index + channels] +
      fourth * data[index + 2 * channels];
    sum += Math.imul(WEIGHTS[weightsY + tap], row);
  }
  return clampLevel(sum >> 16);
}

function sampleCubic(source, channel, output, span) {
  const { data, width, height, channels } = source;
  const stride = width * channels;
  const { stepX, stepY } = span;
  let { index, count, x, y } = span;
  // A straight scan, also one that is turned by 90°, has nothing to interpolate.
  if (((x | y | stepX | stepY) & (ONE - 1)) === 0) {
    sampleNearest(source, channel, output, span);
    return;
  }
  for (; count > 0; count--, index += channels, x += stepX, y += stepY) {
    const column = x >> 16;
    const row = y >> 16;
    if (column < 1 || row < 1 || column >= width - 2 || row >= height - 2) {
      sampleNearest(source, channel, output, { index, count: 1, x, y, stepX, stepY });
      continue;
    }
    const topLeft = Math.imul(row, stride) + Math.imul(column, channels) + channel;
    const value = data[topLeft];
    const inner = value - data[topLeft + stride + channels];
    const outer = value - data[topLeft - channels];
    output[index + channel] =
      Math.imul(inner, inner) + Math.imul(outer, outer) < FLAT_DIFFERENCE * FLAT_DIFFERENCE
        ? value - (inner >> 1)
        : interpolatePixel(data, topLeft, channels, stride, x, y);
  }
}

/** The fixed-point source positions of the pixels of `row` at which tiles begin and end. */
function mapTileCorners({ width, mapPoint }, row) {
  const corners = [];
  for (let column = 0; column < width + TILE_SIZE; column += TILE_SIZE) {
    const point = mapPoint(column + 0.5, row + 0.5);
    corners.push({ x: convertToFixed(point[0] - 0.5), y: convertToFixed(point[1] - 0.5) });
  }
  return corners;
}

const blend = (upper, lower, row) => (upper + ((lower - upper) * row) / TILE_SIZE) | 0;

/** Renders the rows of `output` from `top` that lie between two rows of tile corners. */
function renderTileRow(source, output, top, [upper, lower], sampleSpan) {
  const { data, width, height, channels } = output;
  for (let tile = 0, left = 0; left < width; tile++, left += TILE_SIZE) {
    const count = Math.min(TILE_SIZE, width - left);
    for (let row = 0; row < Math.min(TILE_SIZE, height - top); row++) {
      const x = blend(upper[tile].x, lower[tile].x, row);
      const y = blend(upper[tile].y, lower[tile].y, row);
      const stepX = ((blend(upper[tile + 1].x, lower[tile + 1].x, row) - x) / TILE_SIZE) | 0;
      const stepY = ((blend(upper[tile + 1].y, lower[tile + 1].y, row) - y) / TILE_SIZE) | 0;
      const span = { index: ((top + row) * width + left) * channels, count, x, y, stepX, stepY };
      for (let channel = 0; channel < channels; channel++) sampleSpan(source, channel, data, span);
    }
  }
}

/** The box of `source` that a view shows pixel for pixel, as that of a straight scan does, or null. */
function findCopiedBox(source, view) {
  const [left, top] = view.mapPoint(0, 0).map(Math.round);
  const box = { left, top, right: left + view.width, bottom: top + view.height };
  const isShifted = getCorners(getRasterBox(view)).every(([x, y]) => {
    const [sourceX, sourceY] = view.mapPoint(x, y);
    return Math.hypot(sourceX - left - x, sourceY - top - y) < 1 / ONE;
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
  let upper = mapTileCorners(view, 0);
  for (let top = 0; top < view.height; top += TILE_SIZE) {
    const lower = mapTileCorners(view, top + TILE_SIZE);
    renderTileRow(source, output, top, [upper, lower], sampleSpan);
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

/** Resamples each row from `start` to `end` into `size` values, transposed for the second pass. */
function resampleRowsAndTranspose({ data, width, height }, start, end, size) {
  const resampled = createRaster(height, size);
  const view = createPackView(data);
  const output = resampled.data.fill(WHITE);
  for (let index = 0; index < size; index++) {
    const x = convertToFixed(start + ((index + 0.5) * (end - start)) / size - 0.5);
    const column = x >> 16;
    if (column < 1 || column >= width - 2) continue;
    const weightIndex = getWeightIndex(x);
    const first = WEIGHTS[weightIndex];
    const second = WEIGHTS[weightIndex + 1];
    const third = WEIGHTS[weightIndex + 2];
    const fourth = WEIGHTS[weightIndex + 3];
    const rowStart = index * height;
    for (let y = 0, offset = column - 1; y < height; y++, offset += width) {
      const pack = readPack(view, offset);
      if (pack === WHITE_PACK) continue;
      const sum =
        Math.imul(first, unpackPixel(pack, 0)) +
        Math.imul(second, unpackPixel(pack, 1)) +
        Math.imul(third, unpackPixel(pack, 2)) +
        Math.imul(fourth, unpackPixel(pack, 3));
      output[rowStart + y] = clampLevel((sum + 128) >> 8);
    }
  }
  return resampled;
}

/**
 * Scales a box of a 1-channel raster, several times faster than `warpRaster`. The outer two pixels
 * of the raster and all beyond them become white.
 */
export function resampleBox(raster, { left, top, right, bottom }, width, height) {
  return resampleRowsAndTranspose(
    resampleRowsAndTranspose(raster, left, right, width),
    top,
    bottom,
    height,
  );
}
