import assert from "node:assert/strict";
import { test } from "node:test";

import { analyzeLayout } from "../layout/index.js";
import { parseTextPage } from "../layout/testing/textPage.js";
import { findCaption } from "./captions.js";

function listCaptions(drawing) {
  const content = parseTextPage(drawing);
  const elements = analyzeLayout(content, []);
  return elements
    .filter(({ type }) => type === "table")
    .map((table) => findCaption(table, elements, content.textHeight));
}

test("gives each of two side-by-side tables its own caption", () => {
  const captions = listCaptions(`
    Table 1. Tea prices        Table 2. Cake prices
    -------------------        --------------------
    Tea           Price        Cake           Price
    Green          2.10        Lemon           3.40
    Black          1.90        Plum            3.80
  `);

  assert.deepEqual(captions, ["Table 1. Tea prices", "Table 2. Cake prices"]);
});

test("names each table after the caption below it", () => {
  const captions = listCaptions(`
    Tea           Price
    Green          2.10
    Black          1.90
    Table 1. Tea prices

    Cake          Price
    Lemon          3.40
    Plum           3.80
    Table 2. Cake prices
  `);

  assert.deepEqual(captions, ["Table 1. Tea prices", "Table 2. Cake prices"]);
});
