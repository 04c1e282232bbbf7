import { createRange } from "../layout/sequences.js";
import { getCoverage } from "./rulingCoverage.js";

// In text heights: the distance of a ruling from the edge that it marks.
const EDGE_TOLERANCE = 0.6;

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
  const rowRulings = rowEdges.map((y) => selectRulings(page.rulings.horizontal, y));
  const columnRulings = columnEdges.map((x) => selectRulings(page.rulings.vertical, x));

  function getBox({ row, rowSpan, column, columnSpan }) {
    return {
      left: columnEdges[column],
      top: rowEdges[row],
      right: columnEdges[column + columnSpan],
      bottom: rowEdges[row + rowSpan],
    };
  }

  /** The fraction of each side of a range along which a ruling runs. */
  function getRuledFractions(range, isIncluded = () => true) {
    const { left, top, right, bottom } = getBox(range);
    const measure = (rulings, start, end) => getCoverage(rulings.filter(isIncluded), start, end);
    return {
      top: measure(rowRulings[range.row], left, right),
      right: measure(columnRulings[range.column + range.columnSpan], top, bottom),
      bottom: measure(rowRulings[range.row + range.rowSpan], left, right),
      left: measure(columnRulings[range.column], top, bottom),
    };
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

  return { rowCount, columnCount, getBox, getRuledFractions, listCells, addCell, addEmptyCells };
}
