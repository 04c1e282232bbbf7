import { randomUUID } from "node:crypto";
import { Logger as QueueLogger, run as startRunner } from "graphile-worker";
import { DEFAULT_PAGE_DURATION_MS, PAGE_TASK, reportCapacity } from "../conversions/backlog.js";
import { startLoop } from "./loop.js";
import { processPage } from "./processPage.js";

const RESTART_DELAY_MS = 1000;
const CAPACITY_REPORT_INTERVAL_MS = 1000;

/** Weight of the latest page in the mean duration. More follows load faster, with more noise. */
const DURATION_SMOOTHING = 0.1;

/** Runs page tasks until `signal` aborts, or graphile-worker stops after a database error. */
async function runQueue(dependencies, signal) {
  const { config, database, logger } = dependencies;
  const runner = await startRunner({
    pgPool: database,
    concurrency: config.WORKER_COUNT,
    taskList: { [PAGE_TASK]: (pageKey) => processPage(dependencies, pageKey) },
    parsedCronItems: [],
    noHandleSignals: true,
    // Its messages quote error messages. The job:error event is logged instead.
    logger: new QueueLogger(() => () => {}),
    // Without batching, a database error while a task is released is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  runner.events.on("job:error", ({ error }) => logger.error({ err: error }, "page task failed"));

  // stop() rejects if the runner is already stopping by itself.
  const stopRunner = () => runner.stop().catch(() => {});
  if (signal.aborted) stopRunner();
  signal.addEventListener("abort", stopRunner);
  await runner.promise;
  signal.removeEventListener("abort", stopRunner);
}

/**
 * Processes queued pages, and reports this server's throughput for admission control.
 *
 * @param {import("../dependencies.js").Dependencies} dependencies
 * @returns {{stop: () => Promise<unknown>}} `stop` waits for the pages in progress.
 */
export function startWorker(dependencies) {
  const { config, database, logger, converter } = dependencies;
  const serverId = randomUUID();
  let meanDurationMs = DEFAULT_PAGE_DURATION_MS;

  async function recognizePage(jpeg) {
    const startTime = performance.now();
    const recognizedJson = await converter.recognizePage(jpeg);
    meanDurationMs += DURATION_SMOOTHING * (performance.now() - startTime - meanDurationMs);
    return recognizedJson;
  }

  const timedDependencies = { ...dependencies, converter: { ...converter, recognizePage } };
  const loops = [
    startLoop({ name: "queue", intervalMs: RESTART_DELAY_MS, logger }, (signal) =>
      runQueue(timedDependencies, signal),
    ),
    startLoop({ name: "capacity report", intervalMs: CAPACITY_REPORT_INTERVAL_MS, logger }, () => {
      const pagesPerSecond = (config.WORKER_COUNT * 1000) / meanDurationMs;
      return reportCapacity(database, { serverId, pagesPerSecond });
    }),
  ];
  return { stop: () => Promise.all(loops.map((loop) => loop.stop())) };
}
