import { randomUUID } from "node:crypto";
import { ErrorCode } from "@quadrille/api-contract";
import pLimit from "p-limit";
import { runTransaction } from "../database.js";
import { ApiError } from "../http/errors.js";
import { chargeFreeSlot } from "../quota/freeSlots.js";
import { assertCapacity, enqueuePages } from "./backlog.js";
import { findActiveJob, insertJob } from "./jobs.js";
import { insertPages } from "./pages.js";

/** Key of the advisory lock under which all servers admit one job at a time. */
const ADMISSION_LOCK_KEY = 0x71756164;

/** Requests that wait for the lock must not take the pool's connections from status polls. */
const MAX_ADMISSION_CONNECTIONS = 2;

async function isAlreadyAccepted(database, { jobId, deviceId }) {
  const job = await findActiveJob(database, jobId);
  if (job && job.deviceId !== deviceId.toLowerCase()) {
    throw new ApiError(ErrorCode.INVALID_REQUEST, "requestId is in use by another deviceId");
  }
  return job !== undefined;
}

async function admitJob(client, { jobId, deviceId, batchId, pages, isPremium }) {
  await client.query("SELECT pg_advisory_xact_lock($1)", [ADMISSION_LOCK_KEY]);
  if (await isAlreadyAccepted(client, { jobId, deviceId })) return;

  const pageCount = pages.length;
  const slotId = isPremium ? null : await chargeFreeSlot(client, { deviceId, batchId, pageCount });
  // After the charge, so that a request without quota is not told to wait. A 429 rolls it back.
  await assertCapacity(client, pageCount);
  const runId = await insertJob(client, { jobId, deviceId, pageCount, slotId });
  await enqueuePages(client, { runId, deviceId, pageCount });
  await insertPages(client, runId, pages);
}

/**
 * Creates the function that accepts a validated request and returns its job id. The charge, the
 * job and its tasks are one transaction, so a rejected request spends nothing.
 *
 * @param {Pick<import("../dependencies.js").Dependencies, "database" | "verifyPurchase">} dependencies
 */
export function createJobSubmitter({ database, verifyPurchase }) {
  const limitConnections = pLimit(MAX_ADMISSION_CONNECTIONS);

  return async function submitJob(body) {
    const { deviceId, batchId, pages, billingPlatform, purchaseToken } = body;
    const jobId = body.requestId ?? randomUUID();
    // A repeated request succeeds even while the store is down.
    if (await isAlreadyAccepted(database, { jobId, deviceId })) return jobId;

    const isPremium =
      purchaseToken !== undefined && (await verifyPurchase({ billingPlatform, purchaseToken }));
    const job = { jobId, deviceId, batchId, pages, isPremium };
    await limitConnections(() => runTransaction(database, (client) => admitJob(client, job)));
    return jobId;
  };
}
