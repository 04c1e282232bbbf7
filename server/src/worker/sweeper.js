import { ErrorCode } from "@quadrille/api-contract";
import { deleteRun, failJob, findExpiredJobs, findStalledJobs } from "../conversions/jobs.js";
import { deleteEndedSlots } from "../quota/freeSlots.js";
import { releaseDeadPools } from "./heartbeats.js";
import { startLoop } from "./loop.js";

const SWEEP_INTERVAL_MS = 1000;

/** A job that could be overdue by the next sweep fails in this one, within its time limit. */
const DEADLINE_MARGIN_MS = 2 * SWEEP_INTERVAL_MS;

/** Enforces every deadline and retention period. Servers can sweep at the same time. */
export async function sweepDatabase({ database, logger }) {
  for (const { runId, isOverdue } of await findStalledJobs(database, DEADLINE_MARGIN_MS)) {
    const errorCode = isOverdue ? ErrorCode.TIMEOUT : ErrorCode.SERVER_ERROR;
    await failJob(database, runId, errorCode);
    logger.warn({ errorCode }, "stalled job failed");
  }
  for (const { runId } of await findExpiredJobs(database)) await deleteRun(database, runId);
  await deleteEndedSlots(database);
  await releaseDeadPools(database);
}

/** @param {import("../dependencies.js").Dependencies} dependencies */
export function startSweeper(dependencies) {
  const options = { name: "sweep", intervalMs: SWEEP_INTERVAL_MS, logger: dependencies.logger };
  return startLoop(options, () => sweepDatabase(dependencies));
}
