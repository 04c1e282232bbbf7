import { isBoldText } from "../formatting/fontWeight.js";
import { getBounds, getCenterY, getOverlapX } from "../image/box.js";
import { getTextHeight, joinLines, listWords } from "../layout/lines.js";
import { sortBy } from "../layout/sequences.js";
import { countAlphabeticWords, isCaption } from "../layout/tokens.js";

// In text heights.
const MAX_CAPTION_GAP = 7;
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

/**
 * The caption or heading that names a table.
 *
 * @param {object[]} elements The layout of the page, which includes `table`.
 * @returns {string | null}
 */
export function findCaption(table, elements, textHeight) {
  const above = sortBy(
    elements.filter(
      ({ box }) => getCenterY(box) < table.box.top && getOverlapX(box, table.box) > 0,
    ),
    ({ box }) => -box.bottom,
  );
  const floatIndex = above.findIndex(({ type }) => type !== "text");
  // The captions of tables that stand side by side share a row.
  const isAboveTable = (lines) => getOverlapX(getBounds(lines), table.box) > 0;
  const rows = (floatIndex < 0 ? above : above.slice(0, floatIndex))
    .map((row) => ({ ...row, cells: row.cells.filter(isAboveTable) }))
    .filter(({ cells }) => cells.length > 0);
  const nearRows = rows.filter(
    ({ box }) => table.box.top - box.bottom < MAX_CAPTION_GAP * textHeight,
  );
  const getText = (row) => joinLines(row.cells.flat());
  const isTitleLine = (row) =>
    rows.length === 1 && row.cells.length === 1 && /^\p{Lu}[^.!?]{2,60}$/u.test(getText(row));
  const caption =
    nearRows.find((row) => isCaption(getText(row))) ??
    nearRows.find((row) => isHeading(row, textHeight) || isTitleLine(row));
  return caption ? getText(caption) : null;
}
