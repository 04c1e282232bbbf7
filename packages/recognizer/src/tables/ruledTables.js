import { getCenterX, getCenterY } from "../image/box.js";
import { groupLines, listWords } from "../layout/lines.js";
import { excludeItems, sortBy } from "../layout/sequences.js";
import { buildTable } from "./buildTable.js";
import { countLeadingLines } from "./leadingLines.js";
import { isPlausibleRuledTable } from "./plausibility.js";
import { growDownward } from "./regionGrowth.js";
import { findRuledRegions } from "./ruledRegions.js";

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
 * @returns {import("./index.js").Table[]}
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
