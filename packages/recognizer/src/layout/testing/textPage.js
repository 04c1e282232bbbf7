import { analyzeLayout } from "../index.js";
import { joinLines } from "../lines.js";

const CHARACTER_WIDTH = 9;
const TEXT_HEIGHT = 20;
const LINE_PITCH = 26;
const RULING_PITCH = 10;

const isRulingLine = (line) => /--/.test(line) && /^[-+| ]+$/.test(line);
const getX = (characterIndex) => (characterIndex + 0.5) * CHARACTER_WIDTH;

function extendVerticalRuling(rulings, position, start, end) {
  const ruling = rulings.find((other) => other.position === position && other.end >= start);
  if (ruling) ruling.end = end;
  else rulings.push({ position, start, end, kind: "stroke" });
}

/**
 * The words and rulings of a page that is drawn in characters. `|` is a vertical ruling, and a line
 * of `-` and `+` holds horizontal rulings. A line that ends with `^` is raised by half a line, and a word
 * that starts with `*` is bold.
 */
export function parseTextPage(drawing) {
  const words = [];
  const rulings = { horizontal: [], vertical: [] };
  let top = 0;
  for (const [lineIndex, markedLine] of drawing.split("\n").entries()) {
    const line = markedLine.replace(/\^$/, "");
    if (line !== markedLine) top -= LINE_PITCH / 2;
    const bottom = top + (isRulingLine(line) ? RULING_PITCH : LINE_PITCH);
    const y = (top + bottom) / 2;
    for (const { 0: text, index } of line.matchAll(/\||[^ |]+/g)) {
      const [left, right] = [getX(index - 0.5), getX(index + text.length - 0.5)];
      if (text === "|") {
        extendVerticalRuling(
          rulings.vertical,
          getX(index),
          top - RULING_PITCH / 2,
          bottom + RULING_PITCH / 2,
        );
      } else if (isRulingLine(line)) {
        rulings.horizontal.push({ position: y, start: left, end: right, kind: "stroke" });
      } else {
        const box = { left, right, top: y - TEXT_HEIGHT / 2, bottom: y + TEXT_HEIGHT / 2 };
        words.push({
          text: text.replace(/^\*/, ""),
          isBold: text.startsWith("*"),
          box,
          confidence: 1,
          segmentIndex: `${lineIndex}:${line.lastIndexOf("  ", index)}`,
        });
      }
    }
    top = bottom;
  }
  return { width: 1000, height: top, textHeight: TEXT_HEIGHT, words, rulings };
}

function analyzeTextPage(drawing) {
  return analyzeLayout(parseTextPage(drawing), []);
}

/** The texts of a table by row and column; null where a merged cell covers the position. */
function listRows({ cells, rowEdges, columnEdges }) {
  const rows = rowEdges.slice(1).map(() => columnEdges.slice(1).fill(null));
  for (const { row, column, fragments } of cells) rows[row][column] = joinLines(fragments);
  return rows;
}

/** The rows of each table of a drawing. */
export function readTables(drawing) {
  return analyzeTextPage(drawing)
    .filter(({ type }) => type === "table")
    .map(listRows);
}

/** The elements of a drawing in reading order: the cell texts of a text row, or "table". */
export function readElements(drawing) {
  return analyzeTextPage(drawing).map(({ type, cells }) =>
    type === "text" ? cells.map(joinLines) : type,
  );
}
