import assert from "node:assert/strict";
import { test } from "node:test";
import {
  fetchNextFreeAt,
  importPhotos,
  pressButton,
  pressConvert,
  selectPanelOption,
  waitForText,
} from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

test("a 500 fails the document at no cost, and Retry succeeds later", async (context) => {
  const app = await startApp(context, { apiMode: "500", hasPanel: true });
  const { page } = app;
  await importPhotos(page, [getSamplePath("invoice")]);

  await pressConvert(page);
  await waitForText(page, "Failed");
  await pressButton(page, "Back to Home");
  await waitForText(page, "1 free conversion available");
  assert.equal(await fetchNextFreeAt(app), null);

  await selectPanelOption(page, "Fixture: fixed spreadsheet");
  await pressButton(page, /Failed/);
  await pressButton(page, "Retry");
  await waitForText(page, "Notebook");
  assert.notEqual(await fetchNextFreeAt(app), null);
});
