import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { decodeWeights, encodeWeights } from "./weightFile.js";

test("restores a vector exactly", () => {
  const expected = [{ name: "biases", dims: [2], values: Float32Array.of(0.1, -3) }];

  assert.deepEqual(decodeWeights(encodeWeights(expected)), expected);
});

test("restores a matrix to within half a quantization step", () => {
  const matrix = fc.float32Array({ min: -1, max: 1, noNaN: true, minLength: 12, maxLength: 12 });
  const property = fc.property(matrix, (values) => {
    const [restored] = decodeWeights(encodeWeights([{ name: "weights", dims: [3, 4], values }]));
    return values.every((value, index) => Math.abs(value - restored.values[index]) < 0.004);
  });

  fc.assert(property, { seed: 1 });
});
