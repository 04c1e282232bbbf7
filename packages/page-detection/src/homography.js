/** @import { Homography, Point } from "./index.js" */

/** Returns the homography from the unit square to a quadrilateral, in closed form. */
export function mapUnitSquare([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]) {
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - skewY * (x3 - x2)) / determinant;
  const h = (skewY * (x1 - x2) - skewX * (y1 - y2)) / determinant;
  return [x1 - x0 + g * x1, x3 - x0 + h * x3, x0, y1 - y0 + g * y1, y3 - y0 + h * y3, y0, g, h, 1];
}

/** The adjugate is the inverse up to a factor, which does not change a homography. */
function computeAdjugate([a, b, c, d, e, f, g, h, i]) {
  return [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
}

function multiplyMatrices(left, right) {
  return left.map((_, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return (
      left[rowStart] * right[column] +
      left[rowStart + 1] * right[column + 3] +
      left[rowStart + 2] * right[column + 6]
    );
  });
}

/**
 * Computes the perspective transform that maps four points onto four others, in any unit.
 * @param {Point[]} sourcePoints A convex quadrilateral.
 * @param {Point[]} targetPoints A convex quadrilateral.
 * @returns {Homography} Scaled so that the homogeneous w is 1 at the first source point, and so
 *   positive inside the source quadrilateral. Renderers clip where w is negative.
 */
export function computeHomography(sourcePoints, targetPoints) {
  const matrix = multiplyMatrices(
    mapUnitSquare(targetPoints),
    computeAdjugate(mapUnitSquare(sourcePoints)),
  );
  const [x, y] = sourcePoints[0];
  const w = matrix[6] * x + matrix[7] * y + matrix[8];
  return matrix.map((value) => value / w);
}

/**
 * @param {Homography} matrix
 * @param {Point} point
 * @returns {Point}
 */
export function applyHomography(matrix, point) {
  const x = point[0];
  const y = point[1];
  const w = matrix[6] * x + matrix[7] * y + matrix[8];
  return [
    (matrix[0] * x + matrix[1] * y + matrix[2]) / w,
    (matrix[3] * x + matrix[4] * y + matrix[5]) / w,
  ];
}
