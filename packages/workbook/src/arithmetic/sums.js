import { getCellStyle } from "../cells.js";
import { countMatchingDigits } from "./equations.js";
import { createSumFormula } from "./formulas.js";
import { isMemoLabel, isResultLabel, isTotalLabel } from "./labels.js";
import { FIT_SCORES, omitRoundedSums } from "./sumFit.js";
import { isParsed, listColumnLabels, listRowLabels } from "./terms.js";
import { findTotals } from "./totals.js";

/** Where this share of a line adds up, its other cells are totals too, however wrong they are. */
const MIN_UNIFORM_SHARE = 0.8;

/** Row numbers and years in the first column count the rows; they are no amounts. */
function hasIndexColumn(grid) {
  const values = grid
    .map((terms) => terms[0])
    .filter(isParsed)
    .map(({ value }) => value);
  return values.length > 1 && values.every((value, index) => value === values[0] + index);
}

function createLine(index, terms, labels) {
  return { index, terms, labels, hasTotalLabel: labels.some(isTotalLabel), isEmphasized: false };
}

function holdsAmounts({ terms, labels }) {
  return terms.some(Boolean) && !labels.some(isMemoLabel);
}

function listRowLines(sheet, grid) {
  const isBold = ({ terms }) => Boolean(getCellStyle(sheet, terms.findLast(Boolean).cell).bold);
  const lines = grid
    .map((terms, row) => createLine(row, terms, listRowLabels(sheet, row)))
    .filter(holdsAmounts);
  lines.slice(1).forEach((line, previousIndex) => {
    const previous = lines[previousIndex];
    const hasBlankLabel = line.labels.length === 0 && previous.labels.length > 0;
    line.isEmphasized =
      hasBlankLabel || line.labels.some(isResultLabel) || (isBold(line) && !isBold(previous));
  });
  return lines;
}

function listColumnLines(sheet, grid) {
  return sheet.columnWidths
    .map((_, column) =>
      createLine(
        column,
        grid.map((terms) => terms[column]),
        listColumnLabels(sheet, grid, column),
      ),
    )
    .filter(holdsAmounts);
}

function listRelatedSums({ sums }) {
  const fittingSums = sums.filter(({ fit }) => FIT_SCORES[fit] >= FIT_SCORES.near);
  const isUniform = fittingSums.length > MIN_UNIFORM_SHARE * sums.length;
  return sums.filter(({ fit }) => fit !== "consistent" && (fit !== "unrelated" || isUniform));
}

function addFormula(sheet, sum, addendLines) {
  if (!sum.isExact) return sum;
  const { row, column } = sum.result;
  const operandCells = new Set(sum.operands.map(({ cell }) => cell));
  // Blank cells are a part of the range, so that a value entered later counts.
  const positions = addendLines
    .map(({ index }) =>
      sum.rule === "column_sum" ? { row: index, column } : { row, column: index },
    )
    .filter((position) => {
      const cell = sheet.rows[position.row][position.column];
      return operandCells.has(cell) || typeof cell.v !== "number";
    });
  return { ...sum, formula: createSumFormula(sheet, positions) };
}

/**
 * Tries three readings of `lines` and keeps the one under which most digits match: totals after
 * their items, with and without trust in the labels ("Colgate Total" is an item), and totals before
 * their items. The last get no formula, since "Total, Paid, Due" adds up in that direction too.
 */
function findAxisSums(sheet, lines, rule) {
  const countDigits = (totals) => countMatchingDigits(totals.flatMap(({ sums }) => sums));
  let totals = findTotals(lines, rule, { trustsLabels: rule === "column_sum" });
  if (totals.some(({ sums }) => !sums.some(({ isExact }) => isExact))) {
    const provenTotals = findTotals(lines, rule, { trustsLabels: false });
    if (countDigits(provenTotals) > countDigits(totals)) totals = provenTotals;
  }
  const leadingTotals = findTotals(lines.toReversed(), rule, { trustsLabels: false });
  if (countDigits(leadingTotals) > countDigits(totals))
    return leadingTotals.flatMap(listRelatedSums);
  return totals.flatMap((total) =>
    listRelatedSums(total).map((sum) => addFormula(sheet, sum, total.addendLines)),
  );
}

function omitColumns(grid, columns) {
  if (columns.size === 0) return grid;
  return grid.map((terms) => terms.map((term, column) => (columns.has(column) ? null : term)));
}

/**
 * @param {import("../model.js").Sheet} sheet
 * @param {ReturnType<typeof import("./terms.js").createTermGrid>} grid
 * @param {import("./equations.js").Equation[]} otherEquations The products and the balances. Their
 *   results are no row totals, and a balance is no column total either.
 * @returns {import("./equations.js").Equation[]} The totals of columns, then those of rows.
 */
export function findSums(sheet, grid, otherEquations) {
  const listResultColumns = (rule) =>
    otherEquations.filter((equation) => equation.rule === rule).map(({ result }) => result.column);
  const indexColumns = hasIndexColumn(grid) ? [0] : [];
  const columnGrid = omitColumns(grid, new Set([...indexColumns, ...listResultColumns("balance")]));
  const rowGrid = omitColumns(columnGrid, new Set(listResultColumns("product")));
  return omitRoundedSums([
    ...findAxisSums(sheet, listRowLines(sheet, columnGrid), "column_sum"),
    ...findAxisSums(sheet, listColumnLines(sheet, rowGrid), "row_sum"),
  ]);
}
