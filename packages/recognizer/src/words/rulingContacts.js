import {
  expandBox,
  getBoundingBox,
  getBox,
  getCenter,
  getCenterX,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
} from "../image/box.js";
import { getMaxLineDarkness } from "../rulings/erasure.js";
import { createRulingIndex } from "../rulings/lines.js";
import { measureDarkness } from "./ink.js";
import { splitAt } from "./splitting.js";

// All in text heights.
const MAX_REMNANT_THICKNESS = 0.16;
// How far beyond its end a ruling leaves pieces. A vertical one on a photocopy crumbles for rows.
const MAX_REMNANT_DISTANCE = { horizontal: 0.5, vertical: 4 };
// Spreadsheet programs draw a triangle of this size in an upper corner of annotated cells.
const MAX_CORNER_MARK_SIZE = 0.5;

const isDrawn = ({ ruling }) => ruling.kind === "stroke";
const isBarrier = ({ kind }) => kind === "stroke" || kind === "fill_edge";

/** Returns the `rulingIndex` that the other functions of this module take. */
export function indexRulings({ rulings, textGray }, textHeight) {
  return {
    findHorizontal: createRulingIndex(rulings.horizontal, "horizontal"),
    findVertical: createRulingIndex(rulings.vertical, "vertical"),
    findHorizontalBarriers: createRulingIndex(rulings.horizontal.filter(isBarrier), "horizontal"),
    findVerticalBarriers: createRulingIndex(rulings.vertical.filter(isBarrier), "vertical"),
    textGray,
    textHeight,
  };
}

function isCornerMark(box, { findHorizontal, findVertical, textHeight }) {
  return (
    Math.max(getWidth(box), getHeight(box)) <= MAX_CORNER_MARK_SIZE * textHeight &&
    findVertical(expandBox(box, 2.5)).some(isDrawn) &&
    findHorizontal({ ...box, top: box.top - 2.5, bottom: box.top + 2.5 }).some(isDrawn)
  );
}

/** The rulings with which thin ink is in line. */
function findCollinearRulings(box, { findHorizontal, findVertical, textHeight }) {
  const maxThickness = Math.max(2, MAX_REMNANT_THICKNESS * textHeight);
  const isFlat = getHeight(box) <= maxThickness;
  const isUpright = getWidth(box) <= Math.min(maxThickness, Math.max(1, getHeight(box) / 1.5));
  const { horizontal, vertical } = MAX_REMNANT_DISTANCE;
  return [
    ...(isFlat ? findHorizontal(expandBox(box, horizontal * textHeight, 1.5)) : []),
    ...(isUpright ? findVertical(expandBox(box, 1, vertical * textHeight)) : []),
  ];
}

/** Whether a component is what erasing leaves along a ruling, or beyond its end. */
function isRemnant(component, rulingIndex) {
  for (const { ruling } of findCollinearRulings(component.box, rulingIndex)) {
    if (measureDarkness(component, rulingIndex.textGray) <= getMaxLineDarkness(ruling)) return true;
  }
  return isCornerMark(component.box, rulingIndex);
}

export function hasOnlyRemnants({ components }, rulingIndex) {
  for (const component of components) if (!isRemnant(component, rulingIndex)) return false;
  return true;
}

export function removeRemnants(components, rulingIndex) {
  const remainingComponents = [];
  for (const component of components) {
    if (!isRemnant(component, rulingIndex)) remainingComponents.push(component);
  }
  return remainingComponents;
}

/** Whether a line runs through a word, where it can hide a minus sign or a digit. */
export function isCrossed(box, { findHorizontal, findVertical }) {
  const middle = expandBox(box, 0, -0.38 * getHeight(box));
  return (
    findHorizontal(middle).some(isDrawn) || findVertical(expandBox(middle, 0.5, 0)).some(isDrawn)
  );
}

/** Whether a ruling lies between two boxes. */
export function isSeparated(first, second, { findHorizontalBarriers, findVerticalBarriers }) {
  const between = getBoundingBox([getCenter(first), getCenter(second)]);
  return (
    (getOverlapX(first, second) <= 0 && findVerticalBarriers(between).length > 0) ||
    (getOverlapY(first, second) <= 0 && findHorizontalBarriers(between).length > 0)
  );
}

export function splitAtRulings(group, { findVerticalBarriers }) {
  const crossings = findVerticalBarriers(expandBox(group.box, 0, -0.4 * getHeight(group.box)));
  return splitAt(group, crossings.map(getBox).map(getCenterX));
}
