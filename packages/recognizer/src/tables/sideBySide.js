import {
  expandBox,
  getBounds,
  getCenterX,
  getCenterY,
  getOverlapX,
  getOverlapY,
  getWidth,
} from "../image/box.js";
import { getFraction, getMedian } from "../image/statistics.js";
import { getLineGap, groupLines, hasWordAt, joinLines, splitWords } from "../layout/lines.js";
import { isList } from "../layout/paragraphs.js";
import { countMatches, createRange, groupConsecutive } from "../layout/sequences.js";
import { isCaption, isListMarker, isValue, startsInLowerCase } from "../layout/tokens.js";
import { listRulingsInBox } from "./rulingCoverage.js";
import { findStrips } from "./strips.js";

/**
 * The part of a region to the left or to the right of a column edge.
 *
 * @typedef {object} Side
 * @property {import("../layout/lines.js").Line[]} lines
 * @property {import("../layout/lines.js").Line[]} records The lines of several cells that end with a value.
 * @property {import("./strips.js").Strip[]} strips
 * @property {import("../pageContent.js").Box} box
 */

// Totals fill only the right columns of the last rows of one table.
const MAX_TOTAL_ROW_COUNT = 4;
// In characters: a list marker, however it was read.
const MAX_MARKER_LENGTH = 3;
// In text heights.
const MAX_TITLE_GAP = 3;
const MAX_TITLE_OFFSET = 1.5;

/** @returns {Side} */
function describeSide(words, page) {
  const lines = groupLines(words, page);
  const records = lines.filter(({ phrases }) => phrases.length > 1 && isValue(phrases.at(-1).text));
  return { lines, records, strips: findStrips(lines), box: getBounds(words) };
}

function isCompleteTable({ lines, records, strips }) {
  return records.length > Math.max(1, lines.length / 2) && strips.some((strip) => !strip.hasValues);
}

function isTextColumn({ lines }) {
  const isOnePhrase = ({ phrases }) =>
    countMatches(phrases, ({ text }) => text.length > MAX_MARKER_LENGTH) <= 1;
  return lines.every(isOnePhrase) && getMedian(lines.map(({ words }) => words.length)) >= 3;
}

function countRulingsAlong({ left, right }, rulings) {
  return countMatches(rulings, ({ start, end }) => start < left && end > right);
}

function findTitle(side, lineAbove, page) {
  const isTitle = ({ box, text }) =>
    !isValue(text) &&
    [box.left - side.box.left, getCenterX(box) - getCenterX(side.box)].some(
      (offset) => Math.abs(offset) < MAX_TITLE_OFFSET * page.textHeight,
    );
  const [firstLine] = side.lines;
  const isNear = lineAbove && getLineGap(lineAbove, firstLine) < MAX_TITLE_GAP * page.textHeight;
  return (isNear ? [firstLine, lineAbove] : [firstLine])
    .map(({ phrases }) => phrases.filter(({ box }) => getOverlapX(box, side.box) > 0))
    .find((phrases) => phrases.length === 1 && isTitle(phrases[0]))?.[0];
}

/** Whether one side has more rows, and the other one has no blank rows among its own. */
function haveDifferentRows(left, right) {
  const [shorter, longer] =
    left.records.length < right.records.length ? [left, right] : [right, left];
  const { top, bottom } = getBounds(shorter.records);
  const isBesideShorter = ({ box }) => getCenterY(box) > top && getCenterY(box) < bottom;
  if (countMatches(longer.records, isBesideShorter) > shorter.records.length) return false;

  const extraRowCount = longer.records.length - shorter.records.length;
  const getLastHeader = ({ lines }) => lines[0].phrases.at(-1).text;
  if (getLastHeader(left) === getLastHeader(right)) return extraRowCount > 0;
  return extraRowCount > (longer === right ? MAX_TOTAL_ROW_COUNT : 1);
}

/** Whether many paragraphs of `text` stand beside several rows of `table`, as no cell does. */
function flowsPastRows(text, table, page) {
  const paragraphs = groupConsecutive(
    text.lines,
    (line, lines) =>
      getWidth(lines.at(-1).box) > 0.7 * getWidth(text.box) &&
      startsInLowerCase(line.text) &&
      !isListMarker(line.words[0].text),
  );
  const isBeside = (record, lines) =>
    getOverlapY(record.box, getBounds(lines)) > 0.2 * page.textHeight;
  const spansRows = (lines) =>
    lines.length > 1 && countMatches(table.records, (record) => isBeside(record, lines)) > 1;
  const minCount = isList(text.lines) ? 1 : Math.max(2, paragraphs.length / 4);
  return countMatches(paragraphs, spansRows) >= minCount;
}

/** Whether `side` is a few lines beside the rulings of `table`, such as its caption. */
function isMarginNote(side, table, rulings, page) {
  return (
    side.strips.length === 0 &&
    side.lines.length < table.lines.length / 2 &&
    !rulings.some(({ start, end }) => start < side.box.right && end > side.box.left) &&
    countRulingsAlong(expandBox(table.box, -page.textHeight), rulings) > 1
  );
}

function areIndependent(sides, rulings, lineAbove, page) {
  const [left, right] = sides;
  const gap = { ...left.box, left: left.box.right, right: right.box.left };
  const sharedCount = countRulingsAlong(expandBox(gap, page.textHeight), rulings);
  // The ruling stage bridges a narrow gap now and then.
  const hasOwnRulings = ({ box, strips }) =>
    strips.length > 1 &&
    countRulingsAlong(expandBox(box, -page.textHeight), rulings) > 2 * sharedCount;
  const hasOwnCaption = (side) => isCaption(findTitle(side, lineAbove, page)?.text ?? "");
  if (sides.every(hasOwnRulings) || sides.every(hasOwnCaption)) return true;
  if (sharedCount > 0) return false;
  if (isMarginNote(left, right, rulings, page) || isMarginNote(right, left, rulings, page))
    return true;
  if (sides.every((side) => isTextColumn(side) && isList(side.lines))) return true;

  const [other, table] = isTextColumn(right) ? [right, left] : [left, right];
  if (!isCompleteTable(table) || table.strips[0].hasValues) return false;
  if (isTextColumn(other)) return hasOwnRulings(table) || flowsPastRows(other, table, page);
  return (
    isCompleteTable(other) &&
    (haveDifferentRows(left, right) || sides.every((side) => findTitle(side, lineAbove, page)))
  );
}

/** The left edges of the columns that have labels or text, or that most rulings do not reach. */
function listCandidateEdges({ cells, columnEdges }, rulings) {
  return createRange(1, columnEdges.length - 1)
    .filter((column) => {
      const x = columnEdges[column];
      const crossingCount = countRulingsAlong({ left: x, right: x }, rulings);
      if (crossingCount < rulings.length / 4) return true;
      const entries = cells.filter((cell) => cell.column === column && cell.fragments.length > 0);
      return getFraction(entries, ({ fragments }) => isValue(joinLines(fragments))) < 0.4;
    })
    .map((column) => columnEdges[column]);
}

/**
 * Detects that a region is two tables or lists side by side, or a table beside text.
 *
 * @param {import("../layout/lines.js").Line} [lineAbove] It may hold a title for each side.
 * @returns {import("../pageContent.js").Word[][] | undefined} The words of the left and the right part.
 */
export function splitSideBySide(table, page, lineAbove) {
  const rulings = listRulingsInBox(expandBox(table.box, 0, page.textHeight), page);
  return listCandidateEdges(table, rulings)
    .filter((x) => !hasWordAt(table, x))
    .map((x) => splitWords(table.words, x))
    .filter((parts) => parts.every((words) => words.length > 0))
    .find((parts) =>
      areIndependent(
        parts.map((words) => describeSide(words, page)),
        rulings,
        lineAbove,
        page,
      ),
    );
}
