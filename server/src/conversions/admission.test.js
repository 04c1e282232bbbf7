import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mock, test } from "node:test";
import { RESULT_RETENTION_MS } from "@quadrille/api-contract";
import { createServerFixture, PREMIUM_FIELDS } from "../../testing/serverFixture.js";
import { createPages, FAILING_PAGE } from "../../testing/testPages.js";
import { createPurchaseVerifier } from "../billing/purchaseVerifier.js";

const { startServer, advanceClock, runSweep, countRows } = await createServerFixture();

const verifyWithFailingStore = createPurchaseVerifier({
  apple: { getPremiumExpiry: () => Promise.reject(new Error("connection refused")) },
});

function createIds() {
  return { deviceId: randomUUID(), batchId: randomUUID(), requestId: randomUUID() };
}

async function postToTwoServers(requestCount, fields) {
  const servers = await Promise.all([startServer(), startServer()]);
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      servers[index % 2].api.postConversion(fields),
    ),
  );
  return responses.map(({ status }) => status).sort();
}

test("accepts exactly one of 40 simultaneous free requests on two servers", async () => {
  const statuses = await postToTwoServers(40, { deviceId: randomUUID() });

  assert.deepEqual(statuses, [202, ...Array(39).fill(402)]);
});

test("accepts exactly 3 of 10 simultaneous pages of one free batch", async () => {
  const statuses = await postToTwoServers(10, { deviceId: randomUUID(), batchId: randomUUID() });

  assert.deepEqual(statuses, [202, 202, 202, ...Array(7).fill(402)]);
});

test("creates one job for simultaneous repeats of a request", async () => {
  const statuses = await postToTwoServers(10, createIds());

  assert.deepEqual(statuses, Array(10).fill(202));
  assert.deepEqual(await countRows(), { jobs: 1, pages: 1, results: 0, slots: 1 });
});

test("uses requestId as the jobId", async () => {
  const { api } = await startServer();
  const ids = createIds();

  assert.equal(await api.startJob(ids), ids.requestId);
});

test("neither charges nor restarts a done job that is repeated", async () => {
  const onRecognize = mock.fn();
  const { api, processPages } = await startServer({ onRecognize });
  const fields = { ...createIds(), pages: createPages(3) };
  await api.startJob(fields);
  await processPages();

  const { status } = await api.postConversion(fields);
  await processPages();

  assert.equal(status, 202);
  assert.equal(onRecognize.mock.callCount(), 3);
});

test("starts a failed job again", async () => {
  const { api, processPages } = await startServer();
  const ids = createIds();
  await api.startJob({ ...ids, pages: [FAILING_PAGE] });
  await processPages();

  await api.startJob(ids);
  await processPages();

  assert.equal((await api.getJob(ids.requestId)).body.status, "done");
});

test("starts an expired job again", async () => {
  const { api, processPages } = await startServer();
  const fields = { ...createIds(), pages: createPages(3) };
  await api.startJob(fields);
  await processPages();
  await advanceClock(RESULT_RETENTION_MS);
  await runSweep();

  await api.startJob(fields);

  assert.equal((await api.getJob(fields.requestId)).body.status, "processing");
});

test("treats ids in upper case as the same ids", async () => {
  const { api } = await startServer();
  const { deviceId, requestId } = createIds();
  await api.startJob({ deviceId, requestId });

  await api.startJob({ deviceId: deviceId.toUpperCase(), requestId: requestId.toUpperCase() });

  assert.equal((await countRows()).jobs, 1);
});

test("rejects the requestId of another device's job", async () => {
  const { api } = await startServer();
  const requestId = await api.startJob();

  assert.equal((await api.postConversion({ requestId })).status, 400);
});

test("accepts a subscriber's 20 pages without spending the free slot", async () => {
  const { api } = await startServer();

  const { status, body } = await api.postConversion({ ...PREMIUM_FIELDS, pages: createPages(20) });

  assert.deepEqual([status, body.nextFreeAt], [202, null]);
});

test("accepts a subscriber whose free slot is spent", async () => {
  const { api } = await startServer();
  const deviceId = randomUUID();
  await api.startJob({ deviceId });

  assert.equal((await api.postConversion({ deviceId, ...PREMIUM_FIELDS })).status, 202);
});

test("applies the free limits to a request with an invalid token", async () => {
  const { api } = await startServer();
  const fields = { ...PREMIUM_FIELDS, purchaseToken: "forged", pages: createPages(4) };

  assert.equal((await api.postConversion(fields)).body.errorCode, "free_page_limit");
});

test("responds with 503 and spends nothing while the store is down", async () => {
  const { api } = await startServer({ verifyPurchase: verifyWithFailingStore });

  const { status, headers, body } = await api.postConversion(PREMIUM_FIELDS);

  assert.deepEqual(
    [status, body.errorCode, headers.get("retry-after")],
    [503, "store_unavailable", "15"],
  );
  assert.deepEqual(await countRows(), { jobs: 0, pages: 0, results: 0, slots: 0 });
});

test("accepts the repeat of a subscriber's running job while the store is down", async () => {
  const fields = { ...createIds(), ...PREMIUM_FIELDS };
  await (await startServer()).api.startJob(fields);
  const { api } = await startServer({ verifyPurchase: verifyWithFailingStore });

  assert.equal((await api.postConversion(fields)).status, 202);
});
