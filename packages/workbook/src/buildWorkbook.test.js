import assert from "node:assert/strict";
import { test } from "node:test";

import { buildWorkbook, getCellStyle } from "./index.js";
import { createTableBlock, createTextBlock } from "./testing/pages.js";
import { buildSheet, listValues } from "./testing/workbooks.js";

const TABLE = createTableBlock(
  [
    ["Item", "Qty"],
    ["Pen", "2"],
  ],
  { caption: "Stock" },
);
const FIGURE = { type: "figure", jpegBase64: "/9j/2Q==", width: 400, height: 200 };

function buildSheets(...blockLists) {
  return buildWorkbook(blockLists.map((blocks) => ({ blocks }))).sheets;
}

function listTextRows(...blockLists) {
  return buildSheets(...blockLists)
    .at(-1)
    .rows.map(listValues);
}

test("has no sheet when no page has text", () => {
  assert.deepEqual(buildSheets([], [FIGURE, createTableBlock([["", " "]])]), []);
});

test("has no Text sheet when the pages hold only tables", () => {
  assert.deepEqual(
    buildSheets([TABLE]).map(({ name }) => name),
    ["Stock"],
  );
});

test("puts Text last", () => {
  const sheets = buildSheets([createTextBlock("heading", "Stock"), TABLE]);
  assert.deepEqual(
    sheets.map(({ name }) => name),
    ["Stock", "Text"],
  );
});

test("marks where a table stood in the reading order", () => {
  const rows = listTextRows([
    createTextBlock("heading", "Stock"),
    TABLE,
    createTextBlock("paragraph", "End"),
  ]);
  assert.deepEqual(rows, [["Stock"], ["Table: see sheet “Stock”"], ["End"]]);
});

test("marks the pages of a longer document", () => {
  const rows = listTextRows(
    [createTextBlock("paragraph", "One")],
    [createTextBlock("paragraph", "Two")],
  );
  assert.deepEqual(rows, [["Page 1"], ["One"], ["Page 2"], ["Two"]]);
});

test("types a value beside its label, and leaves codes and prose as text", () => {
  const rows = listTextRows([
    createTextBlock("fields", "Amount due:", "£12.50"),
    createTextBlock("fields", "Invoice no.", "20417"),
    createTextBlock("paragraph", "2025"),
  ]);
  assert.deepEqual(rows, [
    ["Amount due:", 12.5],
    ["Invoice no.", "20417"],
    ["2025", null],
  ]);
});

test("makes a heading bold", () => {
  const [sheet] = buildSheets([createTextBlock("heading", "Notes")]);
  assert.equal(getCellStyle(sheet, sheet.rows[0][0]).bold, true);
});

test("splits a paragraph that is too long for one row, and loses no word", () => {
  const text = "lorem ipsum ".repeat(400).trim();
  const rows = listTextRows([createTextBlock("paragraph", text)]);
  assert.deepEqual([rows.length, rows.join(" ")], [4, text]);
});

test("gives a figure a row of its own height", () => {
  const [sheet] = buildSheets([createTextBlock("paragraph", "Above"), FIGURE]);
  assert.deepEqual(sheet.figures, [
    { row: 1, width: 200, height: 100, jpegBase64: FIGURE.jpegBase64 },
  ]);
  assert.equal(sheet.rowHeights[1], 108);
});

test("flags unreadable ink instead of leaving a silent blank", () => {
  const { v, lowConf } = buildSheet([["Name"], [{ text: "", flag: "unreadable" }]]).rows[1][0];
  assert.deepEqual({ v, lowConf }, { v: null, lowConf: true });
});

test("removes control characters and direction overrides", () => {
  assert.equal(buildSheet([["a\u0000b\u202ec\n d\ud800"]]).rows[0][0].v, "abc d");
});

test("survives JSON unchanged", () => {
  const sheets = buildSheets([createTextBlock("fields", "Date:", "03/04/26"), TABLE, FIGURE]);
  assert.deepEqual(JSON.parse(JSON.stringify(sheets)), sheets);
});
