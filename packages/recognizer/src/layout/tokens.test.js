import assert from "node:assert/strict";
import { test } from "node:test";

import { isAmount, isCaption } from "./tokens.js";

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

test("takes a number with two decimals and a trailing minus for an amount", () => {
  assert.deepEqual(["189,00-", "1.5-"].map(isAmount), [true, false]);
});
