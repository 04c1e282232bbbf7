import assert from "node:assert/strict";
import { test } from "node:test";

import { createRaster, fillBox, WHITE } from "./raster.js";
import { traceRidges } from "./ridges.js";

const LIMITS = { minContrast: 10, maxThickness: 3, maxGap: 8, minLength: 12 };

/** The first and the last point of each ridge on a page with black `boxes`, as [along, across]. */
function traceEnds(axis, boxes) {
  const raster = createRaster(60, 60);
  raster.data.fill(WHITE);
  for (const box of boxes) fillBox(raster, box, 0);
  return Array.from(traceRidges(raster, axis, LIMITS), (ridge) =>
    [ridge[0], ridge.at(-1)].flatMap(({ along, across }) => [along, across]),
  );
}

const createRow = (left, right, top) => ({ left, top, right, bottom: top + 1 });

test("traces each horizontal line", () => {
  const ends = traceEnds("horizontal", [createRow(8, 40, 10), createRow(8, 60, 20)]);

  assert.deepEqual(ends, [
    [10, 10.5, 38, 10.5],
    [10, 20.5, 58, 20.5],
  ]);
});

test("follows the middle of a thick vertical line", () => {
  const ends = traceEnds("vertical", [{ left: 30, top: 4, right: 32, bottom: 24 }]);

  assert.deepEqual(ends, [[6, 31, 22, 31]]);
});

test("bridges a gap of maxGap", () => {
  const ends = traceEnds("horizontal", [createRow(0, 16, 10), createRow(24, 40, 10)]);

  assert.deepEqual(ends, [[2, 10.5, 38, 10.5]]);
});

test("ends a ridge at a longer gap", () => {
  const ends = traceEnds("horizontal", [createRow(0, 16, 10), createRow(28, 40, 10)]);

  assert.equal(ends.length, 2);
});

test("drops a line that is shorter than minLength", () => {
  assert.deepEqual(traceEnds("horizontal", [createRow(8, 16, 10)]), []);
});
