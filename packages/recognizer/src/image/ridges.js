/**
 * Traces thin dark lines that run roughly along an axis. Code that serves both axes uses `along`
 * for the coordinate in the line's direction and `across` for the other one.
 *
 * @typedef {"horizontal" | "vertical"} Axis
 * @typedef {{along: number, across: number}} RidgePoint
 */
import { allocateArray } from "./arena.js";
import { findValleysByStrip, STRIP_WIDTH } from "./valleys.js";

// The farthest that a line moves sideways between two of its points, in pixels.
const MAX_STEP = 1.3;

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

/** The `alongs` and `acrosses` of the valleys of all strips, in ascending order. */
function createPoints(valleysByStrip) {
  let pointCount = 0;
  for (const valleys of valleysByStrip) pointCount += valleys.length;
  const alongs = allocateArray(Int32Array, pointCount);
  const acrosses = allocateArray(Float64Array, pointCount);
  for (let strip = 0, point = 0; strip < valleysByStrip.length; strip++) {
    const valleys = valleysByStrip[strip];
    acrosses.set(valleys, point);
    alongs.fill((strip + 0.5) * STRIP_WIDTH, point, point + valleys.length);
    point += valleys.length;
  }
  return { alongs, acrosses };
}

/** The longest of the ridges near a point that the point continues, or else the point itself. */
function findRidge(point, { alongs, acrosses }, links, { maxGap, isSlanted }) {
  const { latestRidges, predecessors, lastPoints, pointCounts } = links;
  const along = alongs[point];
  const across = acrosses[point];
  let best = point;
  for (let index = Math.max(0, Math.floor(across) - 1); index <= across + 1; index++) {
    const ridge = latestRidges[index];
    if (ridge < 0) continue;
    const last = lastPoints[ridge];
    // Comparing with an earlier point too keeps a ridge from drifting into touching text.
    const earlier = isSlanted ? last : predecessors[predecessors[last]];
    const isContinued =
      alongs[last] < along &&
      along - alongs[last] <= maxGap + STRIP_WIDTH &&
      Math.abs((acrosses[last] + acrosses[earlier]) / 2 - across) <= MAX_STEP;
    if (isContinued && pointCounts[ridge] > pointCounts[best]) best = ridge;
  }
  return best;
}

/**
 * Chains the points into ridges. A page has too many for objects, so a point is an index, and a ridge
 * is its first point, which is its own predecessor.
 */
function linkPoints(points, acrossSize, limits) {
  const { length } = points.alongs;
  const predecessors = allocateArray(Int32Array, length);
  const lastPoints = allocateArray(Int32Array, length);
  const pointCounts = allocateArray(Int32Array, length);
  // The ridge that most recently passed through each `across` pixel.
  const latestRidges = allocateArray(Int32Array, acrossSize + 2).fill(-1);
  const links = { latestRidges, predecessors, lastPoints, pointCounts };
  for (let point = 0; point < length; point++) {
    const ridge = findRidge(point, points, links, limits);
    predecessors[point] = ridge === point ? point : lastPoints[ridge];
    lastPoints[ridge] = point;
    pointCounts[ridge]++;
    latestRidges[Math.floor(points.acrosses[point])] = ridge;
  }
  return links;
}

function listRidgePoints(ridge, { alongs, acrosses }, { predecessors, lastPoints, pointCounts }) {
  const ridgePoints = [];
  let point = lastPoints[ridge];
  for (let count = pointCounts[ridge]; count > 0; count--, point = predecessors[point]) {
    ridgePoints.push({ along: alongs[point], across: acrosses[point] });
  }
  return ridgePoints.reverse();
}

/**
 * @param {import("../pageContent.js").Raster} raster
 * @param {Axis} axis
 * @param {object} limits `minContrast` in gray levels, and the lengths in pixels. With
 *   `isSlanted`, slopes of up to 0.3 are followed instead of 0.15.
 * @returns {Iterable<RidgePoint[]>} For each line, one point per strip in which it shows.
 */
export function* traceRidges(raster, axis, limits) {
  const points = createPoints(findValleysByStrip(raster, axis, limits));
  const links = linkPoints(points, getAxisLayout(raster, axis).acrossSize, limits);
  const { alongs } = points;
  const { lastPoints, pointCounts } = links;
  for (let ridge = 0; ridge < alongs.length; ridge++) {
    if (pointCounts[ridge] === 0) continue;
    const length = alongs[lastPoints[ridge]] - alongs[ridge] + STRIP_WIDTH;
    if (length >= limits.minLength) yield listRidgePoints(ridge, points, links);
  }
}
