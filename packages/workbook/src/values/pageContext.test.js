import assert from "node:assert/strict";
import { test } from "node:test";

import { createTableBlock, createTextBlock } from "../testing/pages.js";
import { buildColumn, buildSheet } from "../testing/workbooks.js";

const APRIL_3 = 46115;

const createParagraph = (text) => createTextBlock("paragraph", text);

const MISLEADING_BLOCKS = [
  ["a section heading", "Menge und Preis", "1.234", createTextBlock("heading", "2.1"), 1234],
  [
    "item numbers",
    "Menge und Preis",
    "1.234",
    createTableBlock([["Pos."], ["1.1"], ["1.2"], ["1.3"]]),
    1234,
  ],
  ["citations", "Cases by year", "1,234", createParagraph("See [12,13], [14,15], [16,17]"), 1234],
  ["a date that lacks a space", "Cases by year", "1,234", createParagraph("March 5,2025"), 1234],
  ["a sort code in a sentence", "Fee (£)", "03/04/26", createParagraph("Pay 09-13-28"), APRIL_3],
  [
    "a labelled sort code",
    "Fee (£)",
    "03/04/26",
    createTextBlock("fields", "Sort code", "09-13-28"),
    APRIL_3,
  ],
];
for (const [description, header, text, block, expected] of MISLEADING_BLOCKS) {
  test(`does not take the notation of ${text} from ${description}`, () => {
    assert.equal(buildColumn(header, [text], block)[0].v, expected);
  });
}

test("does not take the notation of a table from its item numbers", () => {
  const sheet = buildSheet([
    ["Pos.", "Menge und Preis"],
    ["1.1", "1.234"],
    ["1.2", "2.345"],
  ]);
  assert.equal(sheet.rows[1][1].v, 1234);
});

test("does not take Brazilian reais for dollars", () => {
  assert.equal(buildColumn("Litro", ["R$ 5,799"])[0].v, 5.799);
});

test("does not take American place names for Spanish", () => {
  const [{ flags }] = buildColumn("X", ["03/04/26"], createParagraph("Los Angeles, El Monte"));
  assert.deepEqual(flags, [{ reason: "ambiguous_date" }]);
});
