import assert from "node:assert/strict";
import { test } from "node:test";

import sharp from "sharp";

import { decodeImage } from "./codec.js";
import { getColorPixel } from "./raster.js";

const createImage = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: "#808080" } });

const ENCODINGS = {
  grayscale: (image) => image.toColourspace("b-w").jpeg(),
  CMYK: (image) => image.toColourspace("cmyk").jpeg(),
  progressive: (image) => image.jpeg({ progressive: true }),
};

for (const [name, encodeImage] of Object.entries(ENCODINGS)) {
  test(`decodes a ${name} JPEG to RGB`, async () => {
    const raster = await decodeImage(await encodeImage(createImage()).toBuffer());

    assert.equal(raster.channels, 3);
    assert.ok(getColorPixel(raster, 5, 5).every((value) => Math.abs(value - 128) < 20));
  });
}

test("applies the EXIF orientation", async () => {
  const jpeg = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height } = await decodeImage(jpeg);

  assert.deepEqual([width, height], [20, 40]);
});

test("limits the long side to 2400 px", async () => {
  const { width, height } = await decodeImage(await createImage(4800, 100).jpeg().toBuffer());

  assert.deepEqual([width, height], [2400, 50]);
});

test("rejects bytes that are not an image", async () => {
  await assert.rejects(decodeImage(Buffer.from("not a JPEG")), { code: "invalid_image" });
});

test("rejects a truncated JPEG, whose last rows would be lost", async () => {
  const jpeg = await createImage(800, 800).jpeg().toBuffer();

  await assert.rejects(decodeImage(jpeg.subarray(0, jpeg.length / 2)), { code: "invalid_image" });
});
