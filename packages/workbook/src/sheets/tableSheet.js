import { createRange } from "../arrays.js";
import { DEFAULT_FONT_SIZE } from "../model.js";
import { isCodeColumn } from "../values/codes.js";
import { addTableEvidence } from "../values/notation.js";
import { parseColumn } from "../values/parseColumn.js";
import { createSheet } from "./createSheet.js";
import { MIN_COLUMN_WIDTH, MIN_ROW_HEIGHT } from "./dimensions.js";
import { applyRowLabels } from "./rowLabels.js";

/** Arial's digit width as a fraction of its font size. */
const DIGIT_WIDTH_EM = 0.556;
/** Printed white space is kept up to these sizes; beyond them it only pushes cells off screen. */
const MAX_PRINTED_COLUMN_WIDTH = 50;
const MAX_PRINTED_ROW_HEIGHT = 45;

function clampSize(size, min, max) {
  return Math.round(Math.min(max, Math.max(min, size)));
}

function listTexts(cells) {
  return cells.map(({ text }) => text);
}

function parseCells(cells, label, page) {
  const { notation, values } = parseColumn(listTexts(cells), label, page);
  return { notation, entries: cells.map((cell, index) => Object.assign({}, cell, values[index])) };
}

/** Returns the lowest header text above `column`. */
function findColumnLabel(headerCells, column) {
  const label = headerCells.findLast(
    (cell) => cell.text !== "" && cell.column <= column && column < cell.column + cell.columnSpan,
  );
  return label?.text ?? "";
}

function splitTable({ cells, columnWidths, headerRowCount }) {
  const headerCells = cells.filter(({ row }) => row < headerRowCount);
  const bodyColumns = columnWidths.map((_, column) => ({
    label: findColumnLabel(headerCells, column),
    cells: cells.filter((cell) => cell.column === column && cell.row >= headerRowCount),
  }));
  return { headerCells, bodyColumns };
}

/** Codes, such as the section numbers 1.1 and 1.2, say nothing about the notation of values. */
function listEvidenceColumns(bodyColumns) {
  return bodyColumns
    .filter(({ label, cells }) => !isCodeColumn(label, listTexts(cells)))
    .map(({ cells }) => listTexts(cells));
}

/** Returns the texts of a TableBlock that can show the notation and the language of its page. */
export function listTableEvidence(table) {
  const { headerCells, bodyColumns } = splitTable(table);
  return [listTexts(headerCells), ...listEvidenceColumns(bodyColumns)].flat();
}

/**
 * @param {import("../recognizedPage.js").TableBlock} table Its cells are in row order.
 * @param {string} name
 * @param {import("../values/notation.js").PageContext} page
 * @returns {import("../model.js").Sheet} The table from cell A1, with typed values.
 */
export function createTableSheet(table, name, page) {
  const { headerRowCount } = table;
  const { headerCells, bodyColumns } = splitTable(table);
  const context = addTableEvidence(page, listEvidenceColumns(bodyColumns));
  const headerRows = createRange(0, headerRowCount)
    .map((row) => headerCells.filter((cell) => cell.row === row))
    .map((rowCells) => parseCells(rowCells, "", context));
  const columns = bodyColumns.map(({ label, cells }) => parseCells(cells, label, context));

  const properties = {
    name,
    kind: "table",
    headerRowCount,
    columnWidths: table.columnWidths.map((width) =>
      clampSize(width / DIGIT_WIDTH_EM, MIN_COLUMN_WIDTH, MAX_PRINTED_COLUMN_WIDTH),
    ),
    rowHeights: table.rowHeights.map((height) =>
      clampSize(height * DEFAULT_FONT_SIZE, MIN_ROW_HEIGHT, MAX_PRINTED_ROW_HEIGHT),
    ),
    notations: columns.map(({ notation }) => notation),
    figures: [],
  };
  return createSheet(properties, [
    ...headerRows.flatMap(({ entries }) => entries),
    ...applyRowLabels(columns.map(({ entries }) => entries)),
  ]);
}
