/** Marks that their shape and position identify better than the network does. */
import { getArea, getCenterX, getHeight, getWidth } from "../image/box.js";

const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
// As a fraction of the tallest character of the word.
const MAX_SUPERSCRIPT_HEIGHT = 0.74;
// All in font sizes.
const MAX_HYPHEN_WIDTH = 0.47;
const MAX_EN_DASH_WIDTH = 0.75;
const MAX_DASH_HEIGHT = 0.3;
const MAX_BULLET_SIZE = 0.55;
const MIN_SUPERSCRIPT_RISE = 0.22;
// Old-style digits, and digits after a Q, also end higher, but start no higher.
const MIN_SUPERSCRIPT_OVERSHOOT = 0.06;
const MIN_SUPERSCRIPT_HEIGHT = 0.28;
// The error of a character's x.
const POSITION_TOLERANCE = 0.03;
// A disc covers 79% of its box, and a small letter at most about 65%.
const MIN_BULLET_COVERAGE = 0.74;

/** The dash or bullet that a segment consists of, or null. */
export function readLoneMark({ components, box, fontSize }) {
  if (components.length > 1) return null;
  const [width, height] = [getWidth(box) / fontSize, getHeight(box) / fontSize];
  if (height <= MAX_DASH_HEIGHT && width >= 1.3 * height) {
    if (width < MAX_HYPHEN_WIDTH) return "-";
    return width < MAX_EN_DASH_WIDTH ? "–" : "—";
  }
  const [{ area, runs }] = components;
  const isSolid = area >= MIN_BULLET_COVERAGE * getArea(box) && runs.length === getHeight(box);
  const isSquare = Math.max(width, height) < 1.3 * Math.min(width, height);
  return isSolid && isSquare && height <= MAX_BULLET_SIZE ? "•" : null;
}

/**
 * The text of a printed word. If it ends in small raised ink that the network read as plain digits,
 * they become superscripts, so that a footnote mark is no digit of the number that it annotates.
 */
export function spellWord({ characters, left, right }, { components, fontSize }) {
  const boxes = components
    .map(({ box }) => box)
    .filter((box) => getCenterX(box) > left && getCenterX(box) < right)
    .filter((box) => getHeight(box) >= MIN_SUPERSCRIPT_HEIGHT * fontSize)
    .sort((first, second) => first.left - second.left);
  const mark = boxes.at(-1);
  const base = boxes.findLast((box) => box.bottom > mark.bottom + MIN_SUPERSCRIPT_RISE * fontSize);
  const isRaised =
    base &&
    mark.top < base.top - MIN_SUPERSCRIPT_OVERSHOOT * fontSize &&
    getHeight(mark) <= MAX_SUPERSCRIPT_HEIGHT * Math.max(...boxes.map(getHeight));
  const markLeft =
    isRaised && getHeight(base) >= getHeight(mark)
      ? base.right - POSITION_TOLERANCE * fontSize
      : Infinity;
  const baseText = characters
    .filter(({ x }) => x <= markLeft)
    .map(({ text }) => text)
    .join("");
  const markText = characters
    .filter(({ x }) => x > markLeft)
    .map(({ text }) => text)
    .join("");
  // Plain digits also end above a descender, an opening bracket, a slash or a currency sign.
  const isFootnote = /^\d{1,2}$/.test(markText) && /(?![gjpqy])[\p{L}\d%).]$/u.test(baseText);
  return (
    baseText +
    (isFootnote ? markText.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit]) : markText)
  );
}
