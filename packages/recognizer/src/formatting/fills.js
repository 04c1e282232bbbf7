import { getCenterX, getCenterY, getOverlapY, getWidth } from "../image/box.js";
import { getPixel, WHITE } from "../image/raster.js";
import { findMaximum } from "../image/statistics.js";
import { groupConsecutive } from "../layout/sequences.js";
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
// In text heights. No text fits between closer rulings.
const MAX_EDGE_SPREAD = 0.45;
const SAMPLE_OFFSETS = [-7, 0, 7];
const MIN_BLANK_LEVEL = 244;
// Positions at which a box is probed, as fractions of its width.
const PROBE_FRACTIONS = [0.5, 0.8, 0.2];
// Positions at which the background of a row is sought, as fractions of its height.
const ROW_FRACTIONS = [0.5, 0.3, 0.7, 0.2, 0.8];

/** The colour at the first of the `ys` without ink, or else at the lightest. */
function samplePoint(x, ys, { gray, getColor }) {
  let lightestY = ys[0];
  for (const y of ys) {
    if (getPixel(gray, x, y) > getPixel(gray, x, lightestY)) lightestY = y;
    if (getPixel(gray, x, y) >= MIN_BLANK_LEVEL) break;
  }
  return getColor(x, lightestY);
}

/** As `samplePoint`, but robust against noise and a vertical ruling. */
function sampleBackground(x, ys, content) {
  return getMedianColor(SAMPLE_OFFSETS.map((offset) => samplePoint(x + offset, ys, content)));
}

/** The colours that `sample` finds at `distances` above and below a ruling. */
function sampleSides(sample, { position, thickness }, x, distances, content) {
  const above = [];
  const below = [];
  for (const distance of distances) {
    above.push(position - (thickness / 2 + distance));
    below.push(position + (thickness / 2 + distance));
  }
  return [sample(x, above, content), sample(x, below, content)];
}

/** The colours above and below a ruling; null unless they differ farther away too. */
function measureStep(ruling, x, content) {
  const farDistances = FAR_DISTANCES.map((distance) => distance * content.textHeight);
  // Most rulings have paper on both sides, which one point on each side shows.
  for (const sample of [samplePoint, sampleBackground]) {
    if (getColorDistance(...sampleSides(sample, ruling, x, farDistances, content)) < MIN_STEP)
      return null;
  }
  return sampleSides(sampleBackground, ruling, x, NEAR_DISTANCES, content);
}

/** `paperSample` is the photo's colour where the paper last showed. */
function applyStep(previous, [before, after], paperSample) {
  // This keeps the error of one step out of all later rows.
  if (after.every((value, channel) => value > paperSample[channel] - MIN_STEP)) return PAPER_COLOR;
  const fill = previous.map((value, channel) =>
    Math.min(WHITE, (value * (after[channel] + 1)) / (before[channel] + 1)),
  );
  if (getColorDistance(fill, PAPER_COLOR) < MIN_FILL_DISTANCE) return PAPER_COLOR;
  return getColorDistance(fill, previous) < MIN_STEP ? previous : fill;
}

/** The fill before and after each of the steps `[colorBefore, colorAfter]`, starting on paper. */
function accumulateSteps(steps) {
  const fills = [PAPER_COLOR];
  let paperSample;
  for (const step of steps) {
    const previous = fills.at(-1);
    if (step && previous === PAPER_COLOR) [paperSample] = step;
    fills.push(step ? applyStep(previous, step, paperSample) : previous);
  }
  return fills;
}

/** The rulings that cross `x`. A line on the edge of a fill is one step, not two. */
function listCrossedRulings(x, { rulings, textHeight }) {
  const crossed = rulings.horizontal.filter(({ start, end }) => start <= x && x <= end);
  const isLineNear = (other, { position }) =>
    other?.kind === "stroke" && Math.abs(other.position - position) < MAX_EDGE_SPREAD * textHeight;
  return crossed.filter(
    (ruling, index) =>
      ruling.kind !== "fill_edge" ||
      !(isLineNear(crossed[index - 1], ruling) || isLineNear(crossed[index + 1], ruling)),
  );
}

/** Returns the fill at each y of the vertical line through `x`. */
function scanColumn(x, content) {
  const rulings = listCrossedRulings(x, content);
  const steps = [];
  for (const ruling of rulings) steps.push(measureStep(ruling, x, content));
  if (!steps.some(Boolean)) return () => PAPER_COLOR;
  const fromAbove = accumulateSteps(steps);
  const fromBelow = accumulateSteps(steps.map((step) => step?.toReversed()).reverse()).reverse();
  return (y) => {
    const index = rulings.findLastIndex(({ position }) => position < y) + 1;
    // A fill has an edge on both sides; the edge of a shadow darkens only one of the estimates.
    const estimates = [fromAbove[index], fromBelow[index]];
    const fill = findMaximum(estimates, getColorLuma);
    const error = Math.min(MAX_ERROR, 2 * getColorDistance(...estimates));
    return getColorDistance(fill, PAPER_COLOR) > error ? fill : PAPER_COLOR;
  };
}

/** `scans` is a Map from x to the result of `scanColumn`, which grows with each new x. */
function probeFill(box, fraction, scans, content) {
  // Boxes share scans at multiples of the coarsest power of two that their width allows.
  const step = 2 ** Math.floor(Math.log2(Math.max(content.textHeight, getWidth(box) / 3)));
  const x = step * Math.round((box.left + fraction * getWidth(box)) / step);
  if (!scans.has(x)) scans.set(x, scanColumn(x, content));
  return scans.get(x)(getCenterY(box));
}

function measureFill(box, scans, content) {
  const fills = [];
  for (const fraction of PROBE_FRACTIONS) {
    fills.push(probeFill(box, fraction, scans, content));
    // Two of the three probes decide the median.
    if (fills[0] === PAPER_COLOR && fills[1] === PAPER_COLOR) return PAPER_COLOR;
  }
  return getMedianColor(fills);
}

/** Whether the background changes abruptly, unlike lighting, between the middles of two cells. */
function hasStepBetween(leftBox, rightBox, content) {
  const ys = ROW_FRACTIONS.map(
    (fraction) => leftBox.top + fraction * getOverlapY(leftBox, rightBox),
  );
  const sample = (x) => sampleBackground(x, ys, content);
  let [left, right] = [leftBox, rightBox].map(getCenterX);
  let [leftColor, rightColor] = [left, right].map(sample);
  // Narrows the interval to the half with the larger change.
  while (getColorDistance(leftColor, rightColor) >= MIN_STEP) {
    if (right - left < content.textHeight) return true;
    const middle = (left + right) / 2;
    const color = sample(middle);
    if (getColorDistance(leftColor, color) > getColorDistance(color, rightColor))
      [right, rightColor] = [middle, color];
    else [left, leftColor] = [middle, color];
  }
  return false;
}

function continuesRow({ box }, row) {
  return box.left === row.at(-1).box.right && box.top === row.at(-1).box.top;
}

/** The median fill of the cells, once for each of them; null for paper. */
function unifyFills(cells) {
  const fill = getMedianColor(cells.map((cell) => cell.fill));
  const isPaper = getColorDistance(fill, PAPER_COLOR) < MIN_FILL_DISTANCE;
  return new Array(cells.length).fill(isPaper ? null : fill);
}

/**
 * The background colours on white paper in even light. Only the changes of colour across rulings
 * and fill edges count, so lighting and shadows cancel.
 *
 * @param {import("../pageContent.js").Box[]} boxes The cells of a row follow each other.
 * @param {import("../pageContent.js").PageContent} content
 * @returns {Array<import("./colors.js").Color | null>} One for each box; null for no fill.
 */
export function measureFills(boxes, content) {
  const scans = new Map();
  const cells = [];
  for (const box of boxes) cells.push({ box, fill: measureFill(box, scans, content) });
  const rows = groupConsecutive(cells, continuesRow);
  // Each column has its own error, so the cells of a row that look alike get their median.
  const splitAtSteps = (row) =>
    row.every(({ fill }) => fill === PAPER_COLOR)
      ? [row]
      : groupConsecutive(row, ({ box }, run) => !hasStepBetween(run.at(-1).box, box, content));
  return rows.flatMap(splitAtSteps).flatMap(unifyFills);
}
