import { createRange } from "../layout/sequences.js";
import { getCoverage } from "./rulingCoverage.js";

// In text heights: the distance of a ruling from the edge that it marks.
const EDGE_TOLERANCE = 0.6;

const isStroke = ({ kind }) => kind === "stroke";

/** The index of the row edge or column edge on which a side of a range lies. */
export function getEdgeIndex({ row, rowSpan, column, columnSpan }, side) {
  return { top: row, bottom: row + rowSpan, left: column, right: column + columnSpan }[side];
}

function measureSide(range, side, box, { rows, columns }) {
  const index = getEdgeIndex(range, side);
  return side === "top" || side === "bottom"
    ? getCoverage(rows[index], box.left, box.right)
    : getCoverage(columns[index], box.top, box.bottom);
}

/**
 * The positions of a table and the cells that occupy them.
 *
 * @param {number[]} columnEdges
 * @param {number[]} rowEdges
 */
export function createGrid(columnEdges, rowEdges, textHeight, page) {
  const rowCount = rowEdges.length - 1;
  const columnCount = columnEdges.length - 1;
  const slots = createRange(0, rowCount).map(() => new Array(columnCount).fill(null));
  const selectRulings = (rulings, edge) =>
    rulings.filter(({ position }) => Math.abs(position - edge) < EDGE_TOLERANCE * textHeight);
  const groupByEdge = (horizontal, vertical) => ({
    rows: rowEdges.map((y) => selectRulings(horizontal, y)),
    columns: columnEdges.map((x) => selectRulings(vertical, x)),
  });
  const { horizontal, vertical } = page.rulings;
  const rulingsByEdge = groupByEdge(horizontal, vertical);
  const strokesByEdge = groupByEdge(horizontal.filter(isStroke), vertical.filter(isStroke));

  function getBox({ row, rowSpan, column, columnSpan }) {
    return {
      left: columnEdges[column],
      top: rowEdges[row],
      right: columnEdges[column + columnSpan],
      bottom: rowEdges[row + rowSpan],
    };
  }

  /** The fraction of a side of a range along which a ruling runs. */
  function getRuledFraction(range, side) {
    return measureSide(range, side, getBox(range), rulingsByEdge);
  }

  /** The same, without the edges of fills. */
  function getStrokedFraction(range, side) {
    return measureSide(range, side, getBox(range), strokesByEdge);
  }

  /** The distinct cells in a range, in row order. */
  function listCells(
    { row, rowSpan, column, columnSpan } = {
      row: 0,
      rowSpan: rowCount,
      column: 0,
      columnSpan: columnCount,
    },
  ) {
    const occupants = new Set();
    for (let y = row; y < row + rowSpan; y++) {
      for (let x = column; x < column + columnSpan; x++) {
        if (slots[y][x]) occupants.add(slots[y][x]);
      }
    }
    return [...occupants];
  }

  /** Adds a cell. It absorbs the cells that it overlaps, so that no text is lost. */
  function addCell(cell) {
    const overlapped = listCells(cell);
    if (overlapped.length === 0) return fillSlots(cell, cell);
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
    for (const part of overlapped) fillSlots(part, null);
    return addCell(merged);
  }

  function addEmptyCells() {
    slots.forEach((line, row) => {
      for (let column = 0; column < columnCount; column++)
        line[column] ??= { row, rowSpan: 1, column, columnSpan: 1, fragments: [] };
    });
  }

  function fillSlots({ row, rowSpan, column, columnSpan }, occupant) {
    for (const line of slots.slice(row, row + rowSpan))
      line.fill(occupant, column, column + columnSpan);
  }

  return {
    rowCount,
    columnCount,
    getBox,
    getRuledFraction,
    getStrokedFraction,
    listCells,
    addCell,
    addEmptyCells,
  };
}
