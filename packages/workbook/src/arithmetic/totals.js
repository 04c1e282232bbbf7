import { countMatches, sumValues } from "../arrays.js";
import { countMatchingDigits } from "./equations.js";
import { isCarryLabel } from "./labels.js";
import { createOpenLines } from "./openLines.js";
import { createSums, FIT_SCORES } from "./sumFit.js";

/**
 * A row or a column that holds numbers.
 *
 * @typedef {object} Line
 * @property {number} index Its row or column on the sheet.
 * @property {Array<import("./terms.js").Term | null>} terms
 * @property {string[]} labels
 * @property {boolean} hasTotalLabel
 * @property {boolean} isEmphasized It is set apart from the lines before it, as totals are.
 */

/** @typedef {{line: Line, addendLines: Line[], sums: import("./sumFit.js").Sum[]}} Total */

/** Digits that must match before a line is a total. The less it looks like one, the more. */
const MIN_MATCHING_DIGITS = { labelled: 1, emphasized: 3, last: 4, other: 8 };
/** Bounds the search: a total adds up at most this many sections, or else everything before it. */
const MAX_SECTION_COUNT = { labelled: 16, other: 3 };
/** Runs that are compared in full with a line. More would slow down a correction on the phone. */
const MAX_CANDIDATE_COUNT = 3;
/** Runs with a smaller share of exact sums are dropped early. It is low for rounded tables. */
const MIN_EXACT_SHARE = 0.2;

/** Prices for 1, 2 and 3 items add up in every column, and for the same single reason. */
function isProportional(sums) {
  const ratios = sums.map(({ result, operands }) => operands[0].value / result.value);
  return sums.length > 1 && ratios.every((ratio) => Math.abs(ratio - ratios[0]) < 0.005);
}

function selectMinDigits(line, isLast, addendCount) {
  if (line.hasTotalLabel) return MIN_MATCHING_DIGITS.labelled;
  if (line.isEmphasized) return MIN_MATCHING_DIGITS.emphasized;
  return isLast && addendCount > 2 ? MIN_MATCHING_DIGITS.last : MIN_MATCHING_DIGITS.other;
}

/** Returns true if the numbers alone show that the line is a total. */
function isProven({ line, addendLines, sums }, isLast) {
  const fitCount = countMatches(sums, ({ fit }) => FIT_SCORES[fit] >= FIT_SCORES.near);
  if (!line.hasTotalLabel && (fitCount <= sums.length / 2 || isProportional(sums))) return false;
  const minDigits = selectMinDigits(line, isLast, addendLines.length);
  // Each cell that does not fit was one more chance of a coincidence.
  const extraDigits = fitCount < sums.length / 2 ? sums.length - fitCount : 0;
  return countMatchingDigits(sums) >= minDigits + extraDigits;
}

/** Returns true if the numbers do not refute a label which says that the line is a total. */
function isCredible({ line, addendLines, sums }, totals) {
  const countFits = (minFit) =>
    countMatches(sums, ({ fit }) => FIT_SCORES[fit] >= FIT_SCORES[minFit]);
  if (addendLines.length > 2) return countFits("plausible") >= sums.length / 2;
  if (addendLines.length === 2) return countFits("plausible") > sums.length / 2;
  // A total can repeat one item or a real total, but not an item such as "Total nitrogen".
  const [addendLine] = addendLines;
  const repeatsTotal = totals.at(-1)?.line === addendLine;
  if (addendLine.hasTotalLabel && !repeatsTotal) return false;
  return countFits(line.labels.some(isCarryLabel) ? "misread" : "exact") > sums.length / 2;
}

/** Orders candidates by fit. Among exact ones, the longer run also covers leading zeros. */
function compareTotals(first, second) {
  const scoreFit = ({ sums }) => sumValues(sums.map(({ fit }) => FIT_SCORES[fit]));
  const measureError = ({ sums }) =>
    sumValues(sums.map(({ computed, result }) => Math.abs(computed - result.value)));
  return (
    scoreFit(second) - scoreFit(first) ||
    measureError(first) - measureError(second) ||
    countOperands(second) - countOperands(first)
  );
}

function countOperands({ sums }) {
  return sumValues(sums.map(({ operands }) => operands.length));
}

/** Returns the few runs that are worth a full comparison. */
function selectRuns(runs, includesInexact) {
  const hasExactShare = ({ exactCount, numberCount }) =>
    exactCount > 0 && exactCount >= MIN_EXACT_SHARE * numberCount;
  const bestRuns = runs
    .filter((run) => includesInexact || hasExactShare(run))
    .sort((first, second) => second.exactCount - first.exactCount || first.error - second.error)
    .slice(0, MAX_CANDIDATE_COUNT);
  const exactRuns = bestRuns.filter(({ exactCount, numberCount }) => exactCount > numberCount / 2);
  if (exactRuns.length > 0) return exactRuns;
  // After a misread leading digit, the right run is the shortest one rather than the closest.
  return includesInexact ? [...new Set([...runs.slice(0, 1), ...bestRuns])] : bestRuns;
}

/**
 * Finds the lines that add up a run of the lines before them.
 *
 * @param {Line[]} lines
 * @param {"column_sum" | "row_sum"} rule
 * @param {{trustsLabels: boolean}} options With `trustsLabels`, a labelled total need not add up.
 * @returns {Total[]}
 */
export function findTotals(lines, rule, { trustsLabels }) {
  const totals = [];
  const openLines = createOpenLines(lines[0]?.terms.length ?? 0);
  const isAdjacent = (first, second) => Math.abs(first?.index - second?.index) === 1;

  lines.forEach((line, position) => {
    const isTrusted = trustsLabels && line.hasTotalLabel;
    const isLast = !isAdjacent(line, lines[position + 1]);
    const sectionCount =
      line.hasTotalLabel || rule === "row_sum"
        ? MAX_SECTION_COUNT.labelled
        : MAX_SECTION_COUNT.other;
    const [total] = selectRuns(openLines.measureRuns(line, sectionCount), isTrusted)
      .map(({ start }) => {
        const addendLines = openLines.listLinesFrom(start);
        return { line, addendLines, sums: createSums(rule, line, addendLines) };
      })
      .filter(({ sums }) => sums.length > 0)
      .filter(
        (candidate) => isProven(candidate, isLast) || (isTrusted && isCredible(candidate, totals)),
      )
      .sort(compareTotals);

    // A run of rows starts after a heading or at a total. A run of columns can start anywhere.
    const previous = lines[position - 1];
    const followsBreak = !isAdjacent(line, previous) || totals.at(-1)?.line === previous;
    if (total) {
      openLines.removeLastLines(total.addendLines.length);
      totals.push(total);
    }
    openLines.addLine(
      line,
      rule === "row_sum" || followsBreak || Boolean(total) || line.hasTotalLabel,
    );
  });
  return totals;
}
