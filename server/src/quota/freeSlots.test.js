import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { FREE_INTERVAL_MS } from "@quadrille/api-contract";
import { createServerFixture } from "../../testing/serverFixture.js";
import { createPages, FAILING_PAGE } from "../../testing/testPages.js";

const { database, startServer, advanceClock } = await createServerFixture();

const deviceId = randomUUID();
const batchId = randomUUID();

test("gives a new device a free conversion", async () => {
  const { api } = await startServer();

  assert.equal(await api.getNextFreeAt(deviceId), null);
});

test("rejects a quota request without X-Device-Id", async () => {
  const { api } = await startServer();

  const { status, body } = await api.sendRequest("/v1/quota");

  assert.equal(status, 400);
  assert.match(body.message, /x-device-id/);
});

test("sets the next free conversion 4 hours after acceptance", async () => {
  const { api } = await startServer();

  const { headers, body } = await api.postConversion({ deviceId });

  const waitMinutes = (Date.parse(body.nextFreeAt) - Date.parse(headers.get("date"))) / 60_000;
  assert.equal(Math.round(waitMinutes), 240);
});

test("rejects a second batch until 4 hours have passed", async () => {
  const { api } = await startServer();
  await api.startJob({ deviceId, batchId });
  await advanceClock(FREE_INTERVAL_MS - 60_000);

  const { status, body } = await api.postConversion({ deviceId, batchId: randomUUID() });

  assert.deepEqual([status, body.errorCode], [402, "quota_exceeded"]);
  assert.equal(body.nextFreeAt, await api.getNextFreeAt(deviceId));
});

test("starts a new slot after 4 hours, also for the same batchId", async () => {
  const { api } = await startServer();
  const fields = { deviceId, batchId, pages: createPages(3) };
  await api.startJob(fields);

  await advanceClock(FREE_INTERVAL_MS);

  assert.equal((await api.postConversion(fields)).status, 202);
});

test("rejects a free document of 4 pages without spending the slot", async () => {
  const { api } = await startServer();

  const { status, body } = await api.postConversion({ deviceId, pages: createPages(4) });

  assert.deepEqual([status, body.errorCode, body.nextFreeAt], [402, "free_page_limit", null]);
});

test("shares one slot among a batch's documents, up to 3 pages in all", async () => {
  const { api } = await startServer();
  await api.startJob({ deviceId, batchId, pages: createPages(2) });
  await api.startJob({ deviceId, batchId });

  const { body } = await api.postConversion({ deviceId, batchId });

  assert.equal(body.errorCode, "free_page_limit");
});

test("refunds the slot when recognition fails", async () => {
  const { api, processPages } = await startServer();
  await api.startJob({ deviceId, pages: [FAILING_PAGE] });

  await processPages();

  assert.equal(await api.getNextFreeAt(deviceId), null);
});

test("refunds the slot when the job is cancelled", async () => {
  const { api } = await startServer();

  const { body } = await api.deleteJob(await api.startJob());

  assert.deepEqual(body, { nextFreeAt: null });
});

test("refunds a failed job only once", async () => {
  const { api, processPages } = await startServer();
  await api.startJob({ deviceId, batchId });
  const failedJobId = await api.startJob({ deviceId, batchId, pages: [FAILING_PAGE] });
  await processPages();

  const { body } = await api.deleteJob(failedJobId);

  assert.notEqual(body.nextFreeAt, null);
});

test("does not refund a job to a later slot", async () => {
  const { api } = await startServer();
  const earlierJobId = await api.startJob({ deviceId, batchId });
  await advanceClock(FREE_INTERVAL_MS);
  await api.startJob({ deviceId, batchId });

  const { body } = await api.deleteJob(earlierJobId);

  assert.notEqual(body.nextFreeAt, null);
});

async function startServerWithDoneJob() {
  const server = await startServer();
  const jobId = await server.api.startJob();
  await server.processPages();
  return { api: server.api, jobId, xlsxUrl: `${server.url}/v1/conversions/${jobId}/workbook.xlsx` };
}

test("keeps the charge of a job whose workbook was downloaded", async () => {
  const { api, jobId } = await startServerWithDoneJob();

  await api.getWorkbook(jobId);

  assert.notEqual((await api.deleteJob(jobId)).body.nextFreeAt, null);
});

test("refunds a done job whose workbook was only requested with HEAD", async () => {
  const { api, jobId, xlsxUrl } = await startServerWithDoneJob();

  await fetch(xlsxUrl, { method: "HEAD" });

  assert.equal((await api.deleteJob(jobId)).body.nextFreeAt, null);
});

test("refunds a done job whose download was aborted", async () => {
  const { api, jobId, xlsxUrl } = await startServerWithDoneJob();
  // Larger than the socket buffers, which would otherwise take the whole response.
  await database.query("UPDATE job_results SET xlsx = $1", [Buffer.alloc(20_000_000)]);

  await (await fetch(xlsxUrl)).body.cancel();

  assert.equal((await api.deleteJob(jobId)).body.nextFreeAt, null);
});
