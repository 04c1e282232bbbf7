import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { FREE_INTERVAL_MS, FREE_PAGE_LIMIT } from "@quadrille/api-contract";
import fc from "fast-check";
import { createServerFixture } from "../../testing/serverFixture.js";
import { createPages } from "../../testing/testPages.js";
import { completeJob, failJob } from "../conversions/jobs.js";

const { database, startServer, advanceClock, runSweep } = await createServerFixture();

const RESULT = { previewJson: '{"sheets":[]}', xlsx: Buffer.from("xlsx") };
const BATCH_IDS = [undefined, randomUUID(), randomUUID()];
const JOB_COUNT = 3;

/**
 * One device's view of the API. Each accepted job is a charge, which is `open` until the job is
 * `delivered` or `lost`. A charge belongs to a window: one batch, and the time at which it started.
 */
function createDevice(api) {
  const deviceId = randomUUID();
  const jobIds = Array.from({ length: JOB_COUNT }, () => randomUUID());
  const charges = [];
  let now = 0;

  const getOpenCharges = () => charges.filter(({ state }) => state === "open");
  const getPayableCharges = () =>
    charges.filter(
      ({ state, window }) => state !== "lost" && now < window.start + FREE_INTERVAL_MS,
    );

  async function getRunId(jobId) {
    const { rows } = await database.query("SELECT run_id FROM jobs WHERE id = $1", [jobId]);
    return rows[0]?.run_id;
  }

  const actions = {
    async submit(jobId, { batchId, pageCount }) {
      const isRepeat = getOpenCharges().some((charge) => charge.jobId === jobId);
      const payableCharges = getPayableCharges();
      const window = payableCharges[0]?.window;
      const totalPageCount = payableCharges.reduce(
        (sum, charge) => sum + charge.pageCount,
        pageCount,
      );
      const isOwnBatch = !window || (batchId !== undefined && window.batchId === batchId);
      const isAllowed = isRepeat || (isOwnBatch && totalPageCount <= FREE_PAGE_LIMIT);

      const pages = createPages(pageCount);
      const { status } = await api.postConversion({ deviceId, batchId, requestId: jobId, pages });

      assert.equal(status, isAllowed ? 202 : 402);
      if (isAllowed && !isRepeat) {
        charges.push({
          jobId,
          pageCount,
          state: "open",
          window: window ?? { batchId, start: now },
        });
      }
    },
    complete: async (jobId) => completeJob(database, await getRunId(jobId), RESULT),
    fail: async (jobId) => failJob(database, await getRunId(jobId), "server_error"),
    cancel: (jobId) => api.deleteJob(jobId),
    async deliver(jobId) {
      await actions.complete(jobId);
      const { status } = await api.getWorkbook(jobId);
      const charge = getOpenCharges().find((candidate) => candidate.jobId === jobId);
      assert.equal(status, charge ? 200 : 404);
      if (charge) charge.state = "delivered";
      await api.deleteJob(jobId);
    },
    async advance(jobId, { minutes }) {
      now += minutes * 60_000;
      await advanceClock(minutes * 60_000);
      await runSweep();
    },
  };

  async function applyAction(action) {
    await actions[action.name](jobIds[action.jobIndex], action);
    for (const charge of getOpenCharges()) {
      const { status, body } = await api.getJob(charge.jobId);
      if (status === 404 || body.status === "failed") charge.state = "lost";
    }
    const isSlotSpent = (await api.getNextFreeAt(deviceId)) !== null;
    assert.equal(isSlotSpent, getPayableCharges().length > 0);
  }

  return { applyAction };
}

const actionArbitrary = fc.record({
  name: fc.constantFrom(
    "submit",
    "submit",
    "submit",
    "complete",
    "fail",
    "cancel",
    "deliver",
    "advance",
  ),
  jobIndex: fc.nat(JOB_COUNT - 1),
  batchId: fc.constantFrom(...BATCH_IDS),
  pageCount: fc.constantFrom(1, 1, 1, 2, 3, 4),
  // Within and beyond the deadline, the retention and the free interval.
  minutes: fc.constantFrom(1, 3, 11, 120, 239, 240),
});

test("a device gets one free batch in 4 hours, and pays only for results that it can get", async () => {
  const { api } = await startServer({ settings: { RATE_LIMIT_PER_MINUTE: 100_000 } });
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 40, size: "max" });

  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const device = createDevice(api);
    for (const action of actions) await device.applyAction(action);
  });

  await fc.assert(property, { seed: 1, numRuns: 50 });
});
