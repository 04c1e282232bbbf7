import { availableParallelism } from "node:os";
import { UPLOAD_TIMEOUT_MS } from "@quadrille/api-contract";
import envSchema from "env-schema";

/** A worker needs up to 600 MB, so a machine with many cores does not get one per core unasked. */
const MAX_DEFAULT_WORKER_COUNT = 4;

const APPLE_SETTINGS = {
  APPLE_APP_ID: { type: "integer" },
  APPLE_ISSUER_ID: { type: "string" },
  APPLE_KEY_ID: { type: "string" },
  APPLE_PRIVATE_KEY_FILE: { type: "string" },
  APPLE_ROOT_CERTIFICATE_FILES: { type: "string", separator: "," },
};
const APPLE_SETTING_NAMES = Object.keys(APPLE_SETTINGS);

const CONFIG_SCHEMA = {
  type: "object",
  required: ["DATABASE_URL"],
  properties: {
    DATABASE_URL: { type: "string" },
    HOST: { type: "string", default: "127.0.0.1" },
    PORT: { type: "integer", minimum: 0, maximum: 65535, default: 3000 },
    LOG_LEVEL: { enum: ["debug", "info", "warn", "error", "silent"], default: "info" },
    TRUSTED_PROXIES: { type: "string" },
    RATE_LIMIT_PER_MINUTE: { type: "integer", minimum: 1, default: 300 },
    UPLOAD_MEMORY_MB: { type: "integer", minimum: 1, default: 256 },
    UPLOAD_TIMEOUT_MS: { type: "integer", minimum: 1, default: UPLOAD_TIMEOUT_MS },
    WORKER_COUNT: {
      type: "integer",
      minimum: 0,
      default: Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT),
    },
    MODEL_DIRECTORY: { type: "string" },
    VISION_MODEL_URL: { type: "string" },
    VISION_MODEL_NAME: { type: "string" },
    VISION_MODEL_API_KEY: { type: "string" },
    VISION_MODEL_TIMEOUT_MS: { type: "integer", minimum: 1 },
    GOOGLE_SERVICE_ACCOUNT_FILE: { type: "string" },
    ...APPLE_SETTINGS,
  },
  dependencies: Object.fromEntries(APPLE_SETTING_NAMES.map((name) => [name, APPLE_SETTING_NAMES])),
};

/**
 * Validates the settings and fills in their defaults. An empty value counts as unset.
 * docs/deployment.md describes each setting.
 *
 * @param {Record<string, string | number>} environment
 * @returns {Record<string, any>}
 */
export function readConfig(environment) {
  const data = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
  return envSchema({ schema: CONFIG_SCHEMA, data, env: false });
}
