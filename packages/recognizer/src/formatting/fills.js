import { getCenterY, getWidth } from "../image/box.js";
import { getPixel, WHITE } from "../image/raster.js";
import { findMaximum } from "../image/statistics.js";
import { getColorDistance, getColorLuma, getMedianColor, PAPER_COLOR } from "./colors.js";

// In levels of a channel. Smaller steps are noise, and paler fills are not worth reproducing.
const MIN_STEP = 7;
const MIN_FILL_DISTANCE = 10;
// Distances from a ruling at which the colours beside it are read, in pixels. JPEG blurs colour
// over several pixels, so the farthest one without ink is used.
const SAMPLE_DISTANCES = [6, 4, 3];
const SAMPLE_OFFSETS = [-8, -4, 0, 4, 8];
const MIN_BLANK_LEVEL = 238;
// Positions at which a box is probed, as fractions of its width.
const PROBE_FRACTIONS = [0.15, 0.5, 0.85];

function sampleBeside(ruling, x, direction, { gray, getColor }) {
  return getMedianColor(
    SAMPLE_OFFSETS.map((offset) => {
      const positions = SAMPLE_DISTANCES.map(
        (distance) => ruling.position + direction * (ruling.thickness / 2 + distance),
      );
      const getBlankness = (y) => Math.min(MIN_BLANK_LEVEL, getPixel(gray, x + offset, y));
      return getColor(x + offset, findMaximum(positions, getBlankness));
    }),
  );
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
  const steps = rulings.map((ruling) =>
    [-1, 1].map((side) => sampleBeside(ruling, x, side, content)),
  );
  const fromAbove = accumulateSteps(steps);
  const fromBelow = accumulateSteps(steps.map((step) => step.toReversed()).reverse()).reverse();
  return (y) => {
    const index = rulings.findLastIndex(({ position }) => position < y) + 1;
    // A fill has an edge on both sides; the edge of a shadow darkens only one of the estimates.
    return findMaximum([fromAbove[index], fromBelow[index]], getColorLuma);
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
  function getFill(x, y) {
    const columnX = content.textHeight * Math.round(x / content.textHeight);
    if (!columns.has(columnX)) columns.set(columnX, scanColumn(columnX, content));
    return columns.get(columnX)(y);
  }
  return (box) => {
    const fill = getMedianColor(
      PROBE_FRACTIONS.map((fraction) =>
        getFill(box.left + fraction * getWidth(box), getCenterY(box)),
      ),
    );
    return getColorDistance(fill, PAPER_COLOR) < MIN_FILL_DISTANCE ? null : fill;
  };
}
