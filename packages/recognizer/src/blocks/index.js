import { getBounds, getTextHeight } from "../layout/lines.js";
import { listPairs } from "../layout/sequences.js";
import { createRecognizedText, mapCorners } from "./recognizedText.js";

function createTableBlock(table, content) {
  const textHeight = getTextHeight(table.words);
  const measureSizes = (edges) =>
    listPairs(edges).map(([start, end]) => (end - start) / textHeight);
  return {
    type: "table",
    caption: null,
    headerRowCount: table.headerRowCount,
    columnWidths: measureSizes(table.columnEdges),
    rowHeights: measureSizes(table.rowEdges),
    corners: mapCorners(table.box, content),
    cells: table.cells.map(({ fragments, box, borders, ...range }) => ({
      ...range,
      ...createRecognizedText({ lines: fragments, box, style: { borders } }, content),
    })),
  };
}

function createTextBlock({ cells }, content) {
  return {
    type: cells.length > 1 ? "fields" : "paragraph",
    cells: cells.map((lines) =>
      createRecognizedText({ lines, box: getBounds(lines), style: {} }, content),
    ),
  };
}

/** Converts the layout of a page to the blocks of a RecognizedPage. */
export function createBlocks(elements, content) {
  return elements.map((element) =>
    element.type === "table"
      ? createTableBlock(element, content)
      : createTextBlock(element, content),
  );
}
