import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { dilateRaster } from "./morphology.js";

const WIDTH = 9;
const HEIGHT = 6;

function getChebyshevDistance(first, second) {
  const rowDistance = Math.abs(Math.floor(first / WIDTH) - Math.floor(second / WIDTH));
  return Math.max(rowDistance, Math.abs((first % WIDTH) - (second % WIDTH)));
}

test("dilation gives the maximum of each pixel's neighbourhood", () => {
  const pixels = fc.uint8Array({ minLength: WIDTH * HEIGHT, maxLength: WIDTH * HEIGHT });
  const property = fc.property(pixels, fc.integer({ min: 1, max: 7 }), (data, radius) => {
    const expected = data.map((_, index) =>
      Math.max(...data.filter((__, other) => getChebyshevDistance(index, other) <= radius)),
    );

    assert.deepEqual(dilateRaster({ data, width: WIDTH, height: HEIGHT }, radius).data, expected);
  });

  fc.assert(property, { seed: 1 });
});
