import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "./config.js";

const DATABASE_URL = "postgres://localhost/quadrille";

test("requires DATABASE_URL", () => {
  assert.throws(() => readConfig({}), /DATABASE_URL/);
});

test("treats an empty setting as unset", () => {
  assert.equal(readConfig({ DATABASE_URL, PORT: "" }).PORT, 3000);
});

test("names a setting with an invalid value", () => {
  assert.throws(() => readConfig({ DATABASE_URL, WORKER_COUNT: "many" }), /WORKER_COUNT/);
});

test("rejects an incomplete set of Apple credentials", () => {
  assert.throws(() => readConfig({ DATABASE_URL, APPLE_KEY_ID: "key" }), /APPLE_PRIVATE_KEY_FILE/);
});
