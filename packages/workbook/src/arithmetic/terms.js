import { getFormatInfo } from "numfmt";

/**
 * A cell that can take part in arithmetic.
 *
 * @typedef {object} Term
 * @property {number} row
 * @property {number} column
 * @property {import("../model.js").Cell} cell
 * @property {number} value Zero where `isUnparsed`.
 * @property {number} decimalCount The printed precision of `value`: 3 for "12.5%".
 * @property {boolean} isPercent
 * @property {boolean} isUnparsed The cell probably holds a number that was not read as one.
 */

/** Digits with at most two other characters, such as "12.5O" or "1,204*". */
const NEARLY_NUMERIC = /^(?=.*\d)[\d.,' ]*(?:[^\d.,' ][\d.,' ]*){0,2}$/;

/** A rule between columns is chosen from this many rows, and then applied to all. */
export const SAMPLE_ROW_COUNT = 24;

function createFormatReader() {
  const cache = new Map();
  return (format) => {
    if (!cache.has(format)) {
      const { isDate, isPercent, maxDecimals } = getFormatInfo(format);
      cache.set(format, { isDate, isPercent, decimalCount: maxDecimals + (isPercent ? 2 : 0) });
    }
    return cache.get(format);
  };
}

function isUnparsedNumber({ v, flags = [] }) {
  if (v === null) return flags.some(({ reason }) => reason === "unreadable");
  return typeof v === "string" && NEARLY_NUMERIC.test(v);
}

/**
 * @param {import("../model.js").Sheet} sheet
 * @returns {Array<Array<Term | null>>} By row and column. Headers, text and dates are null.
 */
export function createTermGrid(sheet) {
  const readFormat = createFormatReader();
  const isNumber = ({ v, format }) => typeof v === "number" && !readFormat(format).isDate;
  const bodyRows = sheet.rows.slice(sheet.headerRowCount);
  const hasNumbers = sheet.columnWidths.map((_, column) =>
    bodyRows.some((cells) => isNumber(cells[column])),
  );
  return sheet.rows.map((cells, row) =>
    cells.map((cell, column) => {
      if (row < sheet.headerRowCount || !hasNumbers[column]) return null;
      if (isNumber(cell)) {
        const { decimalCount, isPercent } = readFormat(cell.format);
        return { row, column, cell, value: cell.v, decimalCount, isPercent, isUnparsed: false };
      }
      if (!isUnparsedNumber(cell)) return null;
      return { row, column, cell, value: 0, decimalCount: 0, isPercent: false, isUnparsed: true };
    }),
  );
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
