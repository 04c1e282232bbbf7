import assert from "node:assert/strict";
import { test } from "node:test";
import { createTemporaryPath } from "../../testing/temporaryFiles.js";
import { createPage } from "../../testing/testPages.js";
import { waitUntil } from "../../testing/waitUntil.js";
import { createLogger } from "../logger.js";
import { createConverterPool } from "./converterPool.js";

async function startPool(t, options) {
  const converter = await createConverterPool({
    moduleUrl: new URL("../../../dev/server/testing/standInProcess.js", import.meta.url),
    processCount: 1,
    logger: createLogger("silent"),
    ...options,
  });
  t.after(converter.close);
  return (text) => converter.recognizePage(createPage(text));
}

for (const code of ["invalid_image", "unsupported_script"]) {
  test(`passes on the recognizer's ${code}`, async (t) => {
    const recognizeText = await startPool(t);

    await assert.rejects(recognizeText(`throw:${code}`), { name: "ConversionError", code });
  });
}

test("reports any other exception as server_error", async (t) => {
  const recognizeText = await startPool(t);

  await assert.rejects(recognizeText("throw:ENOMEM"), { code: "server_error" });
});

test("recognizes a page again after its process is killed", async (t) => {
  const recognizeText = await startPool(t);

  assert.match(await recognizeText(`crashOnce:${createTemporaryPath(t)}`), /crashOnce/);
});

test("fails only the page that crashes every process", async (t) => {
  const recognizeText = await startPool(t);

  await assert.rejects(recognizeText("crash"), { code: "server_error" });
  assert.match(await recognizeText("Apples"), /Apples/);
});

test("times out a hung page and replaces its process", async (t) => {
  const recognizeText = await startPool(t, { timeoutMs: 1000 });

  await assert.rejects(recognizeText("hang"), { code: "timeout" });
  // On a busy machine, the new process can take longer than timeoutMs to start.
  assert.match(await waitUntil(() => recognizeText("Apples").catch(() => null)), /Apples/);
});
