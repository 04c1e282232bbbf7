import { getCenterY, getHeight, getOverlapY, uniteBoxes } from "../image/box.js";
import { getFraction, sortBy } from "../image/statistics.js";
import { groupLines, listWords, selectWords } from "../layout/lines.js";
import { excludeItems } from "../layout/sequences.js";
import { countAlphabeticWords } from "../layout/tokens.js";
import { buildTable } from "./buildTable.js";
import { countLeadingLines } from "./leadingLines.js";
import { isPlausibleRuledTable } from "./plausibility.js";
import { growBelowGrid } from "./regionGrowth.js";
import { findRuledRegions } from "./ruledRegions.js";
import { splitSideBySide } from "./sideBySide.js";

/** The words in `box` if they are a column of the table: one short text for each of its rows. */
function findOuterColumn(box, rowLines, freeWords, page) {
  const lines = groupLines(selectWords(freeWords, box), page);
  const isLevel = (line, others) =>
    others.some((other) => getOverlapY(line.box, other.box) > 0.7 * getHeight(line.box));
  const isColumn =
    rowLines.length > 2 &&
    lines.every(({ text }) => countAlphabeticWords(text) <= 5) &&
    getFraction(lines, (line) => isLevel(line, rowLines)) > 0.85 &&
    getFraction(rowLines, (line) => isLevel(line, lines)) > 0.6;
  return isColumn ? listWords(lines) : [];
}

/** Adds row labels outside the rulings, and columns whose rulings were not found. */
function widenRuledRegion({ words, frame }, freeWords, page) {
  const rowLines = groupLines(words, page).filter((line) => line.phrases.length > 1);
  const outerWords = [
    { ...frame, left: 0, right: frame.left },
    { ...frame, left: frame.right, right: page.width },
  ].flatMap((box) => findOuterColumn(box, rowLines, freeWords, page));
  return {
    words: [...words, ...outerWords],
    frame: uniteBoxes([frame, ...outerWords.map(({ box }) => box)]),
  };
}

/** The lines before the first one that continues in `otherWords` after only a space. */
function takeWholeLines(lines, otherWords) {
  const segmentIndexes = new Set(otherWords.map(({ segmentIndex }) => segmentIndex));
  const endIndex = lines.findIndex(({ words }) =>
    words.some(({ segmentIndex }) => segmentIndexes.has(segmentIndex)),
  );
  return endIndex < 0 ? lines : lines.slice(0, endIndex);
}

/** Adds a header above the rulings, and rows below them, such as the totals of an invoice. */
function extendRuledRegion({ words, frame }, freeWords, page) {
  const lines = groupLines(words, page);
  if (!lines.some((line) => line.phrases.length > 1)) return { words, frame };
  const innerWords = selectWords(freeWords, { ...frame, top: 0, bottom: page.height });
  const freeLines = groupLines(innerWords, page);
  const linesAbove = freeLines.filter(({ box }) => getCenterY(box) < frame.top).reverse();
  const candidates = takeWholeLines(linesAbove, excludeItems(freeWords, innerWords));
  const leadingLines = candidates.slice(0, countLeadingLines(lines, candidates, page));
  const bodyLines = growBelowGrid(lines, excludeItems(freeLines, linesAbove), page);
  return { words: listWords([...leadingLines, ...bodyLines]), frame };
}

/** The facing edges of two filled tables look like the rulings of a blank column. */
function isTwoTables(table, page) {
  const filledCells = table.cells.filter(({ fragments }) => fragments.length > 0);
  const filledColumnCount = new Set(filledCells.map(({ column }) => column)).size;
  return filledColumnCount < table.columnEdges.length - 1 && Boolean(splitSideBySide(table, page));
}

/**
 * Finds the tables whose columns are separated by rulings.
 *
 * @returns {import("./index.js").Table[]}
 */
export function findRuledTables(words, page) {
  const regions = sortBy(findRuledRegions(words, page), ({ frame }) => -frame.top);
  const tables = [];
  let freeWords = excludeItems(words, listWords(regions));
  for (const region of regions) {
    const ownWords = excludeItems(region.words, listWords(tables));
    if (ownWords.length === 0) continue;
    const widened = widenRuledRegion({ ...region, words: ownWords }, freeWords, page);
    const table = buildTable(
      extendRuledRegion(widened, excludeItems(freeWords, widened.words), page),
      page,
    );
    if (table && isPlausibleRuledTable(table) && !isTwoTables(table, page)) {
      tables.push(table);
      freeWords = excludeItems(freeWords, table.words);
    } else {
      freeWords = [...new Set([...freeWords, ...ownWords])];
    }
  }
  return tables;
}
