import { getCenterX, getCenterY, getHeight, getOverlapX } from "../image/box.js";
import { getSum } from "../image/statistics.js";
import { groupLines, listWords } from "../layout/lines.js";
import { countMatches, excludeItems, groupConsecutive, sortBy } from "../layout/sequences.js";
import { isCaption, isValue } from "../layout/tokens.js";
import { buildTable } from "./buildTable.js";
import { countLeadingLines } from "./leadingLines.js";
import { isPlausibleAlignedTable, isPlausibleRuledTable } from "./plausibility.js";
import { growDownward, growTable } from "./regionGrowth.js";
import { findRuledRegions } from "./ruledRegions.js";
import { splitSideBySide } from "./sideBySide.js";

/**
 * @typedef {object} Region
 * @property {import("../pageContent.js").Word[]} words
 * @property {import("../pageContent.js").Box} [frame] The extent of the rulings, if they form a grid.
 */

/**
 * @typedef {object} TableCell
 * @property {number} row
 * @property {number} column
 * @property {number} rowSpan
 * @property {number} columnSpan
 * @property {import("../layout/lines.js").Phrase[]} fragments The cell's lines of text.
 */

/**
 * @typedef {object} Table
 * @property {"table"} type
 * @property {import("../pageContent.js").Box} box
 * @property {import("../pageContent.js").Word[]} words
 * @property {number[]} columnEdges
 * @property {number[]} rowEdges
 * @property {number} headerRowCount
 * @property {Array<TableCell & {box: import("../pageContent.js").Box, borders: string[]}>} cells
 *   In row order. They cover every position once.
 */

/** Adds a header above the rulings, and rows below them, such as the totals of an invoice. */
function extendRuledRegion({ words, frame }, freeWords, page) {
  const lines = groupLines(words, page);
  if (!lines.some((line) => line.phrases.length > 1)) return { words, frame };
  const freeLines = groupLines(
    freeWords.filter(({ box }) => getCenterX(box) > frame.left && getCenterX(box) < frame.right),
    page,
  );
  const linesAbove = freeLines.filter(({ box }) => getCenterY(box) < frame.top).reverse();
  const leadingLines = linesAbove.slice(0, countLeadingLines(lines, linesAbove, page));
  const bodyLines = growDownward(lines, excludeItems(freeLines, linesAbove));
  return { words: listWords([...leadingLines, ...bodyLines]), frame };
}

/**
 * Finds the tables whose columns are separated by rulings.
 *
 * @returns {Table[]}
 */
export function findRuledTables(words, page) {
  const regions = sortBy(findRuledRegions(words, page), ({ frame }) => -frame.top);
  const tables = [];
  let freeWords = excludeItems(words, listWords(regions));
  for (const region of regions) {
    const ownWords = excludeItems(region.words, listWords(tables));
    if (ownWords.length === 0) continue;
    const table = buildTable(
      extendRuledRegion({ ...region, words: ownWords }, freeWords, page),
      page,
    );
    if (table && isPlausibleRuledTable(table)) {
      tables.push(table);
      freeWords = excludeItems(freeWords, table.words);
    } else {
      freeWords = [...new Set([...freeWords, ...ownWords])];
    }
  }
  return tables;
}

/** Whether two lines have phrases of the same kinds above each other, one to one. */
function isSimilarRow(upper, lower) {
  const listPartners = (phrase, line) =>
    line.phrases.filter(({ box }) => getOverlapX(box, phrase.box) > 0);
  const isOneToOne =
    upper.phrases.every((phrase) => listPartners(phrase, lower).length <= 1) &&
    lower.phrases.every((phrase) => listPartners(phrase, upper).length <= 1);
  const matchCount = countMatches(upper.phrases, (phrase) =>
    listPartners(phrase, lower).some(({ text }) => isValue(text) === isValue(phrase.text)),
  );
  const isNear = lower.box.top - upper.box.bottom < 2.5 * getHeight(upper.box);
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
      const above = lines.slice(0, lines.indexOf(run[0]));
      const below = lines.slice(lines.indexOf(run.at(-1)) + 1);
      const sides = splitSideBySide(table, page);
      const tables = sides ? sides.flatMap((words) => findAlignedTables(words, page)) : [table];
      return [...findTablesInLines(above, page), ...tables, ...findTablesInLines(below, page)];
    }
    for (const line of run) rejectedLines.add(line);
  }
  return [];
}

/**
 * Finds the tables whose columns are separated by white space.
 *
 * @returns {Table[]}
 */
export function findAlignedTables(words, page) {
  return findTablesInLines(groupLines(words, page), page);
}
