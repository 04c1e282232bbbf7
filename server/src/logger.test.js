import assert from "node:assert/strict";
import { test } from "node:test";
import { APIError, APIException } from "@apple/app-store-server-library";
import { createLogger } from "./logger.js";

test("logs the status and the code of an App Store error", () => {
  const entries = [];
  const logger = createLogger("error", { write: (line) => entries.push(JSON.parse(line)) });

  logger.error({ err: new APIException(429, APIError.RATE_LIMIT_EXCEEDED) }, "request failed");

  const { status, code } = entries[0].err;
  assert.deepEqual({ status, code }, { status: 429, code: 4290000 });
});
