import assert from "node:assert/strict";
import { test } from "node:test";

import { buildSheet } from "../testing/workbooks.js";

function listSecondColumn(rows) {
  return buildSheet([["X", "Y"], ...rows])
    .rows.slice(1)
    .map(([, { v }]) => v);
}

test("keeps a code as text where its label is beside it", () => {
  const values = listSecondColumn([
    ["Postcode", "10115"],
    ["Age", "36"],
  ]);
  assert.deepEqual(values, ["10115", 36]);
});

test("puts a date of birth in the past where its label is beside it", () => {
  const values = listSecondColumn([
    ["Born", "13/02/49"],
    ["Expires", "13/02/49"],
  ]);
  assert.deepEqual(values, [17942, 54467]);
});

test("keeps standard errors below their estimates as text", () => {
  const values = listSecondColumn([
    ["Age", "0.12"],
    ["", "(0.04)"],
    ["Income", "0.45"],
    ["", "(0.12)"],
  ]);
  assert.deepEqual(values, [0.12, "(0.04)", 0.45, "(0.12)"]);
});

test("reads unlabelled subtotals of negative amounts as negative", () => {
  const values = listSecondColumn([
    ["Rent", "(40)"],
    ["", "(40)"],
    ["Fees", "(12)"],
    ["", "(12)"],
  ]);
  assert.deepEqual(values, [-40, -40, -12, -12]);
});
