import { getBounds, getCenterX, getCenterY, getHeight } from "../image/box.js";
import { findMaximum } from "../image/statistics.js";
import { getLineGap } from "../layout/lines.js";
import { createRange, listPairs } from "../layout/sequences.js";
import { hasOpenEnding, isValue, startsInLowerCase } from "../layout/tokens.js";
import { getEdgeIndex } from "./grid.js";

// A side is open below this ruled fraction. It is low, as a faint ruling is found only in parts.
const MAX_OPEN_COVERAGE = 0.35;
// In text heights. The edges of an unruled column are known only roughly.
const MAX_CENTER_OFFSET = 2;

const isOpen = (grid, range, side) => grid.getRuledFraction(range, side) < MAX_OPEN_COVERAGE;
const isSingleCell = (cells) => cells.length === 1;

function extendRange(range, side) {
  const { row, rowSpan, column, columnSpan } = range;
  return {
    row: side === "top" ? row - 1 : row,
    column: side === "left" ? column - 1 : column,
    rowSpan: side === "top" || side === "bottom" ? rowSpan + 1 : rowSpan,
    columnSpan: side === "left" || side === "right" ? columnSpan + 1 : columnSpan,
  };
}

/** Extends a cell on `sides` across each of `edgeIndexes` that has no ruling beside the cell. */
function findOpenRange(grid, cell, sides, edgeIndexes, isAllowed = () => true) {
  let range = cell;
  for (const side of sides) {
    while (
      edgeIndexes.includes(getEdgeIndex(range, side)) &&
      isOpen(grid, range, side) &&
      isAllowed(extendRange(range, side))
    ) {
      range = extendRange(range, side);
    }
  }
  return range;
}

/**
 * Whether cells that stand above each other are the lines of one wrapped text. Outside a grid, a
 * ruling that leaves out the labels is most often the line above a total.
 */
function isOneText(cells, hasColumnRulings) {
  return listPairs(cells).every(([upper, lower]) => {
    const [last, next] = [upper.fragments.at(-1), lower.fragments[0]];
    return (
      (hasColumnRulings || startsInLowerCase(next.text) || hasOpenEnding(last.text)) &&
      upper.column === lower.column &&
      upper.columnSpan === lower.columnSpan &&
      getLineGap(last, next) < (startsInLowerCase(next.text) ? 1.2 : 0.7) * getHeight(last.box) &&
      !(isValue(last.text) && isValue(next.text))
    );
  });
}

/** The columns that a section label heads, if it is centred on all of them or on the values. */
function findSectionRange(grid, cell, headerRowCount) {
  if (cell.row < headerRowCount || cell.row + cell.rowSpan === grid.rowCount || cell.column === 0)
    return cell;
  const createRowRange = (column) => ({ ...cell, column, columnSpan: grid.columnCount - column });
  if (isValue(cell.fragments[0].text) || grid.listCells(createRowRange(0)).length > 1) return cell;

  const { box } = cell.fragments[0];
  const getOffset = (range) => Math.abs(getCenterX(grid.getBox(range)) - getCenterX(box));
  const range = findMaximum([0, 1].map(createRowRange), (candidate) => -getOffset(candidate));
  const isAboveValues = grid
    .listCells({ ...cell, row: cell.row + cell.rowSpan, rowSpan: 1 })
    .some(({ fragments }) => isValue(fragments[0].text));
  return isAboveValues && getOffset(range) < MAX_CENTER_OFFSET * getHeight(box) ? range : cell;
}

/** The rows between the rulings above and below a label, if it is centred beside them. */
function findGroupRange(grid, cell, bodyRowEdges) {
  if (cell.column > 0 || isValue(cell.fragments[0].text)) return cell;
  const isFree = (range) => isSingleCell(grid.listCells(range));
  const range = findOpenRange(grid, cell, ["top", "bottom"], bodyRowEdges, isFree);
  if (range.rowSpan < 3 || isOpen(grid, range, "top") || isOpen(grid, range, "bottom")) return cell;
  const offset = getCenterY(grid.getBox(range)) - getCenterY(getBounds(cell.fragments));
  return Math.abs(offset) < 0.5 * getHeight(cell.fragments[0].box) ? range : cell;
}

function mergeRange(grid, cell, range, canMerge = isSingleCell) {
  if (range !== cell && canMerge(grid.listCells(range))) grid.addCell({ ...range, fragments: [] });
}

function extendHeaderCells(grid, headerRowCount, side) {
  const edgeIndexes = createRange(1, headerRowCount);
  const isFree = (range) => isSingleCell(grid.listCells(range));
  for (const cell of grid.listCells().filter(({ row }) => row < headerRowCount)) {
    mergeRange(grid, cell, findOpenRange(grid, cell, [side], edgeIndexes, isFree));
  }
}

/** Merges cells across the gaps in rulings, and extends headers and section labels over blank cells. */
export function mergeCells(grid, headerRowCount) {
  const { rowCount, columnCount } = grid;
  const ruledColumnEdges = createRange(1, columnCount).filter(
    (column) =>
      grid.getRuledFraction({ row: 0, rowSpan: rowCount, column, columnSpan: 1 }, "left") > 0.4,
  );
  const hasColumnRulings = ruledColumnEdges.length > 0;
  const minRowCoverage = hasColumnRulings ? 0.15 : 0.5;
  const ruledRowEdges = createRange(headerRowCount + 1, rowCount).filter(
    (row) =>
      grid.getRuledFraction({ row, rowSpan: 1, column: 0, columnSpan: columnCount }, "top") >
      minRowCoverage,
  );

  for (const cell of grid.listCells()) {
    mergeRange(grid, cell, findOpenRange(grid, cell, ["left", "right"], ruledColumnEdges));
  }
  for (const cell of grid.listCells()) {
    mergeRange(grid, cell, findOpenRange(grid, cell, ["top", "bottom"], ruledRowEdges), (cells) =>
      isOneText(cells, hasColumnRulings),
    );
  }
  const bodyRowEdges = createRange(headerRowCount + 1, rowCount);
  for (const cell of grid.listCells()) {
    mergeRange(grid, cell, findGroupRange(grid, cell, bodyRowEdges));
    mergeRange(grid, cell, findSectionRange(grid, cell, headerRowCount));
  }
  extendHeaderCells(grid, headerRowCount, "top");
  extendHeaderCells(grid, headerRowCount, "bottom");
}
