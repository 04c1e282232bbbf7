/**
 * Traces thin dark lines that run roughly along an axis. Code that serves both axes uses `along`
 * for the coordinate in the line's direction and `across` for the other one.
 *
 * @typedef {"horizontal" | "vertical"} Axis
 * @typedef {{along: number, across: number}} RidgePoint
 */
import { getMaximum } from "./morphology.js";
import { WHITE } from "./raster.js";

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
  let rim = profile[index];
  for (let offset = 1; offset <= radius; offset++) {
    const cursor = index + step * offset;
    if (cursor < 0 || cursor >= profile.length || profile[cursor] < profile[index]) break;
    rim = getMaximum(rim, profile[cursor]);
    if (profile[cursor] < (rim + profile[index]) / 2 && rim - profile[index] > NOISE_DEPTH) break;
  }
  return rim;
}

/** Subpixel positions of the minima that are `minDepth` below both sides within `radius`. */
function findValleys(profile, radius, minDepth) {
  const positions = [];
  const maxValue = STRIP_WIDTH * WHITE - minDepth;
  for (let index = 1; index < profile.length - 1; index++) {
    const value = profile[index];
    if (value > maxValue || value >= profile[index - 1] || value > profile[index + 1]) continue;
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

/** Sets `profile` to the sum of each `across` position's pixels in the strip from `start`. */
function sumStrip({ data, alongStride, acrossStride }, start, profile) {
  for (let across = 0, index = start * alongStride; across < profile.length; across++) {
    profile[across] =
      data[index] +
      data[index + alongStride] +
      data[index + 2 * alongStride] +
      data[index + 3 * alongStride];
    index += acrossStride;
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
  const ridges = [];
  // The ridge that most recently passed through each `across` pixel.
  const latestRidges = new Array(layout.acrossSize + 2).fill(null);
  for (let start = 0; start + STRIP_WIDTH <= layout.alongSize; start += STRIP_WIDTH) {
    sumStrip(layout, start, profile);
    for (const across of findValleys(profile, maxThickness, minContrast * STRIP_WIDTH)) {
      const point = { along: start + STRIP_WIDTH / 2, across };
      let ridge = findPredecessor(point, latestRidges, limits);
      if (ridge) ridge.push(point);
      else ridges.push((ridge = [point]));
      latestRidges[Math.floor(across)] = ridge;
    }
  }
  return ridges.filter((ridge) => ridge.at(-1).along - ridge[0].along + STRIP_WIDTH >= minLength);
}
