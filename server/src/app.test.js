import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { createApp, readConfig } from "./index.js";
import { createLogger } from "./logger.js";

function createAppWithoutDatabase() {
  return createApp({
    config: readConfig({ DATABASE_URL: "unused" }),
    logger: createLogger("silent"),
    database: { query: () => Promise.reject(new Error("connection refused")) },
  });
}

// docs/api.md has the command that updates the file.
test("serves the OpenAPI document that docs/openapi.json holds", async () => {
  const app = await createAppWithoutDatabase();
  const expected = JSON.parse(await readFile(new URL("../../docs/openapi.json", import.meta.url)));

  const response = await app.inject("/openapi.json");

  assert.deepEqual(response.json(), expected);
});

test("is unhealthy, without naming the cause, while the database is unreachable", async () => {
  const app = await createAppWithoutDatabase();

  const response = await app.inject("/healthz");

  assert.equal(response.statusCode, 500);
  assert.deepEqual(response.json(), {
    errorCode: "server_error",
    message: "internal server error",
  });
});
