import { sortBy } from "../image/statistics.js";
import { getTextHeight } from "../layout/lines.js";
import { groupConsecutive } from "../layout/sequences.js";

// In text heights. Closer edges are one level, so the drift of a curved page is no indent.
const MIN_LEVEL_GAP = 0.45;
const MAX_INDENT = 8;

const getLeft = ({ fragments }) => fragments[0].box.left;

/**
 * The indent of each printed, left-aligned row label, in font sizes.
 *
 * @param {import("../tables/index.js").Table} table
 * @param {Array<string | undefined>} alignments From `measureAlignments`.
 * @returns {Array<number | undefined>} One for each of `table.cells`.
 */
export function measureIndents({ cells, headerRowCount, words }, alignments) {
  const textHeight = getTextHeight(words);
  const labels = cells.filter(
    ({ row, column, fragments }, index) =>
      row >= headerRowCount &&
      column === 0 &&
      alignments[index] === "left" &&
      !fragments[0].words[0].isHandwritten,
  );
  const levels = groupConsecutive(
    sortBy(labels, getLeft),
    (cell, level) => getLeft(cell) - getLeft(level.at(-1)) < MIN_LEVEL_GAP * textHeight,
  );
  const indentByCell = new Map();
  for (const [index, level] of levels.entries()) {
    const offset = (getLeft(level[0]) - getLeft(levels[0][0])) / textHeight;
    const indent = Math.min(MAX_INDENT, Math.max(index, Math.round(offset)));
    for (const cell of level) indentByCell.set(cell, indent);
  }
  return cells.map((cell) => indentByCell.get(cell));
}
