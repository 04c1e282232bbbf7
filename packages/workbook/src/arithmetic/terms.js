import { DAY_SECONDS } from "../values/dates.js";
import { createElapsedFormat, describeFormat, formatValue } from "../values/numberFormats.js";
import { isTotalLabel } from "./labels.js";

/**
 * A cell that can take part in arithmetic.
 *
 * @typedef {object} Term
 * @property {number} row
 * @property {number} column
 * @property {import("../model.js").Cell} cell
 * @property {number} value Zero where `isUnparsed`. A duration is in seconds.
 * @property {number} decimalCount The printed precision of `value`: 3 for "12.5%".
 * @property {"number" | "percent" | "duration"} unit Only terms of one unit are added.
 * @property {boolean} isUnparsed The cell probably holds a number that was not read as one.
 */

/** Digits with at most two other characters, such as "12.5O" or "1,204*". */
const NEARLY_NUMERIC = /^(?=.*\d)[\d.,' ]*(?:[^\d.,' ][\d.,' ]*){0,2}$/;

/** A rule between columns is chosen from this many rows, and then applied to all. */
export const SAMPLE_ROW_COUNT = 24;

function createFormatReader() {
  const cache = new Map();
  return (format) => {
    if (!cache.has(format)) cache.set(format, describeFormat(format));
    return cache.get(format);
  };
}

function isUnparsedNumber({ v, flags = [] }) {
  if (v === null) return flags.some(({ reason }) => reason === "unreadable");
  return typeof v === "string" && NEARLY_NUMERIC.test(v);
}

/** Times are durations where the longest is labelled as a total. Others can be times of day. */
function holdsDurations(bodyRows, column, isTime) {
  const timeRows = bodyRows.filter((cells) => isTime(cells[column]));
  const maxValue = Math.max(...timeRows.map((cells) => cells[column].v));
  return timeRows
    .filter((cells) => cells[column].v === maxValue)
    .flatMap((cells) => cells.slice(0, column))
    .some(({ v }) => typeof v === "string" && isTotalLabel(v));
}

/**
 * @param {import("../model.js").Sheet} sheet
 * @returns {Array<Array<Term | null>>} By row and column. Headers, text and dates are null.
 */
export function createTermGrid(sheet) {
  const readFormat = createFormatReader();
  const isNumber = ({ v, format }) => typeof v === "number" && !readFormat(format).isDate;
  const isTime = ({ v, format }) => typeof v === "number" && readFormat(format).isTime;
  const bodyRows = sheet.rows.slice(sheet.headerRowCount);
  const columns = sheet.columnWidths.map((_, column) => ({
    hasNumbers: bodyRows.some((cells) => isNumber(cells[column])),
    hasDurations: holdsDurations(bodyRows, column, isTime),
  }));

  function readTerm(cell, row, column) {
    const { hasNumbers, hasDurations } = columns[column];
    if (row < sheet.headerRowCount || !(hasNumbers || hasDurations)) return null;
    if (isNumber(cell)) {
      const { decimalCount, isPercent } = readFormat(cell.format);
      const unit = isPercent ? "percent" : "number";
      return { row, column, cell, value: cell.v, decimalCount, unit, isUnparsed: false };
    }
    if (hasDurations && isTime(cell)) {
      const value = Math.round(cell.v * DAY_SECONDS);
      return { row, column, cell, value, decimalCount: 0, unit: "duration", isUnparsed: false };
    }
    if (!isUnparsedNumber(cell)) return null;
    return { row, column, cell, value: 0, decimalCount: 0, unit: "number", isUnparsed: true };
  }

  return sheet.rows.map((cells, row) => cells.map((cell, column) => readTerm(cell, row, column)));
}

/** Returns the text that the cell of `term` would display for `value`, which is in its unit. */
export function formatTermValue({ unit, cell }, value) {
  if (unit !== "duration") return formatValue(value, cell.format);
  return formatValue(value / DAY_SECONDS, createElapsedFormat(cell.format));
}

export function isParsed(term) {
  return term !== null && !term.isUnparsed;
}

/** Returns the indexes of the columns of `grid` that hold a number. */
export function listNumberColumns(grid) {
  return grid[0].flatMap((_, column) =>
    grid.some((terms) => isParsed(terms[column])) ? [column] : [],
  );
}

/** Returns the text cells of a row. */
export function listRowLabels(sheet, row) {
  return sheet.rows[row].filter(({ v }) => typeof v === "string").map(({ v }) => v);
}

/** Returns the text cells above the first number of a column. */
export function listColumnLabels(sheet, grid, column) {
  const firstNumberRow = grid.findIndex((terms) => isParsed(terms[column]));
  return sheet.rows
    .slice(0, Math.max(firstNumberRow, 0))
    .map((cells) => cells[column].v)
    .filter((value) => typeof value === "string");
}
