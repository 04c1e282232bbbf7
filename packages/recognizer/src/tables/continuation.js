import { isBoldText } from "../formatting/fontWeight.js";
import { getBounds, getOverlapX, getWidth, uniteBoxes } from "../image/box.js";
import { getFraction, sortBy } from "../image/statistics.js";
import { groupLines, listWords, selectWords } from "../layout/lines.js";
import { excludeItems } from "../layout/sequences.js";
import { countAlphabeticWords, isAmount, isCaption, isValue } from "../layout/tokens.js";
import { buildTable } from "./buildTable.js";
import { findStrips, listOverlappedStrips } from "./strips.js";

// In text heights.
const MAX_CONTINUATION_GAP = 6;
const MAX_INTERVENING_LINE_COUNT = 2;
const MAX_HEADER_ROW_COUNT = 3;

/** A table without numbers gets a header row by default, so here the header must stand out. */
function hasDistinctHeader({ cells, headerRowCount }) {
  const headerCells = cells.filter(({ row }) => row < headerRowCount);
  const [headerLines, bodyLines] = [headerCells, excludeItems(cells, headerCells)].map((part) =>
    part.flatMap((cell) => cell.fragments),
  );
  return (
    headerLines.length > 0 &&
    (isBoldText(listWords(headerLines)) ||
      headerCells.some(({ borders }) => borders.includes("bottom")) ||
      getFraction(bodyLines, ({ text }) => isValue(text)) > 0.2)
  );
}

function hasSameColumns(upper, lower, page) {
  const [fewer, more] = sortBy(
    [upper, lower].map((table) => findStrips(groupLines(table.words, page))),
    (strips) => strips.length,
  );
  const partners = fewer
    .map((strip) => listOverlappedStrips(strip, more))
    .filter((strips) => strips.length === 1);
  return new Set(partners.flat()).size >= Math.max(0.8 * fewer.length, 0.7 * more.length);
}

/** A header in a frame of its own can pass for a table, with other columns than its body. */
function isHeaderOf(upper, lower) {
  return (
    lower.headerRowCount === 0 &&
    upper.rowEdges.length - 1 <= MAX_HEADER_ROW_COUNT &&
    !upper.words.some(({ text }) => isAmount(text)) &&
    isBoldText(upper.words) &&
    getOverlapX(upper.box, lower.box) > 0.9 * getWidth(getBounds([upper, lower]))
  );
}

/** The table that `upper` and `lower` are parts of, or null if they are separate tables. */
function joinTables(upper, lower, words, page) {
  const gap = (lower.box.top - upper.box.bottom) / page.textHeight;
  const maxGap = upper.frame && lower.frame ? MAX_CONTINUATION_GAP / 2 : MAX_CONTINUATION_GAP;
  if (gap < -1 || gap > maxGap || hasDistinctHeader(lower)) return null;
  if (!isHeaderOf(upper, lower) && !hasSameColumns(upper, lower, page)) return null;

  const ownWords = listWords([upper, lower]);
  // Between the texts, since a table's box reaches to a ruling beyond a line that it left out.
  const gapWords = selectWords(excludeItems(words, ownWords), {
    ...getBounds([upper, lower]),
    top: getBounds(upper.words).bottom,
    bottom: getBounds(lower.words).top,
  });
  const gapLines = groupLines(gapWords, page);
  const isSentence = ({ text }) => isCaption(text) || countAlphabeticWords(text) > 6;
  if (gapLines.length > MAX_INTERVENING_LINE_COUNT || gapLines.some(isSentence)) return null;

  const frames = [upper.frame, lower.frame].filter(Boolean);
  const frame = frames.length > 0 ? uniteBoxes(frames) : undefined;
  return buildTable({ words: [...ownWords, ...gapWords], frame }, page);
}

/**
 * Joins the parts of a table that a wide gap, a misread row or a faded ruling has separated.
 *
 * @param {import("./index.js").Table[]} tables
 * @param {import("../pageContent.js").Word[]} words Includes the words between the tables.
 */
export function joinContinuedTables(tables, words, page) {
  const joinedTables = [];
  for (const table of sortBy(tables, ({ box }) => box.top)) {
    const joined = joinedTables.length > 0 && joinTables(joinedTables.at(-1), table, words, page);
    if (joined) joinedTables.pop();
    joinedTables.push(joined || table);
  }
  return joinedTables;
}
