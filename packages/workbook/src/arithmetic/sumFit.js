import { sumValues } from "../arrays.js";
import { createSumEquation, listMisreadCandidates } from "./equations.js";
import { isDeductionLabel, isRoundedLabel, isTotalLabel } from "./labels.js";
import { isParsed } from "./terms.js";

/**
 * An equation for one cell of a total line, with how well it holds.
 *
 * - `exact`: the total equals the sum.
 * - `near`: rounding of the printed values can explain the difference.
 * - `consistent`: a label such as "Discount", a footnote mark or a rate explains the difference.
 * - `misread`: one misread character can explain the difference.
 * - `plausible`: the total is meant as a sum, and more than one character is wrong.
 * - `unrelated`: the cell is something else, such as a mean.
 *
 * @typedef {import("./equations.js").Equation & {fit: keyof typeof FIT_SCORES}} Sum
 */

/** Ranks the candidate addends of a total line. */
export const FIT_SCORES = {
  exact: 1,
  near: 0.8,
  consistent: 0.8,
  misread: 0.5,
  plausible: 0.25,
  unrelated: 0,
};

const FOOTNOTE_MARK = /[*†‡¹²³⁰⁴-⁹]$/;

/** Three standard deviations of the rounding error, which is uniform within each printed unit. */
function computeRoundingTolerance({ result, operands }) {
  const variances = [result, ...operands].map(({ decimalCount }) => 100 ** -decimalCount / 12);
  return 3 * Math.sqrt(sumValues(variances));
}

function isExplainedByLabels({ rule, result, operands, computed }, totalLine, operandLines) {
  if (totalLine.labels.some(isRoundedLabel)) {
    const unit = 10 ** /0*$/.exec(String(result.value))[0].length;
    if (Math.abs(computed - result.value) <= unit) return true;
  }
  const signs = operandLines.map(({ labels }, index) =>
    index > 0 && labels.some(isDeductionLabel) ? -1 : 1,
  );
  return createSumEquation(rule, result, operands, signs).isExact;
}

/** A number with a footnote mark is text, which SUM skips, but the printed total includes it. */
function isExplainedByFootnotes({ rule, result, operands }) {
  const readOperands = operands.map((term) => {
    if (!term.isUnparsed || !FOOTNOTE_MARK.test(term.cell.v)) return term;
    return { ...term, value: Number(term.cell.v.replace(/\D/g, "")) / 10 ** result.decimalCount };
  });
  return createSumEquation(rule, result, readOperands).isExact;
}

/** A mean never exceeds its operands. A bare "Total" that does is a sum, however far off. */
function canBeSum({ result, operands, computed }, { labels }) {
  const magnitudes = operands.map(({ value }) => Math.abs(value));
  const isClose = Math.abs(computed - result.value) <= sumValues(magnitudes) / 2;
  if (operands.some(({ value }) => value < 0)) return isClose;
  if (magnitudes.some((magnitude) => result.value <= magnitude)) return false;
  const hasBareLabel = labels.some((label) => !label.includes(" ") && isTotalLabel(label));
  return isClose || hasBareLabel || operands.some(({ isUnparsed }) => isUnparsed);
}

/** The rate of a total, such as its growth or margin, lies among the rates of its parts. */
function isOverallRate({ result, operands }) {
  const values = operands.filter(isParsed).map(({ value }) => value);
  return (
    result.unit === "percent" &&
    result.value >= Math.min(...values) &&
    result.value <= Math.max(...values)
  );
}

function classifyFit(equation, totalLine, operandLines) {
  if (equation.isExact) return "exact";
  const difference = Math.abs(equation.computed - equation.result.value);
  if (difference <= computeRoundingTolerance(equation)) return "near";
  if (isExplainedByLabels(equation, totalLine, operandLines)) return "consistent";
  if (isExplainedByFootnotes(equation) || isOverallRate(equation)) return "consistent";
  if (listMisreadCandidates(equation).length > 0) return "misread";
  return canBeSum(equation, totalLine) ? "plausible" : "unrelated";
}

/**
 * @param {"column_sum" | "row_sum"} rule
 * @param {import("./totals.js").Line} totalLine
 * @param {import("./totals.js").Line[]} addendLines
 * @returns {Sum[]} One for each number of `totalLine` that has a number to add.
 */
export function createSums(rule, totalLine, addendLines) {
  return totalLine.terms.flatMap((result, index) => {
    if (!isParsed(result)) return [];
    // A rate, such as "Tax rate 8%", can stand among the amounts.
    const operandLines = addendLines.filter(({ terms }) => {
      const term = terms[index];
      return term !== null && (term.isUnparsed || term.unit === result.unit);
    });
    const operands = operandLines.map(({ terms }) => terms[index]);
    if (!operands.some(isParsed)) return [];
    const equation = createSumEquation(rule, result, operands);
    return [{ ...equation, fit: classifyFit(equation, totalLine, operandLines) }];
  });
}

/** Shares that add up to 100, and measurements, are rounded. Counts and cents are not. */
function isRoundedByKind({ result, computed, decimalCount }) {
  if (result.unit === "percent" || result.value === 100) return true;
  const isMeasurement = decimalCount !== 0 && decimalCount !== 2;
  return isMeasurement && Math.abs(computed - result.value) < 1.5 * 10 ** -decimalCount;
}

/**
 * Returns the sums of a table that are exact or faulty, without those that differ by rounding. A
 * table is rounded if it has near misses that no single misread cell can explain.
 */
export function omitRoundedSums(sums) {
  const nearSums = sums.filter(({ fit }) => fit === "near");
  const termSets = nearSums.map(({ result, operands }) => new Set([result, ...operands]));
  const isRoundedTable =
    termSets.length > 1 && ![...termSets[0]].some((term) => termSets.every((set) => set.has(term)));
  return sums.filter((sum) => sum.fit !== "near" || !(isRoundedTable || isRoundedByKind(sum)));
}
