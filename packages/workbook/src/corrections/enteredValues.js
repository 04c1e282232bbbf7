import { getFormatInfo } from "numfmt";

import { roundToDecimals } from "../arithmetic/equations.js";
import { formatValue } from "../arithmetic/formulas.js";
import { createCellValue, listReadings, selectReading } from "../values/readings.js";

/** Digits without a currency or a percent sign. */
const BARE_NUMBER = /^[-(]?[\d.,' ]+\)?$/;

/** Returns the format of the cell, else of the nearest number above it, else below it. */
function findColumnFormat(sheet, { row, column }) {
  if (sheet.kind === "text" || row < sheet.headerRowCount) return sheet.rows[row][column].format;
  const formats = sheet.rows.map((cells) => cells[column].format);
  return (
    formats.slice(sheet.headerRowCount, row + 1).findLast(Boolean) ??
    formats.slice(row).find(Boolean)
  );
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
export function parseEnteredValue(sheet, position, text) {
  const notation = sheet.notations[position.column];
  const reading = notation.isCode ? undefined : selectReading(listReadings(text), notation);
  const format =
    reading?.kind === "number" && BARE_NUMBER.test(text) && findColumnFormat(sheet, position);
  return (format && applyFormat(reading, format)) || createCellValue(text, reading);
}
