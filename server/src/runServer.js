import { startSweeper } from "./worker/sweeper.js";
import { startWorker } from "./worker/worker.js";

/** The listeners stay attached, because npm and a terminal each deliver the same signal. */
function waitForStopSignal() {
  return new Promise((resolve) => {
    process.on("SIGINT", resolve);
    process.on("SIGTERM", resolve);
  });
}

/**
 * Serves requests and processes jobs until SIGINT or SIGTERM. It then finishes the requests and
 * pages in progress, and closes `dependencies`. Queued pages stay in the database for any server.
 *
 * @param {import("fastify").FastifyInstance} app
 * @param {import("./dependencies.js").Dependencies} dependencies
 */
export async function runServer(app, dependencies) {
  const { config, logger, database, converter } = dependencies;
  const stopSignal = waitForStopSignal();
  await app.listen({ host: config.HOST, port: config.PORT });
  const sweeper = startSweeper(dependencies);
  const worker = converter && startWorker(dependencies);

  logger.info({ signal: await stopSignal }, "draining");
  await Promise.all([app.close(), worker?.stop()]);
  await sweeper.stop();
  await Promise.all([converter?.close(), database.end()]);
}
