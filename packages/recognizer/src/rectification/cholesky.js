/** Overwrites the lower triangle with L, where `matrix` = L Lᵀ. */
function factorizeMatrix(matrix, size) {
  for (let row = 0; row < size; row++) {
    const rowStart = row * size;
    // L has the leading zeros of each row too, so a banded matrix takes a fraction of the time.
    let firstColumn = 0;
    while (firstColumn < row && matrix[rowStart + firstColumn] === 0) firstColumn++;
    for (let column = firstColumn; column <= row; column++) {
      const pivotStart = column * size;
      let value = matrix[rowStart + column];
      for (let index = firstColumn; index < column; index++) {
        value -= matrix[rowStart + index] * matrix[pivotStart + index];
      }
      matrix[rowStart + column] =
        column < row ? value / matrix[pivotStart + column] : Math.sqrt(value);
    }
    if (!(matrix[rowStart + row] > 0)) {
      throw new RangeError(`matrix is not positive definite at row ${row}`);
    }
  }
}

/**
 * Solves `matrix` x = `vector` by Cholesky decomposition.
 *
 * @param {Float64Array} matrix Row-major, symmetric and positive definite. Only its lower triangle
 *   is read, and it is overwritten.
 * @param {Float64Array} vector
 * @returns {Float64Array}
 */
export function solveLinearSystem(matrix, vector) {
  const size = vector.length;
  factorizeMatrix(matrix, size);
  const solution = vector.slice();
  for (let row = 0; row < size; row++) {
    for (let index = 0; index < row; index++) {
      solution[row] -= matrix[row * size + index] * solution[index];
    }
    solution[row] /= matrix[row * size + row];
  }
  for (let row = size - 1; row >= 0; row--) {
    solution[row] /= matrix[row * size + row];
    for (let index = 0; index < row; index++) {
      solution[index] -= matrix[row * size + index] * solution[row];
    }
  }
  return solution;
}
