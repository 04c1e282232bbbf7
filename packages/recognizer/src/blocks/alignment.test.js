import assert from "node:assert/strict";
import { test } from "node:test";

import { analyzeLayout } from "../layout/index.js";
import { parseTextPage } from "../layout/testing/textPage.js";
import { measureAlignments } from "./alignment.js";

test("aligns numbers of similar lengths right under a centred header", () => {
  const content = parseTextPage(`
    Item     Quantity
    Bolts      1200
    Nuts        300
    Pins       4500
  `);
  const [table] = analyzeLayout(content, []);

  assert.equal(measureAlignments(table).at(-1), "right");
});
