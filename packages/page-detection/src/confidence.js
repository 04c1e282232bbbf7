import { normalizeCorners } from "./geometry.js";
import { estimateShape } from "./pageSize.js";
import { hasPrintOutside, measureSurroundings } from "./surroundings.js";

/**
 * A logistic model, tuned on photos and generated scenes: the log-odds are `BIAS` plus each feature
 * times its weight. "min", "max" and "mean" are taken over the four sides, whose measures are
 * defined in quadrilaterals.js and surroundings.js. Each comment names what its weights reject.
 */
const BIAS = -1.5;
const WEIGHTS = {
  meanSupport: 5.5,
  minPaperSupport: 6,
  minContrast: 7.5,
  // Three edges of a page, closed by a fold or a shadow.
  contrastSpread: -7.5,
  meanOvershoot: -15,
  // A table or a chart.
  meanRuling: -6,
  minFillInside: -3,
  fillAmidPrint: -16,
  maxPrintOutside: -6.5,
  maxPrintInside: -4,
  printedBox: -20,
  // A mat, a clipboard or the desk under the page.
  meanDeskInside: -5.5,
  // A page that fills the image.
  meanFrameOutside: -16,
  // Unrelated lines that happen to meet.
  skew: -12.5,
  shapeDeviation: -3,
};

/** The logarithm of the aspect ratio is within this range for A4 and Letter, with some error. */
const MIN_STANDARD_LOG_RATIO = 0.22;
const MAX_STANDARD_LOG_RATIO = 0.42;

/** Caps the penalty for other shapes, so that it breaks ties and still admits a receipt. */
const MAX_SHAPE_DEVIATION = 0.15;

/**
 * A white box on tinted paper resembles a page on a light desk. But in a scan or a rectified page
 * all its sides are within this angle of the axes, which a hand-held camera hardly achieves.
 */
const MAX_ALIGNED_SLOPE = Math.tan((0.5 * Math.PI) / 180);
const MAX_TINT_CONTRAST = 0.8;

/** A fill is darker along nearly all of a side. Lower also rejects paper on a creased cloth. */
const MIN_FILL_FRACTION = 0.7;

/** A side is print if a thin dark line covers this much of it. */
const MIN_RULING_FRACTION = 0.5;

/** Without print around it, a dark rectangle is a coloured sheet on a white desk. */
function isFillAmidPrint(planes, points, surroundings) {
  const unfilledSides = surroundings.filter(({ fillInside }) => fillInside <= MIN_FILL_FRACTION);
  if (unfilledSides.length > 1) return false;
  // One side may run along the title above a filled table, or along its white last row.
  return (
    unfilledSides.some(({ ruling }) => ruling > MIN_RULING_FRACTION) ||
    hasPrintOutside(planes, points)
  );
}

function isAxisAligned(points) {
  return points.every(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % 4];
    const extents = [Math.abs(nextX - x), Math.abs(nextY - y)];
    return Math.min(...extents) < MAX_ALIGNED_SLOPE * Math.max(...extents);
  });
}

function computeShapeDeviation(aspectRatio) {
  const logRatio = Math.abs(Math.log(aspectRatio));
  const deviation = Math.max(
    0,
    MIN_STANDARD_LOG_RATIO - logRatio,
    logRatio - MAX_STANDARD_LOG_RATIO,
  );
  return Math.min(1, deviation / MAX_SHAPE_DEVIATION);
}

function summarizeSides(sides, name) {
  const values = sides.map((side) => side[name]).sort((first, second) => first - second);
  return {
    min: values[0],
    max: values.at(-1),
    mean: values.reduce((sum, value) => sum + value) / values.length,
  };
}

function measureFeatures(planes, { points, sides }) {
  const surroundings = measureSurroundings(planes, points);
  const contrast = summarizeSides(surroundings, "contrast");
  const corners = normalizeCorners(points, planes);
  const { aspectRatio, cornerCosine } = estimateShape(corners, planes);
  return {
    meanSupport: summarizeSides(sides, "support").mean,
    minPaperSupport: summarizeSides(sides, "paperSupport").min,
    minContrast: contrast.min,
    contrastSpread: contrast.mean - contrast.min,
    meanOvershoot: summarizeSides(sides, "overshoot").mean,
    meanRuling: summarizeSides(surroundings, "ruling").mean,
    minFillInside: summarizeSides(surroundings, "fillInside").min,
    fillAmidPrint: Number(isFillAmidPrint(planes, points, surroundings)),
    maxPrintInside: summarizeSides(surroundings, "printInside").max,
    // The root gives weight to a short title.
    maxPrintOutside: Math.sqrt(summarizeSides(surroundings, "printOutside").max),
    meanDeskInside: summarizeSides(surroundings, "deskInside").mean,
    meanFrameOutside: summarizeSides(surroundings, "frameOutside").mean,
    printedBox: Number(contrast.max < MAX_TINT_CONTRAST && isAxisAligned(points)),
    skew: Math.abs(cornerCosine),
    shapeDeviation: computeShapeDeviation(aspectRatio),
  };
}

/**
 * @param {import("./planes.js").Planes} planes
 * @param {import("./quadrilaterals.js").Quadrilateral} quadrilateral
 * @returns {number} From 0 to 1: how likely `quadrilateral` is the outline of a whole page.
 */
export function computeConfidence(planes, quadrilateral) {
  const features = measureFeatures(planes, quadrilateral);
  let logOdds = BIAS;
  for (const name of Object.keys(WEIGHTS)) logOdds += WEIGHTS[name] * features[name];
  return 1 / (1 + Math.exp(-logOdds));
}
