import assert from "node:assert/strict";
import { test } from "node:test";
import { convertPhotos, waitForText } from "./support/appActions.js";
import { getSamplePath, SAMPLE_CELLS } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

const SAMPLE_NAMES = ["invoice", "statement"];

test("a free conversion of two pages previews the printed cells", async (context) => {
  const { page } = await startApp(context);

  await convertPhotos(page, SAMPLE_NAMES.map(getSamplePath));

  await waitForText(page, "Done");
  for (const [sheetIndex, name] of SAMPLE_NAMES.entries()) {
    const expected = SAMPLE_CELLS[name].flat().filter(Boolean);
    await page.getByRole("tab").nth(sheetIndex).click();
    await waitForText(page, expected[0]);
    const cellTexts = await page.getByTestId("sheet-viewport").getByRole("button").allInnerTexts();
    assert.deepEqual(cellTexts.filter(Boolean), expected);
  }
});
