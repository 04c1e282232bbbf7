import assert from "node:assert/strict";
import { test } from "node:test";
import { convertPhotos, shareWorkbook, waitForText } from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

test("an imported photo becomes a shared workbook with typed cells", async (context) => {
  const { page } = await startApp(context);

  await convertPhotos(page, [getSamplePath("invoice")]);
  await waitForText(page, "Graphite pencil set");
  const { workbook } = await shareWorkbook(page);

  const [sheet] = workbook.worksheets;
  // ExcelJS numbers the values of a row from 1.
  const getRowValues = (rowNumber) => sheet.getRow(rowNumber).values.slice(1);
  assert.deepEqual(getRowValues(1), ["Code", "Description", "Qty", "Unit price", "Amount"]);
  assert.deepEqual(getRowValues(3), ["00977", "Graphite pencil set", 20, 6.25, 125]);
  assert.deepEqual(sheet.getCell("E8").value, { formula: "SUM(E2:E7)", result: 1179.8 });
});
