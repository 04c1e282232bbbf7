import assert from "node:assert/strict";
import { test } from "node:test";

import { buildWorkbook, fitSheetToWidth, getCellStyle } from "../index.js";
import { createTableBlock, createTextBlock } from "../testing/pages.js";
import { buildSheet } from "../testing/workbooks.js";

const SENTENCE = "Remove the old flooring and level the ground before the new boards are laid. ";

function buildFirstSheet(block) {
  return buildWorkbook([{ blocks: [block] }]).sheets[0];
}

test("keeps the printed widths and heights where the text fits", () => {
  const sheet = buildFirstSheet(
    createTableBlock([["A", "B"]], { columnWidths: [20, 5], rowHeights: [3] }),
  );
  assert.deepEqual([sheet.columnWidths, sheet.rowHeights], [[36, 9], [33]]);
});

test("widens a column for its longest number", () => {
  assert.deepEqual(buildSheet([["X"], ["123456789.25"]]).columnWidths, [14]);
});

test("widens a column for the indent of its label", () => {
  const getWidth = (indent) =>
    buildSheet([[{ text: "Interest and other income", style: { indent } }]]).columnWidths[0];
  assert.ok(getWidth(2) >= getWidth(0) + 4);
});

test("wraps long text in a higher row instead of widening its column", () => {
  const sheet = buildSheet([["Work"], [SENTENCE.repeat(2)]]);
  assert.equal(getCellStyle(sheet, sheet.rows[1][0]).wrap, true);
  assert.ok(sheet.columnWidths[0] < 40 && sheet.rowHeights[1] > 70);
});

test("wraps a paragraph to the width of a narrow screen", () => {
  const sheet = buildFirstSheet(createTextBlock("paragraph", SENTENCE.repeat(4)));
  const fitted = fitSheetToWidth(sheet, 36);
  assert.equal(Math.round(fitted.columnWidths[0]), 36);
  assert.ok(fitted.rowHeights[0] > 1.5 * sheet.rowHeights[0]);
});

test("never fits a number into less than its width", () => {
  assert.deepEqual(fitSheetToWidth(buildSheet([["X"], ["123456789.25"]]), 5).columnWidths, [14]);
});
