import assert from "node:assert/strict";
import { test } from "node:test";
import { getVisibleText, waitForText } from "./support/appActions.js";
import { startApp } from "./support/startApp.js";

test("a fresh install shows the empty state and one free conversion", async (context) => {
  const { page } = await startApp(context);

  await waitForText(page, "Scan your first document");

  assert.equal(await getVisibleText(page, "1 free conversion available").count(), 1);
});
