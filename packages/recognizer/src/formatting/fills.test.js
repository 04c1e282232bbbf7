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

/** The fills of five rows of 40 px from y = 40, of which the odd ones are tinted. */
function measureStripes({ lines = [], getSmudge = () => null }) {
  const gray = createRaster(100, 280);
  gray.data.fill(WHITE);
  const tops = [40, 80, 120, 160, 200];
  const horizontal = [...tops, 240].flatMap((position) =>
    ["fill_edge", ...(lines.includes(position) ? ["stroke"] : [])].map((kind) => ({
      kind,
      position,
      start: 0,
      end: 100,
      thickness: 1,
    })),
  );
  const getColor = (x, y) => getSmudge(y) ?? (Math.floor(y / 40) % 2 === 1 ? TINT : PAPER_COLOR);
  const boxes = tops.map((top) => ({ left: 0, right: 100, top, bottom: top + 40 }));
  const content = { gray, textHeight: 20, rulings: { horizontal }, getColor };
  return measureFills(boxes, content).map((fill) => fill && formatColor(fill));
}

const STRIPES = ["#ccddee", null, "#ccddee", null, "#ccddee"];

test("counts a line on the edge of a stripe as one step", () => {
  assert.deepEqual(measureStripes({ lines: [120, 160] }), STRIPES);
});

test("keeps the paper between stripes white although ink darkens two samples", () => {
  const getSmudge = (y) => ((y > 40 && y < 50) || (y > 230 && y < 240) ? [170, 185, 200] : null);

  assert.deepEqual(measureStripes({ getSmudge }).slice(1, 4), STRIPES.slice(1, 4));
});
