import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

/** A chat completion, as llama.cpp's server and vLLM document it. */
export function createCompletion(content) {
  return {
    status: 200,
    body: {
      id: "chatcmpl-1",
      object: "chat.completion",
      model: "mock",
      choices: [{ index: 0, message: { role: "assistant", content }, finish_reason: "stop" }],
    },
  };
}

export function createErrorResponse(status) {
  return {
    status,
    body: { error: { code: status, message: "Unavailable", type: "server_error" } },
  };
}

/**
 * Starts a server, until the end of the test, that gives `responses` in order and then repeats the
 * last. A null response is never sent.
 */
export async function startMockVisionServer(testContext, responses) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await json(request) });
    const reply = responses[Math.min(requests.length, responses.length) - 1];
    if (!reply) return;
    response.writeHead(reply.status, { "content-type": "application/json", ...reply.headers });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  testContext.after(() => {
    server.close();
    server.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${server.address().port}/v1`, requests };
}
