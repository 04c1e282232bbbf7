import { STATUS_CODES } from "node:http";
import { finished } from "node:stream/promises";
import { ErrorCode } from "@quadrille/api-contract";

/** Trades a prompt rejection against a connection reset for a client that is still sending. */
const DISCARD_BODY_TIMEOUT_MS = 1000;

const STATUS_BY_ERROR_CODE = {
  [ErrorCode.INVALID_REQUEST]: 400,
  [ErrorCode.QUOTA_EXCEEDED]: 402,
  [ErrorCode.FREE_PAGE_LIMIT]: 402,
  [ErrorCode.NOT_FOUND]: 404,
  [ErrorCode.TIMEOUT]: 408,
  [ErrorCode.TOO_LARGE]: 413,
  [ErrorCode.UNSUPPORTED_MEDIA_TYPE]: 415,
  [ErrorCode.INVALID_IMAGE]: 422,
  [ErrorCode.RATE_LIMITED]: 429,
  [ErrorCode.OVERLOADED]: 429,
  [ErrorCode.SERVER_ERROR]: 500,
  [ErrorCode.STORE_UNAVAILABLE]: 503,
};

/** An error whose `errorCode` and `message` are sent to the client. */
export class ApiError extends Error {
  name = "ApiError";

  /**
   * @param {string} errorCode An ErrorCode. It determines the HTTP status.
   * @param {string} message
   * @param {{nextFreeAt?: string | null, retryAfterSeconds?: number, cause?: Error}} [options]
   */
  constructor(errorCode, message, { nextFreeAt, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.statusCode = STATUS_BY_ERROR_CODE[errorCode];
    this.headers = retryAfterSeconds ? { "retry-after": retryAfterSeconds } : {};
    this.body = { errorCode, message, nextFreeAt };
  }
}

/**
 * Returns the response schemas of a route's errors.
 *
 * @param {Record<number, string>} descriptionByStatus
 */
export function describeErrors(descriptionByStatus) {
  return Object.fromEntries(
    Object.entries(descriptionByStatus).map(([status, description]) => [
      status,
      { description, $ref: "Error#" },
    ]),
  );
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validationContext === "params") return new ApiError(ErrorCode.NOT_FOUND, error.message);
  if (error.statusCode === 415) {
    return new ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, "Content-Type is not a valid media type");
  }
  if (error.statusCode < 500) return new ApiError(ErrorCode.INVALID_REQUEST, error.message);
  return new ApiError(ErrorCode.SERVER_ERROR, "internal server error");
}

/** Many HTTP clients read the response only after they have sent the whole body. */
async function discardBody(request) {
  request.raw.unpipe();
  request.raw.resume();
  const signal = AbortSignal.timeout(DISCARD_BODY_TIMEOUT_MS);
  await finished(request.raw, { signal }).catch(() => {});
}

/** Fastify's error handler. */
export async function sendError(error, request, reply) {
  const { statusCode, headers, body } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, "request failed");
  await discardBody(request);
  return reply.code(statusCode).headers(headers).type("application/json").send(body);
}

/** Responds to an error of Node's HTTP parser, for which there is no Fastify reply. */
export function sendClientError(error, socket) {
  const { statusCode, body } =
    error.code === "ERR_HTTP_REQUEST_TIMEOUT"
      ? new ApiError(ErrorCode.TIMEOUT, "the request exceeds the upload time limit")
      : new ApiError(ErrorCode.INVALID_REQUEST, `the request is not valid HTTP: ${error.code}`);
  const json = JSON.stringify(body);
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${json.length}\r\n\r\n${json}`,
    );
  }
  socket.destroy();
}
