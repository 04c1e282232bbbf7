import assert from "node:assert/strict";
import { test } from "node:test";
import { waitUntil } from "@quadrille/server/testing";
import {
  convertPhotos,
  getButton,
  listStoredData,
  pressButton,
  pressDialogButton,
  waitForText,
} from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test("swipe and Delete removes the row, its record and its files", async (context) => {
  const { page } = await startApp(context, { apiMode: "success" });
  await convertPhotos(page, [getSamplePath("invoice")], { title: "Invoice" });
  await pressButton(page, "Back");
  assert.equal(
    (await listStoredData(page)).filePaths.filter((path) => path.endsWith(".xlsx")).length,
    1,
  );

  await swipeLeft(page, getButton(page, /^Invoice/));
  await pressButton(page, "Delete");
  await pressDialogButton(page, "Delete");

  await waitForText(page, "Scan your first document");
  await waitUntil(async () => (await listStoredData(page)).filePaths.length === 0);
  assert.deepEqual((await listStoredData(page)).recordKeys, []);
});
