import { getBounds } from "../image/box.js";
import { groupBy } from "../image/statistics.js";
import { joinLines, listWords } from "../layout/lines.js";
import { decodeColumn } from "../ocr/index.js";
import { findObscuredCells } from "./obscuredCells.js";

/**
 * @typedef {object} Reading
 * @property {string} text
 * @property {number} confidence
 * @property {boolean} isHandwritten
 * @property {import("../pageContent.js").Word[]} words
 * @property {import("../pageContent.js").Box} box
 * @property {number} lineCount
 */

/** @returns {Reading} */
export function createReading(lines, box = getBounds(lines)) {
  const words = listWords(lines);
  return {
    text: joinLines(lines),
    confidence: Math.min(1, ...words.map(({ confidence }) => confidence)),
    isHandwritten: words.some(({ isHandwritten }) => isHandwritten),
    words,
    box,
    lineCount: lines.length,
  };
}

/**
 * The text of each cell, with ambiguous characters decided by the other cells of its column.
 *
 * @param {import("../tables/index.js").Table} table
 * @returns {Reading[]} One for each of `table.cells`.
 */
export function readCells(table, pageWords) {
  const { cells, headerRowCount } = table;
  const readingByCell = new Map();
  for (const cell of cells) readingByCell.set(cell, createReading(cell.fragments, cell.box));
  const bodyCells = cells.filter(
    ({ row, columnSpan, fragments }) =>
      row >= headerRowCount && columnSpan === 1 && fragments.length > 0,
  );
  for (const columnCells of groupBy(bodyCells, ({ column }) => column).values()) {
    const readings = columnCells.map((cell) => readingByCell.get(cell));
    decodeColumn(readings).forEach(({ text, confidence }, index) =>
      Object.assign(readings[index], { text, confidence }),
    );
  }
  for (const cell of findObscuredCells(table, pageWords)) readingByCell.get(cell).confidence = 0;
  return [...readingByCell.values()];
}
