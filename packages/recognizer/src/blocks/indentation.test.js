import assert from "node:assert/strict";
import { test } from "node:test";

import { analyzeLayout } from "../layout/index.js";
import { parseTextPage } from "../layout/testing/textPage.js";
import { measureAlignments } from "./alignment.js";
import { measureIndents } from "./indentation.js";

function listIndents(content) {
  const [table] = analyzeLayout(content, []);
  return measureIndents(table, measureAlignments(table)).filter((indent) => indent !== undefined);
}

test("keeps the levels of indented row labels", () => {
  const content = parseTextPage(`
    Item               Cost
    Food              91.50
      Fruit           40.00
        Apples        12.25
    Rent             700.00
    Power             63.10
  `);

  assert.deepEqual(listIndents(content), [0, 1, 2, 0, 0]);
});

test("gives no indent to labels that drift down a curved page", () => {
  const content = parseTextPage(`
    Item               Cost
    Food              91.50
    Fruit             40.00
    Apples and pears  12.25
    Rent             700.00
    Power             63.10
  `);
  for (const { box } of content.words) {
    box.left += box.top / 10;
    box.right += box.top / 10;
  }

  assert.deepEqual(listIndents(content), [0, 0, 0, 0, 0]);
});
