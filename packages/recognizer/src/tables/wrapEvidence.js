import { isBoldText } from "../formatting/fontWeight.js";
import { getHeight, getWidth } from "../image/box.js";
import { getFraction, getMean } from "../image/statistics.js";
import { MIN_LINE_GAP } from "../layout/lines.js";
import {
  countAlphabeticWords,
  hasOpenEnding,
  isBullet,
  isValue,
  startsInLowerCase,
} from "../layout/tokens.js";
import { sharesColumn } from "./fragments.js";
import { sharesEdge } from "./strips.js";
import { GAP_ERROR, getGap, hasValues, listValues } from "./tableLines.js";

const WEIGHTS = {
  prior: -1,
  overlappingLines: 10,
  tighterThanRows: 3,
  asWideAsRows: -2,
  widerThanRows: -4,
  lowerCaseStart: 2,
  openEnding: 2,
  wordWouldFit: -1.5,
  repeatedText: -5,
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

// In text heights: a difference between gaps that is well beyond their error.
const CERTAIN_GAP_DIFFERENCE = 0.3;

function scoreSpacing(gap, rowGap) {
  if (gap < Math.min(MIN_LINE_GAP, rowGap - 0.3)) return WEIGHTS.overlappingLines;
  if (gap < rowGap - GAP_ERROR && gap < 0.9)
    return WEIGHTS.tighterThanRows * Math.min(1, (rowGap - gap) / CERTAIN_GAP_DIFFERENCE);
  if (gap > rowGap + 0.35 || gap > 1.2) return WEIGHTS.widerThanRows;
  return rowGap > 0.7 ? WEIGHTS.asWideAsRows : Math.max(0, rowGap - gap);
}

/** Whether one of two fragments that stand above each other heads the rows below it. */
function includesSectionLabel(upper, lower, column, hasValuesAbove) {
  const isLabel = ({ text }) => /^\p{Lu}/u.test(text) && countAlphabeticWords(text) > 1;
  if (
    column.hasValues &&
    isValue(upper.text) !== isValue(lower.text) &&
    [upper, lower].some(isLabel)
  )
    return true;
  return (
    upper.column === 0 &&
    (upper.text.endsWith(":") ||
      (column.hasValues && isValue(lower.text)) ||
      (!hasValuesAbove && isBoldText(upper.words) && !isBoldText(lower.words)))
  );
}

function scoreText(upper, lower, column, hasValuesAbove) {
  const startsMidSentence =
    startsInLowerCase(lower.text) &&
    getFraction(column.phrases, ({ text }) => startsInLowerCase(text)) < 0.8;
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
    (startsMidSentence ? WEIGHTS.lowerCaseStart : 0) +
    (hasOpenEnding(upper.text) ? WEIGHTS.openEnding : 0) +
    (wordWouldFit ? WEIGHTS.wordWouldFit : 0) +
    (upper.text === lower.text ? WEIGHTS.repeatedText : 0) +
    (isOutdented ? WEIGHTS.outdent : 0) +
    (includesSectionLabel(upper, lower, column, hasValuesAbove) ? WEIGHTS.sectionLabel : 0)
  );
}

/** Unlike a total, an item has a bold name but regular values. */
function describesBoldItem(upper, lower, columns) {
  const values = listValues(upper, columns).filter(({ column }) => column > 0);
  return (
    values.length > 0 &&
    isBoldText(upper.fragments[0].words) &&
    ![...values, ...lower.fragments].some(({ words }) => isBoldText(words))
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
  if (!lacksLabel(lower))
    return describesBoldItem(upper, lower, columns) ? WEIGHTS.onlyDescriptionBelow : 0;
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

function listStackedPairs(upper, lower) {
  const pairs = [];
  for (const second of lower.fragments) {
    for (const first of upper.fragments)
      if (sharesColumn(first, second)) pairs.push([first, second]);
  }
  return pairs;
}

/**
 * The evidence that two consecutive lines belong to one row. They do if it is positive.
 *
 * @param {import("./tableLines.js").TableLine} upper
 * @param {import("./tableLines.js").TableLine} lower
 */
export function scoreLink(upper, lower, table) {
  const { columns, rowGap, textHeight } = table;
  const stackedPairs = listStackedPairs(upper, lower);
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
