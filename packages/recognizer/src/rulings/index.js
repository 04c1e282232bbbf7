import { expandBox, getOverlapX, getOverlapY, uniteBoxes } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { getAxisLayout, orientPoint } from "../image/ridges.js";
import { getFraction, getMedian, getSum } from "../image/statistics.js";
import { eraseStrokes } from "./erasure.js";
import { findFillEdges } from "./fillEdges.js";
import {
  convertToRuling,
  createRulingIndex,
  getLength,
  getRulingBox,
  sampleIndices,
} from "./lines.js";
import { findStrokes } from "./strokes.js";

// In text heights. Closer parallel lines are one double line: no text fits between them.
const MAX_DOUBLE_LINE_GAP = 0.35;
const MAX_HALO_DISTANCE = 0.6;
const MAX_JOINED_GAP = { stroke: 0.25, fill_edge: 1.7 };
const MAX_UNDERLINE_DISTANCE = 0.2;
// The lines of lined paper are many, evenly spaced, pale (in gray levels) and span the sheet.
const MIN_PAPER_LINE_COUNT = 10;
const MAX_PAPER_LINE_DARKNESS = 95;
const MIN_PAPER_LINE_LENGTH = 0.92;

const getOverlap = (first, second) =>
  Math.min(first.end, second.end) - Math.max(first.start, second.start);

/** Joins the pieces of a broken line, and the two lines of a double one. */
function mergeRulings(rulings, textHeight) {
  const merged = [];
  for (const ruling of rulings.toSorted((first, second) => first.start - second.start)) {
    const index = merged.findIndex(
      (other) =>
        Math.abs(other.position - ruling.position) <= MAX_DOUBLE_LINE_GAP * textHeight &&
        getOverlap(other, ruling) >= -MAX_JOINED_GAP[ruling.kind] * textHeight,
    );
    if (index < 0) {
      merged.push(ruling);
      continue;
    }
    const other = merged[index];
    const longer = getLength(other) >= getLength(ruling) ? other : ruling;
    merged[index] = { ...longer, start: other.start, end: Math.max(other.end, ruling.end) };
  }
  return merged.sort((first, second) => first.position - second.position);
}

/** The rim of the sheet, and lines on the desk, lack paper on one side. */
function isLineOnPaper(line, { isOnPaper }) {
  const reach = line.thickness + 3;
  const indices = sampleIndices(line, 7);
  let insideCount = 0;
  for (const index of indices) {
    const before = orientPoint(line.axis, line.start + index, line.path[index] - reach);
    const after = orientPoint(line.axis, line.start + index, line.path[index] + reach);
    if (isOnPaper(...before) && isOnPaper(...after)) insideCount++;
  }
  return insideCount > indices.length / 2;
}

function measurePaperLength({ position }, axis, { gray, isOnPaper }) {
  const sampleCount = 50;
  const step = getAxisLayout(gray, axis).alongSize / sampleCount;
  const points = Array.from({ length: sampleCount }, (_, index) =>
    orientPoint(axis, (index + 0.5) * step, position),
  );
  return step * points.filter((point) => isOnPaper(...point)).length;
}

function markPaperLines(strokes, axis, page) {
  const paleStrokes = strokes.filter(({ darkness }) => darkness <= MAX_PAPER_LINE_DARKNESS);
  if (paleStrokes.length < MIN_PAPER_LINE_COUNT) return strokes;
  const paperLength = measurePaperLength(paleStrokes[paleStrokes.length >> 1], axis, page);
  const lines = paleStrokes.filter(
    (line) => getLength(line) >= MIN_PAPER_LINE_LENGTH * paperLength,
  );
  if (lines.length < MIN_PAPER_LINE_COUNT / 2) return strokes;
  const gaps = lines.slice(1).map((line, index) => line.position - lines[index].position);
  const pitch = getMedian(gaps);
  if (getFraction(gaps, (gap) => Math.abs(gap / pitch - 1) < 0.12) < 0.5) return strokes;
  const maxDarkness = 1.6 * getMedian(lines.map(({ darkness }) => darkness));
  return strokes.map((line) => (line.darkness <= maxDarkness ? { ...line, kind: "paper" } : line));
}

/** An underline runs right below text, from its start to its end, and meets no vertical ruling. */
function markUnderlines(horizontal, vertical, { regions, textHeight }) {
  const findRegions = createBoxIndex(regions);
  const findVertical = createRulingIndex(vertical, "vertical");
  function isUnderline(box) {
    const texts = findRegions({ ...box, top: box.top - MAX_UNDERLINE_DISTANCE * textHeight })
      .map((region) => region.box)
      .filter(({ top }) => top < box.top - textHeight / 3);
    if (texts.length === 0 || findVertical(expandBox(box, 3)).length > 0) return false;
    const width = box.right - box.left;
    return (
      getSum(texts.map((text) => getOverlapX(text, box))) > 0.85 * width &&
      getOverlapX(uniteBoxes(texts), box) > width - 0.7 * textHeight
    );
  }
  return horizontal.map((ruling) =>
    ruling.kind === "stroke" && isUnderline(getRulingBox(ruling, "horizontal"))
      ? { ...ruling, kind: "underline" }
      : ruling,
  );
}

function findAxisRulings(lines, axis, page) {
  const { regions, textHeight } = page;
  const strokes = mergeRulings(
    lines
      .filter((line) => line.pattern !== "leader" && isLineOnPaper(line, page))
      .map(convertToRuling),
    textHeight,
  );
  const findRegions = createBoxIndex(regions);
  // Dense text darkens the background slightly, which leaves edges along it and through it.
  function isTextEdge(edge) {
    const box = getRulingBox(edge, axis);
    if (axis === "horizontal") {
      const lengths = findRegions(expandBox(box, 1)).map((region) => getOverlapX(region.box, box));
      return getSum(lengths) > 0.8 * getLength(edge);
    }
    const lengths = findRegions(box).map((region) => getOverlapY(region.box, box));
    return getSum(lengths) > 0.2 * getLength(edge);
  }
  function isStroked(edge) {
    const overlaps = strokes
      .filter(
        ({ position }) => Math.abs(position - edge.position) <= MAX_HALO_DISTANCE * textHeight,
      )
      .map((stroke) => Math.max(0, getOverlap(stroke, edge)));
    return getSum(overlaps) > 0.7 * getLength(edge);
  }
  const fillEdges = mergeRulings(findFillEdges(page, axis), textHeight).filter(
    (edge) => !isStroked(edge) && !isTextEdge(edge),
  );
  return [...markPaperLines(strokes, axis, page), ...fillEdges].sort(
    (first, second) => first.position - second.position,
  );
}

/**
 * Finds the rulings of a page, and separates them from its text.
 *
 * @param {import("../rectification/index.js").RectifiedPage} page
 * @returns `rulings` and `gray` as in PageContent, the traced `horizontalStrokes`, and `textGray`,
 *   which is `gray` without rulings and dot leaders.
 */
export function extractRulings(page) {
  const strokes = findStrokes(page);
  const vertical = findAxisRulings(strokes.vertical, "vertical", page);
  const horizontal = findAxisRulings(strokes.horizontal, "horizontal", page);
  return {
    rulings: { horizontal: markUnderlines(horizontal, vertical, page), vertical },
    horizontalStrokes: strokes.horizontal,
    gray: page.gray,
    textGray: eraseStrokes(page.gray, strokes),
  };
}
