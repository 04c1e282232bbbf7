import { parseColumn } from "../values/parseColumn.js";
import { createSheet } from "./createSheet.js";
import { MAX_ROW_HEIGHT, MIN_ROW_HEIGHT } from "./dimensions.js";
import { TEXT_SHEET_NAME } from "./sheetNames.js";

/** The width of a paragraph in digit widths: a readable line that also fits a printed page. */
const TEXT_WIDTH = 72;
const MIN_FIELD_WIDTH = 14;
/** A longer paragraph continues in the next row, because the height of a row is limited. */
const PARAGRAPH_PART = /\S.{0,1199}(?= |$)|\S{1,1200}/gu;

const MAX_FIGURE_WIDTH = 420;
const FIGURE_MARGIN = 8;
/** A page of 1,600 pixels is about 800 points high, so a figure keeps its printed size. */
const POINTS_PER_PAGE_PIXEL = 0.5;

const PAGE_MARKER_STYLE = { bold: true, color: "#595959", fill: "#ededed" };
const TABLE_MARKER_STYLE = { color: "#595959" };

function createFullWidthRow(cell) {
  return { cells: [cell], isFullWidth: true };
}

function createParagraphRows({ type, cells: [cell] }) {
  const style = type === "heading" ? { ...cell.style, bold: true } : cell.style;
  const parts = cell.text.match(PARAGRAPH_PART) ?? [""];
  return parts.map((text) => createFullWidthRow({ ...cell, text, style }));
}

/** A value is typed where a label introduces it. Other items, such as a page header, stay text. */
function createFieldRow({ cells }, page) {
  return {
    cells: cells.map((cell, index) => {
      const label = cells[index - 1]?.text ?? "";
      const hasLabel = label.endsWith(":") || /^\D+(?:[\d.,]+ ?%\)?)?$/.test(label);
      return hasLabel ? { ...cell, ...parseColumn([cell.text], label, page).values[0] } : cell;
    }),
  };
}

function createFigureRow({ jpegBase64, width, height }) {
  const maxHeight = MAX_ROW_HEIGHT - FIGURE_MARGIN;
  const scale = Math.min(POINTS_PER_PAGE_PIXEL, MAX_FIGURE_WIDTH / width, maxHeight / height);
  const scaleSize = (size) => Math.max(1, Math.round(size * scale));
  return { cells: [], figure: { width: scaleSize(width), height: scaleSize(height), jpegBase64 } };
}

function createBlockRows(block, page, sheetNameByTable) {
  switch (block.type) {
    case "table": {
      const text = `Table: see sheet “${sheetNameByTable.get(block)}”`;
      return [createFullWidthRow({ text, style: TABLE_MARKER_STYLE })];
    }
    case "figure":
      return [createFigureRow(block)];
    case "fields":
      return [createFieldRow(block, page)];
    default:
      return createParagraphRows(block);
  }
}

/**
 * @param {import("../recognizedPage.js").RecognizedPage[]} pages
 * @param {import("../values/notation.js").PageContext[]} pageContexts One for each page.
 * @param {Map<import("../recognizedPage.js").TableBlock, string>} sheetNameByTable
 * @returns {import("../model.js").Sheet} Everything outside the tables, in reading order.
 */
export function createTextSheet(pages, pageContexts, sheetNameByTable) {
  const rows = pages.flatMap(({ blocks }, pageIndex) => {
    const marker = createFullWidthRow({ text: `Page ${pageIndex + 1}`, style: PAGE_MARKER_STYLE });
    const blockRows = blocks.flatMap((block) =>
      createBlockRows(block, pageContexts[pageIndex], sheetNameByTable),
    );
    return pages.length > 1 ? [marker, ...blockRows] : blockRows;
  });
  const columnCount = Math.max(1, ...rows.map(({ cells }) => cells.length));
  const entries = rows.flatMap(({ cells, isFullWidth }, row) =>
    cells.map((cell, column) => ({
      ...cell,
      // A number would otherwise move to the right edge of its cell, away from its label.
      style: { ...cell.style, align: cell.style.align ?? "left", wrap: true },
      row,
      column,
      rowSpan: 1,
      columnSpan: isFullWidth ? columnCount : 1,
    })),
  );

  const columnWidth = Math.max(MIN_FIELD_WIDTH, Math.ceil(TEXT_WIDTH / columnCount));
  const { notation } = parseColumn([], "", pageContexts[0]);
  const properties = {
    name: TEXT_SHEET_NAME,
    kind: "text",
    headerRowCount: 0,
    columnWidths: Array(columnCount).fill(columnWidth),
    rowHeights: rows.map(({ figure }) =>
      Math.max(MIN_ROW_HEIGHT, (figure?.height ?? 0) + FIGURE_MARGIN),
    ),
    notations: Array(columnCount).fill(notation),
    figures: rows.flatMap(({ figure }, row) => (figure ? [{ row, ...figure }] : [])),
  };
  return createSheet(properties, entries);
}
