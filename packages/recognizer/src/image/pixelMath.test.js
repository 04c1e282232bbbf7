import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { pixelMath } from "./pixelMath.js";

const { clampLevel, comparePacks, createPack, getMaxima, getMinima, sumPixels, unpackPixel } =
  pixelMath;

const PIXELS = fc.array(fc.integer({ min: 0, max: 255 }), { minLength: 4, maxLength: 4 });

const listPixels = (pack) => [0, 1, 2, 3].map((index) => unpackPixel(pack, index));

function assertPixelwise(combinePacks, combinePixels) {
  const property = fc.property(PIXELS, PIXELS, (first, second) => {
    const expected = first.map((level, index) => combinePixels(level, second[index]));

    const pack = combinePacks(createPack(...first), createPack(...second));

    assert.deepEqual(listPixels(pack), expected);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
}

test("compares each pair of pixels", () => {
  assertPixelwise(comparePacks, (first, second) => Number(first < second));
});

test("takes the smaller of each pair of pixels", () => {
  assertPixelwise(getMinima, Math.min);
});

test("takes the larger of each pair of pixels", () => {
  assertPixelwise(getMaxima, Math.max);
});

test("sums pixels beyond the range of a byte", () => {
  assert.equal(sumPixels(createPack(255, 254, 253, 252)), 1014);
});

test("limits a level to the range of a byte", () => {
  assert.deepEqual(
    [-300, -1, 0, 128, 255, 256, 700].map(clampLevel),
    [0, 0, 0, 128, 255, 255, 255],
  );
});
