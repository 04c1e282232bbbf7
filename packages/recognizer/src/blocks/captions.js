import { isBoldText } from "../formatting/fontWeight.js";
import { getBounds, getCenterY, getOverlapX, getOverlapY } from "../image/box.js";
import { sortBy } from "../image/statistics.js";
import { getTextHeight, joinLines, listWords } from "../layout/lines.js";
import { countAlphabeticWords, isCaption } from "../layout/tokens.js";

// In text heights.
const MAX_CAPTION_GAP = 7;
const MAX_CAPTION_GAP_BELOW = 2.5;
const MAX_HEADING_WORD_COUNT = 14;

/** A short line that is bold, larger than the body text, or a numbered table caption. */
export function isHeading({ cells }, textHeight) {
  if (cells.length > 1) return false;
  const words = listWords(cells[0]);
  const text = joinLines(cells[0]);
  const isProminent =
    isBoldText(words) || (getTextHeight(words) > 1.25 * textHeight && !text.endsWith("."));
  return (
    isCaption(text) ||
    (isProminent && words.length <= MAX_HEADING_WORD_COUNT && countAlphabeticWords(text) > 0)
  );
}

const getText = (row) => joinLines(row.cells.flat());
const getGap = (first, second) => -getOverlapY(first.box, second.box);

/** The rows of text above a table, for `side` -1, or below it, up to the next table or figure. */
function listAdjoiningRows(table, elements, side) {
  const neighbours = sortBy(
    elements.filter(
      ({ box }) =>
        (side < 0 ? getCenterY(box) < table.box.top : getCenterY(box) > table.box.bottom) &&
        getOverlapX(box, table.box) > 0,
    ),
    (element) => getGap(element, table),
  );
  const float = neighbours.find(({ type }) => type !== "text");
  // The captions of tables that stand side by side share a row.
  const isInLine = (lines) => getOverlapX(getBounds(lines), table.box) > 0;
  return (float ? neighbours.slice(0, neighbours.indexOf(float)) : neighbours)
    .map((row) => ({ ...row, cells: row.cells.filter(isInLine) }))
    .filter(({ cells }) => cells.length > 0);
}

function findCaptionBelow(table, elements, textHeight) {
  const [row] = listAdjoiningRows(table, elements, 1);
  if (!row || !isCaption(getText(row))) return undefined;
  const gap = getGap(row, table);
  const isNearer = (other) =>
    other.type === "table" && getOverlapX(other.box, table.box) > 0 && getGap(row, other) < gap;
  return gap < MAX_CAPTION_GAP_BELOW * textHeight && !elements.some(isNearer) ? row : undefined;
}

function findCaptionAbove(table, elements, textHeight) {
  const rows = listAdjoiningRows(table, elements, -1);
  const nearRows = rows.filter((row) => getGap(row, table) < MAX_CAPTION_GAP * textHeight);
  const isTitleLine = (row) =>
    rows.length === 1 && row.cells.length === 1 && /^\p{Lu}[^.!?]{2,60}$/u.test(getText(row));
  return (
    nearRows.find((row) => isCaption(getText(row))) ??
    nearRows.find((row) => isHeading(row, textHeight) || isTitleLine(row))
  );
}

/**
 * The caption or heading that names a table. The first table of a page shows whether numbered
 * captions stand above their tables or below them.
 *
 * @param {object[]} elements The layout of the page, which includes `table`.
 * @returns {string | null}
 */
export function findCaption(table, elements, textHeight) {
  const firstTable = elements.find(({ type }) => type === "table");
  const firstTitle = findCaptionAbove(firstTable, elements, textHeight);
  const areAbove = firstTitle && isCaption(getText(firstTitle));
  const caption =
    (!areAbove && findCaptionBelow(table, elements, textHeight)) ||
    findCaptionAbove(table, elements, textHeight);
  return caption ? getText(caption) : null;
}
