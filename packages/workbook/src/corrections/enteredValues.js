import { roundToDecimals } from "../arithmetic/equations.js";
import { countMatches } from "../arrays.js";
import { isMovedToPast } from "../values/dateContext.js";
import { describeFormat, extendDecimals, formatValue } from "../values/numberFormats.js";
import { createCellValue, listReadings, selectReading } from "../values/readings.js";

/** Digits without a currency, a percent sign or parentheses. */
const BARE_NUMBER = /^-?[\d.,' ]+$/;

/** A flagged cell may have been misread into its format, so its column's usual one counts. */
function findFormat(sheet, cell, column) {
  if (sheet.kind === "text" || (cell.format && !cell.lowConf)) return cell.format;
  const formats = sheet.rows
    .slice(sheet.headerRowCount)
    .map((cells) => cells[column].format)
    .filter(Boolean);
  // A format that more than half of the cells have is in the middle of the sorted list.
  const median = formats.sort()[Math.floor(formats.length / 2)];
  const isUsual = (isMatch) => countMatches(formats, isMatch) > formats.length / 2;
  if (isUsual((format) => format === median)) return median;
  return isUsual((format) => format.includes("%")) ? "0%" : undefined;
}

/** Text that could have been typed was kept as text on purpose, as an invoice number is. */
function isCode({ v }, notation) {
  return notation.isCode || (typeof v === "string" && listReadings(v).length > 0);
}

/** As in a spreadsheet, "12.5" becomes £12.50 among pounds and 12.5% among percentages. */
function applyFormat(reading, baseFormat) {
  const { isDate, isPercent } = describeFormat(baseFormat);
  if (isDate) return null;
  const decimalCount = reading.decimalCount + (isPercent ? 2 : 0);
  const v = isPercent ? roundToDecimals(reading.value / 100, decimalCount) : reading.value;
  const format = extendDecimals(baseFormat, decimalCount);
  return { v, text: formatValue(v, format), format };
}

/** Returns the reading of `text` in `cell`, whose row can have set its century, as in a form. */
export function readCellText(cell, text, notation) {
  const isPast = notation.isPast || isMovedToPast(cell);
  return selectReading(listReadings(text), { ...notation, isPast });
}

/**
 * Parses text that the user entered for a cell, in the notation of its column.
 *
 * @returns {Pick<import("../model.js").Cell, "v" | "text" | "format">}
 */
export function parseEnteredValue(sheet, { row, column }, text) {
  const cell = sheet.rows[row][column];
  const notation = sheet.notations[column];
  const reading = isCode(cell, notation) ? undefined : readCellText(cell, text, notation);
  const inheritsFormat =
    reading?.kind === "number" && row >= sheet.headerRowCount && BARE_NUMBER.test(text);
  const format = inheritsFormat && findFormat(sheet, cell, column);
  return (format && applyFormat(reading, format)) || createCellValue(text, reading);
}
