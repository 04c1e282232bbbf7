import assert from "node:assert/strict";
import { test } from "node:test";
import {
  importPhotos,
  pressConvert,
  pressDialogButton,
  waitForText,
} from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

test("a free user cannot convert five photos, and keeps them", async (context) => {
  const { page, requestUrls } = await startApp(context, { apiMode: "success" });
  await importPhotos(page, new Array(5).fill(getSamplePath("invoice")));

  await pressConvert(page);

  await waitForText(page.getByRole("dialog"), "Free conversions allow up to 3 pages");
  await pressDialogButton(page, "Edit pages");
  await waitForText(page, "5 pages · limit 3");
  assert.deepEqual(
    requestUrls.filter((url) => url.includes("/v1/conversions")),
    [],
  );
});
