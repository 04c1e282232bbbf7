import { expandBox } from "../image/box.js";
import { getFraction } from "../image/statistics.js";
import { getBounds, joinLines, listWords } from "../layout/lines.js";
import { createRange } from "../layout/sequences.js";
import { isValue } from "../layout/tokens.js";

const MIN_COLUMN_COUNT = 2;
// Totals fill only the right columns of the last rows of one table.
const MAX_TOTAL_ROW_COUNT = 4;

/** Whether each side has a ruling along its whole width, and none crosses the gap between them. */
function hasSeparateRulings(table, leftBox, rightBox, page) {
  const { top, bottom } = expandBox(table.box, page.textHeight);
  const rulings = page.rulings.horizontal.filter(
    ({ position }) => position > top && position < bottom,
  );
  const isSpanned = (left, right) =>
    rulings.some(
      ({ start, end }) => start < left + page.textHeight && end > right - page.textHeight,
    );
  return (
    isSpanned(leftBox.left, leftBox.right) &&
    isSpanned(rightBox.left, rightBox.right) &&
    !isSpanned(leftBox.right - 2 * page.textHeight, rightBox.left + 2 * page.textHeight)
  );
}

/** Whether labels follow values across the gap, and the two sides have different rows. */
function hasSeparateRows(leftCells, rightCells, column) {
  const getValueFraction = (cells, index) =>
    getFraction(
      cells.filter((cell) => cell.column === index),
      (cell) => isValue(joinLines(cell.fragments)),
    );
  const [leftRows, rightRows] = [leftCells, rightCells].map((cells) => [
    ...new Set(cells.map(({ row }) => row)),
  ]);
  const isContiguous = (rows) => rows.at(-1) - rows[0] === rows.length - 1;
  return (
    createRange(0, column).some((index) => getValueFraction(leftCells, index) < 0.4) &&
    getValueFraction(leftCells, column - 1) > 0.6 &&
    getValueFraction(rightCells, column) < 0.4 &&
    getValueFraction(rightCells, rightCells.at(-1).column) > 0.6 &&
    [leftRows, rightRows].every(isContiguous) &&
    (leftRows.length > rightRows.length + 1 ||
      rightRows.length > leftRows.length + MAX_TOTAL_ROW_COUNT)
  );
}

/**
 * Detects that an aligned region is two tables that stand side by side.
 *
 * @returns {import("../pageContent.js").Word[][] | null} The words of the left and the right table.
 */
export function splitSideBySide(table, page) {
  const cells = table.cells.filter((cell) => cell.fragments.length > 0);
  for (const column of createRange(MIN_COLUMN_COUNT, table.columnEdges.length - MIN_COLUMN_COUNT)) {
    const leftCells = cells.filter((cell) => cell.column + cell.columnSpan <= column);
    const rightCells = cells.filter((cell) => cell.column >= column);
    const sides = [leftCells, rightCells].map((side) =>
      listWords(side.flatMap((cell) => cell.fragments)),
    );
    if (
      leftCells.length + rightCells.length < cells.length ||
      sides.some((words) => words.length === 0)
    )
      continue;
    if (
      hasSeparateRulings(table, ...sides.map(getBounds), page) ||
      hasSeparateRows(leftCells, rightCells, column)
    ) {
      return sides;
    }
  }
  return null;
}
