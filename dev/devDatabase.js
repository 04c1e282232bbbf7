import { userInfo } from "node:os";
import pg from "pg";

const UNKNOWN_DATABASE_CODE = "3D000";
const CONNECTION_TIMEOUT_MS = 5000;

export const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/quadrille_dev`;

async function runStatement(connectionString, statement) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Rejects if the PostgreSQL server of `databaseUrl` cannot be reached. */
export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const url = new URL(databaseUrl);
    const name = decodeURIComponent(url.pathname.slice(1));
    url.pathname = "postgres";
    await runStatement(url.href, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}
