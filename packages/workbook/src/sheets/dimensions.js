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
const VERTICAL_PADDING = 3.5;
const LINE_HEIGHT_FACTOR = 1.3;
/** A wrapped cell widens its column to stay near this line count, well within MAX_ROW_HEIGHT. */
const MAX_LINE_COUNT = 20;

/** Enlarges `sizes[start]` to `sizes[start + count - 1]` equally, until they add up to `total`. */
function growSpan(sizes, start, count, total, maxSize) {
  const deficit = total - sumValues(sizes.slice(start, start + count));
  if (deficit <= 0) return;
  for (let index = start; index < start + count; index += 1) {
    sizes[index] = Math.min(maxSize, Math.ceil(sizes[index] + deficit / count));
  }
}

function measureMinWidth(text, style) {
  const width = measureText(text, style);
  if (!style.wrap) return width;
  const wordWidths = text.split(" ").map((word) => measureText(word, style));
  return Math.max(width / MAX_LINE_COUNT, Math.min(MAX_UNWRAPPED_WIDTH, Math.max(...wordWidths)));
}

/** Returns true if `text` is too long for one line of a cell. */
export function needsWrapping(text, style) {
  return measureText(text, style) > MAX_UNWRAPPED_WIDTH;
}

/**
 * Returns `sheet` with its columns and rows enlarged so that no cell of `areas` is clipped.
 *
 * @param {import("../model.js").Sheet} sheet
 * @param {import("../model.js").Merge[]} areas The position and the spans of each cell.
 */
export function fitDimensions(sheet, areas) {
  const columnWidths = [...sheet.columnWidths];
  const rowHeights = [...sheet.rowHeights];
  const contents = areas
    .map((area) => {
      const cell = sheet.rows[area.row][area.column];
      return { area, text: getCellText(cell), style: getCellStyle(sheet, cell) };
    })
    .filter(({ text }) => text !== "")
    .sort((first, second) => first.area.columnSpan - second.area.columnSpan);

  for (const { area, text, style } of contents) {
    const width = measureMinWidth(text, style) * WIDTH_SAFETY_FACTOR + HORIZONTAL_PADDING;
    growSpan(columnWidths, area.column, area.columnSpan, width, MAX_COLUMN_WIDTH);
  }
  for (const { area, text, style } of contents) {
    const width = sumValues(columnWidths.slice(area.column, area.column + area.columnSpan));
    const textWidth = (width - HORIZONTAL_PADDING) / WIDTH_SAFETY_FACTOR;
    const lineCount = style.wrap ? countLines(text, style, textWidth) : 1;
    const lineHeight = (style.fontSize ?? DEFAULT_FONT_SIZE) * LINE_HEIGHT_FACTOR;
    const height = lineCount * lineHeight + VERTICAL_PADDING;
    growSpan(rowHeights, area.row, area.rowSpan, height, MAX_ROW_HEIGHT);
  }
  return { ...sheet, columnWidths, rowHeights };
}
