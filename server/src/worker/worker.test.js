import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { startDatabaseProxy } from "../../testing/databaseProxy.js";
import { createServerFixture } from "../../testing/serverFixture.js";
import { runQuery } from "../../testing/testDatabase.js";
import { createPages } from "../../testing/testPages.js";
import { waitUntil } from "../../testing/waitUntil.js";

const { database, databaseUrl, startServer, runSweep } = await createServerFixture();

/** Returns an API with one queued job, and a second server that connects through a proxy. */
async function startProxiedServer(onRecognize) {
  const { api } = await startServer();
  const proxy = await startDatabaseProxy(databaseUrl);
  const settings = { DATABASE_URL: proxy.url };
  const { startWorker, logLines } = await startServer({ settings, onRecognize });
  return { api, jobId: await api.startJob(), proxy, startWorker, logLines };
}

/** Returns the job's final status. A heartbeat expires here after 3 s of silence instead of 10 s. */
function sweepUntilJobEnds(api, jobId) {
  return waitUntil(async () => {
    await database.query(
      "UPDATE heartbeats SET expires_at = now() WHERE expires_at < now() + interval '7 seconds'",
    );
    await runSweep();
    const { status } = (await api.getJob(jobId)).body;
    return status !== "processing" && status;
  });
}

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

test("finishes a job during which the database restarts", async () => {
  const onRecognize = mock.fn();
  const { api, jobId, proxy, startWorker, logLines } = await startProxiedServer(onRecognize);
  onRecognize.mock.mockImplementationOnce(proxy.goOffline);
  startWorker();
  await waitUntil(() => logLines.some((line) => line.includes("queue failed")));

  proxy.goOnline();

  assert.equal(await sweepUntilJobEnds(api, jobId), "done");
});

for (const [lostMessage, text] of [
  ["its first query, which registers the task's name", "_private_tasks"],
  ["the response that hands it a task", "pageIndex"],
]) {
  test(`finishes a job after the queue loses ${lostMessage}`, async () => {
    const { api, jobId, proxy, startWorker } = await startProxiedServer();
    const drop = proxy.dropConnectionAt(text);

    startWorker();
    await drop;

    assert.equal(await sweepUntilJobEnds(api, jobId), "done");
  });
}
