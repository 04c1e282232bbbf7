import assert from "node:assert/strict";
import { test } from "node:test";

import { analyzeLayout } from "../layout/index.js";
import { parseTextPage } from "../layout/testing/textPage.js";

const countHeaderRows = (drawing) => analyzeLayout(parseTextPage(drawing), [])[0].headerRowCount;

test("finds no header in a continued table whose values are mostly dates", () => {
  const count = countHeaderRows(`
    03/08/16   11/11/16   03/10/16   Corning   193
    03/01/16   05/06/16   03/11/16   Carbine     3
    03/10/16   05/13/16   03/11/16   Seasons    18
  `);

  assert.equal(count, 0);
});

test("counts a row of column numbers as part of the header", () => {
  const count = countHeaderRows(`
    +----------+-------+-------+-------+
    | District | Total | Rural | Urban |
    +----------+-------+-------+-------+
    | 1        | 2     | 3     | 4     |
    +----------+-------+-------+-------+
    | Barpeta  | 88.8  | 88.6  | 91.1  |
    +----------+-------+-------+-------+
    | Tinsukia | 79.6  | 77.8  | 88.0  |
    +----------+-------+-------+-------+
  `);

  assert.equal(count, 2);
});
