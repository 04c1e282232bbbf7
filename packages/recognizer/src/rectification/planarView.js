import {
  applyHomography,
  computeHomography,
  computePageSize,
  detectPageCorners,
  FULL_FRAME,
  refinePageCorners,
  scaleCorners,
} from "@quadrille/page-detection";

import {
  containsPoint,
  expandBox,
  getArea,
  getBoundingBox,
  getCenter,
  uniteBoxes,
} from "../image/box.js";
import { findMaximum, getFraction, getWeightedMedian } from "../image/statistics.js";
import { createBoxView, createRotatedImageView, QUARTER_TURN } from "../image/views.js";
import { findTextCores } from "./textRegions.js";

// In radians. Smaller angles are within the error of the estimate, and are left to the dewarping.
const MIN_SKEW = 0.006;
// In radians. An outline that leaves the text more slanted than this is not the page's.
const MAX_RESIDUAL_SKEW = 0.05;
// If more paper or text lies beyond an outline than these allow, it is that of a table or a figure.
const MIN_PAPER_FRACTION = 0.93;
const MAX_AREA_GROWTH = 1.25;
// In preview pixels.
const PAPER_SAMPLE_STEP = 16;
// Kept around the detected cores of text, in pixels.
const TEXT_MARGIN = 24;

/** The corners of the page, starting at the one that is top-left for text along `angle`. */
function findUprightCorners(preview, angle) {
  const detection = detectPageCorners(preview);
  if (!detection) return null;
  const corners = refinePageCorners(preview, detection.corners);
  const orders = corners.map((_, start) => [...corners.slice(start), ...corners.slice(0, start)]);
  return findMaximum(orders, (order) => {
    const [[leftX, leftY], [rightX, rightY]] = scaleCorners(order, preview);
    return Math.cos(Math.atan2(rightY - leftY, rightX - leftX) - angle);
  });
}

function getResidualSkew(lines, mapToPage) {
  function getSkew({ center: [x, y], angle }) {
    const [startX, startY] = mapToPage([x, y]);
    const [endX, endY] = mapToPage([x + Math.cos(angle), y + Math.sin(angle)]);
    return Math.abs(Math.atan2(endY - startY, endX - startX));
  }
  const skews = lines.map((line) => ({ skew: getSkew(line), length: line.length }));
  return (
    getWeightedMedian(
      skews,
      ({ skew }) => skew,
      ({ length }) => length,
    ) ?? 0
  );
}

function samplePaper({ width, height }, isOnPaper) {
  const points = [];
  for (let y = PAPER_SAMPLE_STEP / 2; y < height; y += PAPER_SAMPLE_STEP) {
    for (let x = PAPER_SAMPLE_STEP / 2; x < width; x += PAPER_SAMPLE_STEP) {
      if (isOnPaper(x, y)) points.push([x, y]);
    }
  }
  return points;
}

function createPerspectiveView({ preview, luma }, { textMap, lines, angle }, isOnPaper) {
  const corners = findUprightCorners(preview, angle);
  if (!corners) return null;
  const pageCorners = scaleCorners(FULL_FRAME, computePageSize(corners, luma));
  const toPage = computeHomography(scaleCorners(corners, preview), pageCorners);
  const mapToPage = (point) => applyHomography(toPage, point);
  if (getResidualSkew(lines, mapToPage) > MAX_RESIDUAL_SKEW) return null;

  const pageBox = getBoundingBox(pageCorners);
  const paperPoints = samplePaper(preview, isOnPaper).map(mapToPage);
  if (getFraction(paperPoints, (point) => containsPoint(pageBox, point)) < MIN_PAPER_FRACTION) {
    return null;
  }
  const textPoints = findTextCores(textMap)
    .flatMap(({ runs }) => runs)
    .flatMap(({ y, left, right }) => [mapToPage([left, y]), mapToPage([right, y])]);
  const contentBox = expandBox(getBoundingBox([getCenter(pageBox), ...textPoints]), TEXT_MARGIN);
  const extent = uniteBoxes([getBoundingBox([...pageCorners, ...paperPoints]), contentBox]);
  if (getArea(extent) > MAX_AREA_GROWTH * getArea(pageBox)) return null;

  const toPhoto = computeHomography(pageCorners, scaleCorners(corners, luma));
  return createBoxView(extent, (x, y) => applyHomography(toPhoto, [x, y]));
}

/**
 * The upright view of a page that is assumed to be flat: by its outline if one shows and agrees with
 * the text, and otherwise by rotating the whole photo. It contains all detected text.
 *
 * @param {import("./index.js").Photo} photo
 * @returns {import("../image/views.js").View}
 */
export function createPlanarView(photo, text, isOnPaper) {
  const rightAngle = QUARTER_TURN * Math.round(text.angle / QUARTER_TURN);
  const angle = Math.abs(text.angle - rightAngle) < MIN_SKEW ? rightAngle : text.angle;
  return createPerspectiveView(photo, text, isOnPaper) ?? createRotatedImageView(photo.luma, angle);
}
