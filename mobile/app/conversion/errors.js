/**
 * Values of a document's `errorCode` that arise on the phone. The others are the API's ErrorCode.
 * @enum {string}
 */
export const LocalErrorCode = Object.freeze({
  DEVICE_ID_UNAVAILABLE: "device_id_unavailable",
  PAGE_UNREADABLE: "page_unreadable",
  STORAGE_FAILED: "storage_failed",
  UPLOAD_FAILED: "upload_failed",
});

/** True if the result may still be on the server, where the same requestId gets it at no charge. */
export function isDeliveryError(errorCode) {
  return errorCode === LocalErrorCode.STORAGE_FAILED;
}

/** A failed step of a conversion, with the `errorCode` to record on its document. */
export class ConversionError extends Error {
  constructor(errorCode, options) {
    super(`The conversion failed with errorCode "${errorCode}".`, options);
    this.name = "ConversionError";
    this.errorCode = errorCode;
  }
}

/** A failed request. `status` is null if no response came from the API. */
export class ApiError extends Error {
  constructor(message, { status = null, errorCode = null, retryAfterMs = null, body = {} } = {}) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.isUnreachable = status === null;
    this.errorCode = errorCode;
    this.retryAfterMs = retryAfterMs;
    this.body = body;
  }
}
