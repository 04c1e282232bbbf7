import { createRange } from "../layout/sequences.js";
import { getCoverage } from "./rulingCoverage.js";

// In text heights: the distance of a ruling from the edge that it marks.
const EDGE_TOLERANCE = 0.6;

const isStroke = ({ kind }) => kind === "stroke";

/** The index of the row edge or column edge on which a side of a range lies. */
export function getEdgeIndex({ row, rowSpan, column, columnSpan }, side) {
  return { top: row, bottom: row + rowSpan, left: column, right: column + columnSpan }[side];
}

function selectEdgeRulings(rulings, edge, textHeight) {
  return rulings.filter(({ position }) => Math.abs(position - edge) < EDGE_TOLERANCE * textHeight);
}

function getBox({ columnEdges, rowEdges }, { row, rowSpan, column, columnSpan }) {
  return {
    left: columnEdges[column],
    top: rowEdges[row],
    right: columnEdges[column + columnSpan],
    bottom: rowEdges[row + rowSpan],
  };
}

/** The fraction of a side of a range along which one of the rulings runs. */
function measureSide(edges, { rows, columns }, range, side) {
  const index = getEdgeIndex(range, side);
  const box = getBox(edges, range);
  return side === "top" || side === "bottom"
    ? getCoverage(rows[index], box.left, box.right)
    : getCoverage(columns[index], box.top, box.bottom);
}

/** The distinct cells in a range, by default in the whole grid, in row order. */
function listCells(slots, range = {}) {
  const { row = 0, rowSpan = slots.length, column = 0, columnSpan = slots[0]?.length } = range;
  const occupants = new Set();
  for (let y = row; y < row + rowSpan; y++) {
    for (let x = column; x < column + columnSpan; x++) {
      if (slots[y][x]) occupants.add(slots[y][x]);
    }
  }
  return [...occupants];
}

function fillSlots(slots, { row, rowSpan, column, columnSpan }, occupant) {
  for (const line of slots.slice(row, row + rowSpan))
    line.fill(occupant, column, column + columnSpan);
}

/** Adds a cell. It absorbs the cells that it overlaps, so that no text is lost. */
function addCell(slots, cell) {
  const overlapped = listCells(slots, cell);
  if (overlapped.length === 0) return fillSlots(slots, cell, cell);
  const parts = [...overlapped, cell];
  const row = Math.min(...parts.map((part) => part.row));
  const column = Math.min(...parts.map((part) => part.column));
  const merged = {
    row,
    column,
    rowSpan: Math.max(...parts.map((part) => part.row + part.rowSpan)) - row,
    columnSpan: Math.max(...parts.map((part) => part.column + part.columnSpan)) - column,
    fragments: parts.flatMap((part) => part.fragments),
  };
  for (const part of overlapped) fillSlots(slots, part, null);
  return addCell(slots, merged);
}

function addEmptyCells(slots) {
  slots.forEach((line, row) => {
    for (let column = 0; column < line.length; column++)
      line[column] ??= { row, rowSpan: 1, column, columnSpan: 1, fragments: [] };
  });
}

/**
 * The positions of a table and the cells that occupy them.
 *
 * @param {number[]} columnEdges
 * @param {number[]} rowEdges
 */
export function createGrid(columnEdges, rowEdges, textHeight, page) {
  const edges = { columnEdges, rowEdges };
  const rowCount = rowEdges.length - 1;
  const columnCount = columnEdges.length - 1;
  const slots = createRange(0, rowCount).map(() => new Array(columnCount).fill(null));
  const groupByEdge = (horizontal, vertical) => ({
    rows: rowEdges.map((y) => selectEdgeRulings(horizontal, y, textHeight)),
    columns: columnEdges.map((x) => selectEdgeRulings(vertical, x, textHeight)),
  });
  const { horizontal, vertical } = page.rulings;
  const rulingsByEdge = groupByEdge(horizontal, vertical);
  const strokesByEdge = groupByEdge(horizontal.filter(isStroke), vertical.filter(isStroke));
  return {
    rowCount,
    columnCount,
    getBox: getBox.bind(null, edges),
    getRuledFraction: measureSide.bind(null, edges, rulingsByEdge),
    // The same, without the edges of fills.
    getStrokedFraction: measureSide.bind(null, edges, strokesByEdge),
    listCells: listCells.bind(null, slots),
    addCell: addCell.bind(null, slots),
    addEmptyCells: addEmptyCells.bind(null, slots),
  };
}
