import assert from "node:assert/strict";
import { test } from "node:test";

import { analyzeLayout } from "../layout/index.js";
import { parseTextPage } from "../layout/testing/textPage.js";
import { findCaption } from "./captions.js";

test("gives each of two side-by-side tables its own caption", () => {
  const content = parseTextPage(`
    Table 1. Tea prices        Table 2. Cake prices
    -------------------        --------------------
    Tea           Price        Cake           Price
    Green          2.10        Lemon           3.40
    Black          1.90        Plum            3.80
  `);
  const elements = analyzeLayout(content, []);

  const captions = elements
    .filter(({ type }) => type === "table")
    .map((table) => findCaption(table, elements, content.textHeight));

  assert.deepEqual(captions, ["Table 1. Tea prices", "Table 2. Cake prices"]);
});
