import { getCenterX, getWidth } from "../image/box.js";
import { clamp, findMaximum } from "../image/statistics.js";
import { findGaps } from "./splitting.js";

// In font sizes. Printed words are never closer than the first, nor letters farther than the second.
const MIN_SPACE_WIDTH = 0.12;
const MAX_LETTER_GAP = 0.62;

/**
 * Divides a segment's characters into words, at the spaces that the reading and the ink agree on.
 *
 * @param {Array<{text: string, x: number}>} characters With `x` in page coordinates.
 * @returns {Array<{characters: object[], left: number, right: number}>}
 */
export function splitIntoWords(segment, characters, isHandwritten) {
  const { box, fontSize } = segment;
  const gaps = findGaps(segment);
  const words = [{ characters: [], left: box.left, right: box.right }];
  let hasSpace = false;
  for (const character of characters) {
    if (character.text === " ") {
      hasSpace = true;
      continue;
    }
    const word = words.at(-1);
    const previous = word.characters.at(-1);
    if (previous) {
      // A character's x is only accurate to a frame, so the search widens where a space was read.
      const slack = hasSpace ? 0.25 * fontSize : 0;
      const gap = findMaximum(
        gaps.filter(
          (item) =>
            item.left > word.left &&
            getCenterX(item) > previous.x - slack &&
            getCenterX(item) <= character.x + slack,
        ),
        getWidth,
      );
      const gapWidth = gap ? getWidth(gap) / fontSize : 0;
      const isNumber = /[\d.,]/.test(previous.text) && /[\d.,]/.test(character.text);
      const isBoundary = hasSpace
        ? isHandwritten || !isNumber || gapWidth >= MIN_SPACE_WIDTH
        : !isHandwritten && gapWidth > MAX_LETTER_GAP;
      if (isBoundary) {
        const middle = clamp((previous.x + character.x) / 2, word.left + 1, box.right - 1);
        word.right = gap?.left ?? middle;
        words.push({ characters: [], left: gap?.right ?? middle, right: box.right });
      }
    }
    words.at(-1).characters.push(character);
    hasSpace = false;
  }
  return words;
}
