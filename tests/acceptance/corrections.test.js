import assert from "node:assert/strict";
import { test } from "node:test";

import sharp from "sharp";

import { convertPhotos, getButton, pressButton, shareWorkbook } from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

const SIDEWAYS_AND_SKEWED_DEGREES = 94;
/** The box of the amount "146.70" in the upright sample, with a margin, in pixels. */
const PRINTED_AMOUNT_BOX = { left: 925, top: 538, width: 102, height: 40 };
/** Clears the outline and the table's rules, in screenshot pixels. */
const OUTLINE_INSET = 14;
/** The right cell correlates at about 0.9, and the other amounts of its column at under 0.55. */
const MIN_CORRELATION = 0.7;

async function createPhoto() {
  const buffer = await sharp(getSamplePath("invoice"))
    .rotate(SIDEWAYS_AND_SKEWED_DEGREES, { background: "white" })
    .jpeg({ quality: 90 })
    .toBuffer();
  return { name: "invoice.jpg", mimeType: "image/jpeg", buffer };
}

/** Returns the ink in `box` of `image`, trimmed and scaled to a fixed size, with a mean of zero. */
async function extractInk(image, box) {
  const region = await sharp(image).extract(box).png().toBuffer();
  const pixels = await sharp(region)
    .trim({ threshold: 80 })
    .resize(48, 12, { fit: "fill" })
    .greyscale()
    .raw()
    .toBuffer();
  const mean = pixels.reduce((sum, value) => sum + value) / pixels.length;
  return Array.from(pixels, (value) => value - mean);
}

function computeCorrelation(first, second) {
  const dotProduct = first.reduce((sum, value, index) => sum + value * second[index], 0);
  return dotProduct / (Math.hypot(...first) * Math.hypot(...second));
}

async function captureOutlinedInk(page) {
  const source = page.getByRole("img", { name: "This cell on page 1" });
  await source.locator("img").evaluate((image) => image.decode());
  const screenshot = await page.getByTestId("source-outline").screenshot();
  const { width, height } = await sharp(screenshot).metadata();
  return extractInk(screenshot, {
    left: OUTLINE_INSET,
    top: OUTLINE_INSET,
    width: width - 2 * OUTLINE_INSET,
    height: height - 2 * OUTLINE_INSET,
  });
}

test("correcting a cell of a skewed, sideways photo", async (context) => {
  const { page } = await startApp(context, { deviceScaleFactor: 2 });
  await convertPhotos(page, [await createPhoto()], { title: "Art supplies" });
  await pressButton(page, /^E4, 146\.70/);

  await context.test("outlines the printed cell, upright", async () => {
    const expected = await extractInk(getSamplePath("invoice"), PRINTED_AMOUNT_BOX);
    const correlation = computeCorrelation(await captureOutlinedInk(page), expected);
    assert.ok(correlation > MIN_CORRELATION, `correlation is ${correlation}`);
  });

  await context.test("updates the total in the preview, offline", async () => {
    await page.context().setOffline(true);
    await page.getByRole("textbox", { name: "Value" }).fill("156.7");
    await pressButton(page, "Save");
    await getButton(page, "E8, 1,189.80").waitFor();
  });

  await context.test("shares the new value and the new total, offline", async () => {
    const [sheet] = (await shareWorkbook(page)).workbook.worksheets;
    assert.equal(sheet.getCell("E4").value, 156.7);
    assert.deepEqual(sheet.getCell("E8").value, { formula: "SUM(E2:E7)", result: 1189.8 });
  });

  await context.test("survives a restart", async () => {
    await page.context().setOffline(false);
    await page.reload();
    await pressButton(page, /^Art supplies/);
    await getButton(page, "E4, 156.70").waitFor();
  });
});
