import { getBounds, getCenterX } from "../image/box.js";
import { findMaximum, getFraction, getMedian } from "../image/statistics.js";
import { getTextHeight, joinLines } from "../layout/lines.js";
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

/** In tolerances. One more digit moves the centre of a text only half as far as its edge. */
function getOffset(textBox, alignment, { edges, textHeight }) {
  const tolerance = MARGIN_TOLERANCE * textHeight * (alignment === "center" ? 0.6 : 1);
  return Math.abs(getEdge(textBox, alignment) - edges[alignment]) / tolerance;
}

function scoreAlignment(cells, alignment, column) {
  let score = 0;
  for (const { fragments, borders, box } of cells) {
    const textBox = getBounds(fragments);
    score -= Math.min(1, getOffset(textBox, alignment, column)) ** 2;
    // Texts of equal width share all three edges, so their margins in the cells break the tie.
    const fitsMargins = getAlignmentInBox(textBox, box, column.textHeight) === alignment;
    if (fitsMargins && borders.includes("left")) score += 0.05;
  }
  return score / cells.length;
}

const holdsAmount = ({ fragments }) => isAmount(joinLines(fragments));

function measureColumn(columnCells, headerRowCount, textHeight) {
  const bodyCells = columnCells.filter((cell) => cell.row >= headerRowCount);
  // Labels among amounts, such as "Total", are often aligned differently.
  const amountCells = bodyCells.filter(holdsAmount);
  const entryCells = amountCells.length > 1 ? amountCells : bodyCells;
  const cells = [...excludeItems(columnCells, bodyCells), ...entryCells];
  const lines = (entryCells.length > 0 ? entryCells : cells).flatMap((cell) => cell.fragments);
  const edges = Object.fromEntries(
    ALIGNMENTS.map((alignment) => [
      alignment,
      getMedian(lines.map(({ box }) => getEdge(box, alignment))),
    ]),
  );
  const column = { edges, textHeight };
  const fits = (cell, alignment) => getOffset(getBounds(cell.fragments), alignment, column) < 1;
  const usualAlignment = getFraction(lines, ({ text }) => isValue(text)) > 0.5 ? "right" : "left";
  const getScore = (alignment) =>
    scoreAlignment(cells, alignment, column) + (alignment === usualAlignment ? 0.01 : 0);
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
