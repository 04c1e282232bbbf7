import assert from "node:assert/strict";
import { test } from "node:test";

import { correctCell } from "../index.js";
import { buildSheet, buildTableWorkbook } from "../testing/workbooks.js";

test("lets a total of durations pass 24 hours", () => {
  const workbook = buildTableWorkbook([
    ["Day", "Hours"],
    ["Mon", "11:30"],
    ["Tue", "8:15"],
    ["Total", "19:45"],
  ]);

  const corrected = correctCell(workbook, { sheetIndex: 0, row: 2, column: 1 }, "13:15");

  assert.equal(corrected.sheets[0].rows[3][1].text, "24:45");
});

test("writes no SUM with more arguments than Excel accepts", () => {
  const rows = Array(256)
    .fill([
      ["Region", "7"],
      ["of which urban", "2"],
    ])
    .flat();

  const sheet = buildSheet([["Area", "Count"], ...rows, ["Total", "1792"]]);

  const { v, formula } = sheet.rows.at(-1)[1];
  assert.deepEqual([v, formula], [1792, undefined]);
});
