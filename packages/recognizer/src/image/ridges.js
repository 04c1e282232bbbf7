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

/** The sizes of a 1-channel raster and the distances between its pixels, seen along `axis`. */
export function getAxisLayout({ width, height }, axis) {
  const [alongSize, acrossSize] = orientPoint(axis, width, height);
  const [alongStride, acrossStride] = orientPoint(axis, 1, width);
  return { alongSize, acrossSize, alongStride, acrossStride };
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

/**
 * @param {import("../pageContent.js").Raster} raster
 * @param {Axis} axis
 * @param {object} limits `minContrast` in gray levels, and the lengths in pixels. With
 *   `isSlanted`, slopes of up to 0.3 are followed instead of 0.15.
 * @returns {RidgePoint[][]} For each line, one point per strip in which it shows.
 */
export function traceRidges(raster, axis, limits) {
  const { minContrast, maxThickness, maxGap, minLength, isSlanted = false } = limits;
  const { data } = raster;
  const { alongSize, acrossSize, alongStride, acrossStride } = getAxisLayout(raster, axis);
  const profile = new Int16Array(acrossSize);
  const ridges = [];
  // The ridge that most recently passed through each `across` pixel.
  const latestRidges = new Array(acrossSize + 2).fill(null);

  function findPredecessor(along, across) {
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

  for (let start = 0; start + STRIP_WIDTH <= alongSize; start += STRIP_WIDTH) {
    for (let across = 0, index = start * alongStride; across < acrossSize; across++) {
      profile[across] =
        data[index] +
        data[index + alongStride] +
        data[index + 2 * alongStride] +
        data[index + 3 * alongStride];
      index += acrossStride;
    }
    const along = start + STRIP_WIDTH / 2;
    for (const across of findValleys(profile, maxThickness, minContrast * STRIP_WIDTH)) {
      let ridge = findPredecessor(along, across);
      if (!ridge) ridges.push((ridge = []));
      ridge.push({ along, across });
      latestRidges[Math.floor(across)] = ridge;
    }
  }
  return ridges.filter((ridge) => ridge.at(-1).along - ridge[0].along + STRIP_WIDTH >= minLength);
}
