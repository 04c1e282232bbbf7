import { pixelMath } from "./pixelMath.js";
import { createRaster, WHITE } from "./raster.js";

const { WHITE_PACK, clampLevel, createPackView, readPack, unpackPixel } = pixelMath;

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

export const convertToFixed = (position) => Math.round(position * ONE) | 0;
const getWeightIndex = (position) => ((position >> 11) & (PHASE_COUNT - 1)) << 2;

/** The index of the pixel nearest to a position, or -1 if that lies outside the raster. */
const findNearestPixel = (x, y, width, height) => {
  const column = (x + HALF) >> 16;
  const row = (y + HALF) >> 16;
  return column >= 0 && row >= 0 && column < width && row < height
    ? Math.imul(row, width) + column
    : -1;
};

/** Copies the nearest pixels along a span `{index, count, x, y, stepX, stepY}` of one channel. */
export function sampleNearest({ data, width, height, channels }, channel, output, span) {
  const { stepX, stepY } = span;
  const end = span.index + span.count * channels;
  let { x, y } = span;
  for (let index = span.index + channel; index < end; index += channels, x += stepX, y += stepY) {
    const nearest = findNearestPixel(x, y, width, height);
    if (nearest >= 0) output[index] = data[Math.imul(nearest, channels) + channel];
  }
}

const interpolatePixel = (data, topLeft, channels, stride, x, y) => {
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
};

/** As `sampleNearest`, with bicubic interpolation. */
export function sampleCubic(source, channel, output, span) {
  const { data, width, height, channels } = source;
  const { stepX, stepY } = span;
  let { x, y } = span;
  // A straight scan, also one that is turned by 90°, has nothing to interpolate.
  if (((x | y | stepX | stepY) & (ONE - 1)) === 0) {
    sampleNearest(source, channel, output, span);
    return;
  }
  const stride = width * channels;
  const end = span.index + span.count * channels;
  for (let index = span.index + channel; index < end; index += channels, x += stepX, y += stepY) {
    const column = x >> 16;
    const row = y >> 16;
    if (column < 1 || row < 1 || column >= width - 2 || row >= height - 2) {
      const nearest = findNearestPixel(x, y, width, height);
      if (nearest >= 0) output[index] = data[nearest * channels + channel];
      continue;
    }
    const topLeft = Math.imul(row, stride) + Math.imul(column, channels) + channel;
    const value = data[topLeft];
    const inner = value - data[topLeft + stride + channels];
    const outer = value - data[topLeft - channels];
    output[index] =
      Math.imul(inner, inner) + Math.imul(outer, outer) < FLAT_DIFFERENCE * FLAT_DIFFERENCE
        ? value - (inner >> 1)
        : interpolatePixel(data, topLeft, channels, stride, x, y);
  }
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
