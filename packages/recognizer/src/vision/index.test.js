import assert from "node:assert/strict";
import { test } from "node:test";

import sharp from "sharp";

import { createVisionReader } from "./index.js";
import {
  createCompletion,
  createErrorResponse,
  startMockVisionServer,
} from "./testing/mockVisionServer.js";

const DOUBTFUL_WORD = {
  text: "1Z.50",
  confidence: 0.4,
  isHandwritten: true,
  box: { left: 100, top: 50, right: 200, bottom: 80 },
};

const createTranscription = (text) => createCompletion(JSON.stringify({ text }));
const cropColor = () => ({ data: new Uint8Array(30 * 10 * 3), width: 30, height: 10, channels: 3 });

async function rereadWords(testContext, responses, { words = [DOUBTFUL_WORD], ...options } = {}) {
  const emitWarning = testContext.mock.method(process, "emitWarning", () => {});
  const { url, requests } = await startMockVisionServer(testContext, responses);
  return {
    words: await createVisionReader({ url, timeoutMs: 60_000, ...options })({ words, cropColor }),
    warnings: emitWarning.mock.calls.map((call) => call.arguments[0]),
    requests,
  };
}

test("posts the crop to the chat completions endpoint as a JPEG data URL", async (t) => {
  const { requests } = await rereadWords(t, [createTranscription("12.50")]);

  const [{ method, url, body }] = requests;
  const [prefix, base64] = body.messages[0].content[0].image_url.url.split(",");
  const { format } = await sharp(Buffer.from(base64, "base64")).metadata();
  assert.deepEqual(
    [method, url, prefix, format],
    ["POST", "/v1/chat/completions", "data:image/jpeg;base64", "jpeg"],
  );
});

test("sends the model name and the API key", async (t) => {
  const options = { modelName: "reader", apiKey: "key" };

  const { requests } = await rereadWords(t, [createTranscription("12.50")], options);

  assert.deepEqual(
    [requests[0].body.model, requests[0].headers.authorization],
    ["reader", "Bearer key"],
  );
});

test("sends no request for a confident word", async (t) => {
  const words = [{ ...DOUBTFUL_WORD, confidence: 1 }];

  const { requests } = await rereadWords(t, [createTranscription("12.50")], { words });

  assert.equal(requests.length, 0);
});

test("takes a different reading and keeps its low confidence", async (t) => {
  const { words } = await rereadWords(t, [createTranscription("12.50")]);

  assert.deepEqual([words[0].text, words[0].confidence], ["12.50", 0.4]);
});

test("trusts a reading that both models agree on", async (t) => {
  const { words } = await rereadWords(t, [createTranscription("1Z.50")]);

  assert.equal(words[0].confidence, 1);
});

test("divides the box among the words of a reading with spaces", async (t) => {
  const { words } = await rereadWords(t, [createTranscription("12 kg")]);

  assert.deepEqual(
    words.map(({ text, box }) => [text, box.left, box.right]),
    [
      ["12", 100, 140],
      ["kg", 160, 200],
    ],
  );
});

test("succeeds on the second retry after status 429", async (t) => {
  const responses = [
    createErrorResponse(429),
    createErrorResponse(429),
    createTranscription("12.50"),
  ];

  const { words } = await rereadWords(t, responses);

  assert.equal(words[0].text, "12.50");
});

test("doubles the delay between retries", async (t) => {
  const setTimeoutSpy = t.mock.method(globalThis, "setTimeout");

  await rereadWords(t, [createErrorResponse(429)]);

  const delays = setTimeoutSpy.mock.calls.map((call) => call.arguments[1]);
  assert.deepEqual([delays.includes(250), delays.includes(500)], [true, true]);
});

test("keeps the first reading after two retries", async (t) => {
  const { words, requests } = await rereadWords(t, [createErrorResponse(429)]);

  assert.deepEqual([words, requests.length], [[DOUBTFUL_WORD], 3]);
});

test("keeps every first reading when the page's timeout expires", async (t) => {
  const expected = Array.from({ length: 50 }, () => ({ ...DOUBTFUL_WORD }));

  const { words } = await rereadWords(t, [null], { words: expected, timeoutMs: 300 });

  assert.deepEqual(words, expected);
});

const UNUSABLE_RESPONSES = {
  "status 503": createErrorResponse(503),
  "a redirect": { status: 307, headers: { location: "/elsewhere" }, body: {} },
  "a body without choices": { status: 200, body: {} },
  "content that is not JSON": createCompletion("The image says 12.50"),
  "null content": createCompletion(null),
  "text that is not a string": createTranscription(12.5),
  "empty text": createTranscription(""),
  "text with control characters": createTranscription("12\n50"),
  "more text than fits the crop": createTranscription(
    "I cannot read this image, as it is blurred.",
  ),
};

for (const [description, response] of Object.entries(UNUSABLE_RESPONSES)) {
  test(`keeps the first reading, with no further request, after ${description}`, async (t) => {
    const { words, requests } = await rereadWords(t, [response]);

    assert.deepEqual([words, requests.length], [[DOUBTFUL_WORD], 1]);
  });
}

test("warns of a malformed reply without quoting it", async (t) => {
  const { warnings } = await rereadWords(t, [createCompletion("The image says 12.50")]);

  assert.deepEqual(warnings, [
    '1 request(s) failed: The response has no JSON "text" string in choices[0].message.content.',
  ]);
});
