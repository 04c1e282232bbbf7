import assert from "node:assert/strict";
import { test } from "node:test";

import { readElements } from "./testing/textPage.js";

test("joins the lines of a paragraph", () => {
  const elements = readElements(`
    The river rose during the night and
    covered the lower fields beside the
    old mill before anyone had noticed
    that the gate was still standing open
    to the road.
  `);

  const expected = [
    [
      "The river rose during the night and covered the lower fields beside the old mill before anyone had noticed that the gate was still standing open to the road.",
    ],
  ];
  assert.deepEqual(elements, expected);
});

test("reads columns of prose one after the other", () => {
  const elements = readElements(`
    The river rose during the night and       Repairs began on the next morning and
    covered the lower fields beside the       continued until the end of the month
    old mill before anyone had noticed        when the council sent an engineer to
    that the gate was still standing open     inspect the banks along the whole of
    to the road.                              the valley.
  `);

  const expected = [
    [
      "The river rose during the night and covered the lower fields beside the old mill before anyone had noticed that the gate was still standing open to the road.",
    ],
    [
      "Repairs began on the next morning and continued until the end of the month when the council sent an engineer to inspect the banks along the whole of the valley.",
    ],
  ];
  assert.deepEqual(elements, expected);
});

test("starts a paragraph at each bullet", () => {
  const elements = readElements(`
    • improve the quality of training,
    • expand the choice of courses
  `);

  const expected = [["• improve the quality of training,"], ["• expand the choice of courses"]];
  assert.deepEqual(elements, expected);
});

test("puts a value beside its label", () => {
  const elements = readElements(`
    Invoice number: 2041
  `);

  const expected = [["Invoice number:", "2041"]];
  assert.deepEqual(elements, expected);
});

test("keeps a table at its position in the reading order", () => {
  const elements = readElements(`
    Fees for the coming year

    Term      Fee
    Autumn    210.00
    Spring    185.50

    Thank you for your support.
  `);

  const expected = [["Fees for the coming year"], "table", ["Thank you for your support."]];
  assert.deepEqual(elements, expected);
});

test("has no element on a blank page", () => {
  const elements = readElements(`

  `);

  const expected = [];
  assert.deepEqual(elements, expected);
});
