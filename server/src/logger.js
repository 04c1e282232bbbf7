import { pino } from "pino";

/**
 * An error's message and properties can quote a cell, an id or a purchase token, so only its
 * classification and stack frames are logged.
 */
function serializeError(error) {
  return {
    name: error.name,
    // `apiError` and `httpStatusCode` are the only details in an error of Apple's client.
    code: error.code ?? error.apiError,
    status: error.status ?? error.httpStatusCode,
    stack: error.stack?.match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm),
    cause: error.cause && serializeError(error.cause),
  };
}

/** The route pattern replaces the URL, which contains a job id. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

/**
 * Creates a JSON logger that omits user data from `err` and `req`. Always pass a message: without
 * one, pino logs `err.message`.
 *
 * @param {string} level
 * @param {import("pino").DestinationStream} [destination] Defaults to stdout.
 */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
