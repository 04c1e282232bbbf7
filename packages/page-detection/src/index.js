/**
 * Finds a sheet of paper in a photo and computes the geometry that rectifies it. Runs on Node and
 * on Hermes.
 *
 * @typedef {object} Image Interleaved 8-bit pixels, row by row, without row padding.
 * @property {Uint8Array | Uint8ClampedArray} data
 * @property {number} width
 * @property {number} height
 * @property {3 | 4} channels RGB or RGBA. Alpha is ignored.
 *
 * @typedef {[number, number]} Point x and y.
 *
 * @typedef {[Point, Point, Point, Point]} Corners Fractions of the image's width and height,
 *   clockwise from the top-left corner. A corner that the frame cuts off lies slightly outside 0–1.
 *
 * @typedef {number[]} Homography A row-major 3 × 3 matrix.
 */

export { DETECTION_LONG_SIDE, detectPageCorners, LIVE_LONG_SIDE } from "./detectPageCorners.js";
export { createFingerprint, FINGERPRINT_SIZE, isSamePage } from "./fingerprint.js";
export { computeArea, computeDistance, FULL_FRAME, isConvex, scaleCorners } from "./geometry.js";
export { applyHomography, computeHomography } from "./homography.js";
export {
  isBlurry,
  measureBrightness,
  measureSharpness,
  SHARPNESS_LONG_SIDE,
} from "./imageQuality.js";
export { computePageSize, estimateAspectRatio } from "./pageSize.js";
export { REFINEMENT_LONG_SIDE, refinePageCorners } from "./refinePageCorners.js";
