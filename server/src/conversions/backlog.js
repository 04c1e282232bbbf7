import { ErrorCode, PREMIUM_PAGE_LIMIT, PROCESSING_TIMEOUT_MS } from "@quadrille/api-contract";
import { ApiError } from "../http/errors.js";
import { countWaitingPages } from "./pages.js";

/** The graphile-worker task that recognizes one page. Its payload is `{runId, pageIndex}`. */
export const PAGE_TASK = "process_page";

/** The duration of a page until a worker has measured it. */
export const DEFAULT_PAGE_DURATION_MS = 2000;

/**
 * A page is queued as if it had arrived this much later for each waiting page of its device. More
 * lets other devices overtake a long document for longer; less allows a longer backlog.
 */
const FAIRNESS_DELAY_MS = 2000;
const MAX_FAIRNESS_DELAY_MS = FAIRNESS_DELAY_MS * PREMIUM_PAGE_LIMIT;

/** A page can be overtaken for its whole delay, and then wait for one whole backlog. */
const MAX_BACKLOG_SECONDS = (PROCESSING_TIMEOUT_MS - MAX_FAIRNESS_DELAY_MS) / 1000;

/** Each retry uploads the document again, so clients are not asked back sooner than this. */
const MIN_RETRY_AFTER_SECONDS = 5;

/** @throws {ApiError} overloaded, if all servers together cannot add `pageCount` pages in time. */
export async function assertCapacity(database, pageCount) {
  const waitingPageCount = await countWaitingPages(database);
  if (waitingPageCount === 0) return;

  const { rows } = await database.query(
    `SELECT sum(pages_per_second) AS "pagesPerSecond" FROM heartbeats`,
  );
  // There is no heartbeat during a restart; assume that one worker returns.
  const pagesPerSecond = rows[0].pagesPerSecond ?? 1000 / DEFAULT_PAGE_DURATION_MS;
  const excessSeconds = (waitingPageCount + pageCount) / pagesPerSecond - MAX_BACKLOG_SECONDS;
  if (excessSeconds > 0) {
    throw new ApiError(ErrorCode.OVERLOADED, "the backlog cannot finish within the time limit", {
      retryAfterSeconds: Math.max(MIN_RETRY_AFTER_SECONDS, Math.ceil(excessSeconds)),
    });
  }
}

/**
 * Adds one task per page. graphile-worker runs tasks in the order of `run_at`, which is always in
 * the past here: it orders the pages and never leaves a worker idle.
 */
export async function enqueuePages(database, { runId, deviceId, pageCount }) {
  const { rows } = await database.query(
    `SELECT count(*)::integer FROM job_pages JOIN jobs USING (run_id)
     WHERE device_id = $1 AND run_id <> $2 AND jpeg IS NOT NULL`,
    [deviceId, runId],
  );
  const tasks = Array.from({ length: pageCount }, (_, pageIndex) => {
    const delayMs = (rows[0].count + pageIndex) * FAIRNESS_DELAY_MS;
    return { payload: { runId, pageIndex }, ageMs: Math.max(0, MAX_FAIRNESS_DELAY_MS - delayMs) };
  });
  await database.query(
    `SELECT graphile_worker.add_job($1, payload, run_at := now() - "ageMs" * interval '1 millisecond')
     FROM json_to_recordset($2) AS tasks (payload json, "ageMs" integer)`,
    [PAGE_TASK, JSON.stringify(tasks)],
  );
}
