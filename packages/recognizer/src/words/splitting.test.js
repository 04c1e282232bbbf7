import assert from "node:assert/strict";
import { test } from "node:test";

import { createComponent } from "../image/components.js";
import { createGroup } from "./inkGroups.js";
import { removeLeaders, splitAtGaps, splitRows } from "./splitting.js";

const TEXT_HEIGHT = 20;

function createBlock(left, top, width, height) {
  return createComponent(
    Array.from({ length: height }, (_, row) => ({ y: top + row, left, right: left + width })),
  );
}

const countComponents = (groups) => groups.map(({ components }) => components.length);

test("removes a row of dots", () => {
  const dots = [20, 28, 36, 44].map((left) => createBlock(left, 12, 3, 3));
  const group = createGroup([createBlock(0, 0, 10, 15), ...dots], true);

  assert.deepEqual(countComponents(removeLeaders(group, TEXT_HEIGHT)), [1]);
});

test("does not take the small letters of a tall line for dots", () => {
  const letters = [20, 31, 42, 53].map((left) => createBlock(left, 10, 9, 9));
  const group = createGroup([createBlock(0, 0, 10, 30), ...letters], true);

  assert.deepEqual(countComponents(removeLeaders(group, TEXT_HEIGHT)), [5]);
});

test("separates stacked digits", () => {
  const group = createGroup(
    [0, 22, 44].map((top) => createBlock(0, top, 10, 15)),
    true,
  );

  assert.deepEqual(countComponents(splitRows(group, TEXT_HEIGHT)), [1, 1, 1]);
});

test("keeps the accent of a large letter on it", () => {
  const group = createGroup([createBlock(8, 0, 12, 10), createBlock(0, 14, 30, 45)], true);

  assert.deepEqual(countComponents(splitRows(group, TEXT_HEIGHT)), [2]);
});

test("cuts a line at a column gap but not at a space", () => {
  const group = createGroup(
    [0, 18, 60].map((left) => createBlock(left, 0, 10, 15)),
    true,
  );

  assert.deepEqual(countComponents(splitAtGaps(group, TEXT_HEIGHT)), [2, 1]);
});
