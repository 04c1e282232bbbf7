import { isBoldText } from "../formatting/fontWeight.js";
import { getHeight, getOverlapX } from "../image/box.js";
import { getSum, sortBy } from "../image/statistics.js";
import { getLineGap, groupLines, listWords } from "../layout/lines.js";
import { countMatches, excludeItems, groupConsecutive } from "../layout/sequences.js";
import { isAmount, isCaption, isReference, isValue } from "../layout/tokens.js";
import { buildTable } from "./buildTable.js";
import { isPlausibleAlignedTable } from "./plausibility.js";
import { growTable } from "./regionGrowth.js";
import { isLargeTitle } from "./rowModel.js";
import { splitSideBySide } from "./sideBySide.js";
import { findMarginSpecks } from "./specks.js";

function isSameKind(first, second) {
  const texts = [first, second];
  const mixesAmountAndReference =
    texts.some(isReference) && texts.some((text) => isAmount(text) && !isReference(text));
  return isValue(first) === isValue(second) && !mixesAmountAndReference;
}

/** In a list of properties, measures and words share the second column, and are aligned left. */
function areProperties(upper, lower) {
  const height = getHeight(upper.box);
  const isProperty = ({ phrases }) =>
    phrases.length === 2 && !isValue(phrases[0].text) && /\p{L}/u.test(phrases[1].text);
  const isAligned = ({ box }, index) =>
    Math.abs(box.left - lower.phrases[index].box.left) < 0.2 * height;
  return (
    [upper, lower].every(isProperty) &&
    upper.phrases.every(isAligned) &&
    isBoldText(upper.phrases[1].words) === isBoldText(lower.phrases[1].words) &&
    getLineGap(upper, lower) < 1.4 * height
  );
}

function listPartners(phrase, line) {
  return line.phrases.filter(({ box }) => getOverlapX(box, phrase.box) > 0);
}

function countMatchingPhrases(upper, lower) {
  let count = 0;
  for (const phrase of upper.phrases) {
    const [partner] = listPartners(phrase, lower);
    if (partner && isSameKind(partner.text, phrase.text)) count++;
  }
  return count;
}

/** Whether two lines have phrases of the same kinds above each other, one to one. */
function isSimilarRow(upper, lower) {
  if (isCaption(upper.text) || isLargeTitle(upper, getHeight(lower.box))) return false;
  const hasValue = ({ phrases }) => phrases.some(({ text }) => isValue(text));
  const isNextHeader =
    lower.phrases.some((phrase) => listPartners(phrase, upper).length === 0) &&
    hasValue(upper) &&
    !hasValue(lower) &&
    isBoldText(lower.words);
  if (isNextHeader) return false;

  const isOneToOne =
    upper.phrases.every((phrase) => listPartners(phrase, lower).length <= 1) &&
    lower.phrases.every((phrase) => listPartners(phrase, upper).length <= 1);
  const matchCount = countMatchingPhrases(upper, lower);
  const minMatchCount = Math.max(2, 0.6 * Math.min(upper.phrases.length, lower.phrases.length));
  const isNear = getLineGap(upper, lower) < 4.5 * getHeight(upper.box);
  return isOneToOne && isNear && (matchCount >= minMatchCount || areProperties(upper, lower));
}

/** Runs of similar lines, the most table-like first. */
function listSeeds(lines) {
  const scoreLine = (line) =>
    line.phrases.length + 2 * countMatches(line.phrases, ({ text }) => isValue(text));
  const runs = groupConsecutive(lines, (line, run) => isSimilarRow(run.at(-1), line)).filter(
    ([line]) => line.phrases.length > 1 && !isCaption(line.text),
  );
  return sortBy(runs, (run) => -getSum(run.map(scoreLine)));
}

function findTablesInLines(lines, page) {
  const rejectedLines = new Set();
  for (const seed of listSeeds(lines)) {
    if (seed.every((line) => rejectedLines.has(line))) continue;
    const run = growTable(seed, lines, page);
    const table = run.length > 1 && buildTable({ words: listWords(run) }, page);
    if (table && isPlausibleAlignedTable(table, page)) {
      const linesAbove = lines.slice(0, lines.indexOf(run[0]));
      const sides = splitSideBySide(table, page, linesAbove.at(-1));
      return [
        ...findTablesInLines(linesAbove, page),
        ...(sides ? sides.flatMap((words) => findAlignedTables(words, page)) : [table]),
        ...findTablesInLines(lines.slice(lines.indexOf(run.at(-1)) + 1), page),
      ];
    }
    // A line with far more columns than the seed may still start a table of its own.
    for (const line of run)
      if (line.phrases.length <= seed[0].phrases.length + 1) rejectedLines.add(line);
  }
  return [];
}

/**
 * Finds the tables whose columns are separated by white space.
 *
 * @returns {import("./index.js").Table[]}
 */
export function findAlignedTables(words, page) {
  const lines = groupLines(words, page);
  const specks = findMarginSpecks(lines);
  return findTablesInLines(
    specks.length > 0 ? groupLines(excludeItems(words, specks), page) : lines,
    page,
  );
}
