import { clamp, getMedian, getSum } from "../image/statistics.js";
import { solveLinearSystem } from "./cholesky.js";

/**
 * Points that have the same `across` coordinate on the flat page.
 *
 * @typedef {object} Guide
 * @property {import("../image/ridges.js").RidgePoint[]} points
 * @property {number} deviation The expected measurement error of a point, in pixels.
 *
 * @typedef {(along: number, across: number) => number} Field The shift of the `across` coordinate.
 */

// Intervals of the cubic B-spline. A curl bends a line several times, but neighbouring lines alike.
const ALONG_INTERVAL_COUNT = 8;
const ACROSS_INTERVAL_COUNT = 5;
const ROW_LENGTH = ALONG_INTERVAL_COUNT + 3;
const ROW_COUNT = ACROSS_INTERVAL_COUNT + 3;
const COEFFICIENT_COUNT = ROW_LENGTH * ROW_COUNT;
const DIFFERENCES = [[1], [1, -1], [1, -2, 1]];
// Penalties on differences of coefficients, in 1/px². They decide where guides are absent: the
// field continues linearly, as perspective does, and does not stretch the page.
const ACROSS_STIFFNESS = 0.08;
const STRETCH_PENALTY = 0.0005;
const SLOPE_PENALTY = 0.0001;
const ANCHOR_WEIGHT = 10;
// A point whose residual is this many deviations has half its weight.
const OUTLIER_SCALE = 2;

export const ZERO_FIELD = () => 0;

/** The weight of the `index`th of the four coefficients of an interval, at `fraction` of it. */
function getSplineWeight(index, fraction) {
  const distance = Math.abs(fraction + 1 - index);
  const remainder = 2 - distance;
  return distance < 1
    ? 2 / 3 - (distance * distance * remainder) / 2
    : (remainder * remainder * remainder) / 6;
}

// Reused, because a page evaluates its fields about 10,000 times.
const basis = { indices: [], values: [] };
const columnWeights = new Float64Array(4);
const guideSums = new Float64Array(COEFFICIENT_COUNT);

/**
 * The `indices` of the 16 coefficients that affect a point, and their weights as `values`. The next
 * call overwrites them.
 */
function getBasis(along, across, { alongSize, acrossSize }) {
  const { indices, values } = basis;
  const x = clamp(along / alongSize, 0, 0.999999) * ALONG_INTERVAL_COUNT;
  const y = clamp(across / acrossSize, 0, 0.999999) * ACROSS_INTERVAL_COUNT;
  const firstColumn = Math.floor(x);
  const firstRow = Math.floor(y);
  for (let column = 0; column < 4; column++) {
    columnWeights[column] = getSplineWeight(column, x - firstColumn);
  }
  for (let row = 0; row < 4; row++) {
    const rowWeight = getSplineWeight(row, y - firstRow);
    for (let column = 0; column < 4; column++) {
      indices[4 * row + column] = (firstRow + row) * ROW_LENGTH + firstColumn + column;
      values[4 * row + column] = rowWeight * columnWeights[column];
    }
  }
  return basis;
}

function evaluateField(coefficients, size, along, across) {
  const { indices, values } = getBasis(along, across, size);
  let shift = 0;
  for (let term = 0; term < indices.length; term++)
    shift += values[term] * coefficients[indices[term]];
  return shift;
}

/** Adds the lower triangle of `weight * v * vᵀ`, for a sparse vector v with ascending `indices`. */
function addOuterProduct(matrix, indices, values, weight) {
  for (let row = 0; row < indices.length; row++) {
    const offset = indices[row] * COEFFICIENT_COUNT;
    const factor = weight * values[row];
    for (let column = 0; column <= row; column++)
      matrix[offset + indices[column]] += factor * values[column];
  }
}

function createSparseVector(denseValues) {
  const indices = [];
  const values = [];
  for (let index = 0; index < denseValues.length; index++) {
    if (denseValues[index] === 0) continue;
    indices.push(index);
    values.push(denseValues[index]);
  }
  return { indices, values };
}

/** Penalizes the differences of the given orders between neighbouring coefficients. */
function addPenalty(matrix, alongOrder, acrossOrder, weight) {
  const [alongFactors, acrossFactors] = [DIFFERENCES[alongOrder], DIFFERENCES[acrossOrder]];
  const offsets = acrossFactors.flatMap((_, row) =>
    alongFactors.map((__, column) => row * ROW_LENGTH + column),
  );
  const values = acrossFactors.flatMap((factor) => alongFactors.map((value) => factor * value));
  for (let row = 0; row + acrossOrder < ROW_COUNT; row++) {
    for (let column = 0; column + alongOrder < ROW_LENGTH; column++) {
      const indices = offsets.map((offset) => row * ROW_LENGTH + column + offset);
      addOuterProduct(matrix, indices, values, weight);
    }
  }
}

/** Row-major. `stiffness` is the penalty on bending along the guides. */
export function createPenaltyMatrix(stiffness) {
  const matrix = new Float64Array(COEFFICIENT_COUNT * COEFFICIENT_COUNT);
  addPenalty(matrix, 2, 0, stiffness);
  addPenalty(matrix, 2, 1, 4 * stiffness);
  addPenalty(matrix, 0, 2, ACROSS_STIFFNESS);
  addPenalty(matrix, 0, 1, STRETCH_PENALTY);
  addPenalty(matrix, 1, 0, SLOPE_PENALTY);
  return matrix;
}

/** The distances of a guide's points from a straight line after `field`, in deviations. */
function getResiduals({ points, deviation }, field) {
  const positions = [];
  for (const { along, across } of points) positions.push(across + field(along, across));
  const median = getMedian(positions);
  return positions.map((position) => (position - median) / deviation);
}

/** Adds the weighted variance of the guide's shifted points to the normal equations. */
function addGuide(matrix, vector, { points, deviation }, residuals, { size, tolerance }) {
  const weights = residuals.map(
    (residual) => deviation ** -2 / (1 + (residual / (tolerance * OUTLIER_SCALE)) ** 2),
  );
  const totalWeight = getSum(weights);
  const mean = getSum(points.map(({ across }, index) => weights[index] * across)) / totalWeight;
  const sums = guideSums.fill(0);
  for (let pointIndex = 0; pointIndex < points.length; pointIndex++) {
    const { along, across } = points[pointIndex];
    const weight = weights[pointIndex];
    // The field is evaluated on the fitted line. At the measured point, squeezing the page would
    // shrink the measurement errors too, and so pass for a better fit.
    const { indices, values } = getBasis(along, across - residuals[pointIndex] * deviation, size);
    for (let term = 0; term < indices.length; term++) {
      const index = indices[term];
      sums[index] += weight * values[term];
      vector[index] -= weight * values[term] * (across - mean);
    }
    addOuterProduct(matrix, indices, values, weight);
  }
  const { indices, values } = createSparseVector(sums);
  addOuterProduct(matrix, indices, values, -1 / totalWeight);
}

/** Guides stay straight under any stretch across them, so the field is pinned along their middle. */
function addAnchors(matrix, guides, size) {
  const positions = [];
  for (const { points } of guides) for (const { along } of points) positions.push(along);
  const along = getMedian(positions) ?? 0;
  for (let step = 0; step <= ROW_COUNT; step++) {
    const { indices, values } = getBasis(along, (step * size.acrossSize) / ROW_COUNT, size);
    addOuterProduct(matrix, indices, values, ANCHOR_WEIGHT);
  }
}

/** How far the guides are from straight after `field`: a Cauchy loss, which discounts outliers. */
export function getLoss(guides, field) {
  let loss = 0;
  for (const guide of guides) {
    for (const residual of getResiduals(guide, field)) {
      loss += Math.log1p((residual / OUTLIER_SCALE) ** 2);
    }
  }
  return loss;
}

/**
 * One step of iteratively reweighted least squares: the smooth field that best straightens the
 * guides, with less weight on the points that `previousField` leaves far from straight.
 *
 * @param {Guide[]} guides
 * @param {Field} previousField
 * @param {object} options `size` of the page along and across the guides; `penalties`, from
 *   `createPenaltyMatrix`; `tolerance`, a factor on the outlier scale for early iterations.
 * @returns {Field}
 */
export function refitField(guides, previousField, { size, penalties, tolerance }) {
  const matrix = penalties.slice();
  addAnchors(matrix, guides, size);
  const vector = new Float64Array(COEFFICIENT_COUNT);
  for (const guide of guides) {
    addGuide(matrix, vector, guide, getResiduals(guide, previousField), { size, tolerance });
  }
  return evaluateField.bind(null, solveLinearSystem(matrix, vector), size);
}
