import assert from "node:assert/strict";
import { test } from "node:test";

import { decodeImage } from "../image/codec.js";
import { convertToLuma } from "../image/raster.js";
import { drawRectangle, drawText, renderPage } from "../testing/renderPage.js";
import { findDarkFills } from "./darkFills.js";

test("ends a fill at its edge although the region of its text reaches beyond it", async () => {
  const page = await renderPage([
    drawRectangle(60, 100, 400, 24, "#234"),
    drawText("Wednesday", 100, 118, { size: 16, color: "#fff" }),
  ]);
  const region = { box: { left: 96, top: 98, right: 200, bottom: 130 }, textHeight: 20 };

  const [{ box }] = findDarkFills(convertToLuma(await decodeImage(page)), [region]);

  assert.deepEqual([box.top, box.bottom], [100, 124]);
});
