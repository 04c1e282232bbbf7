import rateLimit from "@fastify/rate-limit";
import { ErrorCode } from "@quadrille/api-contract";
import Fastify, { LogController } from "fastify";
import { ApiError, sendClientError, sendError } from "./errors.js";

/** The precision of the upload time limit, and of closing connections at shutdown. */
const CONNECTION_CHECK_INTERVAL_MS = 250;

/** Frees the response of a client that has stopped reading. */
const SOCKET_INACTIVITY_TIMEOUT_MS = 120_000;

async function logResponse(request, reply) {
  const { statusCode } = reply;
  const isSuccessfulRead = request.method === "GET" && statusCode === 200;
  request.log[isSuccessfulRead ? "debug" : "info"](
    { req: request, statusCode, durationMs: Math.round(reply.elapsedTime) },
    "request completed",
  );
}

/**
 * Closes the connections once no request is in progress, or after `timeoutMs`. On its own,
 * `server.close()` waits for stalled uploads, and for connections that are unused or become idle.
 */
function closeConnectionsOnShutdown(app, timeoutMs) {
  const { server } = app;
  let requestCount = 0;
  server.on("request", (request, response) => {
    requestCount += 1;
    response.once("close", () => (requestCount -= 1));
  });
  app.addHook("preClose", async () => {
    const deadline = performance.now() + timeoutMs;
    setInterval(() => {
      if (requestCount === 0 || performance.now() > deadline) server.closeAllConnections();
    }, CONNECTION_CHECK_INTERVAL_MS).unref();
  });
}

/**
 * Creates a Fastify instance with what every route shares: time and rate limits, error bodies and
 * request logs without user data.
 *
 * @param {import("../dependencies.js").Dependencies} dependencies
 */
export async function createHttpServer({ config, logger }) {
  const app = Fastify({
    loggerInstance: logger,
    // Fastify's own request logs contain URLs and error messages.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    requestTimeout: config.UPLOAD_TIMEOUT_MS,
    http: {
      // Node rejects a headersTimeout above this, and Fastify applies its own option only later.
      requestTimeout: config.UPLOAD_TIMEOUT_MS,
      headersTimeout: config.UPLOAD_TIMEOUT_MS,
      connectionsCheckingInterval: CONNECTION_CHECK_INTERVAL_MS,
    },
    // The app fails a document on a 5xx, so a request on an open connection is still served.
    return503OnClosing: false,
    clientErrorHandler: sendClientError,
    frameworkErrors: sendError,
  });
  closeConnectionsOnShutdown(app, config.UPLOAD_TIMEOUT_MS);

  // The one route that has a body reads it as a stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", async () => undefined);

  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
  });
  app.addHook("onResponse", logResponse);
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: "1 minute",
    errorResponseBuilder: (request, { max }) =>
      new ApiError(ErrorCode.RATE_LIMITED, `the client exceeds ${max} requests per minute`),
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new ApiError(ErrorCode.NOT_FOUND, "no route matches the method and path");
  });
  return app;
}
