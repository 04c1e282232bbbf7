import { PROCESSING_TIMEOUT_MS, RESULT_RETENTION_MS } from "@quadrille/api-contract";
import { runTransaction } from "../database.js";
import { refundFreeSlot } from "../quota/freeSlots.js";

/** @returns {Promise<{deviceId: string} | undefined>} The job, if it is running or done. */
export async function findActiveJob(database, jobId) {
  const { rows } = await database.query(
    `SELECT device_id AS "deviceId" FROM jobs WHERE id = $1 AND status <> 'failed'`,
    [jobId],
  );
  return rows[0];
}

/**
 * Replaces a failed job of the same id.
 *
 * @returns {Promise<string>} The run id.
 */
export async function insertJob(database, { jobId, deviceId, pageCount, slotId }) {
  await database.query("DELETE FROM jobs WHERE id = $1 AND status = 'failed'", [jobId]);
  const { rows } = await database.query(
    `INSERT INTO jobs (id, device_id, page_count, refundable_slot_id, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5 * interval '1 millisecond')
     RETURNING run_id`,
    [jobId, deviceId, pageCount, slotId, PROCESSING_TIMEOUT_MS],
  );
  return rows[0].run_id;
}

/** Reads the status and the quota in one snapshot, so a failed job always shows its refund. */
export async function findJobStatus(database, jobId) {
  const { rows } = await database.query({
    name: "find_job_status",
    text: `
      SELECT status, error_code AS "errorCode", free_slots.ends_at AS "nextFreeAt",
             preview_json AS "previewJson",
             CASE WHEN status = 'done' THEN jobs.page_count ELSE (
               SELECT count(*)::integer FROM job_pages
               WHERE job_pages.run_id = jobs.run_id AND jpeg IS NULL
             ) END AS "completedPageCount"
      FROM jobs
      LEFT JOIN job_results USING (run_id)
      LEFT JOIN free_slots ON free_slots.device_id = jobs.device_id AND free_slots.ends_at > now()
      WHERE jobs.id = $1`,
    values: [jobId],
  });
  return rows[0];
}

/** @returns {Promise<Buffer | undefined>} */
export async function findXlsx(database, jobId) {
  const { rows } = await database.query(
    "SELECT xlsx FROM jobs JOIN job_results USING (run_id) WHERE id = $1",
    [jobId],
  );
  return rows[0]?.xlsx;
}

/** @returns {Promise<boolean>} False if the job was deleted, and so refunded, in the meantime. */
export async function finalizeCharge(database, jobId) {
  const { rowCount } = await database.query(
    "UPDATE jobs SET refundable_slot_id = NULL WHERE id = $1 AND status = 'done'",
    [jobId],
  );
  return rowCount === 1;
}

/** @returns {Promise<object | undefined>} The job, unless it has already ended. */
async function endProcessing(client, runId, { status, errorCode }) {
  const { rows } = await client.query(
    `UPDATE jobs
     SET status = $2, error_code = $3, expires_at = now() + $4 * interval '1 millisecond'
     WHERE run_id = $1 AND status = 'processing'
     RETURNING refundable_slot_id AS "slotId", page_count AS "pageCount"`,
    [runId, status, errorCode, RESULT_RETENTION_MS],
  );
  await client.query("DELETE FROM job_pages WHERE run_id = $1", [runId]);
  return rows[0];
}

/** Replaces a running job's pages by its result. */
export async function completeJob(database, runId, { previewJson, xlsx }) {
  await runTransaction(database, async (client) => {
    const job = await endProcessing(client, runId, { status: "done", errorCode: null });
    if (!job) return;
    await client.query("INSERT INTO job_results (run_id, preview_json, xlsx) VALUES ($1, $2, $3)", [
      runId,
      previewJson,
      xlsx,
    ]);
  });
}

/** Fails a running job, deletes its pages and refunds it. */
export async function failJob(database, runId, errorCode) {
  await runTransaction(database, async (client) => {
    const job = await endProcessing(client, runId, { status: "failed", errorCode });
    if (!job) return;
    await refundFreeSlot(client, job);
    await client.query("UPDATE jobs SET refundable_slot_id = NULL WHERE run_id = $1", [runId]);
  });
}

/**
 * Deletes one run with its pages and result, and refunds it unless its charge is final.
 *
 * @returns {Promise<{deviceId: string} | undefined>} The job, if it existed.
 */
export function deleteRun(database, runId) {
  return runTransaction(database, async (client) => {
    const { rows } = await client.query(
      `DELETE FROM jobs WHERE run_id = $1
       RETURNING device_id AS "deviceId", refundable_slot_id AS "slotId", page_count AS "pageCount"`,
      [runId],
    );
    const [job] = rows;
    if (job) await refundFreeSlot(client, job);
    return job;
  });
}

/** Applies {@link deleteRun} to the job's current run. */
export async function deleteJob(database, jobId) {
  const { rows } = await database.query("SELECT run_id FROM jobs WHERE id = $1", [jobId]);
  return rows[0] && deleteRun(database, rows[0].run_id);
}

/**
 * Finds the running jobs that reach their deadline within `marginMs`, or that have lost their
 * pages: PostgreSQL empties UNLOGGED tables after a crash or a failover.
 *
 * @returns {Promise<Array<{runId: string, isOverdue: boolean}>>}
 */
export async function findStalledJobs(database, marginMs) {
  const { rows } = await database.query(
    `SELECT run_id AS "runId", is_overdue AS "isOverdue"
     FROM jobs, LATERAL (SELECT expires_at <= now() + $1 * interval '1 millisecond') AS _ (is_overdue)
     WHERE status = 'processing'
       AND (is_overdue OR NOT EXISTS (SELECT FROM job_pages WHERE run_id = jobs.run_id))`,
    [marginMs],
  );
  return rows;
}

/**
 * Finds the ended jobs that are past their retention, or that have lost their result.
 *
 * @returns {Promise<Array<{runId: string}>>}
 */
export async function findExpiredJobs(database) {
  const { rows } = await database.query(
    `SELECT run_id AS "runId" FROM jobs
     WHERE (status <> 'processing' AND expires_at <= now())
        OR (status = 'done' AND NOT EXISTS (SELECT FROM job_results WHERE run_id = jobs.run_id))`,
  );
  return rows;
}
