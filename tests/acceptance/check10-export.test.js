import assert from "node:assert/strict";
import { test } from "node:test";
import { convertPhotos, shareWorkbook, waitForText } from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

test("the exported file is named after the title and has the previewed sheets", async (context) => {
  const { page } = await startApp(context);
  await convertPhotos(page, ["timetable", "statement"].map(getSamplePath), {
    title: "Année 2026: plan/budget",
  });
  await waitForText(page, "Algebra");
  const expected = await page.getByRole("tab").allInnerTexts();

  const { fileName, workbook } = await shareWorkbook(page);

  assert.equal(fileName, "Année 2026- plan-budget.xlsx");
  assert.equal(expected.length, 3);
  assert.deepEqual(
    workbook.worksheets.map(({ name }) => name),
    expected,
  );
});
