import { createRange, sumValues } from "../arrays.js";
import { formatCellAddress, parseCellAddress, replaceCells } from "../cells.js";
import { describeFormat, extendDecimals, formatValue } from "../values/numberFormats.js";
import { roundToDecimals } from "./equations.js";

/** The decimal digits that a spreadsheet number holds. */
const SIGNIFICANT_DIGITS = 15;
/** Excel reports a file as corrupt if a function has more arguments. */
const MAX_ARGUMENT_COUNT = 255;

function listPositions(start, end) {
  return createRange(start.row, end.row + 1).flatMap((row) =>
    createRange(start.column, end.column + 1).map((column) => ({ row, column })),
  );
}

/**
 * Returns `SUM(…)` over `positions`, which are in order, or undefined if that needs too many ranges.
 * A range bridges cells without a number.
 */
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
  if (ranges.length > MAX_ARGUMENT_COUNT) return undefined;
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

function listOperandCells(formula, rows) {
  return parseRanges(formula)
    .flatMap(({ start, end }) => listPositions(start, end))
    .map(({ row, column }) => rows[row][column])
    .filter(({ v }) => typeof v === "number");
}

function refersTo(formula, { row, column }) {
  return parseRanges(formula).some(
    ({ start, end }) =>
      row >= start.row && row <= end.row && column >= start.column && column <= end.column,
  );
}

/** Returns the sum without its binary rounding error. It is `cell.v` itself if that is current. */
function evaluateFormula(cell, rows) {
  const values = listOperandCells(cell.formula, rows).map(({ v }) => v);
  const integerDigitCount = sumValues(values.map(Math.abs)).toFixed(0).length;
  const decimalCount = Math.max(0, SIGNIFICANT_DIGITS - 1 - integerDigitCount);
  const sum = sumValues(values);
  return roundToDecimals(sum - cell.v, decimalCount) === 0
    ? cell.v
    : roundToDecimals(sum, decimalCount);
}

/** A total of integers must show the decimals that a correction gives one of its operands. */
function fitFormat({ formula, format }, rows) {
  const formats = new Set(listOperandCells(formula, rows).map((operand) => operand.format));
  const decimalCounts = [...formats].map((item) => describeFormat(item).decimalCount);
  return extendDecimals(format, Math.max(0, ...decimalCounts));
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
    const v = evaluateFormula(cell, result.rows);
    if (v === cell.v) continue;
    const format = fitFormat(cell, result.rows);
    const update = { row, column, cell: { ...cell, v, text: formatValue(v, format), format } };
    result = recalculateDependents(replaceCells(result, [update]), update);
  }
  return result;
}

/** Returns `sheet` without the formulas that no longer give the value of their cell. */
export function removeStaleFormulas(sheet) {
  const updates = sheet.rows.flatMap((cells, row) =>
    cells.flatMap((cell, column) => {
      if (!cell.formula || evaluateFormula(cell, sheet.rows) === cell.v) return [];
      const constantCell = { ...cell };
      delete constantCell.formula;
      return [{ row, column, cell: constantCell }];
    }),
  );
  return replaceCells(sheet, updates);
}
