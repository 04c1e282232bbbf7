import { cropFigure } from "../figures/index.js";
import { measureStyles } from "../formatting/index.js";
import { getTextHeight } from "../layout/lines.js";
import { listPairs } from "../layout/sequences.js";
import { measureAlignments } from "./alignment.js";
import { findCaption, isHeading } from "./captions.js";
import { countWordOccurrences, joinProseLines } from "./hyphenation.js";
import { measureIndents } from "./indentation.js";
import { createReading, readCells } from "./readings.js";
import { createRecognizedText, mapCorners } from "./recognizedText.js";

function listReadings(element, pageWords, occurrenceCounts) {
  if (element.type === "figure") return [];
  if (element.type === "table") return readCells(element, pageWords);
  return element.cells.map((lines) => ({
    ...createReading(lines),
    text: joinProseLines(lines, occurrenceCounts),
  }));
}

function createTexts(readings, styleByReading, content) {
  const texts = [];
  for (const reading of readings) {
    texts.push(createRecognizedText(reading, styleByReading.get(reading), content));
  }
  return texts;
}

function createTableBlock(table, texts, caption, content) {
  const textHeight = getTextHeight(table.words);
  const measureSizes = (edges) =>
    listPairs(edges).map(([start, end]) => (end - start) / textHeight);
  const alignments = measureAlignments(table);
  const indents = measureIndents(table, alignments);
  return {
    type: "table",
    caption,
    headerRowCount: table.headerRowCount,
    columnWidths: measureSizes(table.columnEdges),
    rowHeights: measureSizes(table.rowEdges),
    corners: mapCorners(table.box, content),
    cells: table.cells.map(({ row, column, rowSpan, columnSpan, borders }, index) => {
      const { text, flag, corners } = texts[index];
      // A sheet has one font size, as the measured sizes of short cells scatter.
      const { bold, color, fill, wrap } = texts[index].style;
      const style = {
        bold,
        color,
        fill,
        wrap,
        align: alignments[index],
        indent: indents[index],
        borders,
      };
      return { text, flag, corners, style, row, column, rowSpan, columnSpan };
    }),
  };
}

function getTextBlockType(row, content) {
  if (row.cells.length > 1) return "fields";
  return isHeading(row, content.textHeight) ? "heading" : "paragraph";
}

/**
 * Adds formatting, flags and source regions to the layout of a page.
 *
 * @returns {Promise<import("@quadrille/workbook").RecognizedPage["blocks"]>}
 */
export async function createBlocks(elements, content) {
  const occurrenceCounts = countWordOccurrences(content.words);
  const readingsByElement = elements.map((element) =>
    listReadings(element, content.words, occurrenceCounts),
  );
  const styles = measureStyles(content, readingsByElement.flat());
  const styleByReading = new Map(
    readingsByElement.flat().map((reading, index) => [reading, styles[index]]),
  );

  const blocks = [];
  for (const [index, element] of elements.entries()) {
    const texts = createTexts(readingsByElement[index], styleByReading, content);
    if (element.type === "table") {
      const caption = findCaption(element, elements, content.textHeight);
      blocks.push(createTableBlock(element, texts, caption, content));
    } else if (element.type === "figure") {
      const crop = await cropFigure(content, element.box);
      blocks.push({ type: "figure", ...crop, corners: mapCorners(element.box, content) });
    } else {
      blocks.push({ type: getTextBlockType(element, content), cells: texts });
    }
  }
  return blocks;
}
