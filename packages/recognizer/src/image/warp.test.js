import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { createRaster, getPixel, WHITE } from "./raster.js";
import { resampleBox } from "./sampling.js";
import { createBoxView, createRotatedImageView, QUARTER_TURN } from "./views.js";
import { warpRaster } from "./warp.js";

const RAMP = {
  data: Uint8Array.from({ length: 64 }, (_, index) => 20 * (index % 8)),
  width: 8,
  height: 8,
  channels: 1,
};

test("turns a raster by 90° without changing its values", () => {
  const raster = { data: Uint8Array.of(1, 2, 3, 4, 5, 6), width: 3, height: 2, channels: 1 };

  const turned = warpRaster(raster, createRotatedImageView(raster, QUARTER_TURN));

  assert.deepEqual([...turned.data], [3, 6, 2, 5, 1, 4]);
});

test("interpolates between pixels", () => {
  const shifted = warpRaster(RAMP, createBoxView({ left: 2.5, top: 2, right: 3.5, bottom: 3 }));

  assert.equal(getPixel(shifted, 0, 0), 50);
});

test("shows white beyond the source", () => {
  const outside = warpRaster(RAMP, createBoxView({ left: -2, top: 0, right: 1, bottom: 1 }));

  assert.deepEqual([...outside.data], [255, 255, 0]);
});

test("keeps a lone dark pixel anywhere on blank paper", () => {
  const coordinates = fc.integer({ min: 24, max: 72 });
  const property = fc.property(coordinates, coordinates, (x, y) => {
    const page = createRaster(100, 100);
    page.data.fill(WHITE)[y * page.width + x] = 0;

    const shifted = warpRaster(
      page,
      createBoxView({ left: 0.5, top: 0.5, right: 96.5, bottom: 96.5 }),
    );

    assert.deepEqual([getPixel(shifted, x - 1, y - 1), getPixel(shifted, x, y)], [174, 174]);
  });

  fc.assert(property, { seed: 1 });
});

test("enlarges a box around the centers of its pixels", () => {
  const enlarged = resampleBox(RAMP, { left: 3, top: 3, right: 5, bottom: 4 }, 4, 1);

  assert.deepEqual([...enlarged.data], [55, 65, 75, 85]);
});
