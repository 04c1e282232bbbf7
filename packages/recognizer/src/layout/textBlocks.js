import { getBounds } from "../image/box.js";
import { getFraction, sortBy } from "../image/statistics.js";
import { isAddress } from "./addresses.js";
import { groupLines, listWords, splitAtBlankBands } from "./lines.js";
import { groupTextRows, isList } from "./paragraphs.js";
import { groupConsecutive } from "./sequences.js";

// In text heights.
const MIN_BLOCK_GAP = 2;

/** The phrases of `lines` in the columns that wide gaps separate, from left to right. */
function splitColumns(lines, page) {
  return groupConsecutive(
    sortBy(
      lines.flatMap((line) => line.phrases),
      ({ box }) => box.left,
    ),
    ({ box }, column) => box.left - getBounds(column).right < MIN_BLOCK_GAP * page.textHeight,
  );
}

/** Whether two columns are unrelated, unlike labels and their values. */
function areUnrelated(left, right) {
  const hasOwnValues = getFraction(left, ({ text }) => text.includes(": ")) > 0.5;
  return isAddress(left) || (hasOwnValues && isAddress(right)) || (isList(left) && isList(right));
}

function groupColumns(columns) {
  return groupConsecutive(columns, (column, block) => !areUnrelated(block.at(-1), column));
}

function createBlock(words, page) {
  const lines = groupLines(words, page);
  const rows = isAddress(lines)
    ? lines.flatMap((line) => groupTextRows([line]))
    : groupTextRows(lines);
  return { words, rows, box: getBounds(words) };
}

/**
 * Finds the addresses and lists that stand side by side, so that their lines do not alternate.
 *
 * @param {import("./lines.js").Line[]} lines
 * @returns {Array<{words: import("../pageContent.js").Word[], box: import("../pageContent.js").Box,
 *   rows: import("./paragraphs.js").TextRow[]}>}
 */
export function findTextBlocks(lines, page) {
  return splitAtBlankBands(lines, page.textHeight)
    .map((band) => groupColumns(splitColumns(band, page)))
    .filter((blocks) => blocks.length > 1)
    .flat()
    .map((columns) => createBlock(listWords(columns.flat()), page));
}
