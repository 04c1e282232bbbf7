import { getHeight, getOverlapX, getWidth } from "../image/box.js";
import { findMaximum } from "../image/statistics.js";
import { createPhrase, listWords, splitPhrase } from "../layout/lines.js";
import { createRange, groupConsecutive, listPairs } from "../layout/sequences.js";
import { isValue, startsInLowerCase } from "../layout/tokens.js";
import { isAlignedWithStrip, listOverlappedStrips } from "./strips.js";

/**
 * The part of one line that lies in one cell.
 *
 * @typedef {import("../layout/lines.js").Phrase & {column: number, columnSpan: number}} Fragment
 */

/** The extent that belongs to a column for certain: up to its rulings, or else its text. */
function getColumnExtent(columns, index) {
  const { start, end, box, rulings } = columns[index];
  return {
    left: rulings.length > 0 ? start : box.left,
    right: columns[index + 1]?.rulings.length > 0 ? end : box.right,
  };
}

function findNearestColumn(box, columns) {
  return findMaximum(createRange(0, columns.length), (index) =>
    getOverlapX(getColumnExtent(columns, index), box),
  );
}

/** The best way to cut a phrase into a part in `leftColumn` and a part after it. */
function findCut(phrase, leftColumn, rightColumn) {
  const height = getHeight(phrase.box);
  const cuts = phrase.words
    .slice(1)
    .map((word) => splitPhrase(phrase, word.box.left))
    .filter(
      ([left, right]) =>
        left &&
        left.box.right < rightColumn.box.left + 0.3 * height &&
        right.box.left > leftColumn.box.right - 0.3 * height,
    )
    .map(([left, right]) => ({
      left,
      right,
      gap: -getOverlapX(left.box, right.box) / height,
      alignedCount:
        Number(isAlignedWithStrip(left, leftColumn, 0.4 * height)) +
        Number(isAlignedWithStrip(right, rightColumn, 0.4 * height)),
    }));
  return findMaximum(
    cuts,
    ({ gap, alignedCount, right }) =>
      gap + 0.2 * (alignedCount - Number(startsInLowerCase(right.text))),
  );
}

/** Cuts a phrase that is the text of several close cells; leaves a spanning phrase whole. */
function cutPhrase(phrase, columns, isCellBoundary) {
  for (const [leftColumn, rightColumn] of listPairs(listOverlappedStrips(phrase, columns))) {
    const cut = findCut(phrase, leftColumn, rightColumn);
    if (!cut) continue;
    if (!isCellBoundary({ phrase, leftColumn, rightColumn, ...cut })) break;
    const remainingColumns = columns.slice(columns.indexOf(rightColumn));
    return [cut.left, ...cutPhrase(cut.right, remainingColumns, isCellBoundary)];
  }
  return [phrase];
}

function isBodyCellBoundary({ right, rightColumn, alignedCount }) {
  if (rightColumn.hasValues) return isValue(right.words[0].text) || isValue(right.text);
  return (
    alignedCount > 1 ||
    (rightColumn.rulings.length === 0 &&
      isAlignedWithStrip(right, rightColumn, 0.4 * getHeight(right.box)))
  );
}

function reachesInto(box, extent) {
  return getOverlapX(extent, box) > Math.min(0.7 * getHeight(box), 0.5 * getWidth(extent));
}

/** @returns {Fragment} It spans those of the indexes `freeColumns` that its text reaches into. */
function createFragment(pieces, freeColumns, columns) {
  const { words, text, box } = createPhrase(listWords(pieces));
  const covered = freeColumns.filter(
    (column) => column === pieces[0].column || reachesInto(box, getColumnExtent(columns, column)),
  );
  return { words, text, box, column: covered[0], columnSpan: covered.at(-1) + 1 - covered[0] };
}

/**
 * Distributes a line over the columns.
 *
 * @param {(cut: object) => boolean} [isCellBoundary] Whether a phrase that reaches into two columns
 *   is two cells.
 * @returns {Fragment[]} From left to right; no two share a column.
 */
export function createFragments(line, columns, isCellBoundary = isBodyCellBoundary) {
  const pieces = [];
  for (const phrase of line.phrases) {
    for (const { words, box } of cutPhrase(phrase, columns, isCellBoundary)) {
      pieces.push({ words, column: findNearestColumn(box, columns) });
    }
  }
  const groups = groupConsecutive(pieces, (piece, group) => piece.column <= group[0].column);

  const fragments = [];
  for (const [index, group] of groups.entries()) {
    const previous = fragments.at(-1);
    const freeColumns = createRange(
      previous ? previous.column + previous.columnSpan : 0,
      groups[index + 1]?.[0].column ?? columns.length,
    );
    fragments.push(createFragment(group, freeColumns, columns));
  }
  return fragments;
}

export function sharesColumn(first, second) {
  return (
    first.column < second.column + second.columnSpan &&
    second.column < first.column + first.columnSpan
  );
}
