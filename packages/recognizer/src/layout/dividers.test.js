import assert from "node:assert/strict";
import { test } from "node:test";

import { createRaster, fillBox, WHITE } from "../image/raster.js";
import { findMisreadDividers } from "./dividers.js";

/** A word of 20 pixels, and beside it a stroke of `strokeHeight` pixels that was read as "I". */
function createContent(strokeHeight) {
  const box = { left: 70, right: 72, top: 20, bottom: 40 };
  const gray = createRaster(100, 60);
  gray.data.fill(WHITE);
  fillBox(gray, { ...box, top: 30 - strokeHeight / 2, bottom: 30 + strokeHeight / 2 }, 0);
  const words = [
    { text: "Phase", box: { ...box, left: 5, right: 60 } },
    { text: "I", box },
  ];
  return { words, gray, textHeight: 20 };
}

test("takes a stroke that is taller than the text for a divider", () => {
  const content = createContent(30);

  assert.deepEqual(findMisreadDividers(content), [content.words[1]]);
});

test("keeps a letter I of the height of the text", () => {
  assert.deepEqual(findMisreadDividers(createContent(14)), []);
});
