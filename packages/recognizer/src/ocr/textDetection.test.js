import assert from "node:assert/strict";
import { mock, test } from "node:test";

import { createTextMask } from "./textDetection.js";

const WIDTH = 900;

function createPage(height) {
  const data = Uint8Array.from({ length: WIDTH * height }, (_, index) => index % 251);
  return { data, width: WIDTH, height, channels: 1 };
}

const detectDarkPixels = async ({ data }) => data.map((level) => Number(level < 100));

async function listInputHeights(page) {
  const detectText = mock.fn(detectDarkPixels);
  await createTextMask(detectText, page);
  return detectText.mock.calls.map(({ arguments: [raster] }) => raster.height);
}

test("gives the network a small page whole", async () => {
  assert.deepEqual(await listInputHeights(createPage(700)), [700]);
});

test("gives the network a large page in overlapping halves", async () => {
  assert.deepEqual(await listInputHeights(createPage(1200)), [672, 720]);
});

test("joins the halves without shifting a row", async () => {
  const page = createPage(1200);

  const mask = await createTextMask(detectDarkPixels, page);

  assert.equal(Buffer.compare(mask.data, await detectDarkPixels(page)), 0);
});
