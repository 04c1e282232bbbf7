/**
 * The workbook model. It is the `preview` of the API, the file that the app stores, and the input
 * of `writeXlsx`. All shapes are JSON-serializable, and no exported function mutates them.
 *
 * @typedef {object} Workbook
 * @property {number} version WORKBOOK_VERSION at the time of writing.
 * @property {Sheet[]} sheets
 */

/**
 * @typedef {object} Sheet
 * @property {string} name
 * @property {"table" | "text"} kind
 * @property {Cell[][]} rows `rows[r][c]` is the cell in row r and column c. Every position has a
 *   cell; those that a merge covers are empty.
 * @property {Merge[]} merges
 * @property {number[]} columnWidths In digit widths, as in XLSX.
 * @property {number[]} rowHeights In points.
 * @property {number} headerRowCount These rows are frozen.
 * @property {import("./recognizedPage.js").CellStyle[]} styles
 * @property {Notation[]} notations One for each column. Corrections are parsed with it.
 * @property {Figure[]} figures
 */

/**
 * @typedef {object} Cell
 * @property {string | number | null} v The value. A date or a time is its XLSX serial number.
 * @property {boolean} lowConf True if the cell has `flags`.
 * @property {string} [text] Display text, where `v` is a number.
 * @property {string} [format] XLSX number format, where `v` is a number.
 * @property {string} [formula] Such as `SUM(B2:B5)`. `v` is its cached value.
 * @property {Flag[]} [flags]
 * @property {boolean} [isReviewed] The user has confirmed or entered the value.
 * @property {number} [styleIndex] Index into the sheet's `styles`.
 * @property {{pageIndex: number, corners: import("./recognizedPage.js").Corners}} [source]
 */

/**
 * A reason to compare a cell with the page.
 *
 * @typedef {object} Flag
 * @property {"low_confidence" | "unreadable" | "irregular" | "ambiguous_number" | "ambiguous_date"
 *   | "column_sum" | "row_sum" | "product" | "balance"} reason `irregular` is a cell that is
 *   written unlike the rest of its column. The last four are arithmetic rules that do not hold.
 * @property {string} [computed] Display text of the result that the arithmetic rule gives.
 * @property {string} [printed] Display text of the result that the sheet has.
 */

/**
 * @typedef {object} Notation
 * @property {"." | ","} decimalSeparator
 * @property {"DMY" | "MDY"} dateOrder
 * @property {boolean} [isCode] The column holds identifiers, whose digits stay text.
 * @property {boolean} [isPast] No two-digit year is in the future, as with dates of birth.
 * @property {boolean} [omitsHours] `58:12` is minutes and seconds.
 */

/**
 * @typedef {object} Figure
 * @property {number} row The figure starts at column A of this row, which is as high as it.
 * @property {number} width Display width in points.
 * @property {number} height Display height in points.
 * @property {string} jpegBase64
 */

/** @typedef {{row: number, column: number, rowSpan: number, columnSpan: number}} Merge */

/** @typedef {{sheetIndex: number, row: number, column: number}} CellPosition */

/** Format version of the stored workbook model. */
export const WORKBOOK_VERSION = 1;

/** Font size in points of a cell whose style names none. */
export const DEFAULT_FONT_SIZE = 11;
