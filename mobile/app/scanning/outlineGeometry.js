import { FULL_FRAME } from "@quadrille/page-detection";

// In fractions of the photo. These keep the outline convex, with angles from 20° to 160°: a near
// triangle would stretch a few pixels over the whole page.
const MIN_SIDE_LENGTH = 0.05;
const MIN_CORNER_SINE = 0.34;

// Bisection steps; the last one is under a point on any screen.
const SEARCH_STEP_COUNT = 10;

function clampFraction(value) {
  "worklet";
  return Math.min(1, Math.max(0, value));
}

function isValidOutline(corners) {
  "worklet";
  const sides = corners.map(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % 4];
    return { x: nextX - x, y: nextY - y, length: Math.hypot(nextX - x, nextY - y) };
  });
  return sides.every((side, index) => {
    const next = sides[(index + 1) % 4];
    const sine = (side.x * next.y - side.y * next.x) / (side.length * next.length);
    return side.length >= MIN_SIDE_LENGTH && sine >= MIN_CORNER_SINE;
  });
}

/** Returns the point of the photo that is nearest to `point`, both in fractions. */
export function clampPoint([x, y]) {
  "worklet";
  return [clampFraction(x), clampFraction(y)];
}

/**
 * Moves one corner towards `target`, as far as the photo reaches and the outline stays convex.
 * Coordinates are fractions of the photo.
 */
export function moveCorner(corners, cornerIndex, target) {
  "worklet";
  const replaceCorner = (point) =>
    corners.map((corner, index) => (index === cornerIndex ? point : corner));
  const clampedTarget = clampPoint(target);
  if (isValidOutline(replaceCorner(clampedTarget))) return replaceCorner(clampedTarget);

  let validPoint = corners[cornerIndex];
  let invalidPoint = clampedTarget;
  for (let step = 0; step < SEARCH_STEP_COUNT; step++) {
    const middle = [(validPoint[0] + invalidPoint[0]) / 2, (validPoint[1] + invalidPoint[1]) / 2];
    if (isValidOutline(replaceCorner(middle))) validPoint = middle;
    else invalidPoint = middle;
  }
  return replaceCorner(validPoint);
}

/**
 * Returns `corners` in a photo that is turned clockwise by `rotation` degrees, a multiple of 90. They
 * start again from the top left.
 */
export function rotateCorners(corners, rotation) {
  const quarterTurnCount = ((rotation + 360) % 360) / 90;
  let rotated = corners;
  for (let turn = 0; turn < quarterTurnCount; turn += 1) {
    const [topLeft, topRight, bottomRight, bottomLeft] = rotated;
    rotated = [bottomLeft, topLeft, topRight, bottomRight].map(([x, y]) => [1 - y, x]);
  }
  return rotated;
}

export function isWholePhoto(corners) {
  return corners.every(([x, y], index) => x === FULL_FRAME[index][0] && y === FULL_FRAME[index][1]);
}

/** Maps fractions of a frame to fractions of a preview that shows it centred and cropped to fill. */
export function mapToPreview(corners, frameSize, previewSize) {
  const widthRatio = previewSize.width / frameSize.width;
  const heightRatio = previewSize.height / frameSize.height;
  const scale = Math.max(widthRatio, heightRatio);
  return corners.map(([x, y]) => [
    0.5 + ((x - 0.5) * scale) / widthRatio,
    0.5 + ((y - 0.5) * scale) / heightRatio,
  ]);
}

/** Returns the SVG path of `corners`, which are fractions of a view of `size`. */
export function formatOutlinePath(corners, { width, height }) {
  "worklet";
  const points = corners.map(([x, y]) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`);
  return `M${points.join("L")}Z`;
}
