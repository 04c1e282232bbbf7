import {
  expandBox,
  getCenterX,
  getCenterY,
  getHeight,
  getItemHeight,
  getWidth,
} from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { clamp, getQuantile, getWeightedMedian } from "../image/statistics.js";

// In font sizes: the height of capitals, digits and ascenders, and the line box below the baseline.
const ASCENT = 0.75;
const DESCENT = 0.2;
// Rows between the baseline and the x-line cross at least this fraction of the most strokes.
const BODY_STROKE_FRACTION = 0.42;
const ASCENDER_STROKE_FRACTION = 0.07;
// Lower bounds of the font size, which keep the loops of handwriting and all accents in the crop.
const MIN_SIZE_PER_INK_HEIGHT = 0.77;
const MIN_SIZE_PER_BOX_HEIGHT = 0.7;
// Text that is longer than this many font sizes almost always has an ascender.
const MIN_RELIABLE_LENGTH = 5;
// Components below this fraction of the tallest one are accents and punctuation.
const MIN_LETTER_HEIGHT = 0.3;
// A line counts as slanted if straightening shrinks it to this fraction of its height.
const MAX_SLANTED_HEIGHT = 0.88;

function getShearedRow({ y, left, right }, slope, centerX) {
  return slope === 0 ? y : Math.round(y - slope * ((left + right) / 2 - centerX));
}

/** The number of strokes in each row of the runs after a shear by `-slope`, and the first row's y. */
function countStrokes(runs, slope, centerX) {
  let top = Infinity;
  let bottom = -Infinity;
  for (const run of runs) {
    const row = getShearedRow(run, slope, centerX);
    top = Math.min(top, row);
    bottom = Math.max(bottom, row + 1);
  }
  const counts = new Array(bottom - top).fill(0);
  for (const run of runs) counts[getShearedRow(run, slope, centerX) - top]++;
  return { top, counts, slope };
}

/** The least-squares slope of the runs. */
function fitSlope(runs) {
  let sumX = 0;
  for (const { left } of runs) sumX += left;
  const meanX = sumX / runs.length;
  let variance = 0;
  let covariance = 0;
  for (const { left, y } of runs) {
    variance += (left - meanX) * (left - meanX);
    covariance += (left - meanX) * y;
  }
  return covariance / (variance || 1);
}

function listLetterRuns(components) {
  const minHeight = MIN_LETTER_HEIGHT * Math.max(...components.map(getItemHeight));
  const letterRuns = [];
  for (const { box, runs } of components) {
    if (getHeight(box) >= minHeight) for (const run of runs) letterRuns.push(run);
  }
  return letterRuns;
}

/** Adds the baseline, slope and font size that a group's own ink suggests. */
function measureGroup({ components, box, isDetected }) {
  const runs = listLetterRuns(components);
  const level = countStrokes(runs, 0, 0);
  const isLong = getWidth(box) > 2.5 * getHeight(box);
  const slanted = isLong ? countStrokes(runs, fitSlope(runs), getCenterX(box)) : level;
  const { top, counts, slope } =
    slanted.counts.length < MAX_SLANTED_HEIGHT * level.counts.length - 1 &&
    Math.max(...slanted.counts) >= Math.max(...level.counts)
      ? slanted
      : level;

  const bodyCount = getQuantile(counts, 0.8);
  const start = counts.findIndex((count) => count >= ASCENDER_STROKE_FRACTION * bodyCount);
  const end = counts.findLastIndex((count) => count >= BODY_STROKE_FRACTION * bodyCount) + 1;
  const fontSize = Math.max(
    (end - start) / ASCENT,
    MIN_SIZE_PER_INK_HEIGHT * counts.length,
    slope ? 0 : MIN_SIZE_PER_BOX_HEIGHT * getHeight(box),
  );
  return { components, box, isDetected, baseline: top + end, fontSize, slope };
}

/** The bottom of the line of text, which contains the ink whatever the baseline's error. */
function getLineBottom({ box, baseline, slope }, fontSize) {
  const bottom = baseline + DESCENT * fontSize;
  if (slope !== 0) return bottom;
  const slack = Math.max(0, fontSize - getHeight(box)) / 2 + 0.05 * fontSize;
  const centeredBottom = getCenterY(box) + fontSize / 2;
  return clamp(bottom, centeredBottom - slack, centeredBottom + slack);
}

const getFontSize = ({ fontSize }) => fontSize;
// A lone character may be a small letter, so it hardly counts.
const getReliability = ({ box }) => Math.sqrt(Math.max(0.01, getWidth(box) / getHeight(box) - 1.2));
const getTypicalSize = (groups) => getWeightedMedian(groups, getFontSize, getReliability);

/** The font size of the other text in a group's row, or else in the rows around it. */
function findNearbySize(group, findReferences, pageSize) {
  for (const marginY of [-0.4 * getHeight(group.box), 2 * pageSize]) {
    const references = findReferences(expandBox(group.box, 30 * pageSize, marginY));
    const size = getTypicalSize(references.filter((other) => other !== group));
    if (size !== undefined) return size;
  }
  return pageSize;
}

function createSegment(group, nearbySize, pageSize) {
  const { components, box, isDetected, slope } = group;
  const relativeHeight = getHeight(box) / nearbySize;
  const isShort = getWidth(box) < MIN_RELIABLE_LENGTH * group.fontSize;
  const isFlat = getHeight(box) < 0.35 * Math.min(nearbySize, pageSize);
  const fitsNearbySize = isFlat || (isShort && relativeHeight > 0.45 && relativeHeight <= 1.05);
  const fontSize = fitsNearbySize ? nearbySize : group.fontSize;
  const bottom = isFlat ? getCenterY(box) + fontSize / 2 : getLineBottom(group, fontSize);
  const lineBox = { left: box.left, top: bottom - fontSize, right: box.right, bottom };
  return { components, box, isDetected, slope, fontSize, lineBox };
}

/**
 * Adds `fontSize` and `lineBox` to each group. A dash or a short word does not show its font size,
 * so it takes that of the text around it.
 */
export function addLineMetrics(groups, textHeight) {
  const measuredGroups = groups.map(measureGroup);
  const references = measuredGroups.filter(
    ({ isDetected, box }) => isDetected && getHeight(box) > 0.4 * textHeight,
  );
  const pageSize = getTypicalSize(references) ?? textHeight;
  const findReferences = createBoxIndex(references);
  const segments = [];
  for (const group of measuredGroups) {
    segments.push(createSegment(group, findNearbySize(group, findReferences, pageSize), pageSize));
  }
  return segments;
}
