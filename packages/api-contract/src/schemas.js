import { ErrorCode } from "./errorCodes.js";
import { LONG_SIDE_BY_QUALITY, MAX_TITLE_LENGTH, PREMIUM_PAGE_LIMIT } from "./limits.js";

/**
 * The fields with which a subscriber's request shows premium.
 *
 * @typedef {object} PurchaseProof
 * @property {"apple" | "google"} billingPlatform
 * @property {string} purchaseToken Apple's signed transaction, or Google's purchase token.
 */

/**
 * The text fields of `POST /v1/conversions`.
 *
 * @typedef {Partial<PurchaseProof> & {
 *   deviceId: string,
 *   title: string,
 *   quality: "standard" | "high",
 *   batchId?: string,
 *   requestId?: string,
 * }} ConversionFields
 */

/**
 * The response to `GET /v1/conversions/{jobId}`.
 *
 * @typedef {object} JobStatus
 * @property {"processing" | "done" | "failed"} status
 * @property {string | null} errorCode An ErrorCode when `status` is failed.
 * @property {string | null} nextFreeAt ISO time, or null when a free conversion is available.
 * @property {number} completedPageCount
 * @property {string} [xlsxUrl] A path on the same server, when `status` is done.
 * @property {object} [preview] The workbook model, when `status` is done.
 */

/** The media type of the response to `GET` of `xlsxUrl`. */
export const XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** JSON Schema of an id. The `uuid` format would also accept a `urn:uuid:` prefix. */
export const UUID_SCHEMA = {
  type: "string",
  pattern: "^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$",
};

const NEXT_FREE_AT_SCHEMA = {
  type: ["string", "null"],
  format: "date-time",
  description: "When the device's next free conversion starts; null when one is available.",
};

/** JSON Schema of the multipart body of `POST /v1/conversions`. */
export const CONVERSION_REQUEST_SCHEMA = {
  type: "object",
  required: ["deviceId", "title", "quality", "pages"],
  properties: {
    deviceId: { ...UUID_SCHEMA, description: "The device's random id." },
    title: { type: "string", minLength: 1, maxLength: MAX_TITLE_LENGTH },
    quality: { type: "string", enum: Object.keys(LONG_SIDE_BY_QUALITY) },
    pages: {
      type: "array",
      minItems: 1,
      maxItems: PREMIUM_PAGE_LIMIT,
      items: { contentMediaType: "image/jpeg" },
      description: "One file part per page, in order.",
    },
    batchId: { ...UUID_SCHEMA, description: "Shared by the documents that use one free slot." },
    requestId: { ...UUID_SCHEMA, description: "Idempotency key. It becomes the jobId." },
    billingPlatform: { type: "string", enum: ["apple", "google"] },
    purchaseToken: { type: "string", minLength: 1, description: "The store's current token." },
  },
  dependencies: { billingPlatform: ["purchaseToken"], purchaseToken: ["billingPlatform"] },
};

/** JSON Schema of the 202 response to `POST /v1/conversions`. */
export const ACCEPTED_JOB_SCHEMA = {
  type: "object",
  required: ["jobId", "nextFreeAt"],
  properties: { jobId: UUID_SCHEMA, nextFreeAt: NEXT_FREE_AT_SCHEMA },
};

const PREVIEW_CELL_SCHEMA = {
  type: "object",
  required: ["v", "lowConf"],
  properties: { v: { type: ["string", "number", "null"] }, lowConf: { type: "boolean" } },
  additionalProperties: true,
};

const PREVIEW_SHEET_SCHEMA = {
  type: "object",
  required: ["name", "rows"],
  properties: {
    name: { type: "string" },
    rows: { type: "array", items: { type: "array", items: PREVIEW_CELL_SCHEMA } },
  },
  additionalProperties: true,
};

/** JSON Schema of a {@link JobStatus}. */
export const JOB_STATUS_SCHEMA = {
  type: "object",
  required: ["status", "errorCode", "nextFreeAt", "completedPageCount"],
  properties: {
    status: { type: "string", enum: ["processing", "done", "failed"] },
    errorCode: { type: ["string", "null"] },
    nextFreeAt: NEXT_FREE_AT_SCHEMA,
    completedPageCount: { type: "integer" },
    xlsxUrl: { type: "string", description: "A path on the same server. Present when done." },
    preview: {
      type: "object",
      description: "The workbook model. Present when done.",
      required: ["sheets"],
      properties: { sheets: { type: "array", items: PREVIEW_SHEET_SCHEMA } },
      additionalProperties: true,
    },
  },
};

/** JSON Schema of the responses to `GET /v1/quota` and `DELETE /v1/conversions/{jobId}`. */
export const QUOTA_SCHEMA = {
  type: "object",
  required: ["nextFreeAt"],
  properties: { nextFreeAt: NEXT_FREE_AT_SCHEMA },
};

/** JSON Schema of every error response. Only a 402 has `nextFreeAt`. */
export const ERROR_SCHEMA = {
  type: "object",
  required: ["errorCode", "message"],
  properties: {
    errorCode: { type: "string", enum: Object.values(ErrorCode) },
    message: { type: "string" },
    nextFreeAt: NEXT_FREE_AT_SCHEMA,
  },
};
