import { getCenterX, getWidth } from "../image/box.js";
import { clamp, findMaximum, getQuantile } from "../image/statistics.js";
import { findGaps } from "./splitting.js";

// All in font sizes. A space that the network reads within a number is false below the first gap,
// and one that it omits is lost above the second, or above the third beside a narrow character.
const MIN_SPACE_WIDTH = 0.14;
const MAX_LETTER_GAP = 0.28;
const MAX_NARROW_LETTER_GAP = 0.62;
// The error of a character's x.
const POSITION_TOLERANCE = 0.25;
const NUMBER_PAIR_PATTERN = /^[\d.,()%/:-]{2}$/;
const WIDE_PAIR_PATTERN = /^(?:(?![1Iijlrtf])[\p{L}\d€£$%]){2}$/u;
// Monospaced type leaves as much room around the separators of dates, times and amounts as a space.
const UNSPACED_VALUE_PATTERN =
  /(?<![\d.,])\d{1,4} ?([-/.:]) ?\d\d ?\1 ?\d{2,4}(?![\d.,])|\d[.:] \d\d(?![\d.,])|^\D{0,3}\d{1,3}(, ?\d{3})*([.,] ?\d\d)?$/g;

/** The characters without the spaces inside dates, times and amounts. */
function closeUpValues(characters) {
  const text = characters.map((character) => character.text[0]).join("");
  const values = [...text.matchAll(UNSPACED_VALUE_PATTERN)];
  const isInValue = (position) =>
    values.some(
      ({ index, 0: value }) =>
        position > index &&
        position < index + value.length &&
        /[\d.,:/-]{2}/.test(text[position - 1] + text[position + 1]),
    );
  return characters.filter((character, position) => character.text !== " " || !isInValue(position));
}

/** Whether the ink agrees with a space between two printed characters. Gaps are in font sizes. */
function isPrintedSpace(pair, wasRead, gap, typicalGap) {
  if (wasRead) return gap >= MIN_SPACE_WIDTH || !NUMBER_PAIR_PATTERN.test(pair);
  if (/^[,;]\p{L}/u.test(pair)) return gap > Math.max(MIN_SPACE_WIDTH, 2 * typicalGap);
  const maxGap = WIDE_PAIR_PATTERN.test(pair) ? MAX_LETTER_GAP : MAX_NARROW_LETTER_GAP;
  return gap > Math.max(maxGap, 3 * typicalGap);
}

/**
 * Divides a segment's characters into words, at the spaces that the reading and the ink agree on.
 *
 * @param {Array<{text: string, x: number}>} characters With `x` in page coordinates.
 * @returns {Array<{characters: object[], left: number, right: number}>}
 */
export function splitIntoWords(segment, characters, isHandwritten) {
  const { box, fontSize } = segment;
  const gaps = findGaps(segment);
  const typicalGap = (getQuantile(gaps.map(getWidth), 0.3) ?? 0) / fontSize;
  const words = [{ characters: [], left: box.left, right: box.right }];

  function splitIfSpaced(word, next, wasRead) {
    const previous = word.characters.at(-1);
    const tolerance = wasRead ? POSITION_TOLERANCE * fontSize : 0;
    const isBetween = (item) =>
      item.left > word.left &&
      getCenterX(item) > previous.x - tolerance &&
      getCenterX(item) <= next.x + tolerance;
    const gap = findMaximum(gaps.filter(isBetween), getWidth);
    const isSpace = isHandwritten
      ? wasRead
      : isPrintedSpace(
          previous.text + next.text,
          wasRead,
          gap ? getWidth(gap) / fontSize : 0,
          typicalGap,
        );
    if (!isSpace) return;
    const middle = clamp((previous.x + next.x) / 2, word.left + 1, box.right - 1);
    word.right = gap?.left ?? middle;
    words.push({ characters: [], left: gap?.right ?? middle, right: box.right });
  }

  closeUpValues(characters).forEach((character, index, items) => {
    if (character.text === " ") return;
    const word = words.at(-1);
    if (word.characters.length > 0) splitIfSpaced(word, character, items[index - 1].text === " ");
    words.at(-1).characters.push(character);
  });
  return words;
}
