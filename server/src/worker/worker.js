import { EventEmitter, once } from "node:events";
import { Logger as QueueLogger, run as startRunner } from "graphile-worker";
import { DEFAULT_PAGE_DURATION_MS, PAGE_TASK } from "../conversions/backlog.js";
import { saveHeartbeat } from "./heartbeats.js";
import { startLoop } from "./loop.js";
import { processPage } from "./processPage.js";

const RESTART_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 1000;

/** Weight of the latest page in the mean duration. More follows load faster, with more noise. */
const DURATION_SMOOTHING = 0.1;

/** Adds `getMeanDurationMs`, the moving average of `recognizePage`, to a converter. */
function addTiming(converter) {
  let meanDurationMs = DEFAULT_PAGE_DURATION_MS;
  return {
    ...converter,
    getMeanDurationMs: () => meanDurationMs,
    async recognizePage(jpeg, options) {
      // Under a backlog each page has one core, so only such pages predict the throughput.
      if (options.useAllCores) return converter.recognizePage(jpeg, options);
      const startTime = performance.now();
      const recognizedJson = await converter.recognizePage(jpeg, options);
      meanDurationMs += DURATION_SMOOTHING * (performance.now() - startTime - meanDurationMs);
      return recognizedJson;
    },
  };
}

/** Runs page tasks until `signal` aborts, or until a task cannot be fetched or released. */
async function runQueue(dependencies, signal) {
  const { config, converter, database, logger } = dependencies;
  let poolId;
  const logQueueError = ({ error }) => logger.error({ err: error }, "queue failed");
  // runner.promise resolves after an error too, so only these events report it.
  const events = new EventEmitter()
    .on("pool:create", ({ workerPool }) => (poolId = workerPool.id))
    .on("pool:fatalError", logQueueError)
    .on("worker:getJob:error", logQueueError)
    .on("job:error", ({ error }) => logger.error({ err: error }, "page task failed"));
  const runner = await startRunner({
    pgPool: database,
    concurrency: config.WORKER_COUNT,
    taskList: { [PAGE_TASK]: (pageKey) => processPage(dependencies, pageKey) },
    parsedCronItems: [],
    noHandleSignals: true,
    events,
    // Silent, because its lines quote error messages.
    logger: new QueueLogger(() => () => {}),
    // Without batching, a database error while a task is released is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const heartbeat = startLoop(
    { name: "heartbeat", intervalMs: HEARTBEAT_INTERVAL_MS, logger },
    () => {
      const pagesPerSecond = (config.WORKER_COUNT * 1000) / converter.getMeanDurationMs();
      return saveHeartbeat(database, { poolId, pagesPerSecond });
    },
  );

  // stop() rejects if the runner is already stopping by itself.
  const stopRunner = () => runner.stop().catch(() => {});
  if (signal.aborted) stopRunner();
  signal.addEventListener("abort", stopRunner);
  // The runner would keep polling. But it caches a failure of its first query for ever, and a task
  // whose row was lost on the way stays locked for as long as its pool lives.
  once(events, "worker:getJob:error").then(stopRunner);
  try {
    await runner.promise;
  } finally {
    signal.removeEventListener("abort", stopRunner);
    await heartbeat.stop();
  }
}

/**
 * Processes queued pages.
 *
 * @param {import("../dependencies.js").Dependencies} dependencies
 * @returns {{stop: () => Promise<void>}} `stop` waits for the pages in progress.
 */
export function startWorker(dependencies) {
  const { converter, logger } = dependencies;
  const timedDependencies = { ...dependencies, converter: addTiming(converter) };
  return startLoop({ name: "queue", intervalMs: RESTART_DELAY_MS, logger }, (signal) =>
    runQueue(timedDependencies, signal),
  );
}
