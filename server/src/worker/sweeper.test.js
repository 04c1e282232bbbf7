import assert from "node:assert/strict";
import { test } from "node:test";
import {
  FREE_INTERVAL_MS,
  PROCESSING_TIMEOUT_MS,
  RESULT_RETENTION_MS,
} from "@quadrille/api-contract";
import { createServerFixture } from "../../testing/serverFixture.js";

const { database, startServer, advanceClock, runSweep, countRows } = await createServerFixture();

const NO_ROWS = { jobs: 0, pages: 0, results: 0, slots: 0 };

async function createDoneJob() {
  const { api, processPages } = await startServer();
  const jobId = await api.startJob();
  await processPages();
  return { api, jobId };
}

test("leaves a job that is within its deadline", async () => {
  const { api } = await startServer();
  const jobId = await api.startJob();

  await advanceClock(PROCESSING_TIMEOUT_MS / 2);
  await runSweep();

  assert.equal((await api.getJob(jobId)).body.status, "processing");
});

test("fails and refunds a job at its deadline", async () => {
  const { api } = await startServer();
  const jobId = await api.startJob();

  await advanceClock(PROCESSING_TIMEOUT_MS);
  await runSweep();

  const { body } = await api.getJob(jobId);
  assert.deepEqual([body.status, body.errorCode, body.nextFreeAt], ["failed", "timeout", null]);
});

test("discards a page's result that arrives after the deadline", async () => {
  const { api, processPages } = await startServer({
    onRecognize: () => advanceClock(PROCESSING_TIMEOUT_MS).then(runSweep),
  });
  await api.startJob();

  await processPages();

  assert.deepEqual(await countRows(), { ...NO_ROWS, jobs: 1 });
});

test("fails and refunds a job whose pages a database crash has erased", async () => {
  const { api } = await startServer();
  const jobId = await api.startJob();

  await database.query("TRUNCATE job_pages");
  await runSweep();

  const { body } = await api.getJob(jobId);
  assert.deepEqual(
    [body.status, body.errorCode, body.nextFreeAt],
    ["failed", "server_error", null],
  );
});

test("deletes and refunds a job whose result a database crash has erased", async () => {
  await createDoneJob();

  await database.query("TRUNCATE job_results");
  await runSweep();

  assert.deepEqual(await countRows(), NO_ROWS);
});

test("keeps a result, but not its pages, within the retention period", async () => {
  await createDoneJob();

  await advanceClock(RESULT_RETENTION_MS - 60_000);
  await runSweep();

  assert.deepEqual(await countRows(), { jobs: 1, pages: 0, results: 1, slots: 1 });
});

test("deletes and refunds a result that nobody downloads in 10 minutes", async () => {
  await createDoneJob();

  await advanceClock(RESULT_RETENTION_MS);
  await runSweep();

  assert.deepEqual(await countRows(), NO_ROWS);
});

test("keeps only the slot of a downloaded result after 10 minutes", async () => {
  const { api, jobId } = await createDoneJob();
  await api.getWorkbook(jobId);

  await advanceClock(RESULT_RETENTION_MS);
  await runSweep();

  assert.deepEqual(await countRows(), { ...NO_ROWS, slots: 1 });
});

test("keeps nothing of a device after 4 hours", async () => {
  const { api, jobId } = await createDoneJob();
  await api.getWorkbook(jobId);

  await advanceClock(FREE_INTERVAL_MS);
  await runSweep();

  assert.deepEqual(await countRows(), NO_ROWS);
});
