import { getColorLuma } from "../formatting/colors.js";
import { expandBox, getHeight, getWidth, uniteBoxes } from "../image/box.js";
import { createBoxIndex, groupNeighbors } from "../image/boxIndex.js";
import { orientPoint } from "../image/ridges.js";
import { getRulingBox } from "../rulings/lines.js";

// In text heights: no text fits between closer lines.
const MAX_SPACING = 0.85;
// A double border between two fills has up to this many lines less one.
const MIN_LINE_COUNT = 5;
// The error of a fill edge's end, in text heights.
const MAX_END_ERROR = 0.6;
// In bar thicknesses.
const MAX_BAR_SPACING = 4;
const MIN_BAR_COUNT = 3;
// In gray levels.
const MIN_BAR_CONTRAST = 15;

/** The boxes of crowded parallel lines: hatching, thin bars and barcodes. */
export function findHatching(rulings, textHeight) {
  return Object.entries(rulings).flatMap(([axis, items]) => {
    const lines = items
      .filter(({ kind }) => kind === "stroke" || kind === "fill_edge")
      .map((ruling) => ({ box: getRulingBox(ruling, axis) }));
    const margins = orientPoint(axis, -textHeight / 2, MAX_SPACING * textHeight);
    const getLength = ({ box }) => Math.max(getWidth(box), getHeight(box));
    // A long ruling beside a hatched area is not part of it.
    const haveSimilarLengths = (first, second) =>
      Math.max(getLength(first), getLength(second)) <
      4 * Math.min(getLength(first), getLength(second));
    return groupNeighbors(lines, ({ box }) => expandBox(box, ...margins), haveSimilarLengths)
      .filter((group) => group.length >= MIN_LINE_COUNT)
      .map((group) => uniteBoxes(group.map(({ box }) => box)));
  });
}

/** The boxes of bar charts: empty fills of one thickness and various lengths on a common base. */
export function findBars({ rulings, textHeight, getColor }, labels) {
  const findLabels = createBoxIndex(labels);
  const isClose = (first, second) => Math.abs(first - second) <= MAX_END_ERROR * textHeight;
  return Object.entries(rulings).flatMap(([axis, items]) => {
    // The edges of a thin bar are found as strokes.
    const edges = items.filter(({ kind }) => kind === "fill_edge" || kind === "stroke");
    const bars = edges.flatMap(({ position, start, end }) => {
      const opposite = edges.find(
        (edge) => edge.position > position && isClose(start, edge.start) && isClose(end, edge.end),
      );
      if (!opposite) return [];
      const thickness = opposite.position - position;
      const box = getRulingBox({ start, end, thickness, position: position + thickness / 2 }, axis);
      const getLuma = (offset) =>
        getColorLuma(getColor(...orientPoint(axis, (start + end) / 2, position + offset)));
      const isBar =
        getLuma(-textHeight / 3) - getLuma(thickness / 2) > MIN_BAR_CONTRAST &&
        findLabels(expandBox(box, -2)).length === 0;
      return isBar
        ? [{ box, thickness, length: end - start, base: axis === "horizontal" ? start : end }]
        : [];
    });
    const charts = groupNeighbors(
      bars,
      ({ box, thickness }) => expandBox(box, MAX_BAR_SPACING * thickness),
      (first, second) =>
        isClose(first.base, second.base) && isClose(first.thickness, second.thickness),
    );
    const countLengths = (chart) =>
      new Set(chart.map(({ length }) => Math.round(length / textHeight))).size;
    return charts
      .filter((chart) => countLengths(chart) >= MIN_BAR_COUNT)
      .map((chart) => uniteBoxes(chart.map(({ box }) => box)));
  });
}
