import { pixelMath } from "./pixelMath.js";
import { WHITE } from "./raster.js";

const { PACK_SIZE, createPackView, getEvenPixels, getMaximum, getOddPixels, readPack, sumPixels } =
  pixelMath;

/** Pixels averaged along a line. Wider strips suppress more noise and follow less slope. */
export const STRIP_WIDTH = 4;
// Ripples on the floor of a thick line, in summed gray levels of a strip.
const NOISE_DEPTH = 80;

/** The highest value within `radius` of `index` toward `step`, before the next valley begins. */
function findRim(profile, index, step, radius) {
  const floor = profile[index];
  const end =
    step < 0 ? Math.max(-1, index - radius - 1) : Math.min(profile.length, index + radius + 1);
  let rim = floor;
  for (let cursor = index + step; cursor !== end; cursor += step) {
    const value = profile[cursor];
    if (value < floor) break;
    rim = getMaximum(rim, value);
    if (2 * value < rim + floor && rim - floor > NOISE_DEPTH) break;
  }
  return rim;
}

/** The first index from `start` with a local minimum of at most `maxValue`, or -1. */
function findNextMinimum(profile, start, maxValue) {
  for (let index = start, end = profile.length - 1; index < end; index++) {
    const value = profile[index];
    if (value <= maxValue && value < profile[index - 1] && value <= profile[index + 1])
      return index;
  }
  return -1;
}

/** Subpixel positions of the minima that are `minDepth` below both sides within `radius`. */
function findValleys(profile, radius, minDepth) {
  const positions = [];
  const maxValue = STRIP_WIDTH * WHITE - minDepth;
  let index = 0;
  while ((index = findNextMinimum(profile, index + 1, maxValue)) >= 0) {
    const value = profile[index];
    const before = findRim(profile, index, -1, radius);
    if (before - value < minDepth) continue;
    const after = findRim(profile, index, 1, radius);
    if (after - value < minDepth) continue;

    // The centroid of the part below half depth is stable on the flat floor of a thick line.
    const level = (value + Math.min(before, after)) / 2;
    let cursor = index;
    while (profile[cursor - 1] < level) cursor--;
    let mass = 0;
    let moment = 0;
    for (; profile[cursor] < level; cursor++) {
      mass += level - profile[cursor];
      moment += (level - profile[cursor]) * (cursor + 0.5);
    }
    positions.push(moment / mass);
    index = cursor - 1;
  }
  return positions;
}

/** Sets `profile` to the sum of each row's pixels in the strip from column `start`. */
function sumRows(view, width, start, profile) {
  for (let y = 0, index = start, { length } = profile; y < length; y++, index += width) {
    profile[y] = sumPixels(readPack(view, index));
  }
}

/** The same for each column in the strip from row `start`. Each sum takes half of an integer. */
function sumColumns(view, width, start, profile) {
  const end = (start + STRIP_WIDTH) * width;
  for (let x = 0; x < width; x += PACK_SIZE) {
    let evenSums = 0;
    let oddSums = 0;
    for (let index = start * width + x; index < end; index += width) {
      const pack = readPack(view, index);
      evenSums += getEvenPixels(pack);
      oddSums += getOddPixels(pack);
    }
    profile[x] = evenSums;
    profile[x + 1] = oddSums;
    profile[x + 2] = evenSums >> 16;
    profile[x + 3] = oddSums >> 16;
  }
}

/**
 * Cuts a raster into strips that cross `axis`, and finds the dark lines that pass through each.
 *
 * @param {import("./ridges.js").Axis} axis
 * @returns {number[][]} For each strip, the lines' coordinates across `axis`, in ascending order.
 */
export function findValleysByStrip({ data, width, height }, axis, { minContrast, maxThickness }) {
  const isHorizontal = axis === "horizontal";
  const profile = new Int16Array(isHorizontal ? height : width);
  const end = isHorizontal ? width : height;
  const sumStrip = isHorizontal ? sumRows : sumColumns;
  const view = createPackView(data);
  const valleysByStrip = [];
  for (let start = 0; start + STRIP_WIDTH <= end; start += STRIP_WIDTH) {
    sumStrip(view, width, start, profile);
    valleysByStrip.push(findValleys(profile, maxThickness, minContrast * STRIP_WIDTH));
  }
  return valleysByStrip;
}
