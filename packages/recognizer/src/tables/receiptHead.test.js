import assert from "node:assert/strict";
import { test } from "node:test";

import { readTables } from "../layout/testing/textPage.js";

test("leaves the fields of a till out of the table of items", () => {
  const tables = readTables(`
    Check: 12          Page:      1
    Lager               3,30   6,60
    Lemonade            4,30   4,30
  `);

  const expected = [
    ["Lager", "3,30", "6,60"],
    ["Lemonade", "4,30", "4,30"],
  ];
  assert.deepEqual(tables, [expected]);
});

test("keeps the first row of a log whose rows all have a time", () => {
  const [rows] = readTables(`
    Time     Event       Cost
    08:00    Opening        0
    09:15    Delivery   12.50
    11:40    Repair     80.00
  `);

  assert.equal(rows.length, 4);
});

test("keeps a header of times above decimal readings", () => {
  const [[header]] = readTables(`
    Gauge     08:00    12:00
    ------------------------
    Upper     12.50    13.75
    Lower     11.20    12.05
  `);

  assert.deepEqual(header, ["Gauge", "08:00", "12:00"]);
});
