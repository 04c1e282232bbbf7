import { expandBox, createPointBox, uniteBoxes } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { getAxisLayout } from "../image/ridges.js";
import { getFraction } from "../image/statistics.js";
import { isIsolated } from "./dashes.js";
import {
  convertToRuling,
  createRulingIndex,
  getLinePoint,
  sampleIndices,
  sliceLine,
} from "./lines.js";

// In text heights. A shorter stroke that stands alone is a handwritten 1.
const MAX_DIGIT_HEIGHT = 3.5;
const MAX_STEM_HEIGHT = 1.1;
// In pixels.
const JUNCTION_TOLERANCE = 2.5;
const MIN_FREE_FRACTION = 0.7;

const getPointBox = (line, index) => createPointBox(getLinePoint(line, index));
const getEndBoxes = (line) => [0, line.path.length - 1].map((index) => getPointBox(line, index));

/**
 * Judges short vertical strokes, and the ends of long ones, by the horizontal strokes that they meet.
 *
 * @param {import("./strokes.js").Stroke[]} vertical
 * @param {import("./strokes.js").Stroke[]} horizontal
 * @returns {import("./strokes.js").Stroke[]} The vertical strokes without what belongs to letters.
 */
export function fitVerticalStrokes(vertical, horizontal, { gray, regions, textHeight }) {
  const findHorizontal = createRulingIndex(horizontal.map(convertToRuling), "horizontal");
  const findRegions = createBoxIndex(regions);
  const meetsRuling = (box) => findHorizontal(expandBox(box, JUNCTION_TOLERANCE)).length > 0;
  const isInText = (line, index) => findRegions(getPointBox(line, index)).length > 0;
  const isLong = ({ path }) => path.length > MAX_DIGIT_HEIGHT * textHeight;
  const longStrokes = vertical.filter(isLong);

  /** The detector can mark a whole row, across its rulings, as one line of text. */
  function standsFree(line) {
    const context = { layout: getAxisLayout(gray, "vertical"), textHeight };
    const isFreeAt = (index) => isIsolated(line, { start: index, end: index + 1 }, context);
    return getFraction(sampleIndices(line, 20), isFreeAt) >= MIN_FREE_FRACTION;
  }

  function isAttached(line) {
    const ends = getEndBoxes(line);
    const isInColumn = longStrokes.some(
      ({ path }) => Math.abs(path[0] - line.path[0]) <= JUNCTION_TOLERANCE,
    );
    // In tight rows, letters touch the rulings too.
    const isClear = findRegions(expandBox(uniteBoxes(ends), 0, -JUNCTION_TOLERANCE)).length === 0;
    if (line.isShort) return ends.every(meetsRuling) && (isClear || isInColumn);
    return (
      isInColumn ||
      (isClear ? meetsRuling(uniteBoxes(ends)) : ends.every(meetsRuling) && standsFree(line))
    );
  }

  /** A ruling that ends at a spanning cell can run on into the stem of a letter there. */
  function trimStems(line) {
    const { length } = line.path;
    const crossings = findHorizontal(expandBox(uniteBoxes(getEndBoxes(line)), JUNCTION_TOLERANCE));
    if (crossings.length === 0) return line;
    const { top, bottom } = uniteBoxes(crossings.map(({ box }) => box));
    const start = Math.floor(top) - line.start;
    const end = Math.ceil(bottom) - line.start;
    const isStem = (first, last) =>
      last > first &&
      last - first < Math.min(MAX_STEM_HEIGHT * textHeight, length / 2) &&
      isInText(line, (first + last) >> 1);
    return sliceLine(line, {
      start: isStem(0, start) ? start : 0,
      end: isStem(end, length) ? end : length,
    });
  }

  return vertical.filter((line) => isLong(line) || isAttached(line)).map(trimStems);
}
