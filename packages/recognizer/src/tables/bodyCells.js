import { expandBox, getBounds, getCenterY, getOverlapY } from "../image/box.js";
import { getMedian, getSum, groupBy, sortBy } from "../image/statistics.js";
import { createPhrase, getTextHeight, listWords } from "../layout/lines.js";
import { countMatches, groupConnected, listPairs } from "../layout/sequences.js";
import { isAmount, isListMarker, startsInLowerCase } from "../layout/tokens.js";
import { createFragments, sharesColumn } from "./fragments.js";
import { getCoverage, groupRulings, listRulingsInBox } from "./rulingCoverage.js";
import { coversValue, isBracketed, listValues, measureRowGap } from "./tableLines.js";
import { groupWrappedLines } from "./wrapping.js";

// In text heights: the largest distance between the lines of a wrapped cell in a ruled table.
const MAX_WRAP_PITCH = 1.5;
// A label in a narrow column can wrap into fewer lines of one word.
const MIN_KEYED_ROW_COUNT = 6;

function hasColumnRulings(columns) {
  return columns.some((column) => column.rulings.length > 0);
}

/** The positions of the rulings that separate rows, as opposed to underlines. */
function findRowRulings(box, columns, textHeight, page) {
  const inner = listRulingsInBox(expandBox(box, 0, -0.6 * textHeight), page);
  const ruledColumns = columns.filter((column, index) =>
    hasColumnRulings(columns.slice(index, index + 2)),
  );
  return groupRulings(inner, textHeight)
    .filter(
      ({ rulings }) =>
        getCoverage(rulings, box.left, box.right) > 0.5 ||
        ruledColumns.some(({ start, end }) => getCoverage(rulings, start, end) > 0.95),
    )
    .map(({ position }) => position);
}

/** The lines above the first of the ascending `positions`, between each two, and below the last. */
function divideLines(lines, positions) {
  const bandTops = [-Infinity, ...positions];
  const bands = bandTops.map(() => []);
  const getBandIndex = ({ box }) => bandTops.findLastIndex((top) => top <= getCenterY(box));
  for (const line of lines) {
    for (const [index, fragments] of groupBy(line.fragments, getBandIndex)) {
      bands[index].push({ fragments, box: createPhrase(listWords(fragments)).box });
    }
  }
  return bands;
}

/** A value in brackets annotates the one above it, but is negative in a column where it comes first. */
function findSignedColumns(bands, columns) {
  const firstValues = bands.flatMap((lines) => {
    const values = lines.flatMap((line) => listValues(line, columns));
    return Array.from(groupBy(values, ({ column }) => column).values(), ([first]) => first);
  });
  return new Set(firstValues.filter(isBracketed).map(({ column }) => column));
}

/** A row that is evidently complete: it has a label and a value, an amount, or several values. */
function isRecord(rowLines, columns, signedColumns) {
  const values = rowLines
    .flatMap((line) => listValues(line, columns))
    .filter((value) => !isBracketed(value) || signedColumns.has(value.column));
  const usedColumns = new Set(
    rowLines.flatMap((line) => line.fragments.map(({ column }) => column)),
  );
  return (
    usedColumns.size > 1 &&
    values.some(({ text }) => values.length > 1 || usedColumns.has(0) || isAmount(text))
  );
}

/** Many lines that start with a one-word cell are rows, since wrapped text fills its lines. */
function isKeyedList(rows) {
  const hasKey = ([{ fragments }]) =>
    fragments.length > 1 && fragments[0].words.length === 1 && !isListMarker(fragments[0].text);
  return countMatches(rows, hasKey) >= Math.max(MIN_KEYED_ROW_COUNT, 0.6 * rows.length);
}

/** Whether the rows of a band are spaced like the bands, so that a ruling between them has faded. */
function lacksRuling(rows, bands, textHeight) {
  const listPitches = (groups) =>
    listPairs(groups).map(
      ([upper, lower]) => (getCenterY(lower[0].box) - getCenterY(upper.at(-1).box)) / textHeight,
    );
  const areFull = rows.length > 2 && rows.every(([{ fragments }]) => fragments.length > 3);
  const minPitch = Math.max(areFull ? 0 : MAX_WRAP_PITCH, getMedian(listPitches(bands)) - 0.2);
  const startsRow = (lines, index) =>
    index === 0 ||
    (lines.some(({ fragments }) => fragments[0].column === 0) &&
      !lines[0].fragments.some(({ text }) => startsInLowerCase(text)));
  const endsWithLabel = rows.at(-1).every(({ fragments }) => fragments.at(-1).column === 0);
  return (
    !endsWithLabel && rows.every(startsRow) && listPitches(rows).every((pitch) => pitch > minPitch)
  );
}

/** Where rulings separate most rows, the lines between two rulings are one row. */
function groupRows(bands, table) {
  const rowsByBand = bands.map((lines) => groupWrappedLines(lines, table));
  const signedColumns = findSignedColumns(bands, table.columns);
  const hasRecords = (rows) =>
    isKeyedList(rows) ||
    countMatches(rows, (row) => isRecord(row, table.columns, signedColumns)) > 1;
  const unruledRowCount = getSum(rowsByBand.filter(hasRecords).map((rows) => rows.length));
  const filledBands = bands.filter((lines) => lines.length > 0);
  const minBandCount = hasColumnRulings(table.columns) ? 2 : 3;
  const isRuledByRow = filledBands.length >= minBandCount && unruledRowCount < filledBands.length;
  const isOneRow = (rows) =>
    isRuledByRow &&
    !hasRecords(rows) &&
    !coversValue(rows.flat(), table.columns) &&
    !lacksRuling(rows, filledBands, table.textHeight);
  return rowsByBand.map((rows) => (rows.length <= 1 || isOneRow(rows) ? [rows.flat()] : rows));
}

function createRowCells(rowLines, row) {
  const fragments = rowLines.flatMap((line) => line.fragments);
  return groupConnected(fragments, sharesColumn).map((group) => {
    const column = Math.min(...group.map((fragment) => fragment.column));
    const end = Math.max(...group.map((fragment) => fragment.column + fragment.columnSpan));
    const ordered = sortBy(group, (fragment) => fragments.indexOf(fragment));
    return { row, rowSpan: 1, column, columnSpan: end - column, fragments: ordered };
  });
}

/**
 * Arranges the body lines in rows of cells.
 *
 * @returns {{cells: import("./index.js").TableCell[], innerEdges: number[]}}
 */
export function buildBody(bodyLines, box, columns, page) {
  const lines = bodyLines.map((line) => ({
    box: line.box,
    fragments: createFragments(line, columns),
  }));
  const textHeight = getTextHeight(lines);
  const rulingPositions = findRowRulings(box, columns, textHeight, page);
  const linesByBand = divideLines(lines, rulingPositions);
  // A blank row of a form is kept; a blank band elsewhere is only spacing.
  const bands = listPairs([-Infinity, ...rulingPositions, Infinity])
    .map(([top, bottom], index) => ({ top, bottom, lines: linesByBand[index] }))
    .filter(
      (band) =>
        band.lines.length > 0 ||
        (hasColumnRulings(columns) && getOverlapY(band, box) > 1.1 * textHeight),
    );

  const table = { columns, textHeight, ...measureRowGap(lines, columns, textHeight) };
  const rows = groupRows(
    bands.map((band) => band.lines),
    table,
  ).flatMap((bandRows, bandIndex) =>
    bandRows.map((rowLines, index) => ({
      lines: rowLines,
      top:
        index === 0
          ? bands[bandIndex].top
          : (getBounds(bandRows[index - 1]).bottom + getBounds(rowLines).top) / 2,
    })),
  );
  return {
    cells: rows.flatMap((row, index) => createRowCells(row.lines, index)),
    innerEdges: rows.slice(1).map((row) => row.top),
  };
}
