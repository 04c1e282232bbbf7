import { getWidth } from "../image/box.js";
import { clamp, getMedian, getQuantile } from "../image/statistics.js";
import { joinCharacters } from "./marks.js";
import { findGaps } from "./splitting.js";

/**
 * Two consecutive characters, whether the network read a space between them, and the widest blank
 * range there, whose `width` is in font sizes.
 *
 * @typedef {{text: string, x: number, hasSpace: boolean, gap?: object, width: number}} Pair
 */

// All in font sizes. A space that the network reads in a number or before a stop is false below the
// first gap. One that it omits is lost above the second, or the third beside a narrow character.
const MIN_SPACE_WIDTH = 0.14;
const MAX_LETTER_GAP = 0.28;
const MAX_NARROW_LETTER_GAP = 0.62;
// Blur narrows the measured spaces of a line, which are never taken for less than this.
const MIN_TYPICAL_SPACE = 0.24;
// The error of a character's x.
const POSITION_TOLERANCE = 0.25;
const TIGHT_PAIR_PATTERN = /^([\d.,()%/:-]{2}|.[.,])$/;
const WIDE_PAIR_PATTERN = /^(?:(?![1Iijlrtf])[\p{L}\d€£$%]){2}$/u;
// Monospaced type leaves as much room around separators as other type does for a space.
const UNSPACED_PATTERNS = [
  // 2026 - 10 - 10
  /(?<![\d.,])\d{1,4} ?([-/.:]) ?\d\d ?\1 ?\d{2,4}(?![\d.,])/g,
  // 53. 60
  /\d[.:] \d\d(?![\d.,])/g,
  // $1, 234, 567 on its own
  /(?<=^[^\d\s]{0,3})\d{1,3}(, ?\d{3})*([.,] ?\d\d)?$/g,
];
// The network omits a space between a comma and a digit. In "May 3,2014" and "4.5,10", the comma
// cannot be part of a number.
const SEPARATING_COMMA_PATTERN = /(?<=\p{Ll}\.? \d\d?),(?=(19|20)\d\d\b)|(?<=\d\.\d\d?),(?=\d)/gu;

function removeSpacesInValues(characters) {
  const text = joinCharacters(characters);
  if (!text.includes(" ") || !/\d/.test(text)) return characters;
  const matches = UNSPACED_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]);
  const isInValue = (index) =>
    matches.some((match) => index > match.index && index < match.index + match[0].length);
  return characters.filter((character, index) => character.text !== " " || !isInValue(index));
}

function addSpacesBetweenValues(characters) {
  const matches = joinCharacters(characters).matchAll(SEPARATING_COMMA_PATTERN);
  const commas = Array.from(matches, ({ index }) => characters[index]);
  if (commas.length === 0) return characters;
  return characters.flatMap((character) =>
    commas.includes(character) ? [character, { text: " " }] : character,
  );
}

/** Of two similar gaps around a narrow character, the one nearer the range's middle is preferred. */
function findWidestGap(gaps, left, right) {
  let best;
  let bestScore = -Infinity;
  for (const gap of gaps) {
    const x = (gap.left + gap.right) / 2;
    if (x <= left) continue;
    if (x > right) break;
    const score = gap.right - gap.left - Math.abs(x - (left + right) / 2) / 4;
    if (score > bestScore) {
      best = gap;
      bestScore = score;
    }
  }
  return best;
}

/** @returns {Pair} */
function createPair(previous, next, hasSpace, gaps, fontSize) {
  const tolerance = hasSpace ? POSITION_TOLERANCE * fontSize : 0;
  const x = (previous.x + next.x) / 2;
  const gap = findWidestGap(gaps, previous.x - tolerance, next.x + tolerance);
  return {
    text: previous.text + next.text,
    x,
    hasSpace,
    gap,
    width: gap ? getWidth(gap) / fontSize : 0,
  };
}

/** Whether the ink agrees with a space in a pair of printed characters. */
function isPrintedSpace(pairs, index, { typicalGap, typicalSpace }) {
  const { text, hasSpace, gap, width } = pairs[index];
  if (!hasSpace && width <= MIN_SPACE_WIDTH) return false;
  // The dash of a range has equal room on both sides, and so a space on both or on neither.
  const opposite = (/\d-/.test(text) && pairs[index + 1]) || (/-\d/.test(text) && pairs[index - 1]);
  const mirrorsSpace =
    opposite?.hasSpace && width > 0.7 * opposite.width && width > MIN_SPACE_WIDTH;
  if (hasSpace || mirrorsSpace) return width >= MIN_SPACE_WIDTH || !TIGHT_PAIR_PATTERN.test(text);
  const isTaken = [pairs[index - 1], pairs[index + 1]].some(
    (other) => other?.hasSpace && other.gap === gap,
  );
  if (isTaken) return false;
  if (/^[,;]\p{L}/u.test(text)) return width > Math.max(MIN_SPACE_WIDTH, 2 * typicalGap);
  if (/^\p{L}{2}$/u.test(text) && width >= Math.max(0.8 * typicalSpace, 2.5 * typicalGap))
    return true;
  const maxGap = WIDE_PAIR_PATTERN.test(text) ? MAX_LETTER_GAP : MAX_NARROW_LETTER_GAP;
  return width > Math.max(maxGap, 3 * typicalGap);
}

/**
 * Divides a segment's characters into words, at the spaces that the reading and the ink agree on.
 *
 * @param {Array<{text: string, x: number}>} readCharacters With `x` in page coordinates.
 * @returns {Array<{characters: object[], left: number, right: number}>} At least one word.
 */
export function splitIntoWords(segment, readCharacters, isHandwritten) {
  const { box, fontSize } = segment;
  const gaps = findGaps(segment);
  const typicalGap = (getQuantile(gaps.map(getWidth), 0.3) ?? 0) / fontSize;
  const characters = [];
  const pairs = [];
  let followsSpace = false;
  for (const character of addSpacesBetweenValues(removeSpacesInValues(readCharacters))) {
    if (character.text !== " ") {
      const previous = characters.at(-1);
      if (previous) pairs.push(createPair(previous, character, followsSpace, gaps, fontSize));
      characters.push(character);
    }
    followsSpace = character.text === " ";
  }

  const spaceWidths = pairs.filter(({ hasSpace }) => hasSpace).map(({ width }) => width);
  const typicalSpace =
    spaceWidths.length >= 3 ? Math.max(getMedian(spaceWidths), MIN_TYPICAL_SPACE) : Infinity;
  const words = [{ characters: [], left: box.left, right: box.right }];
  for (let index = 0; index < characters.length; index++) {
    const word = words.at(-1);
    word.characters.push(characters[index]);
    if (index === pairs.length) break;
    const pair = pairs[index];
    const isSpace = isHandwritten
      ? pair.hasSpace
      : isPrintedSpace(pairs, index, { typicalGap, typicalSpace });
    if (!isSpace) continue;
    const x = clamp(pair.x, word.left + 1, box.right - 1);
    const gap = pair.gap?.left > word.left ? pair.gap : { left: x, right: x };
    word.right = gap.left;
    words.push({ characters: [], left: gap.right, right: box.right });
  }
  return words;
}
