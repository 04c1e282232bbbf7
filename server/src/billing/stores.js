import { createPrivateKey } from "node:crypto";
import { readFile } from "node:fs/promises";
import { AppStoreServerAPIClient } from "@apple/app-store-server-library";
import { APPLICATION_ID } from "@quadrille/api-contract";
import { createAppleStore } from "./appleStore.js";
import { createGoogleStore } from "./googleStore.js";

/** The stores' libraries parse a key only for a request, which would then fail for each subscriber. */
function assertPrivateKey(pem, settingName) {
  try {
    createPrivateKey(pem);
  } catch (error) {
    throw new Error(`${settingName} has no valid private key`, { cause: error });
  }
}

async function loadAppleStore(config) {
  const { APPLE_KEY_ID: keyId, APPLE_ISSUER_ID: issuerId } = config;
  const privateKey = await readFile(config.APPLE_PRIVATE_KEY_FILE, "utf8");
  assertPrivateKey(privateKey, "APPLE_PRIVATE_KEY_FILE");
  return createAppleStore({
    rootCertificates: await Promise.all(
      config.APPLE_ROOT_CERTIFICATE_FILES.map((path) => readFile(path)),
    ),
    appId: config.APPLE_APP_ID,
    createClient: (environment) =>
      new AppStoreServerAPIClient(privateKey, keyId, issuerId, APPLICATION_ID, environment),
  });
}

async function loadGoogleStore(config) {
  const serviceAccount = JSON.parse(await readFile(config.GOOGLE_SERVICE_ACCOUNT_FILE, "utf8"));
  assertPrivateKey(serviceAccount.private_key, "GOOGLE_SERVICE_ACCOUNT_FILE");
  return createGoogleStore(serviceAccount);
}

/**
 * Creates the stores that have credentials in `config`, and logs a warning for each other one.
 *
 * @returns {Promise<Record<string, import("./purchaseVerifier.js").Store>>} By billing platform.
 */
export async function createStores(config, logger) {
  const stores = {};
  if (config.APPLE_PRIVATE_KEY_FILE) {
    stores.apple = await loadAppleStore(config);
  } else {
    logger.warn("APPLE_PRIVATE_KEY_FILE is not set: App Store purchases grant no premium");
  }
  if (config.GOOGLE_SERVICE_ACCOUNT_FILE) {
    stores.google = await loadGoogleStore(config);
  } else {
    logger.warn("GOOGLE_SERVICE_ACCOUNT_FILE is not set: Google Play purchases grant no premium");
  }
  return stores;
}
