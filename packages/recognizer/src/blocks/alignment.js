import { getCenterX } from "../image/box.js";
import { findMaximum, getFraction, getMean, getMedian } from "../image/statistics.js";
import { getBounds, getTextHeight, joinLines } from "../layout/lines.js";
import { createRange, excludeItems } from "../layout/sequences.js";
import { isAmount, isValue } from "../layout/tokens.js";

const ALIGNMENTS = ["left", "right", "center"];
// In text heights: margins that differ by less than this are equal.
const MARGIN_TOLERANCE = 0.35;

function getEdge(box, alignment) {
  return alignment === "center" ? getCenterX(box) : box[alignment];
}

/** The alignment that the margins of the text in its cell suggest. */
function getAlignmentInBox(textBox, box, textHeight) {
  const offset = (getCenterX(textBox) - getCenterX(box)) / textHeight;
  if (Math.abs(offset) < MARGIN_TOLERANCE) return "center";
  return offset < 0 ? "left" : "right";
}

function measureColumn(columnCells, headerRowCount, textHeight) {
  const bodyCells = columnCells.filter((cell) => cell.row >= headerRowCount);
  // Labels among amounts, such as "Total", are often aligned differently.
  const amountCells = bodyCells.filter((cell) => isAmount(joinLines(cell.fragments)));
  const entryCells = amountCells.length > 1 ? amountCells : bodyCells;
  const cells = [...excludeItems(columnCells, bodyCells), ...entryCells];
  const lines = (entryCells.length > 0 ? entryCells : cells).flatMap((cell) => cell.fragments);
  const edges = Object.fromEntries(
    ALIGNMENTS.map((alignment) => [
      alignment,
      getMedian(lines.map(({ box }) => getEdge(box, alignment))),
    ]),
  );
  // In tolerances. One more digit moves the centre of a text only half as far as its edge.
  const getOffset = (cell, alignment) =>
    Math.abs(getEdge(getBounds(cell.fragments), alignment) - edges[alignment]) /
    (MARGIN_TOLERANCE * textHeight * (alignment === "center" ? 0.6 : 1));
  const fits = (cell, alignment) => getOffset(cell, alignment) < 1;
  const hasValues = getFraction(lines, ({ text }) => isValue(text)) > 0.5;
  // Texts of equal width share all three edges, so their margins in the cells break the tie.
  const getScore = (alignment) =>
    -getMean(cells.map((cell) => Math.min(1, getOffset(cell, alignment)) ** 2)) +
    0.05 *
      getFraction(
        cells,
        (cell) =>
          cell.borders.includes("left") &&
          getAlignmentInBox(getBounds(cell.fragments), cell.box, textHeight) === alignment,
      ) +
    0.01 * Number(alignment === (hasValues ? "right" : "left"));
  return { fits, alignment: findMaximum(ALIGNMENTS, getScore) };
}

/**
 * Body cells take the alignment of their column, which is steadier than their own margins.
 *
 * @param {import("../tables/index.js").Table} table
 * @returns {Array<"left" | "center" | "right" | undefined>} One for each of `table.cells`.
 */
export function measureAlignments({ cells, columnEdges, headerRowCount, words }) {
  const textHeight = getTextHeight(words);
  const columns = createRange(0, columnEdges.length - 1).map((column) =>
    measureColumn(
      cells.filter(
        (cell) => cell.column === column && cell.columnSpan === 1 && cell.fragments.length > 0,
      ),
      headerRowCount,
      textHeight,
    ),
  );
  return cells.map((cell) => {
    if (cell.fragments.length === 0) return undefined;
    const { fits, alignment } = columns[cell.column];
    const isBodyCell = cell.row >= headerRowCount && cell.columnSpan === 1;
    const followsColumn =
      isBodyCell || (fits(cell, alignment) && (cell.columnSpan === 1 || alignment === "left"));
    return followsColumn
      ? alignment
      : getAlignmentInBox(getBounds(cell.fragments), cell.box, textHeight * cell.columnSpan ** 2);
  });
}
