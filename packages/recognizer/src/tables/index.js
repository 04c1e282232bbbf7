/**
 * @typedef {object} Region
 * @property {import("../pageContent.js").Word[]} words
 * @property {import("../pageContent.js").Box} [frame] The extent of the rulings, if they form a grid.
 */

/**
 * @typedef {object} TableCell
 * @property {number} row
 * @property {number} column
 * @property {number} rowSpan
 * @property {number} columnSpan
 * @property {import("../layout/lines.js").Phrase[]} fragments The cell's lines of text.
 */

/**
 * @typedef {object} Table
 * @property {"table"} type
 * @property {import("../pageContent.js").Box} box
 * @property {import("../pageContent.js").Word[]} words
 * @property {import("../pageContent.js").Box} [frame]
 * @property {number[]} columnEdges
 * @property {number[]} rowEdges
 * @property {number} headerRowCount
 * @property {Array<TableCell & {box: import("../pageContent.js").Box, borders: string[]}>} cells
 *   In row order. They cover every position once.
 */

export { findAlignedTables } from "./alignedTables.js";
export { joinContinuedTables } from "./continuation.js";
export { findRuledTables } from "./ruledTables.js";
