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
export function findBars(rulings, labels, textHeight) {
  const findLabels = createBoxIndex(labels);
  const isClose = (first, second) => Math.abs(first - second) <= MAX_END_ERROR * textHeight;
  return Object.entries(rulings).flatMap(([axis, items]) => {
    const edges = items.filter(({ kind }) => kind === "fill_edge");
    const bars = edges.slice(1).flatMap((edge, index) => {
      const { position, start, end } = edges[index];
      const thickness = edge.position - position;
      const box = getRulingBox({ start, end, thickness, position: position + thickness / 2 }, axis);
      const isBar =
        isClose(start, edge.start) &&
        isClose(end, edge.end) &&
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
