import assert from "node:assert/strict";
import { test } from "node:test";

import { isCaption } from "./tokens.js";

for (const text of [
  "Table 2. Costs",
  "Table A4-12 Projected use",
  "Table: 5",
  "Tabelle 3: Kosten",
]) {
  test(`"${text}" is a caption`, () => {
    assert.equal(isCaption(text), true);
  });
}

test("a sentence that starts with the number of a table is not a caption", () => {
  assert.equal(isCaption("Table 2-1 takes the analysis further"), false);
});
