import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { getButton, importPhotos, pressButton, waitForText } from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

const EXIF_ROTATE_CLOCKWISE = 6;

const openSample = () => sharp(getSamplePath("invoice"));

function readDraftPages(page) {
  return page.evaluate(() => {
    const [, text] = Object.entries(globalThis.localStorage).find(([key]) =>
      key.startsWith("document:"),
    );
    return JSON.parse(text).data.pages;
  });
}

test("a PNG and an EXIF-rotated photo import upright, past two bad files", async (context) => {
  const { page } = await startApp(context, { apiMode: "success" });
  const files = [
    { name: "screenshot.png", mimeType: "image/png", buffer: await openSample().png().toBuffer() },
    {
      name: "small.jpg",
      mimeType: "image/jpeg",
      buffer: await openSample().resize(799).toBuffer(),
    },
    { name: "damaged.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not an image") },
    {
      name: "sideways.jpg",
      mimeType: "image/jpeg",
      buffer: await openSample()
        .rotate(-90)
        .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
        .toBuffer(),
    },
  ];

  await importPhotos(page, files);

  await waitForText(page, /small.jpg\): Image too small to read/);
  await waitForText(page, /damaged.jpg\): The file is damaged/);
  const sizes = (await readDraftPages(page)).map(({ width, height }) => `${width} × ${height}`);
  assert.deepEqual(sizes, ["1131 × 1600", "1131 × 1600"]);
});

test("a draft survives a restart", async (context) => {
  const { page } = await startApp(context, { apiMode: "success" });
  await importPhotos(page, ["invoice", "statement"].map(getSamplePath));
  await page.getByRole("textbox", { name: "Title", exact: true }).fill("Receipts");

  await page.reload();
  await pressButton(page, /^Receipts/);

  await waitForText(page, "Page 2");
  assert.equal(await getButton(page, /^View page/).count(), 2);
});
