import assert from "node:assert/strict";
import { test } from "node:test";

import { refinePageCorners } from "./index.js";
import { computeCornerError, renderScene, TILTED_CORNERS } from "./testing/scenes.js";

const size = { width: 720, height: 960 };

test("moves corners that are 4 px off to within a pixel", () => {
  const roughCorners = TILTED_CORNERS.map(([x, y], index) => [
    x + (index % 2 === 0 ? 4 : -4) / size.width,
    y + 4 / size.height,
  ]);
  const error = computeCornerError(
    refinePageCorners(renderScene({ size }), roughCorners),
    TILTED_CORNERS,
  );
  assert.ok(error < 1 / size.width, `corner error is ${error}`);
});

test("leaves the corners where the image has no edge", () => {
  const corners = refinePageCorners(renderScene({ size, sheets: [], noise: 0 }), TILTED_CORNERS);
  assert.ok(computeCornerError(corners, TILTED_CORNERS) < 1e-9);
});
