import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { getCellText } from "@quadrille/workbook";
import sharp from "sharp";
import { FAKE_PURCHASE_PROOF } from "../../dev/fakePurchase.js";
import {
  createApiClient,
  createTestDatabase,
  RELEASE_ENTRY_URL,
  startServerProcess,
} from "../testing/index.js";
import { BLANK_JPEG, createPages } from "../testing/testPages.js";

const SAMPLE_DIRECTORY = new URL("../../dev/samples/", import.meta.url);
const invoiceJpeg = await readFile(new URL("invoice.jpg", SAMPLE_DIRECTORY));
const invoiceCells = JSON.parse(await readFile(new URL("cells.json", SAMPLE_DIRECTORY))).invoice;

const database = await createTestDatabase();
const server = await startServerProcess(RELEASE_ENTRY_URL, {
  DATABASE_URL: database.url,
  WORKER_COUNT: 1,
});
const api = createApiClient(server.url);

after(async () => {
  await server.stop();
  await database.drop();
});

async function convertPage(jpeg) {
  return api.waitForJob(await api.startJob({ pages: [jpeg] }));
}

function runServerToExit(env) {
  return spawnSync(process.execPath, [fileURLToPath(RELEASE_ENTRY_URL)], { env, encoding: "utf8" });
}

test("is healthy once it listens", async () => {
  assert.equal((await api.sendRequest("/healthz")).status, 200);
});

const ENCODINGS = {
  grayscale: (image) => image.toColourspace("b-w"),
  CMYK: (image) => image.toColourspace("cmyk"),
  progressive: (image) => image.jpeg({ progressive: true }),
  "EXIF-rotated": (image) => image.rotate(270).withMetadata({ orientation: 6 }),
};

for (const [name, encodeImage] of Object.entries(ENCODINGS)) {
  test(`converts a JPEG that is ${name}`, async () => {
    const { preview } = await convertPage(await encodeImage(sharp(invoiceJpeg)).toBuffer());

    const table = preview.sheets.find(({ rows }) => rows.length === invoiceCells.length);
    assert.deepEqual(
      table.rows.map((row) => row.map(getCellText)),
      invoiceCells,
    );
  });
}

test("fails a blank page with no_content", async () => {
  assert.equal((await convertPage(BLANK_JPEG)).errorCode, "no_content");
});

test("fails and refunds a page that only the decoder finds corrupt", async () => {
  const jpeg = Buffer.from(BLANK_JPEG);
  const huffmanTableOffset = jpeg.indexOf(Buffer.from([0xff, 0xc4])) + 4;
  jpeg.fill(0xfe, huffmanTableOffset, huffmanTableOffset + 16);

  const { errorCode, nextFreeAt } = await convertPage(jpeg);

  assert.deepEqual([errorCode, nextFreeAt], ["invalid_image", null]);
});

test("grants no premium to the fake store's token", async () => {
  const { status } = await api.postConversion({ ...FAKE_PURCHASE_PROOF, pages: createPages(4) });

  assert.equal(status, 402);
});

test("exits with one line when DATABASE_URL is missing", () => {
  const { status, stderr } = runServerToExit({});

  assert.equal(status, 1);
  assert.match(stderr, /^The server cannot run: .*DATABASE_URL.*\n$/);
});

test("exits at start when the models cannot be loaded", () => {
  const { status, stderr } = runServerToExit({
    DATABASE_URL: database.url,
    PORT: 0,
    WORKER_COUNT: 1,
    MODEL_DIRECTORY: "missing-models",
  });

  assert.equal(status, 1);
  assert.match(stderr, /missing-models/);
});
