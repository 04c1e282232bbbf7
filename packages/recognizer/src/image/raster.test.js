import assert from "node:assert/strict";
import { test } from "node:test";

import { convertToLuma, copyRaster, halveRaster } from "./raster.js";

test("converts each pixel to luma, also after the last whole pack", () => {
  const colors = [
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
    [255, 255, 255],
    [10, 20, 30],
  ];

  const luma = convertToLuma({ data: Uint8Array.from(colors.flat()), width: 5, height: 1 });

  assert.deepEqual([...luma.data], [76, 149, 28, 255, 18]);
});

test("halves a raster of odd size without mixing its rows", () => {
  const rows = [
    [0, 10, 20, 30, 40],
    [100, 110, 120, 130, 140],
    [200, 210, 220, 230, 240],
  ];
  const raster = copyRaster({ data: rows.flat(), width: 5, height: 3, channels: 1 });

  assert.deepEqual([...halveRaster(raster).data], [55, 75, 90, 205, 225, 240]);
});
