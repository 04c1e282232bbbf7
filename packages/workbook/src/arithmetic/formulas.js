import { format as formatNumber } from "numfmt";

import { createRange, sumValues } from "../arrays.js";
import { formatCellAddress, parseCellAddress, replaceCells } from "../cells.js";
import { roundToDecimals } from "./equations.js";

/** The decimal digits that a spreadsheet number holds. */
const SIGNIFICANT_DIGITS = 15;

function listPositions(start, end) {
  return createRange(start.row, end.row + 1).flatMap((row) =>
    createRange(start.column, end.column + 1).map((column) => ({ row, column })),
  );
}

/** Returns the text that a spreadsheet program displays for `value` under the XLSX `format`. */
export function formatValue(value, format) {
  return formatNumber(format, value, { nbsp: false });
}

/** Returns `SUM(…)` over `positions`, which are in order. A range bridges cells without a number. */
export function createSumFormula(sheet, positions) {
  const holdsNumber = ({ row, column }) => typeof sheet.rows[row][column].v === "number";
  const canBridge = (end, next) =>
    next.row - end.row + next.column - end.column === 1 ||
    !listPositions(end, next).slice(1, -1).some(holdsNumber);
  const ranges = [];
  for (const position of positions) {
    const range = ranges.at(-1);
    if (range && canBridge(range.end, position)) range.end = position;
    else ranges.push({ start: position, end: position });
  }
  const references = ranges.map(({ start, end }) =>
    (start === end ? [start] : [start, end]).map(formatCellAddress).join(":"),
  );
  return `SUM(${references.join(",")})`;
}

function parseRanges(formula) {
  return formula.match(/[A-Z]+\d+(?::[A-Z]+\d+)?/g).map((reference) => {
    const [start, end = start] = reference.split(":").map(parseCellAddress);
    return { start, end };
  });
}

function listFormulaPositions(formula) {
  return parseRanges(formula).flatMap(({ start, end }) => listPositions(start, end));
}

function refersTo(formula, { row, column }) {
  return parseRanges(formula).some(
    ({ start, end }) =>
      row >= start.row && row <= end.row && column >= start.column && column <= end.column,
  );
}

function evaluateFormula(formula, rows) {
  const values = listFormulaPositions(formula)
    .map(({ row, column }) => rows[row][column].v)
    .filter((value) => typeof value === "number");
  const integerDigitCount = sumValues(values.map(Math.abs)).toFixed(0).length;
  const decimalCount = Math.max(0, SIGNIFICANT_DIGITS - 1 - integerDigitCount);
  return roundToDecimals(sumValues(values), decimalCount);
}

/**
 * Returns `sheet` with a new cached value in each formula that depends on the cell at `position`,
 * directly or through other formulas. A formula refers only to its own row or column.
 */
export function recalculateDependents(sheet, position) {
  const positionsInLine = [
    ...sheet.rows.map((_, row) => ({ row, column: position.column })),
    ...sheet.columnWidths.map((_, column) => ({ row: position.row, column })),
  ];
  let result = sheet;
  for (const { row, column } of positionsInLine) {
    const cell = result.rows[row][column];
    if (!cell.formula || !refersTo(cell.formula, position)) continue;
    const v = evaluateFormula(cell.formula, result.rows);
    if (v === cell.v) continue;
    const update = { row, column, cell: { ...cell, v, text: formatValue(v, cell.format) } };
    result = recalculateDependents(replaceCells(result, [update]), update);
  }
  return result;
}

/** Returns `sheet` without the formulas that no longer give the value of their cell. */
export function removeStaleFormulas(sheet) {
  const updates = sheet.rows.flatMap((cells, row) =>
    cells.flatMap((cell, column) => {
      if (!cell.formula || evaluateFormula(cell.formula, sheet.rows) === cell.v) return [];
      const constantCell = { ...cell };
      delete constantCell.formula;
      return [{ row, column, cell: constantCell }];
    }),
  );
  return replaceCells(sheet, updates);
}
