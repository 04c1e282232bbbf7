import assert from "node:assert/strict";
import { once } from "node:events";
import { request as createRequest } from "node:http";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { MAX_FIELD_BYTES, MAX_PAGE_BYTES, MAX_REQUEST_BYTES } from "@quadrille/api-contract";
import sharp from "sharp";
import { createForm } from "../../testing/apiClient.js";
import { createServerFixture, PREMIUM_FIELDS } from "../../testing/serverFixture.js";
import { BLANK_JPEG, createPages } from "../../testing/testPages.js";
import { waitUntil } from "../../testing/waitUntil.js";

const { startServer, countRows } = await createServerFixture();

const MULTIPART_HEADERS = { "content-type": "multipart/form-data; boundary=b" };
const PAGE_PART_START = '--b\r\nContent-Disposition: form-data; name="pages"; filename="a"\r\n\r\n';

function createPaddedJpeg(byteCount) {
  return Buffer.concat([BLANK_JPEG], byteCount);
}

function startUpload(url, headers) {
  const options = { method: "POST", headers: { ...MULTIPART_HEADERS, ...headers } };
  const request = createRequest(`${url}/v1/conversions`, options);
  // The server may close the connection of a rejected upload.
  request.on("error", () => {});
  request.write(PAGE_PART_START);
  return request;
}

async function readError(request) {
  const [response] = await once(request, "response");
  const { errorCode } = await json(response);
  request.destroy();
  return [response.statusCode, errorCode];
}

const INVALID = [400, "invalid_request"];
const TOO_LARGE = [413, "too_large"];
const EXTRA_FIELDS = Object.fromEntries(Array.from({ length: 20 }, (_, index) => [index, "x"]));

const BAD_REQUESTS = [
  ["a missing deviceId", { deviceId: undefined }, INVALID, /deviceId/],
  ["a deviceId that is no UUID", { deviceId: "device-1" }, INVALID, /deviceId/],
  ["a batchId that is no UUID", { batchId: "1" }, INVALID, /batchId/],
  ["a requestId that is no UUID", { requestId: "../1" }, INVALID, /requestId/],
  ["an empty title", { title: "" }, INVALID, /title/],
  ["a title of 81 characters", { title: "x".repeat(81) }, INVALID, /title/],
  ["an unknown quality", { quality: "best" }, INVALID, /quality/],
  ["a token without a platform", { purchaseToken: "x" }, INVALID, /billingPlatform/],
  ["a file part in place of a field", { title: new Blob(["x"]) }, INVALID, /title/],
  ["no pages", { pages: [] }, INVALID, /pages/],
  ["21 pages", { ...PREMIUM_FIELDS, pages: createPages(21) }, TOO_LARGE, /pages/],
  ["an oversized page", { pages: [createPaddedJpeg(MAX_PAGE_BYTES + 1)] }, TOO_LARGE, /pages/],
  ["an oversized field", { title: "x".repeat(MAX_FIELD_BYTES + 1) }, TOO_LARGE, /title/],
  ["too many fields", EXTRA_FIELDS, TOO_LARGE, /fields/],
  ["an empty page", { pages: [BLANK_JPEG, ""] }, [422, "invalid_image"], /pages\[1\]/],
  [
    "a truncated page",
    { pages: [BLANK_JPEG.subarray(0, -4)] },
    [422, "invalid_image"],
    /pages\[0\]/,
  ],
  [
    "a PNG",
    { pages: [await sharp(BLANK_JPEG).png().toBuffer()] },
    [415, "unsupported_media_type"],
    /pages\[0\]/,
  ],
];

for (const [description, fields, expectedError, expectedMessage] of BAD_REQUESTS) {
  test(`rejects ${description}, names the field and spends nothing`, async () => {
    const { api } = await startServer();

    const { status, body } = await api.postConversion(fields);

    assert.deepEqual([status, body.errorCode], expectedError);
    assert.match(body.message, expectedMessage);
    assert.deepEqual(await countRows(), { jobs: 0, pages: 0, results: 0, slots: 0 });
  });
}

const formWithTwoTitles = createForm();
formWithTwoTitles.append("title", "Again");

const BAD_BODIES = [
  ["no body", {}, 415],
  ["a JSON body", { headers: { "content-type": "application/json" }, body: "{" }, 415],
  ["no boundary", { headers: { "content-type": "multipart/form-data" }, body: "x" }, 400],
  ["a part that never ends", { headers: MULTIPART_HEADERS, body: `${PAGE_PART_START}x` }, 400],
  ["a repeated field", { body: formWithTwoTitles }, 400],
];

for (const [description, options, expectedStatus] of BAD_BODIES) {
  test(`rejects a request with ${description}`, async () => {
    const { api } = await startServer();

    const { status } = await api.sendRequest("/v1/conversions", { method: "POST", ...options });

    assert.equal(status, expectedStatus);
  });
}

const REQUESTS_AT_A_LIMIT = {
  "a title of 80 code points": { title: "📄".repeat(80) },
  "a page of the maximum size": { pages: [createPaddedJpeg(MAX_PAGE_BYTES)] },
  "a token as long as Apple's": { billingPlatform: "apple", purchaseToken: "x".repeat(8000) },
};

for (const [description, fields] of Object.entries(REQUESTS_AT_A_LIMIT)) {
  test(`accepts ${description}`, async () => {
    const { api } = await startServer();

    assert.equal((await api.postConversion(fields)).status, 202);
  });
}

test("rejects an oversized Content-Length before the body arrives", async () => {
  const { url } = await startServer();

  const request = startUpload(url, { "content-length": MAX_REQUEST_BYTES + 1 });

  assert.deepEqual(await readError(request), TOO_LARGE);
});

test("rejects an oversized chunked body before its end", async () => {
  const { url } = await startServer();
  const chunks = Array(MAX_REQUEST_BYTES / 2 ** 20).fill(Buffer.alloc(2 ** 20));
  const request = startUpload(url);

  Readable.from(chunks).pipe(request, { end: false });

  assert.deepEqual(await readError(request), TOO_LARGE);
});

test("rejects an oversized page whose chunk ends exactly at the limit", async () => {
  const { app } = await startServer();
  async function* createChunks() {
    yield PAGE_PART_START;
    yield Buffer.concat([BLANK_JPEG.subarray(0, -2)], MAX_PAGE_BYTES);
    // Lets the server consume those bytes before the excess arrives.
    await setImmediate();
    yield "excess\r\n--b--\r\n";
  }

  const response = await app.inject({
    method: "POST",
    url: "/v1/conversions",
    headers: MULTIPART_HEADERS,
    payload: Readable.from(createChunks(), { highWaterMark: 0 }),
  });

  assert.deepEqual([response.statusCode, response.json().errorCode], TOO_LARGE);
});

test("times out an upload that stalls", async () => {
  const { url } = await startServer({ settings: { UPLOAD_TIMEOUT_MS: 100 } });

  assert.deepEqual(await readError(startUpload(url)), [408, "timeout"]);
});

test("responds with 429 when uploads exceed their memory limit", async () => {
  const { api } = await startServer({ settings: { UPLOAD_MEMORY_MB: 1 } });

  const { status, headers } = await api.postConversion({ pages: [createPaddedJpeg(2_000_000)] });

  assert.deepEqual([status, headers.get("retry-after")], [429, "5"]);
});

test("releases the memory of a completed upload", async () => {
  const { api } = await startServer({ settings: { UPLOAD_MEMORY_MB: 1 } });
  const pages = [createPaddedJpeg(700_000)];
  await api.startJob({ pages });

  assert.equal((await api.postConversion({ pages })).status, 202);
});

test("releases the memory of an aborted upload", async () => {
  const { url, api } = await startServer({ settings: { UPLOAD_MEMORY_MB: 1 } });
  const pages = [createPaddedJpeg(700_000)];
  const request = startUpload(url);

  await new Promise((resolve) => request.write(pages[0], resolve));
  request.destroy();

  assert.ok(await waitUntil(async () => (await api.postConversion({ pages })).status === 202));
});
