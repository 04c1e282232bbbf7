import assert from "node:assert/strict";
import { test } from "node:test";

import { createRaster, WHITE } from "../image/raster.js";
import { formatColor, PAPER_COLOR } from "./colors.js";
import { measureFills } from "./fills.js";

const TINT = [204, 221, 238];
const CELL_BOXES = [0, 100, 200].map((left) => ({ left, right: left + 100, top: 30, bottom: 70 }));

/** The fills of a row that is tinted up to `tintEnd`, and whose edges were found up to `edgeEnd`. */
function measureRow({ tintEnd, edgeEnd }) {
  const gray = createRaster(300, 100);
  gray.data.fill(WHITE);
  const horizontal = [30, 70].map((position) => ({
    position,
    start: 0,
    end: edgeEnd,
    thickness: 1,
  }));
  const getColor = (x, y) => (x < tintEnd && y > 30 && y < 70 ? TINT : PAPER_COLOR);
  const content = { gray, textHeight: 20, rulings: { horizontal }, getColor };
  return measureFills(CELL_BOXES, content).map((fill) => fill && formatColor(fill));
}

test("fills a whole row although its edges were found only in part", () => {
  assert.deepEqual(measureRow({ tintEnd: 300, edgeEnd: 200 }), ["#ccddee", "#ccddee", "#ccddee"]);
});

test("ends a fill where the tint of the row ends", () => {
  assert.deepEqual(measureRow({ tintEnd: 200, edgeEnd: 200 }), ["#ccddee", "#ccddee", null]);
});
