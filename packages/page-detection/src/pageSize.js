/** @import { Corners } from "./index.js" */
import { computeDistance, scaleCorners } from "./geometry.js";
import { mapUnitSquare } from "./homography.js";

/** A phone's main camera (27 mm equivalent), in image diagonals. */
const TYPICAL_FOCAL_LENGTH = 0.63;

/** From an ultra-wide to a 3× lens, in image diagonals. */
const MIN_FOCAL_LENGTH = 0.3;
const MAX_FOCAL_LENGTH = 1.8;

/**
 * The product of both axes' foreshortening at which the measured and the typical focal length
 * weigh the same. Lower trusts the measurement on flatter views, where corner errors dominate it.
 */
const RELIABLE_FORESHORTENING = 0.005;

/** Solves for the focal length at which the page's two axes are perpendicular in space. */
function estimateFocalLength([a, b, , d, e, , g, h]) {
  const foreshortening = g * h;
  const measured = Math.sqrt(-(a * b + d * e) / foreshortening);
  if (!(measured >= MIN_FOCAL_LENGTH && measured <= MAX_FOCAL_LENGTH)) {
    return TYPICAL_FOCAL_LENGTH;
  }
  const weight = foreshortening ** 2 / (foreshortening ** 2 + RELIABLE_FORESHORTENING ** 2);
  return weight * measured + (1 - weight) * TYPICAL_FOCAL_LENGTH;
}

/** Maps the unit square to the page, in image diagonals from the centre of the image. */
function computeProjection(corners, { width, height }) {
  const diagonal = Math.hypot(width, height);
  return mapUnitSquare(
    corners.map(([x, y]) => [((x - 0.5) * width) / diagonal, ((y - 0.5) * height) / diagonal]),
  );
}

function backProject([a, b, , d, e, , g, h], focalLength) {
  const width = Math.hypot(a, d, g * focalLength);
  const height = Math.hypot(b, e, h * focalLength);
  return {
    aspectRatio: width / height,
    cornerCosine: (a * b + d * e + g * h * focalLength ** 2) / (width * height),
  };
}

/**
 * Returns the parallelogram in space that a typical phone camera would see as `corners`.
 * @returns {{aspectRatio: number, cornerCosine: number}} `cornerCosine` is 0 for a rectangle.
 */
export function estimateShape(corners, imageSize) {
  return backProject(computeProjection(corners, imageSize), TYPICAL_FOCAL_LENGTH);
}

/**
 * Estimates the shape of the physical page, which a tilted camera foreshortens. Assumes a pinhole
 * camera whose axis passes through the centre of the image.
 * @param {Corners} corners
 * @param {{width: number, height: number}} imageSize
 * @returns {number} The page's width divided by its height.
 */
export function estimateAspectRatio(corners, imageSize) {
  const projection = computeProjection(corners, imageSize);
  return backProject(projection, estimateFocalLength(projection)).aspectRatio;
}

/**
 * Computes the pixel size of the rectified page: its true aspect ratio, at the resolution of its
 * best-resolved side.
 * @param {Corners} corners
 * @param {{width: number, height: number}} imageSize
 * @param {number} [maxLongSide] Upper limit in pixels.
 * @returns {{width: number, height: number}} Positive integers.
 */
export function computePageSize(corners, imageSize, maxLongSide = Infinity) {
  const aspectRatio = estimateAspectRatio(corners, imageSize);
  const points = scaleCorners(corners, imageSize);
  const [top, right, bottom, left] = points.map((point, index) =>
    computeDistance(point, points[(index + 1) % 4]),
  );
  const height = Math.min(
    Math.max(left, right, top / aspectRatio, bottom / aspectRatio),
    maxLongSide / Math.max(1, aspectRatio),
  );
  return {
    width: Math.max(1, Math.round(height * aspectRatio)),
    height: Math.max(1, Math.round(height)),
  };
}
