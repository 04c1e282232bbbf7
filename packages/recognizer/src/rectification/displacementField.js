import { CholeskyDecomposition, Matrix } from "ml-matrix";

import { clamp, getMedian, getSum } from "../image/statistics.js";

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
// Penalties on differences of coefficients, in 1/px². They decide where guides are absent: the
// field continues linearly, as perspective does, and does not stretch the page.
const ACROSS_STIFFNESS = 0.08;
const STRETCH_PENALTY = 0.002;
const SLOPE_PENALTY = 0.0005;
const OFFSET_PENALTY = 0.00001;
// A point whose residual is this many deviations has half its weight.
const OUTLIER_SCALE = 2;

export const ZERO_FIELD = () => 0;

function getSplineWeights(value, size, intervalCount) {
  const position = clamp(value / size, 0, 0.999999) * intervalCount;
  const start = Math.floor(position);
  const t = position - start;
  const s = 1 - t;
  return {
    start,
    weights: [
      (s * s * s) / 6,
      (3 * t * t * t - 6 * t * t + 4) / 6,
      (3 * s * s * s - 6 * s * s + 4) / 6,
      (t * t * t) / 6,
    ],
  };
}

/** Calls `visit(coefficientIndex, weight)` for the 16 coefficients that affect a point. */
function visitBasis(along, across, { alongSize, acrossSize }, visit) {
  const columns = getSplineWeights(along, alongSize, ALONG_INTERVAL_COUNT);
  const rows = getSplineWeights(across, acrossSize, ACROSS_INTERVAL_COUNT);
  for (let row = 0; row < 4; row++) {
    for (let column = 0; column < 4; column++) {
      const index = (rows.start + row) * ROW_LENGTH + columns.start + column;
      visit(index, rows.weights[row] * columns.weights[column]);
    }
  }
}

/** Adds `weight * v * vᵀ` to the matrix, for the sparse vector v. */
function addOuterProduct(matrix, indices, values, weight) {
  for (let row = 0; row < indices.length; row++) {
    const entries = matrix[indices[row]];
    for (let column = 0; column < indices.length; column++) {
      entries[indices[column]] += weight * (values[row] * values[column]);
    }
  }
}

function createPenaltyMatrix(stiffness) {
  const matrix = Array.from(
    { length: COEFFICIENT_COUNT },
    () => new Float64Array(COEFFICIENT_COUNT),
  );
  const differences = [[1], [1, -1], [1, -2, 1]];
  function addPenalty(alongOrder, acrossOrder, weight) {
    const offsets = differences[acrossOrder].flatMap((_, row) =>
      differences[alongOrder].map((__, column) => row * ROW_LENGTH + column),
    );
    const values = differences[acrossOrder].flatMap((factor) =>
      differences[alongOrder].map((value) => factor * value),
    );
    for (let row = 0; row + acrossOrder < ROW_COUNT; row++) {
      for (let column = 0; column + alongOrder < ROW_LENGTH; column++) {
        const indices = offsets.map((offset) => row * ROW_LENGTH + column + offset);
        addOuterProduct(matrix, indices, values, weight);
      }
    }
  }
  addPenalty(2, 0, stiffness);
  addPenalty(2, 1, 4 * stiffness);
  addPenalty(0, 2, ACROSS_STIFFNESS);
  addPenalty(0, 1, STRETCH_PENALTY);
  addPenalty(1, 0, SLOPE_PENALTY);
  addPenalty(0, 0, OFFSET_PENALTY);
  return matrix;
}

/** The distances of a guide's points from a straight line after `field`, in deviations. */
function getResiduals({ points, deviation }, field) {
  const positions = points.map(({ along, across }) => across + field(along, across));
  const median = getMedian(positions);
  return positions.map((position) => (position - median) / deviation);
}

/** Adds the weighted variance of the guide's shifted points to the normal equations. */
function addGuide(matrix, vector, { points }, weights, size) {
  const totalWeight = getSum(weights);
  const mean = getSum(points.map(({ across }, index) => weights[index] * across)) / totalWeight;
  const sums = new Map();
  points.forEach(({ along, across }, pointIndex) => {
    const weight = weights[pointIndex];
    const indices = [];
    const values = [];
    visitBasis(along, across, size, (index, value) => {
      indices.push(index);
      values.push(value);
      sums.set(index, (sums.get(index) ?? 0) + weight * value);
      vector[index] -= weight * value * (across - mean);
    });
    addOuterProduct(matrix, indices, values, weight);
  });
  addOuterProduct(matrix, [...sums.keys()], [...sums.values()], -1 / totalWeight);
}

/** How far the guides are from straight after `field`: a Cauchy loss, which discounts outliers. */
export function getLoss(guides, field) {
  const residuals = guides.flatMap((guide) => getResiduals(guide, field));
  return getSum(residuals.map((residual) => Math.log1p((residual / OUTLIER_SCALE) ** 2)));
}

/**
 * One step of iteratively reweighted least squares: the smooth field that best straightens the
 * guides, with less weight on the points that `previousField` leaves far from straight.
 *
 * @param {Guide[]} guides
 * @param {Field} previousField
 * @param {object} options `size` of the page along and across the guides; `stiffness`, the penalty
 *   on bending along them; `tolerance`, a factor on the outlier scale for early iterations.
 * @returns {Field}
 */
export function refitField(guides, previousField, { size, stiffness, tolerance }) {
  const matrix = createPenaltyMatrix(stiffness);
  const vector = new Float64Array(COEFFICIENT_COUNT);
  for (const guide of guides) {
    const weights = getResiduals(guide, previousField).map(
      (residual) => guide.deviation ** -2 / (1 + (residual / (tolerance * OUTLIER_SCALE)) ** 2),
    );
    addGuide(matrix, vector, guide, weights, size);
  }
  const coefficients = new CholeskyDecomposition(new Matrix(matrix))
    .solve(Matrix.columnVector(vector))
    .to1DArray();
  return (along, across) => {
    let shift = 0;
    visitBasis(along, across, size, (index, weight) => (shift += weight * coefficients[index]));
    return shift;
  };
}
