import { isBoldText } from "../formatting/fontWeight.js";
import { getCenterY, getHeight, getWidth } from "../image/box.js";
import { getFraction, getMean, getQuantile } from "../image/statistics.js";
import { MIN_LINE_GAP } from "../layout/lines.js";
import { createRange, listPairs, sortBy } from "../layout/sequences.js";
import {
  countAlphabeticWords,
  hasOpenEnding,
  isAmount,
  isBullet,
  isValue,
  startsInLowerCase,
} from "../layout/tokens.js";
import { sharesColumn } from "./fragments.js";
import { sharesEdge } from "./strips.js";

/**
 * @typedef {object} TableLine
 * @property {import("./fragments.js").Fragment[]} fragments
 * @property {import("../pageContent.js").Box} box
 */

// Evidence that two consecutive lines belong to one row. They do if the sum is positive.
const WEIGHTS = {
  prior: -1,
  overlappingLines: 10,
  tighterThanRows: 3,
  asWideAsRows: -2,
  widerThanRows: -4,
  lowerCaseStart: 2,
  openEnding: 2,
  wordWouldFit: -1.5,
  completeLines: -1.75,
  missingKeyBelow: 4.75,
  onlyDescriptionBelow: 2.75,
  missingLabelBelow: 1.5,
  missingLabelAbove: 1.25,
  indent: 1.25,
  outdent: -1.5,
  labelAboveValues: 4,
  sectionLabel: -3,
};

// In text heights: the error of a measured gap, and a difference that is well beyond it.
const GAP_ERROR = 0.12;
const CERTAIN_GAP_DIFFERENCE = 0.3;

/** The fragments that cannot wrap, so that a row has at most one of them in each column. */
export function listValues(line, columns) {
  return line.fragments.filter(({ column, text }) =>
    columns[column].hasValues ? isValue(text) : column > 0 && isAmount(text),
  );
}

/** A value in the first column is the key of its row, such as a date, and does not count. */
function hasValues(line, columns) {
  return listValues(line, columns).some(({ column }) => column > 0);
}

function hasValueConflict(upperLines, lowerLines, columns) {
  const [upper, lower] = [upperLines, lowerLines].map((lines) =>
    lines.flatMap((line) => listValues(line, columns)),
  );
  return upper.some((first) => lower.some((second) => sharesColumn(first, second)));
}

/** In text heights. The distance of the centres is less noisy than that of the edges. */
function getGap(upper, lower, textHeight) {
  return (getCenterY(lower.box) - getCenterY(upper.box)) / textHeight - 1;
}

/**
 * The gap between rows, in text heights. It is certain if some consecutive lines both have values.
 *
 * @returns {{rowGap: number, isRowGapCertain: boolean}}
 */
export function measureRowGap(lines, columns, textHeight) {
  const listGaps = (pairs) => pairs.map((pair) => getGap(...pair, textHeight));
  const pairs = listPairs(lines);
  const rowPairs = pairs.filter(([upper, lower]) => hasValueConflict([upper], [lower], columns));
  const lineGaps = listGaps(pairs).filter((gap) => gap >= MIN_LINE_GAP);
  const rowGap = getQuantile(listGaps(rowPairs), 0.3) ?? getQuantile(lineGaps, 0.85) ?? 0;
  return { rowGap, isRowGapCertain: rowPairs.length > 0 };
}

function scoreSpacing(gap, rowGap) {
  if (gap < Math.min(MIN_LINE_GAP, rowGap - 0.3)) return WEIGHTS.overlappingLines;
  if (gap < rowGap - GAP_ERROR && gap < 0.9)
    return WEIGHTS.tighterThanRows * Math.min(1, (rowGap - gap) / CERTAIN_GAP_DIFFERENCE);
  if (gap > rowGap + 0.35 || gap > 1.2) return WEIGHTS.widerThanRows;
  return rowGap > 0.7 ? WEIGHTS.asWideAsRows : Math.max(0, rowGap - gap);
}

function scoreText(upper, lower, column, hasValuesAbove) {
  const isCapitalized = getFraction(column.phrases, ({ text }) => startsInLowerCase(text)) < 0.8;
  const isSectionLabel =
    upper.column === 0 &&
    (upper.text.endsWith(":") ||
      (column.hasValues && isValue(lower.text)) ||
      (!hasValuesAbove && isBoldText(upper.words) && !isBoldText(lower.words)));
  const isLabelAmongValues =
    column.hasValues &&
    isValue(upper.text) !== isValue(lower.text) &&
    [upper, lower].some(({ text }) => /^\p{Lu}/u.test(text) && countAlphabeticWords(text) > 1);
  const isOutdented =
    upper.column === 0 &&
    upper.box.left > lower.box.left &&
    !startsInLowerCase(lower.text) &&
    !sharesEdge(upper.box, lower.box, 0.4 * getHeight(upper.box));
  const isListItem = lower.column > 0 && isBullet(lower.words[0].text);
  const wordWouldFit =
    !isListItem &&
    getWidth(upper.box) + getWidth(lower.words[0].box) + getHeight(upper.box) <
      getWidth(column.box);
  return (
    (startsInLowerCase(lower.text) && isCapitalized ? WEIGHTS.lowerCaseStart : 0) +
    (hasOpenEnding(upper.text) ? WEIGHTS.openEnding : 0) +
    (wordWouldFit ? WEIGHTS.wordWouldFit : 0) +
    (isOutdented ? WEIGHTS.outdent : 0) +
    (isSectionLabel || isLabelAmongValues ? WEIGHTS.sectionLabel : 0)
  );
}

/** The evidence from the cells that each line lacks, for lines that share some of their columns. */
function scoreMissingCells(upper, lower, { columns, rowGap, isRowGapCertain, textHeight }) {
  const lacksLabel = (line) => line.fragments[0].column > 0 && !hasValues(line, columns);
  if (hasValues(lower, columns)) {
    const hasOnlyKeyAbove = listValues(upper, columns).at(-1)?.column === 0;
    if (hasOnlyKeyAbove && lower.fragments[0].column > 0) return WEIGHTS.labelAboveValues;
    return lacksLabel(upper) ? WEIGHTS.missingLabelAbove : 0;
  }
  if (!lacksLabel(lower)) return 0;
  if (!columns[0].hasValues) return WEIGHTS.missingLabelBelow;
  if (!isRowGapCertain) return WEIGHTS.missingKeyBelow;
  const isDescription =
    getGap(upper, lower, textHeight) < rowGap &&
    !lower.fragments.some(({ column }) => columns[column].hasValues);
  return isDescription ? WEIGHTS.onlyDescriptionBelow : WEIGHTS.missingLabelBelow;
}

/** A section label is less indented than the rows around it; the line of a wrapped label is not. */
function scoreIndent(upper, lower, [first, second], { columns, textHeight }) {
  const isIndented = (item, reference) => item.box.left - reference.box.left > 0.25 * textHeight;
  if (hasValues(upper, columns) === hasValues(lower, columns)) return 0;
  const isWrapped = hasValues(upper, columns)
    ? isIndented(second, first)
    : isIndented(first, columns[0]) && !isIndented(first, second) && !isIndented(second, first);
  return isWrapped ? WEIGHTS.indent : 0;
}

function scoreLink(upper, lower, table) {
  const { columns, rowGap, textHeight } = table;
  const stackedPairs = lower.fragments.flatMap((second) =>
    upper.fragments.filter((first) => sharesColumn(first, second)).map((first) => [first, second]),
  );
  let score = WEIGHTS.prior + scoreSpacing(getGap(upper, lower, textHeight), rowGap);
  if (stackedPairs.length === 0) {
    const followsLabel =
      !hasValues(upper, columns) &&
      hasValues(lower, columns) &&
      lower.fragments.every(({ text }) => isValue(text));
    return score + (followsLabel ? WEIGHTS.labelAboveValues : 0);
  }
  score += getMean(
    stackedPairs.map(([first, second]) =>
      scoreText(first, second, columns[first.column], hasValues(upper, columns)),
    ),
  );
  const areComplete =
    stackedPairs.length >= Math.min(4, columns.length) &&
    !lower.fragments.every(({ text }) => startsInLowerCase(text));
  if (areComplete) return score + WEIGHTS.completeLines;
  return (
    score +
    Math.max(
      scoreMissingCells(upper, lower, table),
      scoreIndent(upper, lower, stackedPairs[0], table),
    )
  );
}

/**
 * Groups lines into rows, joining the pairs with the strongest evidence first.
 *
 * @param {TableLine[]} lines
 * @param {object} table Its `columns` and `textHeight`, and the result of `measureRowGap`.
 * @returns {TableLine[][]}
 */
export function groupWrappedLines(lines, table) {
  const scores = listPairs(lines).map(([upper, lower]) => scoreLink(upper, lower, table));
  const rowByLine = lines.map((line) => [line]);
  const linkIndexes = createRange(0, scores.length).filter((index) => scores[index] > 0);
  for (const index of sortBy(linkIndexes, (linkIndex) => -scores[linkIndex])) {
    const [upperRow, lowerRow] = rowByLine.slice(index, index + 2);
    const gap = getGap(lines[index], lines[index + 1], table.textHeight);
    // A debit and the credit below it share no column of values, but are two rows.
    const areRecords =
      gap > table.rowGap - GAP_ERROR &&
      [upperRow, lowerRow].every((row) => row.some((line) => hasValues(line, table.columns)));
    if (areRecords || hasValueConflict(upperRow, lowerRow, table.columns)) continue;
    upperRow.push(...lowerRow);
    rowByLine.fill(upperRow, index + 1, index + 1 + lowerRow.length);
  }
  return [...new Set(rowByLine)];
}
