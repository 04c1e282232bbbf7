import assert from "node:assert/strict";
import { test } from "node:test";

test("disables telemetry before the native library loads, whatever the environment says", async (t) => {
  process.env.ORT_DISABLE_TELEMETRY = "0";
  const valuesAtLoad = [];
  const { dlopen } = process;
  t.mock.method(process, "dlopen", (...parameters) => {
    valuesAtLoad.push(process.env.ORT_DISABLE_TELEMETRY);
    return dlopen(...parameters);
  });

  await import("./runtime.js");

  assert.deepEqual(valuesAtLoad, ["1"]);
});
