import { countMatches, createRange } from "../arrays.js";
import { countMatchingDigits, createProductEquation, listMisreadCandidates } from "./equations.js";
import { isQuantityLabel, isTotalLabel } from "./labels.js";
import {
  isParsed,
  listColumnLabels,
  listNumberColumns,
  listRowLabels,
  SAMPLE_ROW_COUNT,
} from "./terms.js";

/** The factors are among this many number columns to the left of their product. */
const MAX_FACTOR_DISTANCE = 4;
/** Digits that must match where no header names a quantity. */
const MIN_MATCHING_DIGITS = 5;

function createEquations(grid, factorColumns, resultColumn) {
  return grid.flatMap((terms) => {
    const operands = factorColumns.map((column) => terms[column]);
    const isComplete = isParsed(terms[resultColumn]) && operands.every(isParsed);
    return isComplete ? [createProductEquation(terms[resultColumn], operands)] : [];
  });
}

function showsRule(allEquations, hasQuantityLabel) {
  const equations = allEquations.filter(({ result }) => result.value !== 0);
  const exactCount = countMatches(equations, ({ isExact }) => isExact);
  if (!hasQuantityLabel) {
    return (
      exactCount > Math.max(1, equations.length / 2) &&
      countMatchingDigits(equations) >= MIN_MATCHING_DIGITS
    );
  }
  if (equations.length === 1 && exactCount === 0)
    return listMisreadCandidates(equations[0]).length > 0;
  return exactCount > 0 && exactCount >= equations.length / 2;
}

function findFactorColumns(sheet, sample, candidateColumns, resultColumn) {
  const isQuantity = (column) => listColumnLabels(sheet, sample, column).some(isQuantityLabel);
  const [best] = candidateColumns
    .flatMap((first, index) => candidateColumns.slice(index + 1).map((second) => [first, second]))
    .map((columns) => ({ columns, equations: createEquations(sample, columns, resultColumn) }))
    .filter(({ columns, equations }) => showsRule(equations, columns.some(isQuantity)))
    .sort(
      (first, second) =>
        countMatchingDigits(second.equations) - countMatchingDigits(first.equations),
    );
  return best?.columns;
}

/** Omits total rows, and rows with a number, such as a discount, that the exact rows lack. */
function omitExceptions(sheet, grid, equations) {
  const [{ operands, result }] = equations;
  const exactRows = equations
    .filter(({ isExact }) => isExact)
    .map((equation) => equation.result.row);
  const adjustmentColumns = createRange(operands[1].column + 1, result.column).filter((column) =>
    exactRows.every((row) => !grid[row][column]?.value),
  );
  const isException = (row) =>
    adjustmentColumns.some((column) => grid[row][column]?.value) ||
    listRowLabels(sheet, row).some(isTotalLabel);
  return equations.filter((equation) => equation.isExact || !isException(equation.result.row));
}

/**
 * Finds the columns that are the product of two others, such as quantity × price = amount.
 *
 * @returns {import("./equations.js").Equation[]}
 */
export function findProducts(sheet, grid) {
  const sample = grid.slice(0, SAMPLE_ROW_COUNT);
  const columns = listNumberColumns(sample);
  return columns.flatMap((resultColumn, index) => {
    const candidateColumns = columns.slice(Math.max(0, index - MAX_FACTOR_DISTANCE), index);
    const factorColumns = findFactorColumns(sheet, sample, candidateColumns, resultColumn);
    if (!factorColumns) return [];
    return omitExceptions(sheet, grid, createEquations(grid, factorColumns, resultColumn));
  });
}
