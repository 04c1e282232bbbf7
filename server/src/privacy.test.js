import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createServerFixture } from "../testing/serverFixture.js";
import { createPage } from "../testing/testPages.js";

const { database, startServer, countRows } = await createServerFixture();

async function selectValues(query) {
  return (await database.query({ text: query, rowMode: "array" })).rows.flat();
}

test("logs no title, cell, id or address of a conversion", async () => {
  const { api, processPages, logLines } = await startServer();
  const startLineCount = logLines.length;

  const jobId = await api.startJob({ title: "secret", pages: [createPage("secret")] });
  await processPages();
  await api.getJob(jobId);
  await api.getWorkbook(jobId);
  await api.sendRequest(`/v1/unknown/${jobId}`);
  await api.deleteJob(jobId);

  const requestLines = logLines.slice(startLineCount);
  assert.equal(requestLines.filter((line) => line.includes("request completed")).length, 5);
  assert.doesNotMatch(requestLines.join(), /secret|127\.0\.0\.1|[0-9a-f]{8}-[0-9a-f]{4}-4/);
});

test("logs an error without the token that it quotes", async () => {
  const { api, logLines } = await startServer({
    async verifyPurchase({ purchaseToken }) {
      throw Object.assign(new TypeError(purchaseToken), { url: purchaseToken });
    },
  });

  await api.postConversion({ billingPlatform: "google", purchaseToken: "secret" });

  assert.match(logLines.join(), /TypeError.*privacy\.test\.js/);
  assert.doesNotMatch(logLines.join(), /secret/);
});

test("keeps only the slot once the app has saved and deleted its job", async () => {
  const { api, processPages } = await startServer();
  const jobId = await api.startJob();
  await processPages();

  await api.getWorkbook(jobId);
  await api.deleteJob(jobId);

  assert.deepEqual(await countRows(), { jobs: 0, pages: 0, results: 0, slots: 1 });
});

test("forbids caches to store a response", async () => {
  const { api } = await startServer();

  const { headers } = await api.getJob(await api.startJob());

  assert.equal(headers.get("cache-control"), "no-store");
});

test("keeps pages and results out of the write-ahead log", async () => {
  const loggedTables = await selectValues(`
    SELECT relname FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relpersistence = 'p'`);

  assert.deepEqual(loggedTables.sort(), ["free_slots", "jobs", "migrations"]);
});

test("keeps content and client ids out of the planner's statistics", async () => {
  const { api, processPages } = await startServer();
  await api.startJob({ batchId: randomUUID() });
  await processPages();
  await api.startJob();

  await database.query("ANALYZE free_slots, jobs, job_pages, job_results");

  const sampledColumns = await selectValues(`
    SELECT attname FROM pg_stats
    JOIN information_schema.columns ON (table_name, column_name) = (tablename, attname)
    WHERE schemaname = 'public' AND table_schema = 'public' AND data_type IN ('uuid', 'text', 'bytea')`);
  assert.deepEqual(sampledColumns.sort(), ["error_code", "status"]);
});

test("puts only internal ids into a task's payload", async () => {
  const { api } = await startServer();

  await api.startJob();

  const keys = await selectValues(
    "SELECT json_object_keys(payload) FROM graphile_worker._private_jobs",
  );
  assert.deepEqual(keys, ["runId", "pageIndex"]);
});
