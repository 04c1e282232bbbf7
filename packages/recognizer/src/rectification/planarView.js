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
  getCorners,
  uniteBoxes,
} from "../image/box.js";
import { getPixel, getRasterBox, WHITE } from "../image/raster.js";
import { findMaximum, getFraction, getWeightedMedian } from "../image/statistics.js";
import { createBoxView, createRotatedImageView, QUARTER_TURN } from "../image/views.js";
import { createPaperTest } from "./paperMask.js";

// In radians. Smaller angles are within the error of the estimate, and are left to the dewarping.
const MIN_SKEW = 0.006;
// In radians. An outline that leaves the text more slanted than this is not the page's.
const MAX_RESIDUAL_SKEW = 0.08;
// With more of the text beyond it, an outline is that of a table, a figure or one of several sheets.
const MAX_OUTSIDE_FRACTION = 0.1;
// The view grows by at most this factor to include text beyond the outline.
const MAX_AREA_GROWTH = 2;
// Kept around the detected cores of text, in pixels.
const TEXT_MARGIN = 24;
// In gray levels.
const MIN_FILL_CONTRAST = 12;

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

/** Paper is lighter than the desk on at least one side; a filled table on a page is not. */
function isLighterThanSurroundings(corners, luma) {
  const points = scaleCorners(corners, luma);
  const center = getCenter(getBoundingBox(points));
  return points.some((point, index) => {
    const middle = getCenter(getBoundingBox([point, points.at(index - 1)]));
    const getLevel = (scale) =>
      getPixel(luma, ...center.map((value, axis) => value + scale * (middle[axis] - value)));
    return getLevel(0.97) > getLevel(1.03) - MIN_FILL_CONTRAST;
  });
}

function getResidualSkew(lines, mapToPage) {
  const skews = lines.map(({ center: [x, y], angle, length }) => {
    const [startX, startY] = mapToPage([x, y]);
    const [endX, endY] = mapToPage([x + Math.cos(angle), y + Math.sin(angle)]);
    return { skew: Math.abs(Math.atan2(endY - startY, endX - startX)), length };
  });
  return (
    getWeightedMedian(
      skews,
      ({ skew }) => skew,
      ({ length }) => length,
    ) ?? 0
  );
}

/** A photo of a desk has no pure white corners; a scan or a screenshot has no outline to look for. */
function hasWhiteCorners(luma) {
  return getCorners(getRasterBox(luma)).every((corner) => getPixel(luma, ...corner) >= WHITE - 2);
}

function mapCoreBox({ runs }, homography) {
  const points = [];
  for (const { y, left, right } of runs) {
    points.push(applyHomography(homography, [left, y]), applyHomography(homography, [right, y]));
  }
  return getBoundingBox(points);
}

function findOutlinedPlane({ preview, luma }, { cores, lines, angle }, isOnPaper) {
  const corners = hasWhiteCorners(luma) ? null : findUprightCorners(preview, angle);
  if (!corners || !isLighterThanSurroundings(corners, luma)) return null;
  const pageCorners = scaleCorners(FULL_FRAME, computePageSize(corners, luma));
  const toPage = computeHomography(scaleCorners(corners, preview), pageCorners);
  const mapToPage = (point) => applyHomography(toPage, point);
  if (getResidualSkew(lines, mapToPage) > MAX_RESIDUAL_SKEW) return null;

  const pageBox = getBoundingBox(pageCorners);
  const textBoxes = cores.map((core) => mapCoreBox(core, toPage));
  const outsideFraction = getFraction(textBoxes, (box) => !containsPoint(pageBox, getCenter(box)));
  const extent = uniteBoxes([pageBox, ...textBoxes.map((box) => expandBox(box, TEXT_MARGIN))]);
  if (
    outsideFraction > MAX_OUTSIDE_FRACTION ||
    getArea(extent) > MAX_AREA_GROWTH * getArea(pageBox)
  ) {
    return null;
  }

  const toPhoto = computeHomography(pageCorners, scaleCorners(corners, luma));
  return {
    view: createBoxView(extent, (x, y) => applyHomography(toPhoto, [x, y])),
    isOnPaper: (x, y) => isOnPaper(x, y) && containsPoint(pageBox, mapToPage([x, y])),
  };
}

/**
 * The upright view of a page that is assumed to be flat: by its outline if one shows and agrees with
 * the text, and otherwise by rotating the whole photo. The view contains all detected text.
 *
 * @param {import("./index.js").Photo} photo
 * @returns {{view: import("../image/views.js").View, isOnPaper: (x: number, y: number) => boolean}}
 *   `isOnPaper` tests a point of the preview.
 */
export function findPagePlane(photo, text) {
  const isOnPaper = createPaperTest(photo.preview, text);
  const rightAngle = QUARTER_TURN * Math.round(text.angle / QUARTER_TURN);
  const angle = Math.abs(text.angle - rightAngle) < MIN_SKEW ? rightAngle : text.angle;
  return (
    findOutlinedPlane(photo, text, isOnPaper) ?? {
      view: createRotatedImageView(photo.luma, angle),
      isOnPaper,
    }
  );
}
