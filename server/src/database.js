import { userInfo } from "node:os";
import { fileURLToPath } from "node:url";
import { runMigrations as runQueueMigrations } from "graphile-worker";
import { PG_MIGRATE_LOCK_ID, runner as runMigrations } from "node-pg-migrate";
import pg from "pg";

const MIGRATION_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));

/** Bounds each wait on a dead connection, and the time that a frozen server can hold a lock. */
const DATABASE_TIMEOUT_MS = 20_000;

/** Like psql, falls back to the OS user. pg itself reads only $USER, which a container lacks. */
function setDefaultUser(connectionString) {
  if (!new pg.Client({ connectionString }).user) pg.defaults.user = userInfo().username;
}

async function migrateDatabase(connectionString, logger) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS });
  await client.connect();
  try {
    // One session lock covers both schemas, so that servers can start at the same time.
    await client.query("SELECT pg_advisory_lock($1)", [PG_MIGRATE_LOCK_ID]);
    await runQueueMigrations({ connectionString });
    await runMigrations({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}

/**
 * Applies the pending migrations and returns a connection pool.
 *
 * @param {string} connectionString
 * @param {import("pino").Logger} logger
 * @returns {Promise<pg.Pool>}
 */
export async function openDatabase(connectionString, logger) {
  setDefaultUser(connectionString);
  await migrateDatabase(connectionString, logger);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error) => logger.warn({ err: error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

/**
 * Commits if `callback` resolves, and rolls back if it rejects.
 *
 * @template T
 * @param {pg.Pool} database
 * @param {(client: pg.PoolClient) => Promise<T>} callback
 * @returns {Promise<T>}
 */
export async function runTransaction(database, callback) {
  const client = await database.connect();
  let isConnectionBroken = false;
  try {
    await client.query("BEGIN");
    const result = await callback(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
