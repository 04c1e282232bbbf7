import { expandBox, createPointBox, getHeight, getWidth } from "../image/box.js";
import { getMedian } from "../image/statistics.js";
import { getLength, getLinePoint, readDarkness } from "./lines.js";

// All in text heights.
const MAX_DOT_LENGTH = 0.3;
const MAX_DOT_PITCH = 0.8;
const MAX_TEXT_DISTANCE = 2;
// Heights above a dot at which a letter would show ink of this darkness.
const LETTER_HEIGHTS = [0.2, 0.35, 0.5];
const MIN_LETTER_DARKNESS = 54;

/** Whether a range of a horizontal line is dotted, and level with a word at one of its ends. */
export function isLeader(line, range, { findRegions, textHeight }) {
  if (getMedian(range.dashes.map(getLength)) > MAX_DOT_LENGTH * textHeight) return false;
  return [range.start, range.end - 1].some((index) => {
    const [x, y] = getLinePoint(line, index);
    const searchBox = expandBox(createPointBox([x, y]), MAX_TEXT_DISTANCE * textHeight, 1);
    return findRegions(searchBox).some(
      ({ box, isFlat }) =>
        !isFlat && getWidth(box) > 1.2 * getHeight(box) && y > box.top + 0.3 * getHeight(box),
    );
  });
}

/** The range of a leader with its outer dots, which the text regions beside it cover. */
export function extendLeader(line, range, dashes, { layout, textHeight }) {
  function isDot(dash, innerDash) {
    if (!dash || Math.abs(dash.start - innerDash.start) > MAX_DOT_PITCH * textHeight) return false;
    const middle = (dash.start + dash.end) >> 1;
    const hasInkAt = (height) =>
      readDarkness(
        layout,
        line.start + middle,
        line.path[middle] - Math.round(height * textHeight),
      ) > MIN_LETTER_DARKNESS;
    return getLength(dash) <= MAX_DOT_LENGTH * textHeight && !LETTER_HEIGHTS.some(hasInkAt);
  }
  let first = dashes.indexOf(range.dashes[0]);
  let last = dashes.indexOf(range.dashes.at(-1));
  while (isDot(dashes[first - 1], dashes[first])) first--;
  while (isDot(dashes[last + 1], dashes[last])) last++;
  return { start: dashes[first].start, end: dashes[last].end };
}
