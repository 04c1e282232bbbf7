import assert from "node:assert/strict";
import { test } from "node:test";
import {
  convertPhotos,
  fetchNextFreeAt,
  openTab,
  pressButton,
  selectPanelOption,
  waitForText,
} from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

test("Restore activates a subscription on a fresh install", async (context) => {
  const app = await startApp(context, { hasPanel: true });
  const { page } = app;
  await selectPanelOption(page, /^Subscribed before a reinstall/);
  await openTab(page, "Settings");
  await waitForText(page, "Free plan");

  await pressButton(page, "Restore purchases");

  await waitForText(page, "Active");
  await openTab(page, "Home");
  await convertPhotos(page, [getSamplePath("timetable")]);
  assert.equal(await fetchNextFreeAt(app), null);
});
