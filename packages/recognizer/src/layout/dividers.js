import { getCenterY, getDistance, getHeight, getWidth } from "../image/box.js";
import { getPixel } from "../image/raster.js";
import { findMaximum } from "../image/statistics.js";
import { createRange, excludeItems } from "./sequences.js";

// In text heights. Letters and digits are about 0.75 high, and a printed bar up to 1.1.
const MAX_WIDTH = 0.25;
const MAX_LETTER_HEIGHT = 1;
const MAX_BAR_HEIGHT = 1.2;
const MAX_INK_LEVEL = 200;

const isBarCharacter = ({ text }) => /^[Iil!|]$/.test(text);

/** The height of the unbroken ink through the middle of `box`. */
function measureStrokeHeight(box, gray) {
  const xs = createRange(box.left, box.right);
  const hasInk = (y) => xs.some((x) => getPixel(gray, x, y) < MAX_INK_LEVEL);
  let top = Math.round(getCenterY(box));
  let bottom = top;
  while (top > 0 && hasInk(top - 1)) top--;
  while (bottom < gray.height && hasInk(bottom)) bottom++;
  return bottom - top;
}

/**
 * Finds the vertical lines that were read as a character, as they are only one row long. The white
 * lines between the cells of a dark header are the usual case.
 *
 * @param {import("../pageContent.js").PageContent} content
 * @returns {import("../pageContent.js").Word[]}
 */
export function findMisreadDividers({ words, gray, textHeight }) {
  const candidates = words
    .filter(isBarCharacter)
    .filter(({ box }) => getWidth(box) <= MAX_WIDTH * textHeight);
  const otherWords = excludeItems(words, candidates);
  return candidates.filter(({ text, box }) => {
    const neighbour = findMaximum(otherWords, (word) => -getDistance(word.box, box));
    if (!neighbour || neighbour.isHandwritten) return false;
    const height = measureStrokeHeight(box, gray) / Math.max(textHeight, getHeight(neighbour.box));
    return height > (text === "|" ? MAX_BAR_HEIGHT : MAX_LETTER_HEIGHT);
  });
}
