import { isBoldText } from "../formatting/fontWeight.js";
import { getOverlapX } from "../image/box.js";
import { getLineGap, MIN_LINE_GAP } from "../layout/lines.js";
import { countMatches, listPairs } from "../layout/sequences.js";
import { isAmount, isNextNumber, isValue } from "../layout/tokens.js";
import {
  classifyLine,
  compareLine,
  createRowModel,
  getExcessGap,
  hasAmount,
  MAX_SECTION_GAP,
} from "./rowModel.js";

// Lines without values, such as wrapped text and section labels, between two rows.
const MAX_PENDING_LINE_COUNT = 8;
// In text heights, beyond the table's usual gap between lines.
const MAX_ROW_GAP = 0.5;
const MIN_FOOTER_GAP = 1.5;
const MAX_ITEM_GAP = 7;

/** Cells that are centred vertically share no line with the wrapped cells beside them. */
function isBesideLine(line, neighbour, model) {
  return (
    getLineGap(line, neighbour) < MIN_LINE_GAP * model.textHeight &&
    classifyLine(line, model) === "partial" &&
    compareLine(line, model).alignedCount > 0
  );
}

/** The unused rows of a form have only their number. */
function continuesNumbering(line, previous) {
  const [number] = previous.phrases;
  return isNextNumber(line.text, number.text) && getOverlapX(line.box, number.box) > 0;
}

/** The price of a long item, and a total without a label, have a line of their own. */
function isLoneAmount(line, previous, model) {
  if (line.box.top < previous.box.top || line.phrases.length > 1 || !isAmount(line.text))
    return false;
  const { alignedCount, valueCount } = compareLine(line, model);
  return alignedCount === 1 && valueCount === 1;
}

/** In a table of words, a cell beside the labels can hold several paragraphs. */
function continuesTextCell({ phrases, box }, { strips, hasValues }) {
  return !hasValues && phrases.length === 1 && box.left > strips[0].box.right;
}

/** Whether two lines have several values at the same positions, as the items of an invoice do. */
function isNextItem(line, previousItem) {
  const listValues = ({ phrases }) => phrases.filter(({ text }) => isValue(text));
  const hasValueAbove = ({ box }) =>
    listValues(previousItem).some((other) => getOverlapX(other.box, box) > 0);
  const values = listValues(line);
  return hasAmount(line) && countMatches(values, hasValueAbove) >= Math.max(3, 0.6 * values.length);
}

/** A running footer has one small number, where a row of a wide table has several values. */
function endsWithPageNumber({ phrases }, { strips }) {
  return (
    countMatches(strips, ({ hasValues }) => hasValues) > 2 &&
    countMatches(phrases, ({ text }) => isValue(text)) === 1 &&
    /^\d{1,3}$/.test(phrases.at(-1).text) &&
    !/total|sum/i.test(phrases.at(-2)?.text)
  );
}

/** Whether a row belongs to the table although other lines, or a gap, lie between them. */
function isConnectedRow(line, pendingLines, lastRow, model) {
  const gap = Math.max(
    ...listPairs([lastRow, ...pendingLines, line]).map((pair) => getExcessGap(...pair, model)),
  );
  // A note or a wide gap ends a table, unless it is part of an item's description.
  if (
    gap > MAX_SECTION_GAP ||
    pendingLines.some((other) => classifyLine(other, model) === "note")
  ) {
    return isNextItem(line, lastRow) && pendingLines.every(({ phrases }) => phrases.length <= 2);
  }
  const isDetached = gap > MAX_ROW_GAP;
  const { alignedCount, bridgingCount, fittingCount, strayCount } = compareLine(line, model);

  // Text in the value columns is a row only within an unbroken body. Otherwise it is a header.
  const textLines = pendingLines.filter((other) => classifyLine(other, model) === "header");
  if (textLines.length > 0) {
    const hasTitledHeader =
      pendingLines.length > 1 && textLines.some(({ words }) => isBoldText(words));
    return (
      !isDetached &&
      !hasTitledHeader &&
      bridgingCount === 0 &&
      fittingCount > model.strips.length / 2 &&
      !pendingLines.some((other) => classifyLine(other, model) === "spanning")
    );
  }
  if (!isDetached) return true;
  if (gap > MIN_FOOTER_GAP && endsWithPageNumber(line, model)) return false;
  const minAlignedCount =
    model.hasValues || line.phrases.length === 1 ? 1 : 0.6 * model.strips.length;
  return (
    alignedCount >= minAlignedCount &&
    strayCount <= fittingCount &&
    (hasAmount(line) || !model.hasAmounts)
  );
}

/**
 * Takes lines from the start of `candidates` while they continue the body.
 *
 * @returns {number} The count of lines up to the last one that is a row.
 */
export function countBodyLines(bodyLines, edgeLine, candidates) {
  let model = createRowModel(bodyLines);
  let acceptedCount = 0;
  for (const [index, line] of candidates.entries()) {
    const previous = candidates[index - 1] ?? edgeLine;
    const pendingLines = candidates.slice(acceptedCount, index);
    const kind =
      isBesideLine(line, previous, model) ||
      continuesNumbering(line, previous) ||
      isLoneAmount(line, previous, model)
        ? "row"
        : classifyLine(line, model);
    const isEnd =
      kind === "foreign" ||
      getExcessGap(previous, line, model) > MAX_ITEM_GAP ||
      countMatches(pendingLines, (other) => !continuesTextCell(other, model)) >
        MAX_PENDING_LINE_COUNT ||
      countMatches(pendingLines, (other) => classifyLine(other, model) === "spanning") > 2;
    if (isEnd) break;
    if (kind !== "row") continue;
    if (!isConnectedRow(line, pendingLines, candidates[acceptedCount - 1] ?? edgeLine, model))
      break;

    acceptedCount = index + 1;
    model = createRowModel([...bodyLines, ...candidates.slice(0, acceptedCount)]);
  }
  return acceptedCount;
}
