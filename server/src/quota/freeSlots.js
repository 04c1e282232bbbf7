import { ErrorCode, FREE_INTERVAL_MS, FREE_PAGE_LIMIT } from "@quadrille/api-contract";
import { ApiError } from "../http/errors.js";

/** @returns {Promise<string | null>} An ISO time, or null when a free conversion is available. */
export async function getNextFreeAt(database, deviceId) {
  const { rows } = await database.query(
    "SELECT ends_at FROM free_slots WHERE device_id = $1 AND ends_at > now()",
    [deviceId],
  );
  return rows[0]?.ends_at.toISOString() ?? null;
}

/**
 * Charges `pageCount` pages to the device's slot, and starts a slot if there is none.
 *
 * @param {import("pg").PoolClient} client In a transaction that holds the admission lock, since a
 *   slot that does not exist yet has no row to lock.
 * @param {{deviceId: string, batchId?: string, pageCount: number}} charge
 * @returns {Promise<string>} The slot's id.
 * @throws {ApiError} quota_exceeded or free_page_limit.
 */
export async function chargeFreeSlot(client, { deviceId, batchId, pageCount }) {
  await client.query("DELETE FROM free_slots WHERE device_id = $1 AND ends_at <= now()", [
    deviceId,
  ]);
  const { rows } = await client.query(
    `SELECT batch_id = $2 AS "isSameBatch", page_count AS "pageCount", ends_at AS "endsAt"
     FROM free_slots WHERE device_id = $1 FOR UPDATE`,
    [deviceId, batchId],
  );
  const [slot] = rows;
  const nextFreeAt = slot?.endsAt.toISOString() ?? null;
  if (slot && !slot.isSameBatch) {
    const message = `the free conversion of this deviceId is spent until ${nextFreeAt}`;
    throw new ApiError(ErrorCode.QUOTA_EXCEEDED, message, { nextFreeAt });
  }
  const batchPageCount = (slot?.pageCount ?? 0) + pageCount;
  if (batchPageCount > FREE_PAGE_LIMIT) {
    const message = `the batch has ${batchPageCount} pages; the free limit is ${FREE_PAGE_LIMIT}`;
    throw new ApiError(ErrorCode.FREE_PAGE_LIMIT, message, { nextFreeAt });
  }

  const { rows: chargedSlots } = await client.query(
    `INSERT INTO free_slots (device_id, batch_id, page_count, ends_at)
     VALUES ($1, $2, $3, now() + $4 * interval '1 millisecond')
     ON CONFLICT (device_id) DO UPDATE SET page_count = excluded.page_count
     RETURNING id`,
    [deviceId, batchId, batchPageCount, FREE_INTERVAL_MS],
  );
  return chargedSlots[0].id;
}

/**
 * Returns a job's pages to the slot that it charged, and clears the slot at zero pages. It has no
 * effect if that slot has ended.
 *
 * @param {import("pg").PoolClient} client In the transaction that ends the job.
 * @param {{slotId: string | null, pageCount: number}} job
 */
export async function refundFreeSlot(client, { slotId, pageCount }) {
  if (slotId === null) return;
  await client.query("UPDATE free_slots SET page_count = page_count - $2 WHERE id = $1", [
    slotId,
    pageCount,
  ]);
  await client.query("DELETE FROM free_slots WHERE id = $1 AND page_count = 0", [slotId]);
}

export async function deleteEndedSlots(database) {
  await database.query("DELETE FROM free_slots WHERE ends_at <= now()");
}
