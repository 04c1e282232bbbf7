// A client for the OpenAI-compatible chat completions endpoint of llama.cpp's server and vLLM.
import pRetry from "p-retry";

const RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 250;
const MAX_TOKEN_COUNT = 64;
const PROMPT =
  "Transcribe the word or number in the middle of this image exactly as it is written. " +
  'Reply with JSON: {"text": "..."}. Use an empty string if it is illegible.';
const RESPONSE_FORMAT = {
  type: "json_schema",
  json_schema: {
    name: "transcription",
    schema: {
      type: "object",
      properties: { text: { type: "string" } },
      required: ["text"],
      additionalProperties: false,
    },
  },
};

function parseCompletion(body) {
  try {
    return JSON.parse(JSON.parse(body).choices[0].message.content).text.normalize().trim();
  } catch {
    // The cause is omitted: a SyntaxError quotes the reply, which holds the user's text.
    throw new Error('The response has no JSON "text" string in choices[0].message.content.');
  }
}

/**
 * @param {object} options
 * @param {string} options.url The API's base URL, which usually ends in /v1.
 * @param {string} [options.modelName] Needed only by a server that hosts several models.
 * @param {string} [options.apiKey]
 * @returns {(jpegBytes: Buffer, signal: AbortSignal) => Promise<string>}
 */
export function createVisionModel({ url, modelName, apiKey }) {
  const endpoint = new URL(`${url.replace(/\/+$/, "")}/chat/completions`);
  const headers = { "content-type": "application/json" };
  if (apiKey) headers.authorization = `Bearer ${apiKey}`;

  async function requestCompletion(body, signal) {
    // A redirect would send the user's image to an address that the operator did not set.
    const response = await fetch(endpoint, {
      method: "POST",
      headers,
      body,
      signal,
      redirect: "error",
    });
    const responseBody = await response.text();
    if (!response.ok) {
      const { status } = response;
      throw Object.assign(new Error(`The response has status ${status}.`), { status });
    }
    return parseCompletion(responseBody);
  }

  return function transcribeImage(jpegBytes, signal) {
    const content = [
      {
        type: "image_url",
        image_url: { url: `data:image/jpeg;base64,${jpegBytes.toString("base64")}` },
      },
      { type: "text", text: PROMPT },
    ];
    const body = JSON.stringify({
      model: modelName,
      messages: [{ role: "user", content }],
      response_format: RESPONSE_FORMAT,
      max_tokens: MAX_TOKEN_COUNT,
      temperature: 0,
    });
    return pRetry(() => requestCompletion(body, signal), {
      retries: RETRY_COUNT,
      minTimeout: FIRST_RETRY_DELAY_MS,
      shouldRetry: ({ error }) => error.status === 429,
      signal,
    });
  };
}
