import { ErrorCode } from "@quadrille/api-contract";
import { deleteExpiredCapacities } from "../conversions/backlog.js";
import { deleteRun, failJob, findExpiredJobs, findStalledJobs } from "../conversions/jobs.js";
import { deleteEndedSlots } from "../quota/freeSlots.js";
import { startLoop } from "./loop.js";

const SWEEP_INTERVAL_MS = 1000;

/**
 * Enforces every deadline and retention period. graphile-worker keeps a dead server's tasks locked
 * for 4 hours, so this is what ends their jobs. Servers can sweep at the same time.
 */
export async function sweepDatabase({ database, logger }) {
  // A job that would be overdue by the next sweep fails now, within its time limit.
  for (const { runId, isOverdue } of await findStalledJobs(database, SWEEP_INTERVAL_MS)) {
    const errorCode = isOverdue ? ErrorCode.TIMEOUT : ErrorCode.SERVER_ERROR;
    await failJob(database, runId, errorCode);
    logger.warn({ errorCode }, "stalled job failed");
  }
  for (const { runId } of await findExpiredJobs(database)) await deleteRun(database, runId);
  await deleteEndedSlots(database);
  await deleteExpiredCapacities(database);
}

/** @param {import("../dependencies.js").Dependencies} dependencies */
export function startSweeper(dependencies) {
  const options = { name: "sweep", intervalMs: SWEEP_INTERVAL_MS, logger: dependencies.logger };
  return startLoop(options, () => sweepDatabase(dependencies));
}
