import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createServerFixture, PREMIUM_FIELDS } from "../../testing/serverFixture.js";
import { createPage, createPages } from "../../testing/testPages.js";
import { saveHeartbeat } from "../worker/heartbeats.js";

const { database, startServer } = await createServerFixture();

/** At this rate, 20 pages fill the longest backlog that is accepted. */
function addSlowServer() {
  return saveHeartbeat(database, { poolId: randomUUID(), pagesPerSecond: 0.25 });
}

async function startFullServer() {
  const server = await startServer();
  await addSlowServer();
  await server.api.startJob({ ...PREMIUM_FIELDS, pages: createPages(20) });
  return server;
}

test("responds with 429 and the excess as Retry-After when the backlog is full", async () => {
  const { api } = await startFullServer();

  const { status, headers, body } = await api.postConversion({ pages: createPages(3) });

  assert.deepEqual([status, body.errorCode, headers.get("retry-after")], [429, "overloaded", "12"]);
});

test("spends no slot on a request that meets a full backlog", async () => {
  const { api } = await startFullServer();
  const deviceId = randomUUID();

  await api.postConversion({ deviceId });

  assert.equal(await api.getNextFreeAt(deviceId), null);
});

test("accepts requests again when the backlog has drained", async () => {
  const { api, processPages } = await startFullServer();

  await processPages();

  assert.equal((await api.postConversion()).status, 202);
});

test("adds up the capacity of all servers", async () => {
  const { api } = await startFullServer();

  await addSlowServer();

  assert.equal((await api.postConversion()).status, 202);
});

test("runs another device's page before most of a subscriber's 20-page document", async () => {
  const texts = [];
  const { api, processPages } = await startServer({ onRecognize: (text) => texts.push(text) });
  await api.startJob({ ...PREMIUM_FIELDS, pages: createPages(20) });
  await api.startJob({ pages: [createPage("single")] });

  await processPages();

  assert.ok(texts.slice(0, 10).includes("single"), texts.join());
});

test("runs another device's page before most of a subscriber's 20 documents", async () => {
  const texts = [];
  const { api, processPages } = await startServer({ onRecognize: (text) => texts.push(text) });
  const deviceId = randomUUID();
  for (const page of createPages(20))
    await api.startJob({ ...PREMIUM_FIELDS, deviceId, pages: [page] });
  await api.startJob({ pages: [createPage("single")] });

  await processPages();

  assert.ok(texts.slice(0, 10).includes("single"), texts.join());
});
