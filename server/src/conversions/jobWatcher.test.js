import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";
import { createServerFixture } from "../../testing/serverFixture.js";
import { createPages } from "../../testing/testPages.js";
import { waitUntil } from "../../testing/waitUntil.js";
import { createLogger } from "../logger.js";
import { failJob } from "./jobs.js";
import { createJobWatcher } from "./jobWatcher.js";
import { saveRecognizedPage } from "./pages.js";

// A wait that only its timeout ends fails the test.
const TEST_OPTIONS = { timeout: 60_000 };
const LONG_TIMEOUT_MS = 2 * TEST_OPTIONS.timeout;

const { database, startServer, listWatcherPids } = await createServerFixture();

/** The server has one watcher, and the test another. */
function waitForListeners(previousPids = []) {
  return waitUntil(async () => {
    const pids = await listWatcherPids();
    return pids.filter((pid) => !previousPids.includes(pid)).length === 2;
  });
}

async function disconnectListeners() {
  const pids = await listWatcherPids();
  for (const pid of pids) await database.query("SELECT pg_terminate_backend($1)", [pid]);
  return pids;
}

async function watchJob(t) {
  const previousPids = await listWatcherPids();
  const { api } = await startServer();
  const jobId = await api.startJob({
    requestId: `ABCDEF${randomUUID().slice(6)}`,
    pages: createPages(2),
  });
  const [{ runId }] = (await database.query(`SELECT run_id AS "runId" FROM jobs`)).rows;
  const query = t.mock.fn((statement) => database.query(statement));
  const watcher = createJobWatcher({
    database: { query, connect: () => database.connect() },
    logger: createLogger("silent"),
  });
  watcher.start();
  t.after(watcher.stop);
  await waitForListeners(previousPids);

  /** Runs `action` after the wait's first read, and resolves to the status that the wait returns. */
  async function waitDuring(action) {
    const status = watcher.waitForJobStatus(jobId, LONG_TIMEOUT_MS);
    await query.mock.calls.at(-1).result;
    await action();
    return status;
  }

  return { api, jobId, runId, watcher, waitDuring };
}

test("returns when a page is recognized", TEST_OPTIONS, async (t) => {
  const { runId, waitDuring } = await watchJob(t);

  const job = await waitDuring(() => saveRecognizedPage(database, { runId, pageIndex: 0 }, "{}"));

  assert.equal(job.completedPageCount, 1);
});

test("returns when the job ends", TEST_OPTIONS, async (t) => {
  const { runId, waitDuring } = await watchJob(t);

  const job = await waitDuring(() => failJob(database, runId, "timeout"));

  assert.equal(job.status, "failed");
});

test("returns no job when it is deleted", TEST_OPTIONS, async (t) => {
  const { api, jobId, waitDuring } = await watchJob(t);

  assert.equal(await waitDuring(() => api.deleteJob(jobId)), undefined);
});

test("returns the unchanged status after timeoutMs", TEST_OPTIONS, async (t) => {
  const { jobId, watcher } = await watchJob(t);

  assert.equal((await watcher.waitForJobStatus(jobId, 1)).status, "processing");
});

test("ends a wait when it stops", TEST_OPTIONS, async (t) => {
  const { watcher, waitDuring } = await watchJob(t);

  assert.equal((await waitDuring(watcher.stop)).status, "processing");
});

test("ends a wait when its connection is lost", TEST_OPTIONS, async (t) => {
  const { waitDuring } = await watchJob(t);

  assert.equal((await waitDuring(disconnectListeners)).status, "processing");
});

test("waits again after it has reconnected", TEST_OPTIONS, async (t) => {
  const { runId, waitDuring } = await watchJob(t);
  await waitForListeners(await disconnectListeners());

  const job = await waitDuring(() => failJob(database, runId, "timeout"));

  assert.equal(job.status, "failed");
});

test("notifies only the first 8 digits of a job's id", TEST_OPTIONS, async (t) => {
  const { api } = await startServer();
  const jobId = await api.startJob();
  const client = await database.connect();
  t.after(() => client.release(true));
  await client.query("LISTEN job_changes");

  const [[{ payload }]] = await Promise.all([once(client, "notification"), api.deleteJob(jobId)]);

  assert.equal(payload, jobId.slice(0, 8));
});

/** Resolves to the HTTP status of a request whose job is deleted after the route has read it. */
async function requestStatusBeforeDeletion(t, headers) {
  const previousPids = await listWatcherPids();
  const server = await startServer();
  const otherServer = await startServer();
  const jobId = await server.api.startJob();
  await waitForListeners(previousPids);
  const query = t.mock.method(server.database, "query");
  const response = server.api.getJob(jobId, headers);
  await waitUntil(() => query.mock.calls[0]?.result);
  await otherServer.api.deleteJob(jobId);
  return (await response).status;
}

test("a request with Prefer: wait gets a change that another server makes", async (t) => {
  assert.equal(await requestStatusBeforeDeletion(t, { Prefer: "wait=5" }), 404);
});

for (const headers of [{}, { Prefer: "wait=0" }, { Prefer: "wait=soon" }]) {
  test(`a request with the headers ${JSON.stringify(headers)} does not wait`, async (t) => {
    assert.equal(await requestStatusBeforeDeletion(t, headers), 200);
  });
}
