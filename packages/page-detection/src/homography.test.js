import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { applyHomography, computeHomography, FULL_FRAME } from "./index.js";
import { computeCornerError } from "./testing/scenes.js";

const offsets = fc.integer({ min: -200, max: 200 });
const quadrilaterals = fc.tuple(
  ...FULL_FRAME.map(([x, y]) =>
    fc
      .tuple(offsets, offsets)
      .map(([offsetX, offsetY]) => [1000 * x + offsetX, 1000 * y + offsetY]),
  ),
);

test("maps each source point onto its target point", () => {
  fc.assert(
    fc.property(quadrilaterals, quadrilaterals, (source, target) => {
      const matrix = computeHomography(source, target);
      const actual = source.map((point) => applyHomography(matrix, point));
      assert.ok(computeCornerError(actual, target) < 1e-6);
    }),
    { seed: 1 },
  );
});

test("maps the centre of a square to where a trapezoid's diagonals cross", () => {
  const trapezoid = [
    [1, 0],
    [3, 0],
    [4, 3],
    [0, 3],
  ];
  assert.deepEqual(applyHomography(computeHomography(FULL_FRAME, trapezoid), [0.5, 0.5]), [2, 1]);
});
