import { getCellText, replaceCells, replaceFlags } from "../cells.js";
import { createElapsedFormat } from "../values/numberFormats.js";
import { findBalances } from "./balances.js";
import { listMisreadCandidates } from "./equations.js";
import { findProducts } from "./products.js";
import { findSums } from "./sums.js";
import { createTermGrid, formatTermValue } from "./terms.js";

const RULES = ["column_sum", "row_sum", "product", "balance"];
/** Where nothing points to one cell, a longer equation has only its result flagged. */
const MAX_UNEXPLAINED_SUSPECTS = 6;

function listTerms({ operands, result }) {
  return [...operands, result];
}

function listRecognitionFlags({ flags = [] }) {
  return flags.filter(({ reason }) => !RULES.includes(reason));
}

function isDoubtful({ cell }) {
  return listRecognitionFlags(cell).length > 0;
}

/** Rounding hides the last digit of a factor if the other is small: 0.731 to 0.735 × 2.99 is 2.19. */
function isFactorDetermined({ operands, decimalCount }, index) {
  const step = Math.abs(operands[1 - index].value) / 10 ** operands[index].decimalCount;
  return step >= 1 / 10 ** decimalCount;
}

/** Returns the terms of an exact equation in which a misread digit would have broken it. */
function listVerifiedTerms(equation) {
  const { rule, result, operands } = equation;
  // The same printed digits can be misread in the same way twice, as in 1 × 18.00 = 18.00.
  const repeatsDoubt = (term) => term.value === result.value && isDoubtful(term);
  if (result.value === 0 || (isDoubtful(result) && operands.some(repeatsDoubt))) return [];
  const isVerified = (term, index) =>
    rule === "product" ? isFactorDetermined(equation, index) : !term.isUnparsed;
  return [...operands.filter(isVerified), result];
}

/** Returns the terms of a broken equation that are most likely misread. May be empty. */
function selectSuspects(equation, verifiedTerms, brokenCounts) {
  const unparsedTerms = equation.operands.filter(({ isUnparsed }) => isUnparsed);
  const unverifiedTerms = listTerms(equation).filter((term) => !verifiedTerms.has(term));
  const candidates = listMisreadCandidates(equation).filter((term) => !verifiedTerms.has(term));
  const breaksTwoRules = (term) => brokenCounts.get(term) > 1;
  const groups = [
    unparsedTerms,
    candidates.filter(breaksTwoRules),
    candidates.filter(isDoubtful),
    candidates,
    unverifiedTerms.filter(breaksTwoRules),
    unverifiedTerms.filter(isDoubtful),
    unverifiedTerms.length <= MAX_UNEXPLAINED_SUSPECTS ? unverifiedTerms : [],
  ];
  return groups.find((terms) => terms.length > 0) ?? [];
}

/** Returns a Map from each suspect, and each result of a broken equation, to its flag. */
function collectFlags(brokenEquations, verifiedTerms) {
  const brokenCounts = new Map();
  for (const term of brokenEquations.flatMap(listTerms)) {
    brokenCounts.set(term, (brokenCounts.get(term) ?? 0) + 1);
  }
  const flagByTerm = new Map();
  for (const equation of brokenEquations) {
    const { rule, result, computed } = equation;
    const flag = {
      reason: rule,
      computed: formatTermValue(result, computed),
      printed: getCellText(result.cell),
    };
    for (const term of [result, ...selectSuspects(equation, verifiedTerms, brokenCounts)]) {
      if (!flagByTerm.has(term)) flagByTerm.set(term, flag);
    }
  }
  return flagByTerm;
}

/** A cell that totals both its column and its row gets the formula of the first equation. */
function collectFormulas(equations) {
  const sums = equations.filter(({ formula }) => formula).reverse();
  return new Map(sums.map(({ result, formula }) => [result, formula]));
}

function updateCell(cell, { flag, formula, isVerified }) {
  const flags = listRecognitionFlags(cell).filter(
    ({ reason }) => !isVerified || reason.startsWith("ambiguous_"),
  );
  if (flag && !cell.isReviewed) flags.push(flag);
  const hasNewFormula = formula !== undefined && cell.formula === undefined;
  if (!hasNewFormula && JSON.stringify(flags) === JSON.stringify(cell.flags ?? [])) return cell;
  if (!hasNewFormula) return replaceFlags(cell, flags);
  return replaceFlags({ ...cell, formula, format: createElapsedFormat(cell.format) }, flags);
}

/**
 * Finds the arithmetic rules of a table. An exact total becomes a formula, numbers that a rule
 * proves lose their recognition flags, and the suspects of a broken rule are flagged. No value
 * changes. It runs again after each correction, and unchanged cells keep their identity.
 *
 * @param {import("../model.js").Sheet} sheet
 * @returns {import("../model.js").Sheet}
 */
export function checkArithmetic(sheet) {
  if (sheet.kind !== "table") return sheet;
  const grid = createTermGrid(sheet);
  const rowEquations = [...findProducts(sheet, grid), ...findBalances(sheet, grid)];
  const equations = [...rowEquations, ...findSums(sheet, grid, rowEquations)];
  const verifiedTerms = new Set(
    equations.filter(({ isExact }) => isExact).flatMap(listVerifiedTerms),
  );
  const flagByTerm = collectFlags(
    equations.filter(({ isExact }) => !isExact),
    verifiedTerms,
  );
  const formulaByTerm = collectFormulas(equations);

  const updates = [];
  sheet.rows.forEach((cells, row) => {
    cells.forEach((original, column) => {
      const term = grid[row][column];
      const flag = flagByTerm.get(term);
      const formula = formulaByTerm.get(term);
      if (!original.lowConf && !flag && !formula) return;
      const cell = updateCell(original, { flag, formula, isVerified: verifiedTerms.has(term) });
      if (cell !== original) updates.push({ row, column, cell });
    });
  });
  return replaceCells(sheet, updates);
}
