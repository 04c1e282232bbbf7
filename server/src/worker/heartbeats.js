/** Less recovers a dead server's pages sooner; more tolerates a longer stall of a live one. */
const HEARTBEAT_TTL_MS = 10_000;

/**
 * Records that a graphile-worker pool is alive, with its throughput for admission control.
 *
 * @param {{poolId: string, pagesPerSecond: number}} heartbeat
 */
export async function saveHeartbeat(database, { poolId, pagesPerSecond }) {
  await database.query(
    `INSERT INTO heartbeats (pool_id, pages_per_second, expires_at)
     VALUES ($1, $2, now() + $3 * interval '1 millisecond')
     ON CONFLICT (pool_id) DO UPDATE
     SET pages_per_second = excluded.pages_per_second, expires_at = excluded.expires_at`,
    [poolId, pagesPerSecond, HEARTBEAT_TTL_MS],
  );
}

/**
 * Returns the tasks of silent pools to the queue; graphile-worker alone would wait 4 hours. If such
 * a pool is alive after all, a page is only recognized twice.
 */
export async function releaseDeadPools(database) {
  await database.query(
    `WITH dead_pools AS (DELETE FROM heartbeats WHERE expires_at <= now() RETURNING pool_id)
     SELECT graphile_worker.force_unlock_workers(ARRAY[pool_id]) FROM dead_pools`,
  );
}
