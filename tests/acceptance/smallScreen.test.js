import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getButton,
  importPhotos,
  openTab,
  pressButton,
  pressConvert,
  waitForText,
} from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

const VIEWPORT = { width: 320, height: 568 };
const TOUCH_TARGET_SIZE = 44;

async function assertControlsFit(page) {
  const controls = await page
    .getByRole("button")
    .or(page.getByRole("radio"))
    .or(page.getByRole("textbox"))
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        ...element.getBoundingClientRect().toJSON(),
      })),
    );
  const violations = controls.filter(
    ({ name, left, right, width, height }) =>
      name === "" ||
      left < 0 ||
      right > VIEWPORT.width ||
      Math.min(width, height) < TOUCH_TARGET_SIZE,
  );
  assert.notEqual(controls.length, 0);
  assert.deepEqual(violations, []);
}

test("at a width of 320 pt, every control is named, on screen and 44 pt large", async (context) => {
  const { page } = await startApp(context, { apiMode: "success", viewport: VIEWPORT });

  await context.test("Settings", async () => {
    await openTab(page, "Settings");
    await waitForText(page, "Free plan");
    await assertControlsFit(page);
  });

  await context.test("Paywall", async () => {
    await pressButton(page, /^Free plan/);
    await waitForText(page, "Yearly");
    await assertControlsFit(page);
  });

  await context.test("Home", async () => {
    await pressButton(page, "Close");
    await openTab(page, "Home");
    await getButton(page, "Scan").waitFor();
    await assertControlsFit(page);
  });

  await context.test("Batch review", async () => {
    await importPhotos(page, ["invoice", "statement"].map(getSamplePath));
    await assertControlsFit(page);
  });

  await context.test("Conversion detail", async () => {
    await pressConvert(page);
    await getButton(page, /^A2,/).waitFor();
    await assertControlsFit(page);
  });

  await context.test("Cell review", async () => {
    await pressButton(page, /^A2,/);
    await waitForText(page, "Edit cell");
    await assertControlsFit(page);
  });
});
