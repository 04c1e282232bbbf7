import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";

const ADMIN_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;

/** Runs one statement on a connection of its own, and returns the rows. */
export async function runQuery(connectionString, text, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/**
 * Creates an empty database on the server of DATABASE_URL, or on localhost as the OS user.
 *
 * @returns {Promise<{url: string, drop: () => Promise<unknown>}>}
 */
export async function createTestDatabase() {
  const name = `quadrille_test_${randomBytes(8).toString("hex")}`;
  await runQuery(ADMIN_URL, `CREATE DATABASE ${name}`);
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return { url: url.href, drop: () => runQuery(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** @returns {Promise<{jobs: number, pages: number, results: number, slots: number}>} */
export async function countStoredRows(connectionString) {
  const [counts] = await runQuery(
    connectionString,
    `SELECT (SELECT count(*) FROM jobs)::integer AS jobs,
            (SELECT count(*) FROM job_pages)::integer AS pages,
            (SELECT count(*) FROM job_results)::integer AS results,
            (SELECT count(*) FROM free_slots)::integer AS slots`,
  );
  return counts;
}
