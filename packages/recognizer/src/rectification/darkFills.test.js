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

test("ends the fill of a light heading before the dark text on the same page", async () => {
  const lines = [0, 1, 2, 3].map((index) =>
    drawText("The river rose during the night", 60, 200 + 30 * index),
  );
  const page = await renderPage([drawText("News", 60, 80, { color: "#fff" }), ...lines], {
    paper: "#999",
  });
  const regions = [
    { left: 58, top: 62, right: 116, bottom: 84 },
    ...[0, 1, 2, 3].map((index) => ({
      left: 58,
      top: 182 + 30 * index,
      right: 370,
      bottom: 204 + 30 * index,
    })),
  ].map((box) => ({ box, textHeight: 20 }));

  const [{ box }] = findDarkFills(convertToLuma(await decodeImage(page)), regions);

  assert.ok(box.bottom < 100, `box.bottom is ${box.bottom}`);
});
