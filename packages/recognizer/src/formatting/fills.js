import { getCenterY, getWidth } from "../image/box.js";
import { getPixel, WHITE } from "../image/raster.js";
import { findMaximum } from "../image/statistics.js";
import { getColorDistance, getColorLuma, getMedianColor, PAPER_COLOR } from "./colors.js";

// In levels of a channel. Smaller steps are noise, and paler fills are not worth reproducing.
const MIN_STEP = 7;
const MIN_FILL_DISTANCE = 11;
// The errors of the steps of a long table add up to about this much.
const MAX_ERROR = 18;
// Distances from a ruling at which the colours beside it are read, in pixels. JPEG blurs colour
// over several pixels, so the farthest one without ink is used.
const NEAR_DISTANCES = [7, 5, 4, 3];
// In text heights: about the middle of the neighbouring row.
const FAR_DISTANCES = [0.6, 0.75, 0.45, 0.9, 0.3, 0.15];
const SAMPLE_OFFSETS = [-7, 0, 7];
const MIN_BLANK_LEVEL = 244;
// Positions at which a box is probed, as fractions of its width.
const PROBE_FRACTIONS = [0.2, 0.5, 0.8];

/** The colour near `x` at the first of the `ys` without ink. */
function sampleBackground(x, ys, { gray, getColor }) {
  return getMedianColor(
    SAMPLE_OFFSETS.map((offset) => {
      const getBlankness = (y) => Math.min(MIN_BLANK_LEVEL, getPixel(gray, x + offset, y));
      return getColor(x + offset, findMaximum(ys, getBlankness));
    }),
  );
}

/** The colours above and below a ruling. They are equal unless they differ farther away too. */
function measureStep({ position, thickness }, x, content) {
  const sampleSides = (distances) =>
    [-1, 1].map((side) =>
      sampleBackground(
        x,
        distances.map((distance) => position + side * (thickness / 2 + distance)),
        content,
      ),
    );
  const farColors = sampleSides(FAR_DISTANCES.map((distance) => distance * content.textHeight));
  return getColorDistance(...farColors) < MIN_STEP
    ? [PAPER_COLOR, PAPER_COLOR]
    : sampleSides(NEAR_DISTANCES);
}

/** The fill before and after each of the steps `[colorBefore, colorAfter]`, starting on paper. */
function accumulateSteps(steps) {
  const fills = [PAPER_COLOR];
  for (const [before, after] of steps) {
    const previous = fills.at(-1);
    const fill = previous.map((value, channel) =>
      Math.min(WHITE, (value * (after[channel] + 1)) / (before[channel] + 1)),
    );
    if (getColorDistance(fill, PAPER_COLOR) < MIN_FILL_DISTANCE) fills.push(PAPER_COLOR);
    else fills.push(getColorDistance(fill, previous) < MIN_STEP ? previous : fill);
  }
  return fills;
}

/** Returns the fill at each y of the vertical line through `x`. */
function scanColumn(x, content) {
  const rulings = content.rulings.horizontal.filter(({ start, end }) => start <= x && x <= end);
  const steps = rulings.map((ruling) => measureStep(ruling, x, content));
  const fromAbove = accumulateSteps(steps);
  const fromBelow = accumulateSteps(steps.map((step) => step.toReversed()).reverse()).reverse();
  return (y) => {
    const index = rulings.findLastIndex(({ position }) => position < y) + 1;
    // A fill has an edge on both sides; the edge of a shadow darkens only one of the estimates.
    const estimates = [fromAbove[index], fromBelow[index]];
    const fill = findMaximum(estimates, getColorLuma);
    const error = Math.min(MAX_ERROR, 2 * getColorDistance(...estimates));
    return getColorDistance(fill, PAPER_COLOR) > error ? fill : PAPER_COLOR;
  };
}

/**
 * Returns `measureFill(box)`: the background colour on white paper in even light, or null for none.
 * Only the changes of colour across rulings and fill edges count, so lighting and shadows cancel.
 *
 * @param {import("../pageContent.js").PageContent} content
 */
export function createFillMeter(content) {
  const columns = new Map();
  function probeFill(box, fraction) {
    // Boxes share scans at multiples of the coarsest power of two that their width allows.
    const step = 2 ** Math.floor(Math.log2(Math.max(content.textHeight, getWidth(box) / 3)));
    const x = step * Math.round((box.left + fraction * getWidth(box)) / step);
    if (!columns.has(x)) columns.set(x, scanColumn(x, content));
    return columns.get(x)(getCenterY(box));
  }
  return (box) => {
    if (PROBE_FRACTIONS.slice(1).every((fraction) => probeFill(box, fraction) === PAPER_COLOR))
      return null;
    const fill = getMedianColor(PROBE_FRACTIONS.map((fraction) => probeFill(box, fraction)));
    return getColorDistance(fill, PAPER_COLOR) < MIN_FILL_DISTANCE ? null : fill;
  };
}
