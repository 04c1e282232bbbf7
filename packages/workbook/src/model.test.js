import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import ExcelJS from "exceljs";

import { applyPatch, correctCell, writeXlsx } from "./index.js";

async function readFixture(name) {
  return JSON.parse(await readFile(new URL(`./testing/${name}`, import.meta.url)));
}

// Phones hold files like these two. Never regenerate them.
const WORKBOOK_V1 = applyPatch(
  await readFixture("workbookV1.json"),
  await readFixture("patchV1.json"),
);

function listQuantities({ sheets: [{ rows }] }) {
  return rows.slice(1).map(([, { v }]) => v);
}

test("applies a stored patch of version 1", () => {
  assert.deepEqual(listQuantities(WORKBOOK_V1), [15, 30, 45]);
});

test("corrects a stored workbook of version 1", () => {
  const corrected = correctCell(WORKBOOK_V1, { sheetIndex: 0, row: 2, column: 1 }, "35");
  assert.deepEqual(listQuantities(corrected), [15, 35, 50]);
});

test("writes the XLSX of a stored workbook of version 1", async () => {
  const { worksheets } = await new ExcelJS.Workbook().xlsx.load(await writeXlsx(WORKBOOK_V1));
  assert.deepEqual(worksheets[0].getCell("B4").value, { formula: "SUM(B2:B3)", result: 45 });
});
