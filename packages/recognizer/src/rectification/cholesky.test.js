import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { getSum } from "../image/statistics.js";
import { solveLinearSystem } from "./cholesky.js";

const SIZE = 6;

const getDotProduct = (first, second) => getSum(first.map((value, index) => value * second[index]));

/** A Aᵀ + I, which is symmetric and positive definite. */
function createGramMatrix(rows) {
  return rows.map((first, row) =>
    rows.map((second, column) => getDotProduct(first, second) + Number(row === column)),
  );
}

test("recovers the solution of any positive definite system", () => {
  const createList = (item) => fc.array(item, { minLength: SIZE, maxLength: SIZE });
  const values = createList(fc.constantFrom(0, 0, 0, 0, -3, 1, 2));
  const property = fc.property(createList(values), values, (rows, expected) => {
    const matrix = createGramMatrix(rows);
    const vector = Float64Array.from(matrix, (row) => getDotProduct(row, expected));

    const solution = solveLinearSystem(Float64Array.from(matrix.flat()), vector);

    assert.ok(solution.every((value, index) => Math.abs(value - expected[index]) < 1e-9));
  });

  fc.assert(property, { seed: 1 });
});

test("reads only the lower triangle", () => {
  const solution = solveLinearSystem(Float64Array.of(4, NaN, 2, 10), Float64Array.of(8, 22));

  assert.deepEqual([...solution], [1, 2]);
});

test("rejects a matrix that is not positive definite", () => {
  assert.throws(
    () => solveLinearSystem(Float64Array.of(1, 2, 2, 1), Float64Array.of(1, 1)),
    /not positive definite at row 1/,
  );
});
