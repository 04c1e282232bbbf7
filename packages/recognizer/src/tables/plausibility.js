import { getFraction } from "../image/statistics.js";
import { joinLines } from "../layout/lines.js";
import { countMatches, createRange } from "../layout/sequences.js";
import { isAmount, isListMarker, isValue } from "../layout/tokens.js";

/** The texts of each row that has more than one. */
function listRecords(table) {
  return createRange(0, table.rowEdges.length - 1)
    .map((row) =>
      table.cells
        .filter((cell) => cell.row === row)
        .map((cell) => joinLines(cell.fragments))
        .filter(Boolean),
    )
    .filter((texts) => texts.length > 1);
}

/** Rejects a frame or a page ornament that happens to have text on both sides of a line. */
export function isPlausibleRuledTable(table) {
  const records = listRecords(table);
  const isBlankForm = records.length === 1 && table.rowEdges.length > 3;
  return records.length > 1 || isBlankForm;
}

/** Rejects lists, address blocks and labelled fields, which are aligned too. */
export function isPlausibleAlignedTable(table) {
  const records = listRecords(table);
  const columnCount = table.columnEdges.length - 1;
  const hasRulings = table.cells.some((cell) => cell.row > 0 && cell.borders.includes("top"));
  const valueFraction = getFraction(records, (texts) => texts.slice(1).some(isValue));
  const amountFraction = getFraction(records, (texts) => texts.slice(1).some(isAmount));
  const isList =
    getFraction(
      records,
      (texts) =>
        texts.length === 2 && (isListMarker(texts[0]) || /^[^\p{N}\p{Lu}]$/u.test(texts[0])),
    ) > 0.6;
  const isForm =
    getFraction(records, (texts) => texts.some((text) => /\p{L} ?:( |$)/u.test(text))) >= 0.5;
  if (records.length < 2 || (isList && valueFraction < 0.5) || (isForm && amountFraction < 0.6))
    return false;
  const denseRecordCount = countMatches(records, (texts) => texts.length > 0.4 * columnCount);
  if (denseRecordCount < Math.max(2, 0.3 * records.length)) return false;

  if (columnCount === 2)
    return (
      records.length >= (amountFraction >= 0.5 ? 2 : valueFraction >= 0.5 || hasRulings ? 3 : 5)
    );
  return records.length >= (valueFraction >= 0.5 || hasRulings ? 2 : 3);
}
