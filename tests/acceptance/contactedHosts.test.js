import assert from "node:assert/strict";
import { test } from "node:test";
import {
  convertPhotos,
  openTab,
  pressButton,
  shareWorkbook,
  waitForText,
} from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

test("the app contacts no host but its API", async (context) => {
  const { page, apiUrl, requestUrls } = await startApp(context, { apiMode: "success" });

  await convertPhotos(page, [getSamplePath("invoice")]);
  await shareWorkbook(page);
  await pressButton(page, "Back");
  await pressButton(page, "Upgrade");
  await pressButton(page, "Close");
  await openTab(page, "Settings");
  await waitForText(page, "Delete all data");

  // The first origin serves the bundle, which a phone has built in.
  const getOrigins = (urls) => new Set(urls.map((url) => new URL(url).origin));
  assert.deepEqual(getOrigins(requestUrls), getOrigins([page.url(), apiUrl]));
});
