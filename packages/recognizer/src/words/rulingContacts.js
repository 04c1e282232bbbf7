import {
  expandBox,
  getBoundingBox,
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

/** Returns a test for the components that erasing leaves along a ruling, or beyond its end. */
function createRemnantTest({ rulings, textGray }, textHeight) {
  const findHorizontal = createRulingIndex(rulings.horizontal, "horizontal");
  const findVertical = createRulingIndex(rulings.vertical, "vertical");
  const maxThickness = Math.max(2, MAX_REMNANT_THICKNESS * textHeight);
  return (component) => {
    const { box } = component;
    const isCornerMark =
      Math.max(getWidth(box), getHeight(box)) <= MAX_CORNER_MARK_SIZE * textHeight &&
      findVertical(expandBox(box, 2.5)).some(isDrawn) &&
      findHorizontal({ ...box, top: box.top - 2.5, bottom: box.top }).some(isDrawn);
    const isAsPale = ({ ruling }) =>
      measureDarkness(component, textGray) <= getMaxLineDarkness(ruling);
    return (
      isCornerMark ||
      (getHeight(box) <= maxThickness &&
        findHorizontal(expandBox(box, MAX_REMNANT_DISTANCE.horizontal * textHeight, 1.5)).some(
          isAsPale,
        )) ||
      (getWidth(box) <= Math.min(maxThickness, Math.max(1, getHeight(box) / 1.5)) &&
        findVertical(expandBox(box, 1, MAX_REMNANT_DISTANCE.vertical * textHeight)).some(isAsPale))
    );
  };
}

/** Returns the tests and cuts by which rulings affect the ink around them. */
export function createRulingTests(extraction, textHeight) {
  const { rulings } = extraction;
  const isBarrier = ({ kind }) => kind === "stroke" || kind === "fill_edge";
  const [findHorizontal, findVertical] = ["horizontal", "vertical"].map((axis) =>
    createRulingIndex(rulings[axis].filter(isBarrier), axis),
  );
  return {
    isRemnant: createRemnantTest(extraction, textHeight),
    /** Whether a line runs through a word, where it can hide a minus sign or a digit. */
    isCrossed(box) {
      const middle = expandBox(box, 0, -0.38 * getHeight(box));
      return (
        findHorizontal(middle).some(isDrawn) ||
        findVertical(expandBox(middle, 0.5, 0)).some(isDrawn)
      );
    },
    isSeparated(first, second) {
      const between = getBoundingBox([getCenter(first), getCenter(second)]);
      return (
        (getOverlapX(first, second) <= 0 && findVertical(between).length > 0) ||
        (getOverlapY(first, second) <= 0 && findHorizontal(between).length > 0)
      );
    },
    splitAtRulings(group) {
      const crossings = findVertical(expandBox(group.box, 0, -0.4 * getHeight(group.box)));
      return splitAt(
        group,
        crossings.map(({ box }) => getCenterX(box)),
      );
    },
  };
}
