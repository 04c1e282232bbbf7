import { expandBox, getBounds, getCenterY, getItemCenterY, uniteBoxes } from "../image/box.js";
import { getTextHeight, groupLines, listWords } from "../layout/lines.js";
import { excludeItems } from "../layout/sequences.js";
import { buildBody } from "./bodyCells.js";
import { findColumns } from "./columns.js";
import { createGrid } from "./grid.js";
import { buildHeader } from "./headerCells.js";
import { countHeaderLines } from "./headerLines.js";
import { mergeCells } from "./merges.js";
import { getCoverage, groupRulings, listRulingsInBox } from "./rulingCoverage.js";

const MAX_LABEL_WORD_COUNT = 7;
const BORDER_SIDES = ["top", "right", "bottom", "left"];

/** The positions of the rulings between `top` and `bottom` that run along most of `box`. */
function listRulingPositions(top, bottom, box, page) {
  const rulings = listRulingsInBox({ ...box, top, bottom }, page);
  return groupRulings(rulings, page.textHeight)
    .filter((group) => getCoverage(group.rulings, box.left, box.right) > 0.5)
    .map(({ position }) => position);
}

/** The text with its padding, out to the rulings that enclose it. */
function findOuterBox(lines, frame, page) {
  const textHeight = getTextHeight(lines);
  const text = getBounds(lines);
  const [firstY, lastY] = [lines[0], lines.at(-1)].map(getItemCenterY);
  const rulingsAbove = listRulingPositions(text.top - 1.5 * textHeight, firstY, text, page);
  const rulingsBelow = listRulingPositions(lastY, text.bottom + 1.5 * textHeight, text, page);
  const padded = expandBox(text, frame ? 0 : 0.3 * textHeight);
  const box = {
    ...padded,
    top: rulingsAbove.at(-1) ?? padded.top,
    bottom: rulingsBelow[0] ?? padded.bottom,
  };
  return uniteBoxes([box, frame ?? box]);
}

function findHeaderBottom(headerLines, bodyLines, box, page) {
  const [upper, lower] = [headerLines.at(-1).box, bodyLines[0].box];
  const [position] = listRulingPositions(getCenterY(upper), getCenterY(lower), box, page);
  return position ?? (upper.bottom + lower.top) / 2;
}

function listBorders(cell, grid) {
  const borders = [];
  for (const side of BORDER_SIDES)
    if (grid.getStrokedFraction(cell, side) > 0.6) borders.push(side);
  return borders;
}

function listAllCells(grid) {
  grid.addEmptyCells();
  const cells = [];
  for (const cell of grid.listCells()) {
    const { row, rowSpan, column, columnSpan, fragments } = cell;
    const borders = listBorders(cell, grid);
    cells.push({ row, rowSpan, column, columnSpan, fragments, box: grid.getBox(cell), borders });
  }
  return cells;
}

function buildCells({ words, frame }, page) {
  const lines = groupLines(words, page);
  if (lines.length === 0) return null;
  const box = findOuterBox(lines, frame, page);
  const headerLines = lines.slice(0, countHeaderLines(lines, page));
  const bodyLines = lines.slice(headerLines.length);
  const columns = findColumns({ headerLines, bodyLines, box }, page);
  if (columns.length < 2) return null;

  const header = buildHeader(headerLines, columns, page);
  const headerEdges =
    headerLines.length > 0
      ? [...header.innerEdges, findHeaderBottom(headerLines, bodyLines, box, page)]
      : [];
  const headerRowCount = headerEdges.length;
  const body = buildBody(bodyLines, { ...box, top: headerEdges.at(-1) ?? box.top }, columns, page);

  const columnEdges = [...columns.map((column) => column.start), box.right];
  const rowEdges = [box.top, ...headerEdges, ...body.innerEdges, box.bottom];
  const grid = createGrid(columnEdges, rowEdges, getTextHeight(lines), page);
  for (const cell of header.cells) grid.addCell(cell);
  for (const cell of body.cells) grid.addCell({ ...cell, row: cell.row + headerRowCount });
  mergeCells(grid, headerRowCount);

  return {
    type: "table",
    box,
    words,
    frame,
    columnEdges,
    rowEdges,
    headerRowCount,
    cells: listAllCells(grid),
  };
}

/**
 * Recovers the rows, columns and merged cells of a region.
 *
 * @param {import("./index.js").Region} region
 * @returns {import("./index.js").Table | null} Null if the region has fewer than two columns.
 */
export function buildTable({ words, frame }, page) {
  const table = buildCells({ words, frame }, page);
  if (!table) return null;

  // A title or a note inside the frame is not a row. Without the title, the header is in row 1.
  const [first, last] = [table.cells[0], table.cells.at(-1)];
  const spansAllColumns = (cell) => cell.columnSpan === table.columnEdges.length - 1;
  const buildWithout = (cell, edge) =>
    buildTable(
      {
        words: excludeItems(words, listWords(cell.fragments)),
        frame: frame && { ...frame, ...edge },
      },
      page,
    );
  if (spansAllColumns(first) && table.headerRowCount > first.rowSpan)
    return buildWithout(first, { top: first.box.bottom });
  if (
    spansAllColumns(last) &&
    last !== first &&
    listWords(last.fragments).length > MAX_LABEL_WORD_COUNT
  ) {
    return buildWithout(last, { bottom: last.box.top });
  }
  return table;
}
