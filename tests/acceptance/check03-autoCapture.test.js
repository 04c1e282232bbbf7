import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

import { renderScene, TILTED_CORNERS } from "@quadrille/page-detection/testing";
import sharp from "sharp";

import { getButton, listStoredData, pressButton, waitForText } from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

const CAMERA_SIZE = { width: 960, height: 1280 };
const A4_ASPECT_RATIO = 210 / 297;
// Text and the table top are darker than this, and thin gray rulings are lighter in any light.
const MAX_PRINT_LEVEL = 130;

/** Writes a one-frame video of the sample invoice, at an angle on a table in uneven light. */
async function writeCameraVideo(videoPath) {
  const { data, info } = await sharp(getSamplePath("invoice"))
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const scene = renderScene({
    size: CAMERA_SIZE,
    sheets: [{ page: { ...info, data }, corners: TILTED_CORNERS }],
    getLight: (x) => 0.95 - 0.1 * x,
  });
  await sharp(scene.data, { raw: scene }).jpeg({ quality: 90 }).toFile(videoPath);
}

async function readShownScan(page) {
  const bytes = await page.getByRole("img", { name: "Scan of page 1" }).evaluate(async (image) => {
    const response = await fetch(image.src);
    return Array.from(new Uint8Array(await response.arrayBuffer()));
  });
  return Buffer.from(bytes);
}

/** Returns the box of the print, as fractions: left, top, right and bottom. */
async function findPrintBox(image) {
  const size = 500;
  // Skips the outermost pixels, which blend with the table.
  const inner = { left: 3, top: 3, width: size - 6, height: size - 6 };
  const resized = await sharp(image)
    .resize(size, size, { fit: "fill" })
    .extract(inner)
    .threshold(MAX_PRINT_LEVEL)
    .png()
    .toBuffer();
  const { info } = await sharp(resized)
    .trim({ background: "white" })
    .toBuffer({ resolveWithObject: true });
  const [left, top] = [-info.trimOffsetLeft, -info.trimOffsetTop];
  return [left, top, left + info.width, top + info.height].map((pixels) => pixels / size);
}

// The limit of 3 s is checked with fake timers, in mobile/app/scanning/scanSession.test.js.
test("check 3: the camera points at an A4 page on a table", async (context) => {
  const directory = await mkdtemp(path.join(tmpdir(), "quadrille-camera-"));
  context.after(() => rm(directory, { recursive: true }));
  const cameraVideoPath = path.join(directory, "page.mjpeg");
  await writeCameraVideo(cameraVideoPath);
  const { page } = await startApp(context, {
    apiMode: "success",
    cameraVideoPath,
    permissions: ["camera"],
  });
  await pressButton(page, "Scan");

  await context.test("adds the page to the tray once, without a tap", async () => {
    await waitForText(page, "Scanned. Show the next page");
    assert.equal(await getButton(page, /^Page \d/).count(), 1);
  });

  await pressButton(page, "Page 1");
  const scan = await readShownScan(page);

  await context.test("restores the shape of A4", async () => {
    const { width, height } = await sharp(scan).metadata();
    assert.ok(Math.abs(width / height - A4_ASPECT_RATIO) < 0.01, `size is ${width} × ${height}`);
  });

  await context.test(
    "crops the table away and keeps the print where it is on the page",
    async () => {
      const expected = await findPrintBox(getSamplePath("invoice"));
      const actual = await findPrintBox(scan);
      const errors = actual.map((value, index) => Math.abs(value - expected[index]));
      assert.ok(Math.max(...errors) < 0.01, `print box is ${actual}, expected ${expected}`);
    },
  );

  await context.test("keeps the page and its uncropped photo, and no frame", async () => {
    assert.equal((await listStoredData(page)).filePaths.length, 2);
  });

  await context.test("Done leads to Batch review", async () => {
    await pressButton(page, "Done");
    await waitForText(page, "Review pages");
    assert.equal(await getButton(page, "View page 1").isVisible(), true);
  });
});
