/** What the shape and position of the ink tell more reliably than the network does. */
import { getArea, getCenterX, getCenterY, getHeight, getWidth, uniteBoxes } from "../image/box.js";
import { createGroup } from "./inkGroups.js";
import { findGaps } from "./splitting.js";

const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const NUMBER_PATTERN = /^[\d\s.,:/$€£()-]+$/;
// Words whose letters have one shape in both cases.
const CASELESS_SHAPE_PATTERN = /^\p{P}*([cosuvwxz]+)[cosuvwxz\p{P}]*$/iu;
// A disc covers 79% of its box, and a small letter at most about 65%.
const MIN_BULLET_COVERAGE = 0.74;
// All in font sizes.
const MAX_HYPHEN_WIDTH = 0.47;
const MAX_EN_DASH_WIDTH = 0.75;
const MAX_DASH_HEIGHT = 0.3;
const MAX_BULLET_SIZE = 0.55;
const MAX_COLON_WIDTH = 0.3;
const MIN_COLON_HEIGHT = 0.4;
const MIN_CAPITAL_HEIGHT = 0.62;
const MIN_MARK_GAP = 0.2;
const MIN_SUPERSCRIPT_HEIGHT = 0.28;
const MAX_SUPERSCRIPT_HEIGHT = 0.56;
const MIN_SUPERSCRIPT_RISE = 0.22;
// Old-style digits, and digits after a Q, also end higher than their neighbour, but start no higher.
const MIN_SUPERSCRIPT_OVERSHOOT = 0.06;

function isDashShaped(box, fontSize) {
  return getHeight(box) <= MAX_DASH_HEIGHT * fontSize && getWidth(box) >= 1.3 * getHeight(box);
}

function isColon({ components, box, fontSize }) {
  const isDot = (item) => getHeight(item.box) <= Math.min(0.45 * getHeight(box), getWidth(box) + 1);
  return (
    components.length === 2 &&
    components.every(isDot) &&
    getWidth(box) <= MAX_COLON_WIDTH * fontSize &&
    getHeight(box) >= MIN_COLON_HEIGHT * fontSize
  );
}

/** The dash, bullet or colon that a segment consists of, or null. */
export function readLoneMark(segment) {
  const { components, box, fontSize } = segment;
  if (components.length > 1) return isColon(segment) ? ":" : null;
  const [width, height] = [getWidth(box) / fontSize, getHeight(box) / fontSize];
  if (isDashShaped(box, fontSize)) {
    if (width < MAX_HYPHEN_WIDTH) return "-";
    return width < MAX_EN_DASH_WIDTH ? "–" : "—";
  }
  const [{ area, runs }] = components;
  const isSolid = area >= MIN_BULLET_COVERAGE * getArea(box) && runs.length === getHeight(box);
  const isSquare = Math.max(width, height) < 1.3 * Math.min(width, height);
  return isSolid && isSquare && height <= MAX_BULLET_SIZE ? "•" : null;
}

export function isNumber(text) {
  return NUMBER_PATTERN.test(text);
}

/** Whether the ink shows a digit or a minus sign that the reading of a number lacks. */
export function isIncompleteNumber(text, { components, fontSize, lineBox }) {
  if (!isNumber(text)) return false;
  const glyphs = components.filter(({ box }) => getHeight(box) >= MIN_CAPITAL_HEIGHT * fontSize);
  const glyphCount = glyphs.length === 0 ? 0 : findGaps(createGroup(glyphs)).length + 1;
  const isMinusSign = ({ box }) =>
    isDashShaped(box, fontSize) &&
    getWidth(box) >= (MAX_HYPHEN_WIDTH * fontSize) / 2 &&
    Math.abs(getCenterY(box) - getCenterY(lineBox)) < 0.15 * fontSize &&
    // The middle bar of a broken digit has the rest of the digit above and below it.
    components.every(
      (other) =>
        other.box === box || getCenterX(box) < other.box.left || getCenterX(box) > other.box.right,
    );
  return (
    text.replace(/[\s.,:-]/g, "").length < glyphCount ||
    (!text.includes("-") && components.some(isMinusSign))
  );
}

/** The boxes of a word's ink, from left to right. */
function listInkBoxes({ left, right }, { components }) {
  return components
    .map(({ box }) => box)
    .filter((box) => getCenterX(box) > left && getCenterX(box) < right)
    .sort((first, second) => first.left - second.left);
}

/** The same without points and dashes. */
function listGlyphBoxes(word, segment) {
  return listInkBoxes(word, segment).filter(
    (box) => getHeight(box) >= MIN_SUPERSCRIPT_HEIGHT * segment.fontSize,
  );
}

/** Whether a word that was read as digits only has a smaller mark, such as `.` or `^`, between two. */
export function hasUnreadMark(text, word, segment) {
  if (!/^\d{2,}$/.test(text)) return false;
  const { fontSize } = segment;
  const boxes = listInkBoxes(word, segment);
  const isDigit = (box) => box && getHeight(box) >= MIN_CAPITAL_HEIGHT * fontSize;
  return boxes.some((box, index) => {
    const [before, after] = [boxes[index - 1], boxes[index + 1]];
    return (
      !isDigit(box) &&
      isDigit(before) &&
      isDigit(after) &&
      after.left - before.right > MIN_MARK_GAP * fontSize &&
      getCenterX(box) > before.right &&
      getCenterX(box) < after.left
    );
  });
}

/** Whether the network cannot tell a word's case, and no letter has the height of a capital. */
function isLowerCaseByHeight(text, word, segment) {
  const letters = text.match(CASELESS_SHAPE_PATTERN)?.[1].toLowerCase();
  const hasLetters = (alternative) => alternative.text.includes(letters);
  if (!letters || (text.length > 1 && !word.characters[0].alternatives.some(hasLetters)))
    return false;
  // Brackets and slashes are narrower.
  const boxes = listGlyphBoxes(word, segment).filter(
    (box) => getWidth(box) > 0.55 * getHeight(box),
  );
  return boxes.length > 0 && getHeight(uniteBoxes(boxes)) < MIN_CAPITAL_HEIGHT * segment.fontSize;
}

/** The x from which a word's ink is small and raised; Infinity if it ends on its baseline. */
function findSuperscriptStart(boxes, fontSize) {
  const mark = boxes.at(-1);
  const base = boxes.findLast((box) => box.bottom > mark.bottom + MIN_SUPERSCRIPT_RISE * fontSize);
  const isRaised =
    base &&
    mark.top < base.top - MIN_SUPERSCRIPT_OVERSHOOT * fontSize &&
    getHeight(mark) <= MAX_SUPERSCRIPT_HEIGHT * fontSize &&
    getHeight(base) >= 0.9 * getHeight(mark);
  return isRaised ? base.right : Infinity;
}

export function joinCharacters(characters) {
  let text = "";
  for (const character of characters) text += character.text;
  return text;
}

/**
 * The text of a printed word, corrected by the size of its ink: a small "so" is no "SO", and
 * a footnote mark is no digit of the number that it annotates.
 */
export function spellWord(word, segment) {
  // The network reads two slashes that touch as one.
  const text = joinCharacters(word.characters).replace(/\b(https?:\/)(?!\/|$)/, "$1/");
  if (isLowerCaseByHeight(text, word, segment)) return text.toLowerCase();
  if (!/.\d$/.test(text)) return text;
  const start = findSuperscriptStart(listGlyphBoxes(word, segment), segment.fontSize);
  const baseText = joinCharacters(word.characters.filter(({ x }) => x <= start));
  const markText = text.slice(baseText.length);
  const isFootnote = /^\d{1,2}$/.test(markText) && /[\p{L}\d%).]$/u.test(baseText);
  return isFootnote
    ? baseText + markText.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit])
    : text;
}
