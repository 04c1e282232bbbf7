import assert from "node:assert/strict";
import { test } from "node:test";

import { createFingerprint, FINGERPRINT_SIZE, FULL_FRAME, isSamePage } from "./index.js";
import { createForm, createImage, PAPER, renderScene } from "./testing/scenes.js";

const FORM = createForm(1);
const BLANK_PAGE = createImage(FORM, PAPER);

function fingerprintPage(page, { offset = 0, ...options } = {}) {
  const corners = FULL_FRAME.map(([x, y]) => [x + offset, y + offset]);
  return createFingerprint(
    renderScene({ size: FINGERPRINT_SIZE, sheets: [{ page, corners }], ...options }),
  );
}

test("matches a page whose corners are a little off", () => {
  assert.equal(isSamePage(fingerprintPage(FORM), fingerprintPage(FORM, { offset: 0.005 })), true);
});

test("matches a page under a shadow", () => {
  const shadowed = fingerprintPage(FORM, { getLight: (x, y) => (x + y > 1 ? 0.5 : 1), seed: 2 });
  assert.equal(isSamePage(fingerprintPage(FORM), shadowed), true);
});

test("tells apart two sheets of one form", () => {
  assert.equal(isSamePage(fingerprintPage(FORM), fingerprintPage(createForm(2))), false);
});

test("tells a blank page from a printed one", () => {
  assert.equal(isSamePage(fingerprintPage(BLANK_PAGE), fingerprintPage(FORM)), false);
});

test("matches two blank pages despite their noise", () => {
  assert.equal(
    isSamePage(fingerprintPage(BLANK_PAGE), fingerprintPage(BLANK_PAGE, { seed: 2 })),
    true,
  );
});
