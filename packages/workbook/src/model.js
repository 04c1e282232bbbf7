/**
 * The workbook model. It is the `preview` of the API, the file that the app stores, and the input
 * of `writeXlsx`. All shapes are JSON-serializable.
 *
 * @typedef {object} Workbook
 * @property {number} version WORKBOOK_VERSION at the time of writing.
 * @property {Sheet[]} sheets
 */

/**
 * @typedef {object} Sheet
 * @property {string} name
 * @property {"table" | "text"} kind
 * @property {Cell[][]} rows `rows[r][c]` is the cell in row r and column c.
 * @property {Array<{row: number, column: number, rowSpan: number, columnSpan: number}>} merges
 * @property {number[]} columnWidths In characters, as in XLSX.
 * @property {number[]} rowHeights In points.
 * @property {number} headerRowCount These rows are frozen.
 */

/**
 * @typedef {object} Cell
 * @property {string | number | null} v The value. A date or a time is its XLSX serial number.
 * @property {boolean} lowConf
 * @property {string} [text] Display text, where `v` is a number.
 * @property {string} [format] XLSX number format, where `v` is a number.
 * @property {import("./recognizedPage.js").CellStyle} [style]
 * @property {{pageIndex: number, corners: import("./recognizedPage.js").Corners}} [source]
 */

/** Format version of the stored workbook model. */
export const WORKBOOK_VERSION = 1;
