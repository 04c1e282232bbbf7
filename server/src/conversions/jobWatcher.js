import { once } from "node:events";
import { startLoop } from "../worker/loop.js";
import { findJobStatus } from "./jobs.js";

const RECONNECT_DELAY_MS = 1000;

/**
 * Lets status requests wait for a change of their job, on whichever server it runs. A trigger
 * notifies each change with a prefix of the job's id.
 *
 * @param {Pick<import("../dependencies.js").Dependencies, "database" | "logger">} dependencies
 */
export function createJobWatcher({ database, logger }) {
  const waiters = new Set();
  let isListening = false;
  let loop;

  function resolveWaiters(jobIdPrefix = "") {
    for (const { jobId, resolve } of waiters) if (jobId.startsWith(jobIdPrefix)) resolve();
  }

  /** Ends when `signal` aborts, and rejects when the connection is lost. */
  async function listenForChanges(signal) {
    const client = await database.connect();
    try {
      client.on("notification", ({ payload }) => resolveWaiters(payload));
      await client.query("LISTEN job_changes");
      isListening = true;
      await once(client, "end", { signal });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      isListening = false;
      resolveWaiters();
      client.release(true);
    }
  }

  /**
   * As `findJobStatus`, but a running job is read again at its next change, or after `timeoutMs`.
   * Nothing waits while the watcher has no connection.
   */
  async function waitForJobStatus(jobId, timeoutMs) {
    if (!isListening || timeoutMs === 0) return findJobStatus(database, jobId);
    // The waiter is added before the first read, so that it misses no change.
    const waiter = { jobId: jobId.toLowerCase() };
    const change = new Promise((resolve) => (waiter.resolve = resolve));
    const timer = setTimeout(waiter.resolve, timeoutMs);
    waiters.add(waiter);
    try {
      const job = await findJobStatus(database, jobId);
      if (job?.status !== "processing") return job;
      await change;
      return await findJobStatus(database, jobId);
    } finally {
      clearTimeout(timer);
      waiters.delete(waiter);
    }
  }

  return {
    waitForJobStatus,
    start() {
      const options = { name: "job watcher", intervalMs: RECONNECT_DELAY_MS, logger };
      loop = startLoop(options, listenForChanges);
    },
    /** Ends every wait, and returns the connection to the pool. */
    stop() {
      loop?.stop();
    },
  };
}
