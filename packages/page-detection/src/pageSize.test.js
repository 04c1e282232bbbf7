import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { computePageSize, estimateAspectRatio, FULL_FRAME } from "./index.js";
import { projectPage } from "./testing/scenes.js";

const PHOTO_SIZE = { width: 3000, height: 4000 };

function assertAspectRatio(view, tolerance) {
  const actual = estimateAspectRatio(projectPage(view), PHOTO_SIZE);
  assert.ok(Math.abs(actual / view.aspectRatio - 1) < tolerance, `aspect ratio is ${actual}`);
}

test("recovers the aspect ratio from any viewpoint of a phone's main camera", () => {
  const angles = fc.integer({ min: -70, max: 70 }).map((value) => value / 100);
  const aspectRatio = fc.integer({ min: 20, max: 150 }).map((value) => value / 100);
  fc.assert(
    fc.property(fc.record({ tilt: angles, roll: angles, aspectRatio }), (view) =>
      assertAspectRatio(view, 1e-6),
    ),
    { seed: 1 },
  );
});

test("recovers the aspect ratio through a longer lens when both axes are tilted", () => {
  assertAspectRatio(
    { aspectRatio: 0.707, focalLength: 1.2, distance: 2, tilt: 0.7, roll: 0.4 },
    0.02,
  );
});

test("keeps the size of a whole photo", () => {
  assert.deepEqual(computePageSize(FULL_FRAME, PHOTO_SIZE), PHOTO_SIZE);
});

test("limits the height of an upright A4 page", () => {
  assert.deepEqual(computePageSize(projectPage({ tilt: 0.5 }), PHOTO_SIZE, 1600), {
    width: 1131,
    height: 1600,
  });
});

test("limits the width of a wide page", () => {
  const corners = projectPage({ aspectRatio: 2, distance: 2.5 });
  assert.deepEqual(computePageSize(corners, PHOTO_SIZE, 1600), { width: 1600, height: 800 });
});
