import { sumValues } from "../arrays.js";
import { getCellStyle, getCellText } from "../cells.js";
import { DEFAULT_FONT_SIZE } from "../model.js";
import { countLines, measureText } from "./textMetrics.js";

/** The limits of XLSX, in digit widths and in points. */
const MAX_COLUMN_WIDTH = 255;
export const MAX_ROW_HEIGHT = 409;

export const MIN_COLUMN_WIDTH = 5;
export const MIN_ROW_HEIGHT = 18;

/** Text that is wider than this, in digit widths, wraps instead of widening its column. */
const MAX_UNWRAPPED_WIDTH = 60;
/** Room for a substituted font, which would otherwise show a number as "###". */
const WIDTH_SAFETY_FACTOR = 1.08;
const HORIZONTAL_PADDING = 1.5;
/** Spreadsheet programs indent by 1.3 to 2 digit widths a step, and the app by one font size. */
const INDENT_WIDTH = 2.1;
const VERTICAL_PADDING = 3.5;
const LINE_HEIGHT_FACTOR = 1.3;
/** A wrapped cell widens its column to stay near this line count, well within MAX_ROW_HEIGHT. */
const MAX_LINE_COUNT = 20;
/** A wrapped cell is this many digits wide for each of its lines, up to MAX_BLOCK_WIDTH. */
const MIN_WIDTH_PER_LINE = 6;
const MAX_BLOCK_WIDTH = 28;

const getPadding = ({ indent = 0 }) => HORIZONTAL_PADDING + indent * INDENT_WIDTH;

/** Enlarges `sizes[start]` to `sizes[start + count - 1]` equally, until they add up to `total`. */
function growSpan(sizes, start, count, total, maxSize) {
  const deficit = total - sumValues(sizes.slice(start, start + count));
  if (deficit <= 0) return;
  for (let index = start; index < start + count; index += 1) {
    sizes[index] = Math.min(maxSize, Math.ceil(sizes[index] + deficit / count));
  }
}

function measureMinWidth(text, style, maxLineCount) {
  const width = measureText(text, style);
  if (!style.wrap) return width;
  const wordWidths = text.split(" ").map((word) => measureText(word, style));
  const blockWidth = Math.min(width, Math.sqrt(width * MIN_WIDTH_PER_LINE));
  return Math.max(
    width / maxLineCount,
    Math.min(MAX_BLOCK_WIDTH, Math.max(blockWidth, ...wordWidths)),
  );
}

/** Returns true if `text` is too long for one line of a cell. */
export function needsWrapping(text, style) {
  return measureText(text, style) > MAX_UNWRAPPED_WIDTH;
}

/** Returns the area, text and style of each cell with text. Merged cells are last. */
function listContents(sheet, positions) {
  const mergeByCell = new Map(
    sheet.merges.map((merge) => [sheet.rows[merge.row][merge.column], merge]),
  );
  return positions
    .map(({ row, column }) => {
      const cell = sheet.rows[row][column];
      const area = mergeByCell.get(cell) ?? { row, column, rowSpan: 1, columnSpan: 1 };
      return {
        area,
        text: getCellText(cell),
        isText: typeof cell.v === "string",
        style: getCellStyle(sheet, cell),
      };
    })
    .filter(({ text }) => text !== "")
    .sort((first, second) => first.area.columnSpan - second.area.columnSpan);
}

function fitColumnWidths(minWidths, contents, maxLineCount) {
  const columnWidths = [...minWidths];
  for (const { area, text, style } of contents) {
    const width =
      measureMinWidth(text, style, maxLineCount) * WIDTH_SAFETY_FACTOR + getPadding(style);
    growSpan(columnWidths, area.column, area.columnSpan, width, MAX_COLUMN_WIDTH);
  }
  return columnWidths;
}

function fitRowHeights(minHeights, columnWidths, contents, maxHeight) {
  const rowHeights = [...minHeights];
  for (const { area, text, style } of contents) {
    const width = sumValues(columnWidths.slice(area.column, area.column + area.columnSpan));
    const lineCount = style.wrap ? countLines(text, style, width - getPadding(style)) : 1;
    const lineHeight = (style.fontSize ?? DEFAULT_FONT_SIZE) * LINE_HEIGHT_FACTOR;
    growSpan(
      rowHeights,
      area.row,
      area.rowSpan,
      lineCount * lineHeight + VERTICAL_PADDING,
      maxHeight,
    );
  }
  return rowHeights;
}

/**
 * Returns `sheet` with its columns and rows enlarged so that no cell at `positions` is clipped.
 *
 * @param {import("../model.js").Sheet} sheet
 * @param {Array<{row: number, column: number}>} positions
 */
export function fitDimensions(sheet, positions) {
  const contents = listContents(sheet, positions);
  const columnWidths = fitColumnWidths(sheet.columnWidths, contents, MAX_LINE_COUNT);
  const rowHeights = fitRowHeights(sheet.rowHeights, columnWidths, contents, MAX_ROW_HEIGHT);
  return { ...sheet, columnWidths, rowHeights };
}

/**
 * Lays a sheet out for a narrow screen: its columns shrink towards a total of `width` digit widths,
 * as far as their text allows, and all text wraps. The result is for display only.
 *
 * @param {import("../model.js").Sheet} sheet
 * @param {number} width
 * @returns {import("../model.js").Sheet}
 */
export function fitSheetToWidth(sheet, width) {
  const positions = sheet.rows.flatMap((cells, row) => cells.map((_, column) => ({ row, column })));
  const contents = listContents(sheet, positions).map((content) =>
    content.isText ? { ...content, style: { ...content.style, wrap: true } } : content,
  );
  const minWidths = fitColumnWidths(
    sheet.columnWidths.map(() => MIN_COLUMN_WIDTH),
    contents,
    Infinity,
  );
  // Spare width goes to the columns that have shrunk most.
  const spareWidth = Math.max(0, width - sumValues(minWidths));
  const weights = minWidths.map((minWidth, column) =>
    Math.max(1, sheet.columnWidths[column] - minWidth),
  );
  const columnWidths = minWidths.map(
    (minWidth, column) => minWidth + (spareWidth * weights[column]) / sumValues(weights),
  );
  const rowHeights = fitRowHeights(sheet.rowHeights, columnWidths, contents, Infinity);
  return { ...sheet, columnWidths, rowHeights };
}
