import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { detectPageCorners, FULL_FRAME, isConvex, LIVE_LONG_SIDE } from "./index.js";
import {
  computeCornerError,
  createForm,
  createImage,
  fillRectangle,
  PAPER,
  projectPage,
  renderScene,
  shiftCorners,
  TILTED_CORNERS,
} from "./testing/scenes.js";

const FORM = createForm();
const TOLERANCE = 0.015;

function renderForm(corners, options) {
  return renderScene({ sheets: [{ page: FORM, corners }], ...options });
}

function assertDetects(image, expected) {
  const detection = detectPageCorners(image);
  assert.ok(detection, "no page was detected");
  const error = computeCornerError(detection.corners, expected);
  assert.ok(error < TOLERANCE, `corner error is ${error}`);
}

test("returns the corners clockwise from the top left", () => {
  assertDetects(renderScene(), TILTED_CORNERS);
});

test("is confident about a clear page", () => {
  assert.ok(detectPageCorners(renderScene()).confidence > 0.99);
});

test("finds a page in a live frame", () => {
  assertDetects(renderScene({ size: { width: 120, height: LIVE_LONG_SIDE } }), TILTED_CORNERS);
});

test("gives RGB and RGBA the same result", () => {
  const rgba = renderScene();
  const rgb = { ...rgba, channels: 3, data: rgba.data.filter((_, index) => index % 4 < 3) };
  assert.deepEqual(detectPageCorners(rgb), detectPageCorners(rgba));
});

test("finds white paper on a desk of the same brightness", () => {
  assertDetects(renderScene({ deskColor: [236, 233, 230] }), TILTED_CORNERS);
});

test("finds gray paper on a whiter desk", () => {
  assertDetects(renderScene({ deskColor: [252, 250, 244] }), TILTED_CORNERS);
});

test("finds the whole page under a hard shadow", () => {
  assertDetects(renderScene({ getLight: (x, y) => (y + 0.1 * x > 0.6 ? 0.6 : 1) }), TILTED_CORNERS);
});

test("finds a page in dim, noisy light", () => {
  assertDetects(renderScene({ getLight: () => 0.25, noise: 8 }), TILTED_CORNERS);
});

test("finds a page with a thumb over one side", () => {
  const scene = renderScene();
  fillRectangle(scene, { x: 0, y: 230, width: 80, height: 50 }, [190, 140, 110]);
  assertDetects(scene, TILTED_CORNERS);
});

test("finds a page with narrow margins on a speckled desk", () => {
  const speckles = renderScene({
    size: { width: 180, height: 240 },
    sheets: [],
    deskColor: [110, 110, 110],
    noise: 50,
  });
  const corners = projectPage({ distance: 1.5 });
  const sheets = [
    { page: speckles, corners: FULL_FRAME },
    { page: FORM, corners },
  ];
  assertDetects(renderScene({ sheets }), corners);
});

test("finds a narrow receipt", () => {
  const corners = projectPage({ aspectRatio: 0.3, roll: 0.1 });
  assertDetects(renderForm(corners), corners);
});

test("finds the page and not the clipboard under it", () => {
  const clipboard = {
    page: createImage({ width: 2, height: 2 }, [40, 60, 120]),
    corners: projectPage({ distance: 1 }),
  };
  const corners = projectPage({ distance: 1.2 });
  assertDetects(renderScene({ sheets: [clipboard, { page: FORM, corners }] }), corners);
});

test("extrapolates a corner that is just outside the frame", () => {
  const corners = shiftCorners(projectPage({ roll: 0.3, distance: 1.2 }), -0.1, 0);
  assert.ok(corners[3][0] < 0);
  assertDetects(renderForm(corners), corners);
});

test("returns null for an empty desk", () => {
  assert.equal(detectPageCorners(renderScene({ sheets: [] })), null);
});

test("does not take the border of a scanned table for the page", () => {
  assert.equal(detectPageCorners(FORM), null);
});

test("does not take the border of a table without a title for the page", () => {
  const page = createForm();
  fillRectangle(page, { x: 0, y: 0, width: page.width, height: 100 }, PAPER);
  assert.equal(detectPageCorners(page), null);
});

test("does not take a tinted box on a photographed page for the page", () => {
  const box = {
    page: createImage({ width: 2, height: 2 }, [190, 215, 232]),
    corners: projectPage({ roll: 0.03, distance: 1.6 }),
  };
  const scene = renderScene({ deskColor: PAPER, sheets: [box] });
  fillRectangle(scene, { x: 100, y: 100, width: 120, height: 1 }, [60, 60, 60]);
  assert.equal(detectPageCorners(scene), null);
});

test("does not take a white box on a tinted scan for the page", () => {
  const scan = createImage({ width: 420, height: 594 }, [223, 230, 238]);
  fillRectangle(scan, { x: 60, y: 100, width: 300, height: 420 }, [255, 255, 255]);
  assert.equal(detectPageCorners(scan), null);
});

test("does not crop at a table's ruling when one side of the page is out of view", () => {
  assert.equal(detectPageCorners(renderForm(shiftCorners(TILTED_CORNERS, 0, 0.35))), null);
});

test("does not crop at a shadow when one side of the page is out of view", () => {
  const getLight = (x, y) => (y > 0.8 ? 0.65 : 1);
  assert.equal(
    detectPageCorners(renderForm(shiftCorners(TILTED_CORNERS, 0, 0.25), { getLight })),
    null,
  );
});

test("finds a page from any ordinary viewpoint, on any darker desk", () => {
  const createRange = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const views = fc.record({
    tilt: createRange(-0.5, 0.5),
    roll: createRange(-0.5, 0.5),
    distance: createRange(1.5, 2.5),
  });
  const deskColors = fc.array(fc.nat(190), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(views, deskColors, (view, deskColor) => {
      const corners = projectPage(view);
      assertDetects(renderForm(corners, { deskColor }), corners);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test("returns null or a convex outline for noise of any size", () => {
  const lengths = fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 9, max: 600 }));
  fc.assert(
    fc.property(lengths, lengths, (width, height) => {
      const detection = detectPageCorners(
        renderScene({ size: { width, height }, sheets: [], noise: 120 }),
      );
      assert.ok(detection === null || isConvex(detection.corners));
    }),
    { seed: 1, numRuns: 40 },
  );
});
