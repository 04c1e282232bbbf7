import {
  getBounds,
  getCenterY,
  getHeight,
  getItemCenterY,
  getItemWidth,
  getOverlapY,
  getWidth,
} from "../image/box.js";
import { findMaximum, getFraction, getMedian, getQuantile, sortBy } from "../image/statistics.js";
import { groupLines, splitAtBlankBands } from "./lines.js";
import { countMatches, excludeItems, groupConsecutive } from "./sequences.js";
import { countAlphabeticWords, isListMarker, isValue, startsInLowerCase } from "./tokens.js";

/**
 * A part of the page that is read from top to bottom.
 *
 * @typedef {object} Zone
 * @property {import("../pageContent.js").Word[]} words
 * @property {Array<{box: import("../pageContent.js").Box}>} floats Ruled tables and figures.
 */

// In text heights.
const MIN_GUTTER_WIDTH = 0.6;
const MIN_PROSE_WIDTH = 10;
const MIN_PROSE_LINE_COUNT = 4;

const isWord = (item) => "text" in item;
const startsMidSentence = ({ text }) => startsInLowerCase(text);
const isLowerCaseWord = (item) => isWord(item) && startsInLowerCase(item.text);

/** Most lines of a list of references start with a name, but all end at the margin. */
function isJustified(lines, page) {
  const right = getMedian(lines.map(({ box }) => box.right));
  const isFlush = ({ box, words }) =>
    Math.abs(box.right - right) < 0.3 * page.textHeight && !isValue(words.at(-1).text);
  return countMatches(lines, isFlush) >= Math.max(2 * MIN_PROSE_LINE_COUNT, 0.7 * lines.length);
}

/** The lines of running text among `phrases`; none unless they form a column of prose. */
function selectProse(phrases, page) {
  const sentences = phrases.filter(
    ({ text, box }) =>
      countAlphabeticWords(text) >= 3 && getWidth(box) > MIN_PROSE_WIDTH * page.textHeight,
  );
  const columnWidth = getQuantile(sentences.map(getItemWidth), 0.8);
  const fullLines = sentences.filter(({ box }) => getWidth(box) > 0.8 * columnWidth);
  const isRunningText =
    getFraction(fullLines, startsMidSentence) >= 0.4 || isJustified(fullLines, page);
  return fullLines.length >= MIN_PROSE_LINE_COUNT && isRunningText ? fullLines : [];
}

function describeSide(items, gutterPhraseIndex, page) {
  const lines = groupLines(items.filter(isWord), page);
  const prose = selectProse(
    lines.map((line) => line.phrases.at(gutterPhraseIndex)),
    page,
  );
  const tabularLines = lines.filter(
    (line) => countMatches(line.phrases, ({ text }) => !isListMarker(text)) > 1,
  );
  const labelledLineCount = countMatches(
    tabularLines,
    ({ phrases }) =>
      prose.includes(phrases.at(gutterPhraseIndex)) &&
      phrases.some(({ text }) => !isListMarker(text) && countAlphabeticWords(text) < 3),
  );
  const hasFloat = !items.every(isWord);
  return { lines, prose, tabularLines, labelledLineCount, hasFloat };
}

/** In a table, the other columns are blank beside the continuation lines of a wrapped cell. */
function isIndependentOfProse(side, { prose, lines }) {
  if (side.hasFloat) return true;
  const isTextColumn =
    prose.length >= 0.5 * lines.length && getMedian(prose.map(({ words }) => words.length)) >= 5;
  const isSidebar =
    countMatches(side.lines, startsMidSentence) >=
    Math.max(2 * MIN_PROSE_LINE_COUNT, 0.75 * side.lines.length);
  const sideLines = isSidebar ? side.lines : side.tabularLines;
  if (sideLines.length < 3 || !isTextColumn) return false;
  const sideBox = getBounds(sideLines);
  const continuations = prose.filter(
    (line) => startsMidSentence(line) && getOverlapY(line.box, sideBox) > 0,
  );
  const hasNeighbour = ({ box }) => sideLines.some((line) => getOverlapY(line.box, box) > 0);
  return getFraction(continuations, hasNeighbour) > 0.6;
}

function canHoldProse(items) {
  return countMatches(items, isLowerCaseWord) >= 2 * MIN_PROSE_LINE_COUNT;
}

function separatesTextColumns({ items, leftItems, rightItems }, page) {
  if (!canHoldProse(items)) return false;
  const left = describeSide(leftItems, -1, page);
  const right = describeSide(rightItems, 0, page);
  if (left.prose.length > 0 && right.prose.length > 0) {
    return left.labelledLineCount < Math.max(2, 0.25 * left.prose.length);
  }
  if (left.prose.length > 0) return isIndependentOfProse(right, left);
  return right.prose.length > 0 && isIndependentOfProse(left, right);
}

/** Drops a running header or footer that a blank band separates from the columns. */
function trimMargins(items, page) {
  const bands = splitAtBlankBands(items, page.textHeight);
  const isTall = (band) => getHeight(getBounds(band)) > 2.5 * page.textHeight;
  if (!bands.some(isTall)) return items;
  return bands.slice(bands.findIndex(isTall), bands.findLastIndex(isTall) + 1).flat();
}

const crossesStrip = ({ box }, { left, right }) => box.left < right && box.right > left;

/** The runs of consecutive items that do not cross `strip`. */
function splitAtCrossings(items, strip) {
  const groups = [[]];
  for (const item of items) {
    if (crossesStrip(item, strip)) groups.push([]);
    else groups.at(-1).push(item);
  }
  return groups;
}

/** The stretches of the vertical strip to the left of `x` that no item or ruling crosses. */
function listGutters(items, x, page) {
  const strip = { left: x - MIN_GUTTER_WIDTH * page.textHeight, right: x };
  const rulings = page.rulings.horizontal
    .map(({ position, start, end }) => ({
      box: { left: start, right: end, top: position, bottom: position },
    }))
    .filter((ruling) => crossesStrip(ruling, strip));
  return splitAtCrossings(sortBy([...items, ...rulings], getItemCenterY), strip)
    .filter((group) => group.length > 3 * MIN_PROSE_LINE_COUNT)
    .map((group) => trimMargins(group, page))
    .map((group) => ({
      items: group,
      leftItems: group.filter(({ box }) => box.left < x),
      rightItems: group.filter(({ box }) => box.left >= x),
    }))
    .filter(({ leftItems, rightItems }) => leftItems.length > 0 && rightItems.length > 0);
}

/** A gutter lies directly before or after a column of long lines. */
function listGutterPositions(items, page) {
  const margin = 0.2 * page.textHeight;
  const longPhrases = groupLines(items.filter(isWord), page)
    .flatMap((line) => line.phrases)
    .filter(({ box }) => getWidth(box) > MIN_PROSE_WIDTH * page.textHeight);
  const clusterEdges = (side) =>
    groupConsecutive(
      sortBy(
        longPhrases.map(({ box }) => box[side]),
        Number,
      ),
      (x, group) => x - group.at(-1) < page.textHeight,
    ).filter((group) => group.length >= 3);
  return [
    ...clusterEdges("left").map((group) => group[0] - margin),
    ...clusterEdges("right").map(
      (group) => group.at(-1) + margin + MIN_GUTTER_WIDTH * page.textHeight,
    ),
  ];
}

function splitItems(items, page) {
  if (!canHoldProse(items)) return items.length > 0 ? [items] : [];
  // Sorted once, so that the sort for each gutter has little to do.
  const sortedItems = sortBy(items, getItemCenterY);
  const gutters = listGutterPositions(items, page)
    .flatMap((x) => listGutters(sortedItems, x, page))
    .filter((gutter) => separatesTextColumns(gutter, page));
  const gutter = findMaximum(gutters, (candidate) => candidate.items.length);
  if (!gutter) return [items];

  const middle = getCenterY(getBounds(gutter.items));
  const others = excludeItems(items, gutter.items);
  const above = others.filter(({ box }) => getCenterY(box) < middle);
  const parts = [above, gutter.leftItems, gutter.rightItems, excludeItems(others, above)];
  return parts.flatMap((part) => splitItems(part, page));
}

/**
 * Splits the page at the gutters beside columns of prose.
 *
 * @returns {Zone[]} In reading order.
 */
export function splitZones(words, floats, page) {
  return splitItems([...words, ...floats], page).map((items) => ({
    words: items.filter(isWord),
    floats: items.filter((item) => !isWord(item)),
  }));
}
