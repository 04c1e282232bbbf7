import { getFormatInfo } from "numfmt";

import { roundToDecimals } from "../arithmetic/equations.js";
import { formatValue } from "../arithmetic/formulas.js";
import { countMatches } from "../arrays.js";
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
  return countMatches(formats, (format) => format === median) > formats.length / 2
    ? median
    : undefined;
}

/** Text that could have been typed was kept as text on purpose, as an invoice number is. */
function isCode({ v }, notation) {
  return notation.isCode || (typeof v === "string" && listReadings(v).length > 0);
}

/** As in a spreadsheet, "12.5" becomes £12.50 among pounds and 12.5% among percentages. */
function applyFormat(reading, format) {
  const { isDate, isPercent, maxDecimals } = getFormatInfo(format);
  if (isDate || reading.decimalCount > maxDecimals) return null;
  const v = isPercent
    ? roundToDecimals(reading.value / 100, reading.decimalCount + 2)
    : reading.value;
  return { v, text: formatValue(v, format), format };
}

/**
 * Parses text that the user entered for a cell, in the notation of its column.
 *
 * @returns {Pick<import("../model.js").Cell, "v" | "text" | "format">}
 */
export function parseEnteredValue(sheet, { row, column }, text) {
  const cell = sheet.rows[row][column];
  const notation = sheet.notations[column];
  const reading = isCode(cell, notation) ? undefined : selectReading(listReadings(text), notation);
  const inheritsFormat =
    reading?.kind === "number" && row >= sheet.headerRowCount && BARE_NUMBER.test(text);
  const format = inheritsFormat && findFormat(sheet, cell, column);
  return (format && applyFormat(reading, format)) || createCellValue(text, reading);
}
