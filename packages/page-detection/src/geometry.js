/** @import { Corners, Point } from "./index.js" */

/**
 * @typedef {object} Line The points where x × normalX + y × normalY = offset. The normal has unit
 *   length.
 * @property {number} normalX
 * @property {number} normalY
 * @property {number} offset
 */

/**
 * The corners of a whole image.
 * @type {Corners}
 */
export const FULL_FRAME = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/**
 * Multiplies each x by `width` and each y by `height`, which turns fractions into pixels.
 * @param {Point[]} corners
 * @param {{width: number, height: number}} size
 * @returns {Point[]}
 */
export function scaleCorners(corners, { width, height }) {
  return corners.map(([x, y]) => [x * width, y * height]);
}

/** The inverse of `scaleCorners`. */
export function normalizeCorners(points, { width, height }) {
  return points.map(([x, y]) => [x / width, y / height]);
}

/**
 * @param {Point} start
 * @param {Point} end
 * @returns {number} The Euclidean distance.
 */
export function computeDistance(start, end) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/**
 * @param {Point[]} polygon
 * @returns {number} The area: positive if `polygon` is clockwise on the screen, else negative.
 */
export function computeArea(polygon) {
  let sum = 0;
  for (let index = 0; index < polygon.length; index++) {
    const start = polygon[index];
    const end = polygon[(index + 1) % polygon.length];
    sum += start[0] * end[1] - end[0] * start[1];
  }
  return sum / 2;
}

function startsClockwiseTurn(corner, index, corners) {
  return computeArea([corner, corners[(index + 1) % 4], corners[(index + 2) % 4]]) > 0;
}

/**
 * @param {Corners} corners
 * @returns {boolean} Whether the outline turns clockwise at every corner.
 */
export function isConvex(corners) {
  return corners.every(startsClockwiseTurn);
}

/** Rotates clockwise `points` so that the side that points most nearly right comes first. */
export function startAtTopLeft(points) {
  const cosines = points.map((start, index) => {
    const end = points[(index + 1) % 4];
    return (end[0] - start[0]) / computeDistance(start, end);
  });
  const firstIndex = cosines.indexOf(Math.max(...cosines));
  return points.map((_, index) => points[(firstIndex + index) % 4]);
}

/** Returns the position along `line` of the point nearest to (x, y). */
export function projectOntoLine(line, x, y) {
  return y * line.normalX - x * line.normalY;
}

/** Returns the point on both lines. It is not finite if they are parallel. */
export function intersectLines(first, second) {
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return [
    (first.offset * second.normalY - second.offset * first.normalY) / determinant,
    (second.offset * first.normalX - first.offset * second.normalX) / determinant,
  ];
}

/**
 * Fits a line by total least squares.
 * @param {{x: number, y: number}[]} points Two or more.
 * @returns {Line}
 */
export function fitLine(points) {
  const count = points.length;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let index = 0; index < count; index++) {
    const { x, y } = points[index];
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const covariance = sumXY - (sumX * sumY) / count;
  const varianceDifference = sumXX - sumYY - (sumX * sumX - sumY * sumY) / count;
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normalX = -Math.sin(angle);
  const normalY = Math.cos(angle);
  return { normalX, normalY, offset: (sumX * normalX + sumY * normalY) / count };
}
