/**
 * Traces thin dark lines that run roughly along an axis. Code that serves both axes uses `along`
 * for the coordinate in the line's direction and `across` for the other one.
 *
 * @typedef {"horizontal" | "vertical"} Axis
 * @typedef {{along: number, across: number}} RidgePoint
 */
import { pixelMath } from "./pixelMath.js";
import { WHITE } from "./raster.js";

const { PACK_SIZE, createPackView, getEvenPixels, getMaximum, getOddPixels, readPack, sumPixels } =
  pixelMath;

/** Pixels averaged along a line. Wider strips suppress more noise and follow less slope. */
export const STRIP_WIDTH = 4;
// The farthest that a line moves sideways between two of its points, in pixels.
const MAX_STEP = 1.3;
// Ripples on the floor of a thick line, in summed gray levels of a strip.
const NOISE_DEPTH = 80;

/** Converts (along, across) to [x, y], and the reverse. */
export function orientPoint(axis, along, across) {
  return axis === "horizontal" ? [along, across] : [across, along];
}

/** A 1-channel raster with its sizes and the distances between its pixels, seen along `axis`. */
export function getAxisLayout({ data, width, height }, axis) {
  return axis === "horizontal"
    ? { data, alongSize: width, acrossSize: height, alongStride: 1, acrossStride: width }
    : { data, alongSize: height, acrossSize: width, alongStride: width, acrossStride: 1 };
}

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

/** The longest of the ridges near a point that the point continues, or null. */
function findPredecessor({ along, across }, latestRidges, { maxGap, isSlanted }) {
  let best = null;
  for (let index = Math.max(0, Math.floor(across) - 1); index <= across + 1; index++) {
    const ridge = latestRidges[index];
    if (!ridge) continue;
    const end = ridge[ridge.length - 1];
    // Comparing with an earlier point too keeps a ridge from drifting into touching text.
    const earlier = isSlanted ? end : ridge[Math.max(0, ridge.length - 3)];
    const isContinued =
      end.along < along &&
      along - end.along <= maxGap + STRIP_WIDTH &&
      Math.abs((end.across + earlier.across) / 2 - across) <= MAX_STEP;
    if (isContinued && (!best || ridge.length > best.length)) best = ridge;
  }
  return best;
}

const compareStarts = (first, second) =>
  first[0].along - second[0].along || first[0].across - second[0].across;

/**
 * @param {import("../pageContent.js").Raster} raster
 * @param {Axis} axis
 * @param {object} limits `minContrast` in gray levels, and the lengths in pixels. With
 *   `isSlanted`, slopes of up to 0.3 are followed instead of 0.15.
 * @returns {RidgePoint[][]} For each line, one point per strip in which it shows.
 */
export function traceRidges(raster, axis, limits) {
  const { minContrast, maxThickness, minLength } = limits;
  const layout = getAxisLayout(raster, axis);
  const profile = new Int16Array(layout.acrossSize);
  const view = createPackView(raster.data);
  const sumStrip = axis === "horizontal" ? sumRows : sumColumns;
  const ridges = new Set();
  // The ridge that most recently passed through each `across` pixel.
  const latestRidges = new Array(layout.acrossSize + 2).fill(null);
  for (let start = 0; start + STRIP_WIDTH <= layout.alongSize; start += STRIP_WIDTH) {
    sumStrip(view, raster.width, start, profile);
    for (const across of findValleys(profile, maxThickness, minContrast * STRIP_WIDTH)) {
      const point = { along: start + STRIP_WIDTH / 2, across };
      let ridge = findPredecessor(point, latestRidges, limits);
      if (ridge) ridge.push(point);
      else ridge = [point];
      // Most ridges are parts of letters. Unlisted, they are collected before they reach the old heap.
      if (point.along - ridge[0].along + STRIP_WIDTH >= minLength) ridges.add(ridge);
      latestRidges[Math.floor(across)] = ridge;
    }
  }
  return [...ridges].sort(compareStarts);
}
