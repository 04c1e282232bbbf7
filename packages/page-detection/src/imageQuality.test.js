import assert from "node:assert/strict";
import { test } from "node:test";

import { FULL_FRAME, isBlurry, measureBrightness } from "./index.js";
import { blurImage, createForm, createImage, PAPER, renderScene } from "./testing/scenes.js";

const FORM = createForm();
const DEFOCUSED_FORM = blurImage(blurImage(FORM, "x", 3), "y", 3);

function renderFlat(page, options) {
  return renderScene({ size: page, sheets: [{ page, corners: FULL_FRAME }], ...options });
}

test("a sharp page is not blurry", () => {
  assert.equal(isBlurry(FORM), false);
});

test("a sharp page of low contrast is not blurry", () => {
  assert.equal(isBlurry(renderFlat(FORM, { getLight: () => 0.2 })), false);
});

test("a blank page is not blurry", () => {
  assert.equal(isBlurry(createImage(FORM, PAPER)), false);
});

test("a page out of focus is blurry", () => {
  assert.equal(isBlurry(DEFOCUSED_FORM), true);
});

test("sensor noise does not hide blur", () => {
  assert.equal(isBlurry(renderFlat(DEFOCUSED_FORM, { noise: 3 })), true);
});

for (const axis of ["x", "y"]) {
  test(`a page shaken along ${axis} is blurry`, () => {
    assert.equal(isBlurry(blurImage(FORM, axis, 2)), true);
  });
}

test("brightness is that of the paper, not of a black desk", () => {
  assert.equal(measureBrightness(renderScene({ deskColor: [0, 0, 0], noise: 0 })), 236 / 255);
});
