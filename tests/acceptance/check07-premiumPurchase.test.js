import assert from "node:assert/strict";
import { test } from "node:test";
import {
  convertPhotos,
  fetchNextFreeAt,
  getVisibleText,
  pressButton,
  waitForText,
} from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

test("after a purchase, three batches in a row succeed and the banner reads Premium", async (context) => {
  const app = await startApp(context);
  const { page } = app;
  await pressButton(page, "Upgrade");
  await pressButton(page, /^Buy Premium/);

  for (const name of ["invoice", "statement", "timetable"]) {
    await convertPhotos(page, [getSamplePath(name)]);
    await pressButton(page, "Back");
  }

  await waitForText(page, "Premium");
  await getVisibleText(page, "Done").nth(2).waitFor();
  assert.equal(await fetchNextFreeAt(app), null);
});
