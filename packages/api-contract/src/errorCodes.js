/**
 * Values of `errorCode` in error responses and in failed jobs.
 * @enum {string}
 */
export const ErrorCode = Object.freeze({
  /** 400: a field is missing or invalid. */
  INVALID_REQUEST: "invalid_request",
  /** 402: the device's free slot is spent. */
  QUOTA_EXCEEDED: "quota_exceeded",
  /** 402: the free batch exceeds FREE_PAGE_LIMIT. */
  FREE_PAGE_LIMIT: "free_page_limit",
  /** 404: the job or route is unknown, or the job has expired. */
  NOT_FOUND: "not_found",
  /** 413: the request exceeds a limit on bytes, pixels or parts. */
  TOO_LARGE: "too_large",
  /** 415: the body is not multipart, or a page is not a JPEG. */
  UNSUPPORTED_MEDIA_TYPE: "unsupported_media_type",
  /** 422 or failed job: a page is empty, truncated or cannot be decoded. */
  INVALID_IMAGE: "invalid_image",
  /** 429: the client exceeds the request rate. */
  RATE_LIMITED: "rate_limited",
  /** 429: the backlog cannot finish within PROCESSING_TIMEOUT_MS. */
  OVERLOADED: "overloaded",
  /** 5xx or failed job: a fault of the server. */
  SERVER_ERROR: "server_error",
  /** 503: the app store did not respond to the purchase verification. */
  STORE_UNAVAILABLE: "store_unavailable",
  /** Failed job: no page contains text. */
  NO_CONTENT: "no_content",
  /** Failed job: a page is in a script that the recognizer does not support. */
  UNSUPPORTED_SCRIPT: "unsupported_script",
  /** 408 or failed job: the upload or the processing exceeded its time limit. */
  TIMEOUT: "timeout",
});
