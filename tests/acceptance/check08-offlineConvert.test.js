import assert from "node:assert/strict";
import { test } from "node:test";
import {
  fetchNextFreeAt,
  importPhotos,
  pressButton,
  pressConvert,
  waitForText,
} from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

test("an offline conversion waits, and spends the free slot once it runs", async (context) => {
  const app = await startApp(context);
  const { page } = app;
  await importPhotos(page, [getSamplePath("invoice")]);

  await page.context().setOffline(true);
  await pressConvert(page);
  await pressButton(page, "Back to Home");
  await waitForText(page, "1 free conversion available");
  await waitForText(page, "Will convert when online");
  assert.equal(await fetchNextFreeAt(app), null);

  await page.context().setOffline(false);
  await waitForText(page, "Done");
  await waitForText(page, /^Next free conversion in 3 h 5\d min$/);
  assert.notEqual(await fetchNextFreeAt(app), null);
});
