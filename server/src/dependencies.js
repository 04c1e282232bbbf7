import { createPurchaseVerifier } from "./billing/purchaseVerifier.js";
import { createStores } from "./billing/stores.js";
import { openDatabase } from "./database.js";
import { createLogger } from "./logger.js";
import { createConverterPool } from "./worker/converterPool.js";

/**
 * @typedef {object} Dependencies
 * @property {Record<string, any>} config
 * @property {import("pino").Logger} logger
 * @property {import("pg").Pool} database
 * @property {import("./billing/purchaseVerifier.js").VerifyPurchase} verifyPurchase
 * @property {import("./worker/converterPool.js").Converter | null} converter Null when
 *   WORKER_COUNT is 0.
 */

/**
 * Creates the real dependencies. Resolves when the database is migrated and the models are loaded.
 *
 * @param {Record<string, any>} config The result of `readConfig`.
 * @returns {Promise<Dependencies>}
 */
export async function createDependencies(config) {
  const logger = createLogger(config.LOG_LEVEL);
  const database = await openDatabase(config.DATABASE_URL, logger);
  const verifyPurchase = createPurchaseVerifier(await createStores(config, logger));
  const converter = config.WORKER_COUNT === 0 ? null : await createConverter(config, logger);
  return { config, logger, database, verifyPurchase, converter };
}

function createConverter(config, logger) {
  return createConverterPool({
    moduleUrl: new URL("./worker/converterProcess.js", import.meta.url),
    processCount: config.WORKER_COUNT,
    recognizerOptions: {
      modelDirectory: config.MODEL_DIRECTORY,
      visionModel: {
        url: config.VISION_MODEL_URL,
        modelName: config.VISION_MODEL_NAME,
        apiKey: config.VISION_MODEL_API_KEY,
        timeoutMs: config.VISION_MODEL_TIMEOUT_MS,
      },
    },
    logger,
  });
}
