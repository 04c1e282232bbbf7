import { userInfo } from "node:os";
import { fileURLToPath } from "node:url";
import { runMigrations as runQueueMigrations } from "graphile-worker";
import { PG_MIGRATE_LOCK_ID, runner as runMigrations } from "node-pg-migrate";
import pg from "pg";

const MIGRATION_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));

/** Bounds each wait on a dead connection, and the time that a frozen server can hold a lock. */
const DATABASE_TIMEOUT_MS = 20_000;

/** pg's query_timeout only stops waiting, so PostgreSQL must cancel the statement before that. */
const STATEMENT_TIMEOUT_MS = 15_000;

/**
 * As options of the pool, these would be startup parameters, which PgBouncer rejects. pg parses a
 * time in any other DateStyle as null.
 */
const SESSION_SETTINGS = `
  SET statement_timeout = ${STATEMENT_TIMEOUT_MS};
  SET idle_in_transaction_session_timeout = ${DATABASE_TIMEOUT_MS};
  SET DateStyle = ISO`;

/** Without a listener on a pool or a client, a dropped connection is an uncaught exception. */
function logConnectionErrors(emitter, logger) {
  emitter.on("error", (error) => logger.warn({ err: error }, "database connection lost"));
}

/** Like psql, falls back to the OS user. pg itself reads only $USER, which a container lacks. */
function setDefaultUser(connectionString) {
  if (!new pg.Client({ connectionString }).user) pg.defaults.user = userInfo().username;
}

async function migrateDatabase(connectionString, logger) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS });
  logConnectionErrors(client, logger);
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
    keepAlive: true,
    // The default is the operating system's: 2 hours on Linux.
    keepAliveInitialDelayMillis: DATABASE_TIMEOUT_MS,
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  logConnectionErrors(pool, logger);
  pool.on("connect", (client) => logConnectionErrors(client, logger));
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
