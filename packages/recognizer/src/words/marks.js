/** Marks that their shape and position identify better than the network does. */
import { getArea, getCenterX, getHeight, getWidth } from "../image/box.js";

const PLAIN_CHARACTERS = "0123456789abcdefgh";
const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹ᵃᵇᶜᵈᵉᶠᵍʰ";
// All in font sizes.
const MAX_HYPHEN_WIDTH = 0.47;
const MAX_EN_DASH_WIDTH = 0.75;
const MAX_DASH_HEIGHT = 0.3;
const MAX_BULLET_SIZE = 0.55;
const MIN_SUPERSCRIPT_RISE = 0.22;
const MIN_SUPERSCRIPT_HEIGHT = 0.28;
// The error of a character's x.
const POSITION_TOLERANCE = 0.08;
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
 * The text of a printed word, with raised characters at its start and end as superscripts, so that
 * a footnote mark does not become a digit of the number that it annotates.
 */
export function spellWord({ characters, left, right }, { components, fontSize, baseline }) {
  const boxes = components
    .map(({ box }) => box)
    .filter((box) => getCenterX(box) > left && getCenterX(box) < right)
    .filter((box) => getHeight(box) >= MIN_SUPERSCRIPT_HEIGHT * fontSize);
  const isRaised = (box) => box.bottom < baseline - MIN_SUPERSCRIPT_RISE * fontSize;
  const bodyBoxes = boxes.filter((box) => !isRaised(box));
  if (bodyBoxes.length === 0) return characters.map(({ text }) => text).join("");
  const bodyTop = Math.min(...bodyBoxes.map((box) => box.top));
  const bodyLeft = Math.min(...bodyBoxes.map((box) => box.left));
  const bodyRight = Math.max(...bodyBoxes.map((box) => box.right));
  const raisedBoxes = boxes.filter((box) => isRaised(box) && box.top <= bodyTop + 1);
  const tolerance = POSITION_TOLERANCE * fontSize;
  const hasPrefix = raisedBoxes.some((box) => getCenterX(box) < bodyLeft);
  const hasSuffix = raisedBoxes.some((box) => getCenterX(box) > bodyRight);
  const isSuperscript = (x) =>
    (hasPrefix && x < bodyLeft + tolerance) || (hasSuffix && x > bodyRight - tolerance);
  return characters
    .map(
      ({ text, x }) => (isSuperscript(x) && SUPERSCRIPTS[PLAIN_CHARACTERS.indexOf(text)]) || text,
    )
    .join("");
}
