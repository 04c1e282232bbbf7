import { buildWorkbook, formatCellAddress } from "../index.js";
import { createTableBlock } from "./pages.js";

/** Options of `fc.assert` that make a property test repeatable. */
export const PROPERTY_OPTIONS = { seed: 20260304, numRuns: 150 };

/** Builds the workbook of one page with one table, followed by `otherBlocks`. */
export function buildTableWorkbook(rows, ...otherBlocks) {
  return buildWorkbook([{ blocks: [createTableBlock(rows), ...otherBlocks] }]);
}

export function buildSheet(rows, ...otherBlocks) {
  return buildTableWorkbook(rows, ...otherBlocks).sheets[0];
}

/** Returns the cells that `texts` become in a table of one column under `header`. */
export function buildColumn(header, texts, ...otherBlocks) {
  const rows = [header, ...texts].map((text) => [text]);
  return buildSheet(rows, ...otherBlocks)
    .rows.slice(1)
    .flat();
}

export function listValues(cells) {
  return cells.map(({ v }) => v);
}

function collectByAddress(sheet, selectValue) {
  const entries = sheet.rows.flatMap((cells, row) =>
    cells.map((cell, column) => [formatCellAddress({ row, column }), selectValue(cell)]),
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Returns the formulas of a sheet by cell address. */
export function collectFormulas(sheet) {
  return collectByAddress(sheet, ({ formula }) => formula);
}

/** Returns the flag reasons of a sheet by cell address. */
export function collectFlags(sheet) {
  return collectByAddress(sheet, ({ flags }) => flags?.map(({ reason }) => reason).join());
}
