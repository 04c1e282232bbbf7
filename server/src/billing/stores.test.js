import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { mock, test } from "node:test";
import { createSigner, generateKeyPair } from "../../../dev/server/testing/mockAppStore.js";
import { createTemporaryPath } from "../../testing/temporaryFiles.js";
import { readConfig } from "../config.js";
import { createStores } from "./stores.js";

const PRIVATE_KEY = generateKeyPair().privateKey;

async function writeTemporaryFile(t, content) {
  const path = createTemporaryPath(t);
  await writeFile(path, content);
  return path;
}

test("warns at start about each store without credentials", async () => {
  const logger = { warn: mock.fn() };

  const stores = await createStores(readConfig({ DATABASE_URL: "unused" }), logger);

  assert.deepEqual(stores, {});
  assert.deepEqual(
    logger.warn.mock.calls.flatMap((call) => call.arguments),
    [
      "APPLE_PRIVATE_KEY_FILE is not set: App Store purchases grant no premium",
      "GOOGLE_SERVICE_ACCOUNT_FILE is not set: Google Play purchases grant no premium",
    ],
  );
});

async function createConfig(t, { appleKey = PRIVATE_KEY, googleKey = PRIVATE_KEY } = {}) {
  const serviceAccount = { client_email: "server@example.test", private_key: googleKey };
  return readConfig({
    DATABASE_URL: "unused",
    APPLE_APP_ID: "123",
    APPLE_ISSUER_ID: "issuer",
    APPLE_KEY_ID: "key",
    APPLE_PRIVATE_KEY_FILE: await writeTemporaryFile(t, appleKey),
    APPLE_ROOT_CERTIFICATE_FILES: await writeTemporaryFile(t, createSigner().rootCertificate),
    GOOGLE_SERVICE_ACCOUNT_FILE: await writeTemporaryFile(t, JSON.stringify(serviceAccount)),
  });
}

test("creates both stores from their credential files", async (t) => {
  const stores = await createStores(await createConfig(t), { warn: assert.fail });

  assert.deepEqual(Object.keys(stores), ["apple", "google"]);
});

for (const [keys, settingName] of [
  [{ appleKey: "no key" }, "APPLE_PRIVATE_KEY_FILE"],
  [{ googleKey: "no key" }, "GOOGLE_SERVICE_ACCOUNT_FILE"],
]) {
  test(`rejects an invalid key in ${settingName} at start`, async (t) => {
    const config = await createConfig(t, keys);

    await assert.rejects(createStores(config, { warn: assert.fail }), new RegExp(settingName));
  });
}
