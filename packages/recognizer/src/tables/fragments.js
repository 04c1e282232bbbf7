import { getHeight, getOverlapX, getWidth } from "../image/box.js";
import { findMaximum } from "../image/statistics.js";
import { createPhrase } from "../layout/lines.js";
import { createRange, groupConsecutive } from "../layout/sequences.js";
import { isValue } from "../layout/tokens.js";
import { isAlignedWithStrip } from "./strips.js";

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

/** Cuts a phrase that is the text of several close cells; leaves a spanning phrase whole. */
function cutPhrase(phrase, columns, isLeafHeader) {
  const pieces = groupConsecutive(
    phrase.words,
    (word, group) =>
      findNearestColumn(word.box, columns) === findNearestColumn(group[0].box, columns),
  ).map(createPhrase);
  if (pieces.length === 1) return pieces;
  const isCell = (piece) => {
    const index = findNearestColumn(piece.box, columns);
    const entersOtherColumn = columns.some(
      (column, otherIndex) =>
        otherIndex !== index && getOverlapX(column.box, piece.box) > 0.3 * getHeight(piece.box),
    );
    if (entersOtherColumn) return false;
    return isLeafHeader || isAlignedWithStrip(piece, columns[index], 0.4 * getHeight(piece.box));
  };
  const isValueCell = (piece) =>
    isValue(piece.text) && columns[findNearestColumn(piece.box, columns)].hasValues;
  return pieces.every(isCell) || pieces.every(isValueCell) ? pieces : [phrase];
}

/**
 * Distributes a line over the columns.
 *
 * @param {(phrase: import("../layout/lines.js").Phrase) => boolean} [isLeafHeader] Whether a phrase
 *   is a header with no other header below it, and is therefore unlikely to span columns.
 * @returns {Fragment[]} From left to right; no two share a column.
 */
export function createFragments(line, columns, isLeafHeader = () => false) {
  const pieces = line.phrases.flatMap((phrase) => cutPhrase(phrase, columns, isLeafHeader(phrase)));
  const phrases = groupConsecutive(
    pieces,
    (piece, group) =>
      findNearestColumn(piece.box, columns) <= findNearestColumn(group[0].box, columns),
  ).map((group) => ({
    ...createPhrase(group.flatMap((piece) => piece.words)),
    column: findNearestColumn(group[0].box, columns),
  }));

  let firstFreeColumn = 0;
  return phrases.map((phrase, index) => {
    const isCovered = (column) => {
      const extent = getColumnExtent(columns, column);
      const minOverlap = Math.min(0.7 * getHeight(phrase.box), 0.5 * getWidth(extent));
      return column === phrase.column || getOverlapX(extent, phrase.box) > minOverlap;
    };
    const covered = createRange(
      firstFreeColumn,
      phrases[index + 1]?.column ?? columns.length,
    ).filter(isCovered);
    firstFreeColumn = covered.at(-1) + 1;
    return { ...phrase, column: covered[0], columnSpan: firstFreeColumn - covered[0] };
  });
}

export function sharesColumn(first, second) {
  return (
    first.column < second.column + second.columnSpan &&
    second.column < first.column + first.columnSpan
  );
}
