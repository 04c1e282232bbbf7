import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createServerFixture } from "../../testing/serverFixture.js";
import { runQuery } from "../../testing/testDatabase.js";
import { createPages } from "../../testing/testPages.js";
import { waitUntil } from "../../testing/waitUntil.js";

const { database, databaseUrl, startServer } = await createServerFixture();

test("recognizes the pages of one document on two workers at once", async () => {
  const onRecognize = mock.fn(() => waitUntil(() => onRecognize.mock.callCount() === 2));
  const { api, startWorker } = await startServer({ settings: { WORKER_COUNT: 2 }, onRecognize });
  startWorker();

  const job = await api.waitForJob(await api.startJob({ pages: createPages(2) }));

  assert.equal(job.status, "done");
});

test("uses all cores for a page only while no other page waits", async () => {
  const onRecognize = mock.fn();
  const { api, startWorker } = await startServer({ settings: { WORKER_COUNT: 1 }, onRecognize });
  startWorker();

  await api.waitForJob(await api.startJob({ pages: createPages(2) }));

  const options = onRecognize.mock.calls.map((call) => call.arguments[1]);
  assert.deepEqual(options, [{ useAllCores: false }, { useAllCores: true }]);
});

test("reports the throughput of its workers", async () => {
  const { startWorker } = await startServer({ settings: { WORKER_COUNT: 3 } });

  startWorker();

  const heartbeat = await waitUntil(async () => (await database.query("TABLE heartbeats")).rows[0]);
  assert.equal(heartbeat.pages_per_second, 1.5);
});

test("finishes a job during which every database connection drops", async () => {
  const serverUrl = new URL(databaseUrl);
  serverUrl.searchParams.set("application_name", "dropped");
  const onRecognize = mock.fn();
  onRecognize.mock.mockImplementationOnce(() =>
    runQuery(
      databaseUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'dropped'`,
    ),
  );
  const { startWorker } = await startServer({
    settings: { DATABASE_URL: serverUrl.href },
    onRecognize,
  });
  const { api } = await startServer();
  startWorker();

  const job = await api.waitForJob(await api.startJob({ pages: createPages(3) }));

  assert.equal(job.status, "done");
});
