/** @import { Corners, Image } from "./index.js" */
import { fitLine, intersectLines, isConvex, normalizeCorners, scaleCorners } from "./geometry.js";

/** Long side in pixels of an image that is large enough for `refinePageCorners`. */
export const REFINEMENT_LONG_SIDE = 960;

const PROFILE_COUNT = 32;

/** As a fraction of the long side: covers the detector's error, but not the page's margin. */
const SEARCH_RADIUS = 0.01;

/** Pixels to each side that are averaged along the edge, against noise and desk texture. */
const SMOOTHING_RADIUS = 2;

/** A side moves only if this fraction of its profiles agree on a line. */
const MIN_INLIER_FRACTION = 0.4;

/** As a fraction of the search radius. Larger follows a curled edge; smaller ignores clutter. */
const INLIER_TOLERANCE = 0.25;

/** Returns the summed colour of a short segment, or null if it leaves the image. */
function sampleSegment({ data, width, height, channels }, x, y, directionX, directionY) {
  const color = [0, 0, 0];
  for (let step = -SMOOTHING_RADIUS; step <= SMOOTHING_RADIUS; step++) {
    const column = Math.floor(x + step * directionX);
    const row = Math.floor(y + step * directionY);
    if (column < 0 || row < 0 || column >= width || row >= height) return null;
    const offset = (row * width + column) * channels;
    color[0] += data[offset];
    color[1] += data[offset + 1];
    color[2] += data[offset + 2];
  }
  return color;
}

/** Returns the point of the strongest colour step on the normal through (x, y), or null. */
function findStep(image, x, y, { normalX, normalY }, radius) {
  const profile = [];
  for (let distance = -radius; distance <= radius; distance++) {
    profile.push(
      sampleSegment(image, x + distance * normalX, y + distance * normalY, -normalY, normalX),
    );
  }
  let best = null;
  for (let index = 1; index < profile.length - 1; index++) {
    const before = profile[index - 1];
    const after = profile[index + 1];
    if (!before || !after) continue;
    const distance = index - radius;
    const step = Math.hypot(after[0] - before[0], after[1] - before[1], after[2] - before[2]);
    const score = step / (1 + (distance / radius) ** 2);
    if (score > (best?.score ?? 0)) {
      best = { x: x + distance * normalX, y: y + distance * normalY, score };
    }
  }
  return best;
}

/** Returns the largest subset of `points` that lies on a line through two distant ones. */
function findConsensus(points, tolerance) {
  const gap = Math.ceil(points.length / 3);
  let consensus = [];
  for (let index = 0; index + gap < points.length; index++) {
    const { normalX, normalY, offset } = fitLine([points[index], points[index + gap]]);
    const inliers = points.filter(
      ({ x, y }) => Math.abs(x * normalX + y * normalY - offset) <= tolerance,
    );
    if (inliers.length > consensus.length) consensus = inliers;
  }
  return consensus;
}

function refineSide(image, [startX, startY], [endX, endY], radius) {
  const line = fitLine([
    { x: startX, y: startY },
    { x: endX, y: endY },
  ]);
  const steps = Array.from({ length: PROFILE_COUNT }, (_, index) => {
    const fraction = (index + 1) / (PROFILE_COUNT + 1);
    const x = startX + fraction * (endX - startX);
    const y = startY + fraction * (endY - startY);
    return findStep(image, x, y, line, radius);
  });
  const inliers = findConsensus(steps.filter(Boolean), INLIER_TOLERANCE * radius);
  return inliers.length >= MIN_INLIER_FRACTION * PROFILE_COUNT ? fitLine(inliers) : line;
}

/**
 * Moves each side of a detected page onto the paper's edge in a larger copy of the photo. It reads
 * only a narrow band of pixels. A side without a clear edge stays where it is.
 * @param {Image} image
 * @param {Corners} corners
 * @returns {Corners}
 */
export function refinePageCorners(image, corners) {
  const radius = Math.max(3, Math.round(SEARCH_RADIUS * Math.max(image.width, image.height)));
  const points = scaleCorners(corners, image);
  const lines = points.map((point, index) =>
    refineSide(image, point, points[(index + 1) % 4], radius),
  );
  const refined = lines.map((line, index) => intersectLines(lines[(index + 3) % 4], line));
  return isConvex(refined) ? normalizeCorners(refined, image) : corners;
}
