import { computeArea, normalizeCorners } from "./geometry.js";
import { estimateShape } from "./pageSize.js";
import { measureSurroundings } from "./surroundings.js";

/**
 * A logistic model, fitted to photos and generated scenes and then rounded: the log-odds are `BIAS`
 * plus each feature times its weight. "min", "max" and "mean" are taken over the four sides, whose
 * measures quadrilaterals.js and surroundings.js define.
 */
const BIAS = -4.5;
const WEIGHTS = {
  meanSupport: 7,
  minPaperSupport: 6.5,
  minContrast: 5,
  // Three edges of a page, closed by a fold or a shadow.
  contrastSpread: -8,
  meanOvershoot: -13,
  // A table or a printed frame.
  minRuling: -11,
  maxPrintOutside: -7.5,
  maxPageOutside: -6.5,
  // A mat, a clipboard or the desk under the page.
  meanDeskInside: -5,
  area: -2,
  // A page that fills the image.
  meanFrameOutside: -11,
  // Unrelated lines that happen to meet.
  skew: -11,
  shapeDeviation: -3,
};

/** The logarithm of the aspect ratio is within this range for A4 and Letter, with some error. */
const MIN_STANDARD_LOG_RATIO = 0.22;
const MAX_STANDARD_LOG_RATIO = 0.42;

/** Caps the penalty for other shapes, so that it breaks ties and still admits a receipt. */
const MAX_SHAPE_DEVIATION = 0.15;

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
  const values = sides.map((side) => side[name]);
  return {
    min: Math.min(...values),
    max: Math.max(...values),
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
    minRuling: summarizeSides(surroundings, "ruling").min,
    maxPrintOutside: summarizeSides(surroundings, "printOutside").max,
    maxPageOutside: summarizeSides(surroundings, "pageOutside").max,
    meanDeskInside: summarizeSides(surroundings, "deskInside").mean,
    meanFrameOutside: summarizeSides(surroundings, "frameOutside").mean,
    area: computeArea(corners),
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
  const logOdds = Object.keys(WEIGHTS).reduce(
    (sum, name) => sum + WEIGHTS[name] * features[name],
    BIAS,
  );
  return 1 / (1 + Math.exp(-logOdds));
}
