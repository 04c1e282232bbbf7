import { getHeight, getOverlapX } from "../image/box.js";
import { getSum } from "../image/statistics.js";
import { groupLines, listWords } from "../layout/lines.js";
import { countMatches, excludeItems, groupConsecutive, sortBy } from "../layout/sequences.js";
import { isAmount, isCaption, isReference, isValue } from "../layout/tokens.js";
import { buildTable } from "./buildTable.js";
import { isPlausibleAlignedTable } from "./plausibility.js";
import { growTable } from "./regionGrowth.js";
import { splitSideBySide } from "./sideBySide.js";
import { findMarginSpecks } from "./specks.js";

function isSameKind(first, second) {
  const texts = [first, second];
  const mixesAmountAndReference =
    texts.some(isReference) && texts.some((text) => isAmount(text) && !isReference(text));
  return isValue(first) === isValue(second) && !mixesAmountAndReference;
}

/** Whether two lines have phrases of the same kinds above each other, one to one. */
function isSimilarRow(upper, lower) {
  const listPartners = (phrase, line) =>
    line.phrases.filter(({ box }) => getOverlapX(box, phrase.box) > 0);
  const isOneToOne =
    upper.phrases.every((phrase) => listPartners(phrase, lower).length <= 1) &&
    lower.phrases.every((phrase) => listPartners(phrase, upper).length <= 1);
  const matchCount = countMatches(upper.phrases, (phrase) =>
    listPartners(phrase, lower).some(({ text }) => isSameKind(text, phrase.text)),
  );
  const isNear = lower.box.top - upper.box.bottom < 4.5 * getHeight(upper.box);
  return (
    isOneToOne &&
    isNear &&
    matchCount >= Math.max(2, 0.6 * Math.min(upper.phrases.length, lower.phrases.length))
  );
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
    if (table && isPlausibleAlignedTable(table)) {
      const sides = splitSideBySide(table, page);
      return [
        ...findTablesInLines(lines.slice(0, lines.indexOf(run[0])), page),
        ...(sides ? sides.flatMap((words) => findAlignedTables(words, page)) : [table]),
        ...findTablesInLines(lines.slice(lines.indexOf(run.at(-1)) + 1), page),
      ];
    }
    for (const line of run) rejectedLines.add(line);
  }
  return [];
}

/**
 * Finds the tables whose columns are separated by white space.
 *
 * @returns {import("./index.js").Table[]}
 */
export function findAlignedTables(words, page) {
  const lines = groupLines(excludeItems(words, findMarginSpecks(words, page)), page);
  return findTablesInLines(lines, page);
}
