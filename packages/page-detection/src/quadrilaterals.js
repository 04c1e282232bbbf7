import { computeArea, intersectLines, isConvex, projectOntoLine } from "./geometry.js";

/**
 * @typedef {object} Side How much of one side lies on edge points.
 * @property {number} length In pixels.
 * @property {number} support The fraction of the side that lies on an edge.
 * @property {number} paperSupport The fraction on an edge that is brighter or bluer inside.
 * @property {number} overshoot 0 to 2: the number of corners past which the edge continues.
 *
 * @typedef {object} Quadrilateral
 * @property {import("./index.js").Point[]} points In pixels, clockwise.
 * @property {Side[]} sides In no particular order.
 */

/** Perspective makes corners as sharp as 50°, and opposite sides converge by up to 40°. */
const MAX_CORNER_COSINE = Math.cos((50 * Math.PI) / 180);
const MIN_OPPOSITE_COSINE = Math.cos((40 * Math.PI) / 180);

/** Lengths as fractions of the image's long side. */
const MAX_DISTANCE_OUTSIDE_FRAME = 0.06;
const MIN_SIDE_LENGTH = 0.1;
const OVERSHOOT_LENGTH = 0.06;

/** Pixels past a corner that do not count as overshoot, since the corner is inexact. */
const CORNER_TOLERANCE = 2;

/** As a fraction of the image. Smaller finds distant pages, and also keys and table cells. */
const MIN_AREA = 0.04;

/** Lower finds pages under more occlusion, at the cost of more candidates. */
const MIN_SIDE_SUPPORT = 0.3;

/** Score per pixel of a side, where an edge that is brighter or bluer inside scores 1. */
const REVERSED_EDGE_SCORE = 0.4;
const GAP_SCORE = -0.5;
const OVERSHOOT_SCORE = -1.5;

/** Scores are divided by this power of the perimeter: 0 favours large outlines, 1 small ones. */
const PERIMETER_EXPONENT = 0.6;

function computeCosine(first, second) {
  return first.normalX * second.normalX + first.normalY * second.normalY;
}

/**
 * Returns prefix sums of the pixels of `line` that have an edge point, by whether the point's
 * gradient is along or against the line's normal. Index `origin` is position 0.
 */
function accumulateSupport(line, origin) {
  const along = new Uint16Array(2 * origin + 1);
  const against = new Uint16Array(2 * origin + 1);
  for (const point of line.points) {
    const sums = computeCosine(point, line) > 0 ? along : against;
    const index = Math.floor(projectOntoLine(line, point.x, point.y)) + origin;
    // Points are up to two pixels apart on an unbroken edge.
    sums[index] = 1;
    sums[index + 1] = 1;
  }
  for (let index = 1, end = along.length; index < end; index++) {
    along[index] += along[index - 1];
    against[index] += against[index - 1];
  }
  return { along, against };
}

/** Returns the point where two lines form a plausible corner, or null. */
function findCorner(first, second, { width, height }) {
  if (Math.abs(computeCosine(first, second)) > MAX_CORNER_COSINE) return null;
  const point = intersectLines(first, second);
  const distanceOutside = Math.max(-point[0], -point[1], point[0] - width, point[1] - height);
  return distanceOutside > MAX_DISTANCE_OUTSIDE_FRAME * Math.max(width, height) ? null : point;
}

/** Adds the line's prefix sums, and its corner with each of `lines`, by that line's index. */
function indexLine(line, index, lines, size) {
  const longSide = Math.max(size.width, size.height);
  const origin = 2 * longSide;
  const corners = [];
  const cornerPositions = [];
  for (const other of lines) {
    const point = findCorner(line, other, size);
    corners.push(point);
    cornerPositions.push(point && Math.round(projectOntoLine(line, point[0], point[1])) + origin);
  }
  return {
    index,
    corners,
    cornerPositions,
    minSideLength: MIN_SIDE_LENGTH * longSide,
    ...line,
    ...accumulateSupport(line, origin),
  };
}

/** Whether `line` meets both other lines, with enough length and support between them. */
function isSide({ along, against, cornerPositions, minSideLength }, first, second) {
  const start = cornerPositions[first.index];
  const end = cornerPositions[second.index];
  if (start === null || end === null || Math.abs(end - start) < minSideLength) return false;
  const support = (along[end] - along[start] + against[end] - against[start]) / (end - start);
  return support >= MIN_SIDE_SUPPORT;
}

function isOpposite(first, second) {
  return Math.abs(computeCosine(first, second)) >= MIN_OPPOSITE_COSINE;
}

/** Returns the cycles in which two of `lines` connect the opposite lines `first` and `third`. */
function findCyclesBetween(first, third, lines) {
  const connectors = [];
  for (const line of lines) if (isSide(line, first, third)) connectors.push(line);
  const cycles = [];
  for (const [index, second] of connectors.entries()) {
    for (const fourth of connectors.slice(index + 1)) {
      const isClosed = isSide(first, second, fourth) && isSide(third, second, fourth);
      if (isClosed && isOpposite(second, fourth)) cycles.push([first, second, third, fourth]);
    }
  }
  return cycles;
}

/** Returns each cycle of four lines in which every line is a side between its neighbours. */
function findCycles(lines) {
  const cycles = [];
  for (const first of lines) {
    const laterLines = lines.slice(first.index + 1);
    const neighbors = laterLines.filter((line) => first.corners[line.index]);
    for (const third of laterLines) {
      if (isOpposite(first, third)) cycles.push(...findCyclesBetween(first, third, neighbors));
    }
  }
  return cycles;
}

function measureSide(cycle, sideIndex, overshootLength) {
  const { along, against, cornerPositions, normalX, normalY, offset } = cycle[sideIndex];
  const nextIndex = cycle[(sideIndex + 1) % 4].index;
  const previousIndex = cycle[(sideIndex + 3) % 4].index;
  const start = Math.min(cornerPositions[previousIndex], cornerPositions[nextIndex]);
  const end = Math.max(cornerPositions[previousIndex], cornerPositions[nextIndex]);
  const length = end - start;
  const alongCount = along[end] - along[start];
  const againstCount = against[end] - against[start];

  const farCorner = cycle[(sideIndex + 2) % 4].corners[nextIndex];
  const isNormalInward = farCorner[0] * normalX + farCorner[1] * normalY > offset;
  const sums = alongCount > againstCount ? along : against;
  const before = start - CORNER_TOLERANCE;
  const after = end + CORNER_TOLERANCE;
  const overshootCount =
    sums[before] - sums[before - overshootLength] + sums[after + overshootLength] - sums[after];
  return {
    length,
    support: Math.min(1, (alongCount + againstCount) / length),
    paperSupport: (isNormalInward ? alongCount : againstCount) / length,
    overshoot: overshootCount / overshootLength,
  };
}

function measureSides(cycle, overshootLength) {
  const sides = [];
  for (let index = 0; index < 4; index++) sides.push(measureSide(cycle, index, overshootLength));
  return sides;
}

function scoreSides(sides, overshootLength) {
  let score = 0;
  let perimeter = 0;
  for (const { length, support, paperSupport, overshoot } of sides) {
    score += length * (paperSupport + REVERSED_EDGE_SCORE * (support - paperSupport));
    score += length * GAP_SCORE * (1 - support) + overshootLength * OVERSHOOT_SCORE * overshoot;
    perimeter += length;
  }
  return score / perimeter ** PERIMETER_EXPONENT;
}

/**
 * Finds the convex quadrilaterals whose sides follow edges best.
 * @param {import("./lines.js").EdgeLine[]} lines
 * @param {{width: number, height: number}} size
 * @param {number} maxCount
 * @returns {Quadrilateral[]}
 */
export function findQuadrilaterals(lines, size, maxCount) {
  const overshootLength = Math.ceil(OVERSHOOT_LENGTH * Math.max(size.width, size.height));
  const scoredCycles = [];
  const indexedLines = lines.map((line, index) => indexLine(line, index, lines, size));
  for (const cycle of findCycles(indexedLines)) {
    // Keeping the sides of thousands of cycles takes longer than measuring the best ones again.
    const score = scoreSides(measureSides(cycle, overshootLength), overshootLength);
    scoredCycles.push({ cycle, score });
  }
  scoredCycles.sort((first, second) => second.score - first.score);

  const quadrilaterals = [];
  for (const { cycle } of scoredCycles) {
    const points = cycle.map((line, index) => line.corners[cycle[(index + 1) % 4].index]);
    const area = computeArea(points);
    if (area < 0) points.reverse();
    if (Math.abs(area) >= MIN_AREA * size.width * size.height && isConvex(points)) {
      quadrilaterals.push({ points, sides: measureSides(cycle, overshootLength) });
    }
    if (quadrilaterals.length === maxCount) break;
  }
  return quadrilaterals;
}
