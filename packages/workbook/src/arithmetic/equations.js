import { sumValues } from "../arrays.js";
import { isWithinOneEdit } from "../text.js";
import { formatTermValue } from "./terms.js";

/**
 * One instance of an arithmetic rule, such as the total of one column.
 *
 * @typedef {object} Equation
 * @property {"column_sum" | "row_sum" | "product" | "balance"} rule
 * @property {import("./terms.js").Term} result
 * @property {import("./terms.js").Term[]} operands
 * @property {number[]} [signs] 1 or -1 for each operand of a balance.
 * @property {number} computed The value that the operands give.
 * @property {number} decimalCount The precision at which `computed` is compared with `result`.
 * @property {boolean} isExact
 * @property {string} [formula] The formula that `result` gets if `isExact`.
 */

/** Rounding changes a product by no more than this share: 0.4 × 0.5 does not make 1. */
const MAX_ROUNDING_SHARE = 0.05;

/** Removes the binary rounding error of a sum, so that 0.1 + 0.2 is 0.3. Never returns -0. */
export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale + 0;
}

/** @returns {Equation} For `result` = the sum of `operands`, each multiplied by its sign. */
export function createSumEquation(rule, result, operands, signs) {
  let sum = 0;
  let { decimalCount } = result;
  operands.forEach((operand, index) => {
    sum += signs ? signs[index] * operand.value : operand.value;
    decimalCount = Math.max(decimalCount, operand.decimalCount);
  });
  const computed = roundToDecimals(sum, decimalCount);
  const isExact = !result.isUnparsed && computed === result.value;
  return { rule, result, operands, signs, computed, decimalCount, isExact };
}

/** @returns {Equation} For `result` = the product of two `operands`, rounded up or down. */
export function createProductEquation(result, operands) {
  const { decimalCount } = result;
  const product = operands[0].value * operands[1].value;
  const error = roundToDecimals(Math.abs(product - result.value), decimalCount + 4);
  const isExact = error < 1 / 10 ** decimalCount && error <= MAX_ROUNDING_SHARE * Math.abs(product);
  const computed = roundToDecimals(product, decimalCount);
  return { rule: "product", result, operands, computed, decimalCount, isExact };
}

/**
 * Returns the number of significant digits in the results of the exact `equations`. Each digit
 * makes a coincidence about ten times less likely. `x + 0 = x` and `x × 1 = x` count for nothing.
 */
export function countMatchingDigits(equations) {
  const digitCounts = equations.map(({ isExact, rule, result, operands }) => {
    const identity = rule === "product" ? 1 : 0;
    if (!isExact || operands.filter(({ value }) => value !== identity).length < 2) return 0;
    const digits = result.value.toFixed(result.decimalCount).replace(/\D/g, "");
    return digits.replace(/^0+|0+$/g, "").length;
  });
  return sumValues(digitCounts);
}

/** Returns the value of `operands[index]` at which `equation` would hold. */
function solveForOperand({ rule, result, operands, signs, computed }, index) {
  if (rule === "product") return result.value / operands[1 - index].value;
  return operands[index].value + (result.value - computed) * (signs?.[index] ?? 1);
}

/** One edit covers a wrong, lost or extra digit, decimal point or minus sign. */
function isMisreadingOf(term, value, decimalCount) {
  if (term.unit === "duration") {
    return value >= 0 && isWithinOneEdit(term.cell.text, formatTermValue(term, value));
  }
  return isWithinOneEdit(term.value.toFixed(term.decimalCount), value.toFixed(decimalCount));
}

function holdsWithOperand(equation, index, value) {
  if (equation.rule !== "product") {
    return value === roundToDecimals(solveForOperand(equation, index), equation.decimalCount);
  }
  return createProductEquation(equation.result, [{ value }, equation.operands[1 - index]]).isExact;
}

function canOperandBeMisread(equation, index) {
  const operand = equation.operands[index];
  const solution = solveForOperand(equation, index);
  const explainsAt = (decimalCount) => {
    const value = roundToDecimals(solution, decimalCount);
    return isMisreadingOf(operand, value, decimalCount) && holdsWithOperand(equation, index, value);
  };
  // An operand that lost its decimal point has fewer decimals than its true value.
  const hasFewerDecimals = operand.decimalCount < equation.decimalCount;
  return (
    explainsAt(operand.decimalCount) || (hasFewerDecimals && explainsAt(equation.decimalCount))
  );
}

/** Returns the terms of an inexact equation in which one misread character would explain it. */
export function listMisreadCandidates(equation) {
  const { result, operands, computed, decimalCount } = equation;
  const candidates = operands.filter((_, index) => canOperandBeMisread(equation, index));
  return isMisreadingOf(result, computed, decimalCount) ? [...candidates, result] : candidates;
}
