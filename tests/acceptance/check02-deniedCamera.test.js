import assert from "node:assert/strict";
import { test } from "node:test";

import { getButton, importPhotos, pressButton, waitForText } from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

test("check 2: the camera permission is denied", async (context) => {
  const { page } = await startApp(context, {
    apiMode: "success",
    chromiumArguments: ["--use-fake-device-for-media-stream", "--deny-permission-prompts"],
  });
  await pressButton(page, "Scan");

  await context.test("Scan shows an explanation and a Settings button", async () => {
    await waitForText(page, "Camera access is off");
    assert.equal(await page.getByText("needs the camera to scan your pages").isVisible(), true);
    assert.equal(await getButton(page, "Open Settings").isVisible(), true);
  });

  await context.test("Import still opens the picker and adds the photo", async () => {
    await importPhotos(page, [getSamplePath("invoice")]);
    assert.equal(await getButton(page, "View page 1").isVisible(), true);
  });
});
