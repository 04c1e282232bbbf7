import assert from "node:assert/strict";
import { test } from "node:test";
import {
  convertPhotos,
  fetchNextFreeAt,
  importPhotos,
  pressButton,
  pressConvert,
  waitForText,
} from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

// "3 h 59 min" at first; a busy machine can take minutes.
const COUNTDOWN = /^Next free conversion in 3 h 5\d min$/;

test("Convert opens the Paywall after a free conversion, and the banner counts down", async (context) => {
  const app = await startApp(context);
  const { page } = app;
  await convertPhotos(page, [getSamplePath("invoice")]);
  await pressButton(page, "Back");
  await importPhotos(page, [getSamplePath("timetable")]);

  await pressConvert(page);

  await waitForText(page, "Quadrille Premium");
  await waitForText(page, COUNTDOWN);
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await waitForText(page, "Upgrade");
  await waitForText(page, COUNTDOWN);
  assert.notEqual(await fetchNextFreeAt(app), null);
});
