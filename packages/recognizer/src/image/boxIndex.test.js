import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { getBoundingBox, getDistance } from "./box.js";
import { createBoxIndex } from "./boxIndex.js";

const coordinates = fc.integer({ min: -50, max: 300 });
const points = fc.tuple(coordinates, coordinates);
const boxes = fc.tuple(points, points).map(getBoundingBox);

test("finds each item that touches a box exactly once", () => {
  const property = fc.property(fc.array(boxes), boxes, (itemBoxes, query) => {
    const items = itemBoxes.map((box, index) => ({ box, index }));
    const expected = items.filter(({ box }) => getDistance(box, query) <= 0);

    const matches = createBoxIndex(items)(query);

    assert.deepEqual(
      matches.sort((first, second) => first.index - second.index),
      expected,
    );
  });

  fc.assert(property, { seed: 1 });
});
