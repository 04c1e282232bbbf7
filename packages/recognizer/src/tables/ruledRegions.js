import { containsPoint, expandBox, getOverlapX, getOverlapY, uniteBoxes } from "../image/box.js";
import { getFraction, sortBy } from "../image/statistics.js";
import { groupLines, hasWordAt, selectWords } from "../layout/lines.js";
import { groupConnected } from "../layout/sequences.js";
import { isCaption, isValue } from "../layout/tokens.js";
import { isLabelSequence } from "./headerLines.js";
import { getCoverage } from "./rulingCoverage.js";

// In text heights: how far a ruling may stop short of the ruling that it meets.
const JUNCTION_TOLERANCE = 0.6;

function formsJunction(vertical, horizontal, page) {
  const tolerance = JUNCTION_TOLERANCE * page.textHeight;
  const reaches = (ruling, { position }) =>
    position > ruling.start - tolerance && position < ruling.end + tolerance;
  return reaches(vertical, horizontal) && reaches(horizontal, vertical);
}

/** The area that a vertical ruling divides, or null unless it has text on both sides. */
function findDividedBox(vertical, words, page) {
  const margin = page.textHeight;
  const touching = page.rulings.horizontal.filter((ruling) =>
    formsJunction(vertical, ruling, page),
  );
  const starts = touching.map(({ start }) => start).filter((x) => x < vertical.position - margin);
  const ends = touching.map(({ end }) => end).filter((x) => x > vertical.position + margin);
  if (starts.length === 0 || ends.length === 0) return null;
  const box = {
    left: Math.min(...starts),
    right: Math.max(...ends),
    top: vertical.start,
    bottom: vertical.end,
  };
  const sides = [
    { ...box, right: vertical.position },
    { ...box, left: vertical.position },
  ];
  return sides.every((side) => selectWords(words, side).length > 0) ? box : null;
}

function listDividers(box, page) {
  return page.rulings.vertical.filter(({ position, start, end }) =>
    containsPoint(expandBox(box, -page.textHeight, 0), [position, (start + end) / 2]),
  );
}

/** Whether `lines` are rows of a grid whose pale rulings vanish on their fill. */
function areShadedRows(lines, dividers) {
  const isRow = ({ phrases }) => {
    const values = phrases.map(({ text }) => text).filter(isValue);
    return values.length > 2 && !isLabelSequence(values);
  };
  const isCrossed = ({ position }) => lines.some((line) => hasWordAt(line, position));
  return lines.some(isRow) && getFraction(dividers, isCrossed) < 0.2;
}

function sharesDividers(upper, lower, page) {
  const [fewer, more] = sortBy(
    [upper, lower].map((box) => listDividers(box, page)),
    (dividers) => dividers.length,
  );
  const hasPartner = ({ position }) =>
    more.some(
      (other) => Math.abs(other.position - position) < JUNCTION_TOLERANCE * page.textHeight,
    );
  return getFraction(fewer, hasPartner) >= 0.5;
}

/** A row that spans all columns interrupts the vertical rulings, but not the table. */
function continuesGrid(upper, lower, words, page) {
  const tolerance = page.textHeight;
  const isAligned =
    Math.abs(upper.left - lower.left) < tolerance &&
    Math.abs(upper.right - lower.right) < tolerance;
  if (!isAligned || !sharesDividers(upper, lower, page)) return false;
  const gap = { ...upper, top: upper.bottom, bottom: lower.top };
  const lines = groupLines(selectWords(words, gap), page);
  if (lines.length === 0 && gap.bottom - gap.top < 0.7 * page.textHeight) return true;
  const borders = page.rulings.vertical.filter(
    ({ position }) => Math.abs(position - gap.left) < tolerance,
  );
  if (lines.some(({ text }) => isCaption(text))) return false;
  const borderCoverage = getCoverage(borders, gap.top, gap.bottom);
  return (
    (lines.length <= 2 && borderCoverage > 0.9) ||
    (borderCoverage > 0.45 &&
      listDividers(gap, page).length < listDividers(upper, page).length / 2 &&
      areShadedRows(lines, listDividers(upper, page)))
  );
}

function sharesArea(first, second, page) {
  return (
    getOverlapY(first, second) > 0.5 * page.textHeight &&
    getOverlapX(first, second) > page.textHeight
  );
}

/**
 * Finds the areas in which vertical rulings divide text into columns.
 *
 * @returns {import("./index.js").Region[]}
 */
export function findRuledRegions(words, page) {
  const dividedBoxes = page.rulings.vertical
    .map((vertical) => findDividedBox(vertical, words, page))
    .filter(Boolean);
  const parts = groupConnected(dividedBoxes, (first, second) =>
    sharesArea(first, second, page),
  ).map(uniteBoxes);
  return groupConnected(parts, (first, second) =>
    continuesGrid(...sortBy([first, second], (box) => box.top), words, page),
  )
    .map(uniteBoxes)
    .map((frame) => ({ frame, words: selectWords(words, frame) }));
}
