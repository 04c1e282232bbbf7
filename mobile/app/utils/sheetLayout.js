import { DEFAULT_FONT_SIZE, fitSheetToWidth } from "@quadrille/workbook";
import { TOUCH_TARGET_SIZE } from "../theme";

/** The workbook's 11 pt text is drawn at 13 pt, before the system's text scale. */
const BASE_SCALE = 13 / DEFAULT_FONT_SIZE;
/** A digit of the system typeface at the workbook's font size, in workbook points. */
const DIGIT_WIDTH = 6.5;
const HEADER_HEIGHT = 22;
const ROW_NUMBER_PADDING = 9;
/** A larger table keeps its own widths, because fitting it to the screen measures every cell. */
const MAX_FITTED_CELL_COUNT = 1500;

/** Returns the start of each size, followed by their total. */
function accumulateOffsets(sizes, scale) {
  const offsets = [0];
  for (const size of sizes) {
    offsets.push(offsets.at(-1) + Math.max(TOUCH_TARGET_SIZE, Math.floor(size * scale)));
  }
  return offsets;
}

/**
 * Returns the geometry of a sheet's grid, in points. `scale` converts workbook points to them.
 * The offsets exclude the row numbers and the column letters. Filler rows follow a short sheet, down
 * to the end of the viewport.
 */
export function createSheetLayout(sheet, viewport, fontScale) {
  const scale = BASE_SCALE * fontScale;
  const digitWidth = DIGIT_WIDTH * scale;
  const rowNumberLength = Math.max(2, String(sheet.rows.length).length);
  const rowNumberWidth = Math.ceil(rowNumberLength * digitWidth + ROW_NUMBER_PADDING * scale);
  const isFitted =
    sheet.kind === "text" || sheet.rows.length * sheet.columnWidths.length <= MAX_FITTED_CELL_COUNT;
  const { columnWidths, rowHeights } = isFitted
    ? fitSheetToWidth(sheet, (viewport.width - rowNumberWidth) / digitWidth)
    : sheet;
  const headerHeight = Math.ceil(HEADER_HEIGHT * scale);
  const columnOffsets = accumulateOffsets(columnWidths, digitWidth);
  const rowOffsets = accumulateOffsets(rowHeights, scale);
  const contentHeight = Math.max(rowOffsets.at(-1), viewport.height - headerHeight);
  while (rowOffsets.at(-1) < contentHeight) rowOffsets.push(rowOffsets.at(-1) + TOUCH_TARGET_SIZE);
  return { scale, rowNumberWidth, headerHeight, contentHeight, columnOffsets, rowOffsets };
}

/** Returns the index of the row or column that contains `offset`, clamped to the sheet. */
function findIndex(offsets, offset) {
  let low = 0;
  let high = offsets.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (offsets[middle] <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the indexes of the rows or columns that overlap the span from `start` to `end`. */
export function listIndexesBetween(offsets, { start, end }) {
  const first = findIndex(offsets, start);
  return Array.from({ length: findIndex(offsets, end) - first + 1 }, (_, index) => first + index);
}

function containsIndex(start, span, index) {
  return start <= index && index < start + span;
}

function listMergesInRow(sheet, row) {
  return sheet.merges.filter((merge) => containsIndex(merge.row, merge.rowSpan, row));
}

/** Returns `rows`, preceded by the earlier rows from which a merge reaches into them. */
export function addMergeRows(sheet, rows) {
  return [...new Set([...listMergesInRow(sheet, rows[0]).map(({ row }) => row), ...rows])];
}

/** Returns the areas that start in `row` and overlap the given columns. A merge is one area. */
export function listRowAreas(sheet, row, firstColumn, lastColumn) {
  const merges = listMergesInRow(sheet, row);
  const areas = new Set();
  for (let column = firstColumn; column <= lastColumn; column += 1) {
    const merge = merges.find((area) => containsIndex(area.column, area.columnSpan, column));
    areas.add(merge ?? { row, column, rowSpan: 1, columnSpan: 1 });
  }
  return [...areas].filter((area) => area.row === row);
}

export function getAreaFrame({ columnOffsets, rowOffsets }, { row, column, rowSpan, columnSpan }) {
  return {
    left: columnOffsets[column],
    top: rowOffsets[row],
    width: columnOffsets[column + columnSpan] - columnOffsets[column],
    height: rowOffsets[row + rowSpan] - rowOffsets[row],
  };
}
